import type {ReactElement} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import {useHasRole} from '@/entities/session/model/useSession';
import {useReturnFromDrive} from '@/features/address-detail/model/useReturnFromDrive';
import {AddressDetailScreen} from '@/features/address-detail/ui/AddressDetailScreen';
import {ContributionEditorScreen} from '@/features/contribution-editor/ui/ContributionEditorScreen';
import {GuidanceScreen} from '@/features/guidance/ui/GuidanceScreen';
import {ContributionDetailScreen} from '@/features/my-contributions/ui/ContributionDetailScreen';
import {BrandingScreen} from '@/features/organization-settings/ui/BrandingScreen';
import {DefaultCenterScreen} from '@/features/organization-settings/ui/DefaultCenterScreen';
import {InviteMembersScreen} from '@/features/organization-settings/ui/InviteMembersScreen';
import {MembersScreen} from '@/features/organization-settings/ui/MembersScreen';
import {UnlockPolicyScreen} from '@/features/organization-settings/ui/UnlockPolicyScreen';
import {ReviewScreen} from '@/features/review-queue/ui/ReviewScreen';
import {useOpenPendingShare} from '@/features/share-intake/model/useOpenPendingShare';
import {ShareIntakeScreen} from '@/features/share-intake/ui/ShareIntakeScreen';
import {AddStopsScreen} from '@/features/stop-lists/ui/AddStopsScreen';
import {StopListScreen} from '@/features/stop-lists/ui/StopListScreen';

import {DrawerNavigator} from './DrawerNavigator';
import {Stack} from './Stack';

/** A screen that the role does not allow is not registered, so a demotion closes it. */
export function MemberNavigator(): ReactElement {
  const isContributor = useHasRole('contributor');
  const isAdmin = useHasRole('admin');
  const isMotionReduced = useReducedMotion();
  useReturnFromDrive();
  useOpenPendingShare();

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'default',
      }}>
      <Stack.Screen name="Drawer" component={DrawerNavigator} />
      <Stack.Screen name="AddressDetail" component={AddressDetailScreen} />
      <Stack.Screen
        name="Guidance"
        component={GuidanceScreen}
        options={{fullScreenGestureEnabled: false}}
      />
      <Stack.Screen name="StopList" component={StopListScreen} />
      <Stack.Screen name="AddStops" component={AddStopsScreen} />
      <Stack.Screen name="ShareIntake" component={ShareIntakeScreen} />
      {isContributor && (
        <Stack.Group>
          <Stack.Screen
            name="ContributionEditor"
            component={ContributionEditorScreen}
          />
          <Stack.Screen
            name="ContributionDetail"
            component={ContributionDetailScreen}
          />
        </Stack.Group>
      )}
      {isAdmin && (
        <Stack.Group>
          <Stack.Screen name="Review" component={ReviewScreen} />
          <Stack.Screen name="Members" component={MembersScreen} />
          <Stack.Screen name="InviteMembers" component={InviteMembersScreen} />
          <Stack.Screen name="UnlockPolicy" component={UnlockPolicyScreen} />
          <Stack.Screen name="Branding" component={BrandingScreen} />
          <Stack.Screen name="DefaultCenter" component={DefaultCenterScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
