import {FlashList} from '@shopify/flash-list';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserSearch from 'lucide-react-native/icons/user-search';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {getErrorMessage} from '@/shared/api/ApiError';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ErrorState} from '@/shared/ui/ErrorState';
import {Notice} from '@/shared/ui/Notice';
import {SkeletonRows} from '@/shared/ui/SkeletonRows';

import type {MemberList} from '../model/useMemberList';
import {MemberRow} from './MemberRow';

export function MemberListView({list}: {list: MemberList}): ReactElement {
  const {t} = useTranslation(['organizationSettings', 'common']);
  const {members, error} = list;
  const emptyState = list.filter === 'invited' ? 'allJoined' : 'noMatch';

  if (!members && !error) {
    return <SkeletonRows rowCount={6} />;
  }
  if (!members?.length) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow">
        {error ? (
          <ErrorState error={error} onRetry={list.retry} />
        ) : (
          <EmptyState
            icon={emptyState === 'allJoined' ? UserCheck : UserSearch}
            title={t(`members.${emptyState}Title`)}
            message={t(`members.${emptyState}Message`)}
            action={{
              label: t('members.showAll'),
              onPress: list.showEveryone,
            }}
          />
        )}
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={members}
      keyExtractor={member => member.userId}
      renderItem={({item}) => (
        <MemberRow member={item} onPress={() => list.selectMember(item)} />
      )}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={{paddingHorizontal: 16, paddingBottom: 8}}
      onEndReached={list.loadMore}
      ListFooterComponent={
        <>
          {list.isLoadingMore && <SkeletonRows rowCount={1} />}
          {error && (
            <Notice
              tone="danger"
              message={getErrorMessage(error)}
              action={{label: t('common:actions.retry'), onPress: list.retry}}
            />
          )}
        </>
      }
    />
  );
}
