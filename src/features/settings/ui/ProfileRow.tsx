import Pencil from 'lucide-react-native/icons/pencil';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Icon} from '@/components/ui/Icon';
import {MemberAvatar} from '@/entities/organization/ui/MemberAvatar';
import {useMember} from '@/entities/session/model/useSession';
import {ListRow} from '@/shared/ui/ListRow';
import {Sheet} from '@/shared/ui/Sheet';

import {DisplayNameForm} from './DisplayNameForm';

export function ProfileRow(): ReactElement {
  const {t} = useTranslation('settings');
  const {user} = useMember();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);

  return (
    <>
      <ListRow
        leading={<MemberAvatar name={user.displayName} />}
        title={user.displayName}
        subtitle={user.email}
        trailing={<Icon icon={Pencil} color="muted" size={20} />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isForm isOpen={isOpen} onClose={close} title={t('name.title')}>
        <DisplayNameForm onSaved={close} />
      </Sheet>
    </>
  );
}
