import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useContribution} from '@/entities/contribution/api/contributionQueries';
import {useRefetchOnFocus} from '@/shared/lib/useRefetchOnFocus';
import type {RootScreenProps} from '@/shared/navigation/routes';
import {ErrorState} from '@/shared/ui/ErrorState';
import {Screen} from '@/shared/ui/Screen';
import {SkeletonRows} from '@/shared/ui/SkeletonRows';

import {ReviewContent} from './ReviewContent';

export function ReviewScreen({route}: RootScreenProps<'Review'>): ReactElement {
  const {t} = useTranslation('reviewQueue');
  const {data, error, isPlaceholderData, refetch} = useContribution(
    route.params.contributionId,
  );
  useRefetchOnFocus(refetch);

  return data ? (
    <ReviewContent contribution={data} isPlaceholder={isPlaceholderData} />
  ) : (
    <Screen title={t('review.title')}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <SkeletonRows />
      )}
    </Screen>
  );
}
