import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@/components/ui/Text';
import {useSession} from '@/entities/session/model/useSession';
import {OrganizationMonogram} from '@/entities/session/ui/OrganizationMonogram';
import {ListRow} from '@/shared/ui/ListRow';
import {RowGroup} from '@/shared/ui/Section';

import {EntryLayout} from './EntryLayout';
import {SignOutButton} from './SignOutButton';

export function OrganizationPickerScreen(): ReactElement {
  const {t} = useTranslation(['signIn', 'common']);
  const memberships = useSession(state => state.account?.memberships);
  const selectOrganization = useSession(state => state.selectOrganization);

  return (
    <EntryLayout isHero>
      <View className="gap-1">
        <Text role="heading" variant="title">
          {t('picker.title')}
        </Text>
        <Text className="text-muted">{t('picker.hint')}</Text>
      </View>
      <RowGroup>
        {memberships?.map(({organization, role}) => (
          <ListRow
            key={organization.id}
            leading={
              <OrganizationMonogram
                name={organization.name}
                color={organization.primaryColor}
              />
            }
            title={organization.name}
            subtitle={t(`common:roles.${role}`)}
            onPress={() => selectOrganization(organization.id)}
          />
        ))}
      </RowGroup>
      <SignOutButton />
    </EntryLayout>
  );
}
