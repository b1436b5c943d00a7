import Check from 'lucide-react-native/icons/check';
import History from 'lucide-react-native/icons/history';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/ui/Button';
import {getContributionKind} from '@/entities/contribution/model/getContributionKind';
import {statusAppearances} from '@/entities/contribution/ui/appearance';
import {ContributionHeading} from '@/entities/contribution/ui/ContributionHeading';
import {BuildingDiffView} from '@/entities/contribution/ui/diff/BuildingDiffView';
import {ChangeSummary} from '@/entities/contribution/ui/diff/ChangeSummary';
import {Note} from '@/entities/contribution/ui/Note';
import {NoteSheet} from '@/entities/contribution/ui/NoteSheet';
import {OpenAddressButton} from '@/entities/contribution/ui/OpenAddressButton';
import type {Schemas} from '@/shared/api/types';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {Notice} from '@/shared/ui/Notice';
import {Screen} from '@/shared/ui/Screen';

import {useReview} from '../model/useReview';

interface ReviewContentProps {
  contribution: Schemas['ContributionDetail'];
  /** The list's copy, which cannot yet show what an approval would undo. */
  isPlaceholder: boolean;
}

export function ReviewContent({
  contribution,
  isPlaceholder,
}: ReviewContentProps): ReactElement {
  const {t} = useTranslation(['reviewQueue', 'contribution']);
  const review = useReview(contribution);
  const [isRejecting, setIsRejecting] = useState(false);
  const {status, payload, author, authorNote, reviewer, resolvedAt} =
    contribution;
  const formerMember = t('contribution:formerMember');
  const authorName = author?.displayName ?? formerMember;

  const actions = (
    <>
      {review.approvalErrorMessage ? (
        <Notice tone="danger" message={review.approvalErrorMessage} />
      ) : null}
      <View className="flex-row gap-2">
        <Button
          variant="danger"
          className="px-5"
          label={t('review.reject')}
          isDisabled={review.isApproving}
          onPress={() => setIsRejecting(true)}
        />
        <Button
          className="flex-1"
          icon={review.isOutdated ? undefined : Check}
          label={
            review.isOutdated ? t('review.approveAnyway') : t('review.approve')
          }
          isLoading={review.isApproving || (review.isOutdated && isPlaceholder)}
          onPress={review.approve}
        />
      </View>
    </>
  );

  return (
    <Screen title={t('review.title')} footer={status === 'pending' && actions}>
      <ContributionHeading
        isLarge
        kind={getContributionKind(contribution)}
        formattedAddress={contribution.formattedAddress}
        createdAt={contribution.createdAt}
        authorName={authorName}
      />
      {status !== 'pending' && (
        <Notice
          {...statusAppearances[status]}
          message={t(`review.closed.${status}`, {
            name: reviewer?.displayName ?? formerMember,
          })}
        />
      )}
      {review.isOutdated && (
        <Notice
          tone="warning"
          icon={History}
          title={t('outdated.title')}
          message={t('outdated.message', {name: authorName})}
        />
      )}
      {authorNote ? <Note text={authorNote} authorName={authorName} /> : null}
      {payload && review.diff ? (
        <>
          <ChangeSummary payload={payload} contribution={contribution} />
          <BuildingDiffView diff={review.diff} />
        </>
      ) : (
        <>
          {status === 'pending' && (
            <Notice
              message={
                resolvedAt ? t('review.resolvedHint') : t('review.requestHint')
              }
            />
          )}
          <OpenAddressButton variant="secondary" contribution={contribution} />
        </>
      )}
      <ConfirmSheet
        isOpen={review.isConfirming}
        onClose={review.cancelApproval}
        title={t('outdated.confirmTitle')}
        message={t('outdated.confirmMessage')}
        confirmLabel={t('outdated.confirm')}
        isDestructive={false}
        onConfirm={review.confirmApproval}
      />
      <NoteSheet
        isDestructive
        isOpen={isRejecting}
        onClose={() => setIsRejecting(false)}
        title={t('rejection.title')}
        message={t('rejection.message', {name: authorName})}
        label={t('rejection.label')}
        placeholder={
          payload
            ? t('rejection.placeholder')
            : t('rejection.requestPlaceholder')
        }
        submitLabel={t('rejection.submit')}
        errorMessage={review.rejectionErrorMessage}
        onSubmit={review.reject}
      />
    </Screen>
  );
}
