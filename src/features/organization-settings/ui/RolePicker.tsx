import PencilLine from 'lucide-react-native/icons/pencil-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Truck from 'lucide-react-native/icons/truck';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Schemas} from '@/shared/api/types';
import {ChoiceRow} from '@/shared/ui/ListRow';
import {RowGroup, Section} from '@/shared/ui/Section';

const roleOptions = [
  {role: 'courier', icon: Truck},
  {role: 'contributor', icon: PencilLine},
  {role: 'admin', icon: ShieldCheck},
] as const;

interface RolePickerProps {
  value: Schemas['Role'];
  onChange: (role: Schemas['Role']) => void;
}

export function RolePicker({value, onChange}: RolePickerProps): ReactElement {
  const {t} = useTranslation(['organizationSettings', 'common']);
  return (
    <Section title={t('role.title')}>
      <View role="radiogroup" aria-label={t('role.title')}>
        <RowGroup>
          {roleOptions.map(({role, icon}) => (
            <ChoiceRow
              key={role}
              icon={icon}
              tone={role === value ? 'brand' : 'neutral'}
              title={t(`common:roles.${role}`)}
              subtitle={t(`role.${role}`)}
              isSelected={role === value}
              onPress={() => onChange(role)}
            />
          ))}
        </RowGroup>
      </View>
    </Section>
  );
}
