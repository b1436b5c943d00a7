import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {BuildingDiff} from '@/entities/contribution/model/diffBuildingData';
import {statusAppearances} from '@/entities/contribution/ui/appearance';
import {ContributionHeading} from '@/entities/contribution/ui/ContributionHeading';
import {BuildingDiffView} from '@/entities/contribution/ui/diff/BuildingDiffView';
import {Note} from '@/entities/contribution/ui/Note';
import {useMember} from '@/entities/session/model/useSession';
import {Notice} from '@/shared/ui/Notice';
import {Screen} from '@/shared/ui/Screen';

import type {ContributionSummary} from '../model/contributionSummary';

interface DetailLayoutProps {
  summary: ContributionSummary;
  diff: BuildingDiff | null;
  footer: ReactNode;
}

export function DetailLayout({
  summary,
  diff,
  footer,
}: DetailLayoutProps): ReactElement {
  const {t} = useTranslation(['myContributions', 'contribution']);
  const {user} = useMember();
  const {status, feedback, authorNote} = summary;

  return (
    <Screen title={t('detail.title')} footer={footer}>
      <ContributionHeading isLarge {...summary} />
      <Notice
        {...statusAppearances[status]}
        title={t(`contribution:statuses.${status}`)}
        message={
          status === 'failed'
            ? (feedback?.text ?? '')
            : t(`detail.hints.${status}`)
        }
      />
      {feedback && status !== 'failed' && <Note {...feedback} />}
      {authorNote ? (
        <Note text={authorNote} authorName={user.displayName} />
      ) : null}
      {diff && <BuildingDiffView diff={diff} />}
    </Screen>
  );
}
