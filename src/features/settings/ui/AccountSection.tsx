import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {DeleteAccountSheet} from '@/entities/session/ui/DeleteAccountSheet';
import {SignOutSheet} from '@/entities/session/ui/SignOutSheet';
import {ListRow} from '@/shared/ui/ListRow';
import {RowGroup, Section} from '@/shared/ui/Section';

export function AccountSection(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const [sheet, setSheet] = useState<'signOut' | 'delete' | null>(null);
  const closeSheet = (): void => setSheet(null);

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
      <DeleteAccountSheet isOpen={sheet === 'delete'} onClose={closeSheet} />
    </Section>
  );
}
