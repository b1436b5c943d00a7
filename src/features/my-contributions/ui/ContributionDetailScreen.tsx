import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useContribution} from '@/entities/contribution/api/contributionQueries';
import {useQueuedSubmission} from '@/entities/contribution/model/useQueuedSubmission';
import type {RootScreenProps} from '@/shared/navigation/routes';
import {ErrorState} from '@/shared/ui/ErrorState';
import {Screen} from '@/shared/ui/Screen';
import {SkeletonRows} from '@/shared/ui/SkeletonRows';

import {SentDetail} from './SentDetail';
import {UnsentDetail} from './UnsentDetail';

export function ContributionDetailScreen({
  route,
}: RootScreenProps<'ContributionDetail'>): ReactElement {
  const {t} = useTranslation('myContributions');
  const {contributionId} = route.params;
  const entry = useQueuedSubmission(contributionId);
  // The screen loses focus as an entry is discarded, and the server never had it.
  const isEnabled = useIsFocused() && !entry;
  const {data, error, refetch} = useContribution(contributionId, isEnabled);

  if (entry) {
    return <UnsentDetail entry={entry} />;
  }
  if (data) {
    return <SentDetail contribution={data} />;
  }
  return (
    <Screen title={t('detail.title')}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <SkeletonRows />
      )}
    </Screen>
  );
}
