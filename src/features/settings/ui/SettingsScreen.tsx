import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Text} from '@/components/ui/Text';
import {useDevice} from '@/shared/storage/device';
import {Screen} from '@/shared/ui/Screen';
import {RowGroup} from '@/shared/ui/Section';

import {AccountSection} from './AccountSection';
import {OrganizationRow} from './OrganizationRow';
import {PreferencesSection} from './PreferencesSection';
import {ProfileRow} from './ProfileRow';
import {StorageSection} from './StorageSection';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const {version} = useDevice().config;

  return (
    <Screen title={t('title')}>
      <RowGroup>
        <ProfileRow />
        <OrganizationRow />
      </RowGroup>
      <PreferencesSection />
      <StorageSection />
      <AccountSection />
      <Text variant="caption" className="text-center">
        {t('version', {version})}
      </Text>
    </Screen>
  );
}
