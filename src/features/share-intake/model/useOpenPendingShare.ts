import {useNavigation, type NavigationState} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from 'zustand';

import {usePendingShareStore} from './pendingShareStore';

/** Screens that only show an address. Any other can hold unsaved input. */
const ADDRESS_SCREENS = ['AddressDetail', 'Guidance'];

/** Whether only the previous share's address is open above Share Intake. */
function canPopToShareIntake(state: NavigationState | undefined): boolean {
  const names = state?.routes.map(route => route.name) ?? [];
  return names
    .slice(names.lastIndexOf('ShareIntake') + 1)
    .every(name => ADDRESS_SCREENS.includes(name));
}

/** Opens Share Intake for each share. Call it once, in the member's navigator. */
export function useOpenPendingShare(): void {
  const navigation = useNavigation();
  const {pendingShare, takeShare} = useStore(usePendingShareStore());

  useEffect(() => {
    const share = pendingShare && takeShare();
    if (share) {
      // Without `pop`, each share of a round would add screens, with their maps.
      const pop = canPopToShareIntake(navigation.getState());
      navigation.navigate('ShareIntake', {share}, {pop});
    }
  }, [pendingShare, takeShare, navigation]);
}
