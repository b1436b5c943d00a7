import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';

import {useSession} from '../model/useSession';

interface SignOutSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function SignOutSheet(props: SignOutSheetProps): ReactElement {
  const {t} = useTranslation();
  const signOut = useSession(state => state.signOut);
  return (
    <ConfirmSheet
      {...props}
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t('actions.signOut')}
      onConfirm={signOut}
    />
  );
}
