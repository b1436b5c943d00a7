import {useNavigation} from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Card} from '@/components/ui/Card';
import {useContributionList} from '@/entities/contribution/api/contributionQueries';
import {useDrafts} from '@/entities/contribution/model/useDrafts';
import {useQueuedSubmissions} from '@/entities/contribution/model/useQueuedSubmission';
import {CardList} from '@/entities/contribution/ui/CardList';
import {ContributionHeading} from '@/entities/contribution/ui/ContributionHeading';
import {Note} from '@/entities/contribution/ui/Note';
import {StatusBadge} from '@/entities/contribution/ui/StatusBadge';
import {EmptyState} from '@/shared/ui/EmptyState';

import {
  mergeContributions,
  type ContributionSummary,
} from '../model/contributionSummary';
import {DraftCard} from './DraftCard';

function SubmittedCard({
  summary,
}: {
  summary: ContributionSummary;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <Card
      className="gap-3"
      onPress={() =>
        navigation.navigate('ContributionDetail', {contributionId: summary.id})
      }>
      <ContributionHeading {...summary} />
      <StatusBadge status={summary.status} />
      {summary.feedback && <Note {...summary.feedback} numberOfLines={3} />}
    </Card>
  );
}

export function OwnList(): ReactElement {
  const {t} = useTranslation('myContributions');
  const query = useContributionList('mine');
  const entries = useQueuedSubmissions();
  const summaries = mergeContributions(
    entries,
    query.data?.contributions ?? [],
  );
  // A draft has the id of its submission, and `useDrafts` lags until the next focus.
  const drafts = useDrafts().filter(
    draft => !summaries.some(({id}) => id === draft.id),
  );

  return (
    <CardList
      query={query}
      items={[...drafts, ...summaries]}
      getKey={item => item.id}
      renderCard={item =>
        'status' in item ? (
          <SubmittedCard summary={item} />
        ) : (
          <DraftCard draft={item} />
        )
      }
      emptyState={
        <EmptyState
          icon={PencilLine}
          title={t('empty.title')}
          message={t('empty.message')}
        />
      }
    />
  );
}
