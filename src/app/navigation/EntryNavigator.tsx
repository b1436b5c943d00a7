import type {ReactElement} from 'react';

import {useSession} from '@/entities/session/model/useSession';
import {AccountLoadingScreen} from '@/features/sign-in/ui/AccountLoadingScreen';
import {NoAccessScreen} from '@/features/sign-in/ui/NoAccessScreen';
import {OrganizationPickerScreen} from '@/features/sign-in/ui/OrganizationPickerScreen';
import {SignInScreen} from '@/features/sign-in/ui/SignInScreen';

import {Stack} from './Stack';

/** The one screen that stands between the user and an organization. */
export function EntryNavigator(): ReactElement {
  const {token, account} = useSession(state => ({
    token: state.token,
    account: state.account,
  }));

  function renderScreen(): ReactElement {
    if (token === null) {
      return <Stack.Screen name="SignIn" component={SignInScreen} />;
    }
    if (account === null) {
      return (
        <Stack.Screen name="AccountLoading" component={AccountLoadingScreen} />
      );
    }
    return account.memberships.length === 0 ? (
      <Stack.Screen name="NoAccess" component={NoAccessScreen} />
    ) : (
      <Stack.Screen
        name="OrganizationPicker"
        component={OrganizationPickerScreen}
      />
    );
  }

  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {renderScreen()}
    </Stack.Navigator>
  );
}
