import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useContributionList} from '@/entities/contribution/api/contributionQueries';
import {CardList} from '@/entities/contribution/ui/CardList';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Screen} from '@/shared/ui/Screen';

import {ReviewCard} from './ReviewCard';

export function ReviewQueueScreen(): ReactElement {
  const {t} = useTranslation('reviewQueue');
  const query = useContributionList('pending');
  const count = query.data?.pendingCount;

  return (
    <Screen
      layout="list"
      title={t('title')}
      subtitle={count ? t('waiting', {count}) : null}>
      <CardList
        query={query}
        items={query.data?.contributions ?? []}
        getKey={contribution => contribution.id}
        renderCard={contribution => <ReviewCard contribution={contribution} />}
        emptyState={
          <EmptyState
            icon={ClipboardCheck}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('empty.action'),
              isLoading: query.isFetching,
              onPress: query.refetch,
            }}
          />
        }
      />
    </Screen>
  );
}
