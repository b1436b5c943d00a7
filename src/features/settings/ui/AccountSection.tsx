import {useMutation} from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useSession} from '@/entities/session/model/useSession';
import {SignOutSheet} from '@/entities/session/ui/SignOutSheet';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {ListRow} from '@/shared/ui/ListRow';
import {RowGroup, Section} from '@/shared/ui/Section';

export function AccountSection(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const deleteAccount = useSession(state => state.deleteAccount);
  const deletion = useMutation({mutationFn: () => deleteAccount()});
  const [sheet, setSheet] = useState<'signOut' | 'delete' | null>(null);

  function closeSheet(): void {
    setSheet(null);
    deletion.reset();
  }

  return (
    <Section title={t('account.title')}>
      <RowGroup>
        <ListRow
          icon={LogOut}
          title={t('common:actions.signOut')}
          trailing={null}
          onPress={() => setSheet('signOut')}
        />
        <ListRow
          icon={UserX}
          tone="danger"
          title={t('account.delete')}
          trailing={null}
          onPress={() => setSheet('delete')}
        />
      </RowGroup>
      <SignOutSheet isOpen={sheet === 'signOut'} onClose={closeSheet} />
      <ConfirmSheet
        isOpen={sheet === 'delete'}
        onClose={closeSheet}
        title={t('account.confirmTitle')}
        message={t('account.confirmMessage')}
        confirmLabel={t('account.confirm')}
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={deletion.mutate}
      />
    </Section>
  );
}
