import {
  createDrawerNavigator,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import type {ReactElement} from 'react';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {useHasRole} from '@/entities/session/model/useSession';
import {HomeScreen} from '@/features/home/ui/HomeScreen';
import {MyContributionsScreen} from '@/features/my-contributions/ui/MyContributionsScreen';
import {OrganizationSettingsScreen} from '@/features/organization-settings/ui/OrganizationSettingsScreen';
import {ReviewQueueScreen} from '@/features/review-queue/ui/ReviewQueueScreen';
import {SettingsScreen} from '@/features/settings/ui/SettingsScreen';
import {StopListsScreen} from '@/features/stop-lists/ui/StopListsScreen';
import type {DrawerParams} from '@/shared/navigation/routes';

import {DrawerContent} from './DrawerContent';

const Drawer = createDrawerNavigator<DrawerParams>();

const WIDTH_FRACTION = 0.86;
const MAX_WIDTH = 340;

function renderDrawerContent(props: DrawerContentComponentProps): ReactElement {
  return <DrawerContent {...props} />;
}

export function DrawerNavigator(): ReactElement {
  const isContributor = useHasRole('contributor');
  const isAdmin = useHasRole('admin');
  const {width} = useSafeAreaFrame();

  return (
    <Drawer.Navigator
      drawerContent={renderDrawerContent}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: {
          width: Math.min(width * WIDTH_FRACTION, MAX_WIDTH),
          overflow: 'hidden',
        },
      }}>
      <Drawer.Screen name="Home" component={HomeScreen} />
      <Drawer.Screen name="StopLists" component={StopListsScreen} />
      {isContributor && (
        <Drawer.Screen
          name="MyContributions"
          component={MyContributionsScreen}
        />
      )}
      {isAdmin && (
        <Drawer.Screen name="ReviewQueue" component={ReviewQueueScreen} />
      )}
      {isAdmin && (
        <Drawer.Screen
          name="OrganizationSettings"
          component={OrganizationSettingsScreen}
        />
      )}
      <Drawer.Screen name="Settings" component={SettingsScreen} />
    </Drawer.Navigator>
  );
}
