import {
  useDrawerStatus,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import type {LucideIcon} from 'lucide-react-native';
import Building2 from 'lucide-react-native/icons/building-2';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import HousePlus from 'lucide-react-native/icons/house-plus';
import ListChecks from 'lucide-react-native/icons/list-checks';
import LogOut from 'lucide-react-native/icons/log-out';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import {usePendingReviewCount} from '@/entities/contribution/api/contributionQueries';
import {useHasRole, useMember} from '@/entities/session/model/useSession';
import {OrganizationLogo} from '@/entities/session/ui/OrganizationLogo';
import {SignOutSheet} from '@/entities/session/ui/SignOutSheet';
import type {DrawerParams} from '@/shared/navigation/routes';
import {Section} from '@/shared/ui/Section';

import {DrawerItem} from './DrawerItem';

export function DrawerContent({
  state,
  navigation,
}: DrawerContentComponentProps): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {user, organization, role} = useMember();
  const isContributor = useHasRole('contributor');
  const isAdmin = useHasRole('admin');
  const pendingReviewCount = usePendingReviewCount();
  const isOpen = useDrawerStatus() === 'open';
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  function renderItem(
    route: keyof DrawerParams,
    icon: LucideIcon,
    label: string,
    count?: number,
  ): ReactElement {
    return (
      <DrawerItem
        icon={icon}
        label={label}
        count={count}
        isSelected={state.routes[state.index]?.name === route}
        onPress={() => {
          navigation.navigate(route);
          navigation.closeDrawer();
        }}
      />
    );
  }

  return (
    <View
      role="navigation"
      aria-hidden={!isOpen}
      className="flex-1 bg-background">
      <View
        className="flex-row items-center gap-3.5 bg-header px-5 pb-5"
        style={{paddingTop: insets.top + 20}}>
        <OrganizationLogo organization={organization} size={52} />
        <View className="flex-1">
          <Text
            variant="heading"
            numberOfLines={2}
            className="font-black text-on-header">
            {organization.name}
          </Text>
          <Text variant="caption" numberOfLines={2} className="text-on-header">
            {`${user.displayName} · ${t(`roles.${role}`)}`}
          </Text>
        </View>
      </View>
      <ScrollView
        contentContainerStyle={{
          flexGrow: 1,
          gap: 16,
          padding: 16,
          paddingBottom: insets.bottom + 8,
        }}>
        <Section title={t('drawer.deliver')}>
          {renderItem('Home', Search, t('drawer.home'))}
          {renderItem('StopLists', ListChecks, t('drawer.stopLists'))}
        </Section>
        {isContributor && (
          <Section title={t('drawer.contribute')}>
            <DrawerItem
              icon={HousePlus}
              label={t('drawer.addBuilding')}
              onPress={() => {
                navigation.closeDrawer();
                navigation.navigate('ContributionEditor');
              }}
            />
            {renderItem(
              'MyContributions',
              PencilLine,
              t('drawer.myContributions'),
            )}
            {isAdmin &&
              renderItem(
                'ReviewQueue',
                ClipboardCheck,
                t('drawer.reviewQueue'),
                pendingReviewCount,
              )}
          </Section>
        )}
        <Section title={t('drawer.manage')}>
          {isAdmin &&
            renderItem(
              'OrganizationSettings',
              Building2,
              t('drawer.organizationSettings'),
            )}
          {renderItem('Settings', Settings, t('drawer.settings'))}
        </Section>
        <Button
          variant="plain"
          className="mt-auto"
          icon={LogOut}
          label={t('actions.signOut')}
          onPress={() => setIsSignOutOpen(true)}
        />
      </ScrollView>
      <SignOutSheet
        isOpen={isSignOutOpen}
        onClose={() => setIsSignOutOpen(false)}
      />
    </View>
  );
}
