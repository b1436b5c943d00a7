import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';

import {useSession} from '../model/useSession';

interface DeleteAccountSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function DeleteAccountSheet({
  isOpen,
  onClose,
}: DeleteAccountSheetProps): ReactElement {
  const {t} = useTranslation('settings');
  const deleteAccount = useSession(state => state.deleteAccount);
  const deletion = useMutation({mutationFn: () => deleteAccount()});

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={() => {
        onClose();
        deletion.reset();
      }}
      title={t('account.confirmTitle')}
      message={t('account.confirmMessage')}
      confirmLabel={t('account.confirm')}
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={deletion.mutate}
    />
  );
}
