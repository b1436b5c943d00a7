import {useNavigation} from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Palette from 'lucide-react-native/icons/palette';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card} from '@/components/ui/Card';
import {Text} from '@/components/ui/Text';
import {useMember} from '@/entities/session/model/useSession';
import {OrganizationLogo} from '@/entities/session/ui/OrganizationLogo';
import {ListRow} from '@/shared/ui/ListRow';
import {Screen} from '@/shared/ui/Screen';
import {RowGroup, Section} from '@/shared/ui/Section';

import {getTimeZoneCity} from '../model/timeZones';

export function OrganizationSettingsScreen(): ReactElement {
  const {t} = useTranslation('organizationSettings');
  const navigation = useNavigation();
  const {organization} = useMember();

  return (
    <Screen title={t('title')}>
      <Card className="flex-row items-center gap-4">
        <OrganizationLogo organization={organization} size={64} />
        <View className="flex-1">
          <Text variant="heading">{organization.name}</Text>
          <Text variant="caption">
            {t('localTime', {city: getTimeZoneCity(organization.timeZone)})}
          </Text>
        </View>
      </Card>
      <Section title={t('sections.team')}>
        <RowGroup>
          <ListRow
            icon={Users}
            tone="brand"
            title={t('members.title')}
            subtitle={t('members.summary')}
            onPress={() => navigation.navigate('Members')}
          />
          <ListRow
            icon={UserPlus}
            tone="brand"
            title={t('invite.title')}
            subtitle={t('invite.summary')}
            onPress={() => navigation.navigate('InviteMembers')}
          />
        </RowGroup>
      </Section>
      <Section title={t('sections.app')}>
        <RowGroup>
          <ListRow
            icon={KeyRound}
            tone="brand"
            title={t('policy.title')}
            subtitle={
              organization.unlockPolicy === 'quota'
                ? t('policy.summary', {count: organization.monthlyQuota ?? 0})
                : t('policy.unlimited')
            }
            onPress={() => navigation.navigate('UnlockPolicy')}
          />
          <ListRow
            icon={Palette}
            tone="brand"
            title={t('branding.title')}
            subtitle={t('branding.summary')}
            onPress={() => navigation.navigate('Branding')}
          />
          <ListRow
            icon={MapPinned}
            tone="brand"
            title={t('center.title')}
            subtitle={t('center.summary')}
            onPress={() => navigation.navigate('DefaultCenter')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
