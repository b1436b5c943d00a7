import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@/components/ui/Text';
import {useMember, useSession} from '@/entities/session/model/useSession';
import {OrganizationLogo} from '@/entities/session/ui/OrganizationLogo';
import {OrganizationMonogram} from '@/entities/session/ui/OrganizationMonogram';
import {ChoiceRow, ListRow} from '@/shared/ui/ListRow';
import {RowGroup} from '@/shared/ui/Section';
import {Sheet} from '@/shared/ui/Sheet';

/** The current organization. With several memberships, it opens the switcher. */
export function OrganizationRow(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const member = useMember();
  const memberships = useSession(state => state.account?.memberships ?? []);
  const selectOrganization = useSession(state => state.selectOrganization);
  const [isOpen, setIsOpen] = useState(false);
  const canSwitch = memberships.length > 1;

  return (
    <>
      <ListRow
        leading={
          <OrganizationLogo organization={member.organization} size={44} />
        }
        title={member.organization.name}
        subtitle={t(`common:roles.${member.role}`)}
        trailing={
          canSwitch && (
            <Text className="font-bold text-brand-text">
              {t('organization.switch')}
            </Text>
          )
        }
        onPress={canSwitch ? () => setIsOpen(true) : undefined}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('organization.title')}>
        <View role="radiogroup" aria-label={t('organization.title')}>
          <RowGroup>
            {memberships.map(({organization, role}) => (
              <ChoiceRow
                key={organization.id}
                leading={
                  <OrganizationMonogram
                    name={organization.name}
                    color={organization.primaryColor}
                  />
                }
                title={organization.name}
                subtitle={t(`common:roles.${role}`)}
                isSelected={organization.id === member.organization.id}
                onPress={() => {
                  setIsOpen(false);
                  selectOrganization(organization.id);
                }}
              />
            ))}
          </RowGroup>
        </View>
        <Text variant="caption">{t('organization.hint')}</Text>
      </Sheet>
    </>
  );
}
