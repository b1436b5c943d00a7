import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui/Button';
import {useWithdrawContribution} from '@/entities/contribution/api/contributionMutations';
import {createUnchangedDiff} from '@/entities/contribution/model/diffContribution';
import {OpenAddressButton} from '@/entities/contribution/ui/OpenAddressButton';
import type {Schemas} from '@/shared/api/types';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {useToast} from '@/shared/ui/Toast';

import {summarizeContribution} from '../model/contributionSummary';
import {CorrectButton} from './CorrectButton';
import {DetailLayout} from './DetailLayout';

/** A contribution that the server has. */
export function SentDetail({
  contribution,
}: {
  contribution: Schemas['ContributionDetail'];
}): ReactElement {
  const {t} = useTranslation('myContributions');
  const navigation = useNavigation();
  const {showToast} = useToast();
  const {id, status, payload} = contribution;
  const withdrawal = useWithdrawContribution(id);
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const diff = useMemo(
    () => payload && createUnchangedDiff(payload),
    [payload],
  );

  function withdraw(): void {
    withdrawal.mutate(undefined, {
      onSuccess() {
        showToast({message: t('withdrawal.done')});
        navigation.goBack();
      },
    });
  }

  function renderAction(): ReactElement {
    if (status === 'pending') {
      return (
        <Button
          variant="danger"
          label={t('detail.withdraw')}
          onPress={() => {
            withdrawal.reset();
            setIsWithdrawing(true);
          }}
        />
      );
    }
    return status === 'rejected' && payload ? (
      <CorrectButton contributionId={id} />
    ) : (
      <OpenAddressButton variant="primary" contribution={contribution} />
    );
  }

  return (
    <>
      <DetailLayout
        summary={summarizeContribution(contribution)}
        diff={diff}
        footer={renderAction()}
      />
      <ConfirmSheet
        isOpen={isWithdrawing && !withdrawal.isSuccess}
        onClose={() => setIsWithdrawing(false)}
        title={t('withdrawal.title')}
        message={t('withdrawal.message')}
        confirmLabel={t('withdrawal.confirm')}
        isLoading={withdrawal.isPending}
        error={withdrawal.error}
        onConfirm={withdraw}
      />
    </>
  );
}
