import {useNavigation} from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Card} from '@/components/ui/Card';
import {useContributionList} from '@/entities/contribution/api/contributionQueries';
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

export function SubmittedList(): ReactElement {
  const {t} = useTranslation('myContributions');
  const query = useContributionList('mine');
  const entries = useQueuedSubmissions();

  return (
    <CardList
      query={query}
      items={mergeContributions(entries, query.data?.contributions ?? [])}
      getKey={summary => summary.id}
      renderCard={summary => <SubmittedCard summary={summary} />}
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
