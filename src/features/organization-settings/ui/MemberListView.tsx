import {FlashList} from '@shopify/flash-list';
import UserSearch from 'lucide-react-native/icons/user-search';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {getErrorMessage} from '@/shared/api/ApiError';
import type {Schemas} from '@/shared/api/types';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ErrorState} from '@/shared/ui/ErrorState';
import {Notice} from '@/shared/ui/Notice';
import {SkeletonRows} from '@/shared/ui/SkeletonRows';

import type {MemberList} from '../model/useMemberList';
import {MemberRow} from './MemberRow';

interface MemberListViewProps {
  list: MemberList;
  onSelect: (member: Schemas['Member']) => void;
}

export function MemberListView({
  list,
  onSelect,
}: MemberListViewProps): ReactElement {
  const {t} = useTranslation(['organizationSettings', 'common']);
  const {members, error} = list;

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
            icon={UserSearch}
            title={t('members.noMatchTitle')}
            message={t('members.noMatchMessage')}
            action={{
              label: t('members.showAll'),
              onPress: () => list.setSearchText(''),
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
        <MemberRow member={item} onPress={() => onSelect(item)} />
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
