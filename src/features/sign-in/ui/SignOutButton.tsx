import LogOut from 'lucide-react-native/icons/log-out';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui/Button';
import {useSession} from '@/entities/session/model/useSession';

export function SignOutButton(): ReactElement {
  const {t} = useTranslation();
  const signOut = useSession(state => state.signOut);
  return (
    <Button
      variant="secondary"
      icon={LogOut}
      label={t('actions.signOut')}
      onPress={signOut}
    />
  );
}
