import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  useApproveContribution,
  useRejectContribution,
} from '@/entities/contribution/api/contributionMutations';
import type {BuildingDiff} from '@/entities/contribution/model/diffBuildingData';
import {
  diffContribution,
  isOutdated,
} from '@/entities/contribution/model/diffContribution';
import {getErrorMessage, hasErrorCode} from '@/shared/api/ApiError';
import type {Schemas} from '@/shared/api/types';
import {useToast} from '@/shared/ui/Toast';

interface Review {
  /** Null for a request, and once the contribution is no longer pending. */
  diff: BuildingDiff | null;
  isOutdated: boolean;
  isApproving: boolean;
  approvalErrorMessage: string | null;
  /** Asks for confirmation first when the contribution is outdated. */
  approve: () => void;
  isConfirming: boolean;
  confirmApproval: () => void;
  cancelApproval: () => void;
  reject: (note: string) => Promise<boolean>;
  rejectionErrorMessage: string | null;
}

export function useReview(contribution: Schemas['ContributionDetail']): Review {
  const {t} = useTranslation('reviewQueue');
  const navigation = useNavigation();
  const {showToast} = useToast();
  const approval = useApproveContribution(contribution.id);
  const rejection = useRejectContribution(contribution.id);
  // The version on screen when the reviewer asked to approve. A live update
  // during the confirmation must not get approved unseen.
  const [reviewedVersion, setReviewedVersion] = useState<number | null>(null);

  const diff = useMemo(
    () =>
      contribution.payload && contribution.status === 'pending'
        ? diffContribution(contribution.payload, contribution)
        : null,
    [contribution],
  );

  function finishReview(message: string): void {
    showToast({message});
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function sendApproval(expectedVersion: number | null): void {
    setReviewedVersion(null);
    approval.mutate(
      {expectedVersion},
      {
        onSuccess: ({payload}) =>
          finishReview(payload ? t('review.published') : t('review.approved')),
      },
    );
  }

  return {
    diff,
    isOutdated: isOutdated(contribution),
    isApproving: approval.isPending,
    approvalErrorMessage: hasErrorCode(approval.error, 'version_conflict')
      ? t('outdated.notApproved')
      : approval.error && getErrorMessage(approval.error),
    approve() {
      if (contribution.current && isOutdated(contribution)) {
        setReviewedVersion(contribution.current.version);
      } else {
        sendApproval(null);
      }
    },
    isConfirming: reviewedVersion !== null,
    confirmApproval: () => sendApproval(reviewedVersion),
    cancelApproval: () => setReviewedVersion(null),
    reject: note =>
      rejection
        .mutateAsync(
          {note},
          {onSuccess: () => finishReview(t('review.rejected'))},
        )
        .then(
          () => true,
          () => false,
        ),
    rejectionErrorMessage: rejection.error && getErrorMessage(rejection.error),
  };
}
