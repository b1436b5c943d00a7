import {useNavigation} from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '@/components/ui/Badge';
import {Card} from '@/components/ui/Card';
import {isOutdated} from '@/entities/contribution/model/diffContribution';
import {getContributionKind} from '@/entities/contribution/model/getContributionKind';
import {ContributionHeading} from '@/entities/contribution/ui/ContributionHeading';
import {ChangeSummary} from '@/entities/contribution/ui/diff/ChangeSummary';
import {Note} from '@/entities/contribution/ui/Note';
import type {Schemas} from '@/shared/api/types';

export function ReviewCard({
  contribution,
}: {
  contribution: Schemas['ContributionListItem'];
}): ReactElement {
  const {t} = useTranslation(['reviewQueue', 'contribution']);
  const navigation = useNavigation();
  const {id, author, authorNote, payload} = contribution;

  return (
    <Card
      className="gap-3"
      onPress={() => navigation.navigate('Review', {contributionId: id})}>
      <ContributionHeading
        kind={getContributionKind(contribution)}
        formattedAddress={contribution.formattedAddress}
        createdAt={contribution.createdAt}
        authorName={author?.displayName ?? t('contribution:formerMember')}
      />
      {isOutdated(contribution) && (
        <Badge icon={History} tone="warning" label={t('outdated.badge')} />
      )}
      {payload && (
        <ChangeSummary payload={payload} contribution={contribution} />
      )}
      {!payload && authorNote ? (
        <Note text={authorNote} numberOfLines={2} />
      ) : null}
    </Card>
  );
}
