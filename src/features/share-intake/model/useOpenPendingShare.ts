import {useNavigation, type NavigationState} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from 'zustand';

import {hasUnsavedInput} from '@/shared/navigation/unsavedInput';

import {usePendingShareStore} from './pendingShareStore';

/** Screens whose only input is in sheets. Any other can hold a form. */
const ADDRESS_SCREENS = ['AddressDetail', 'Guidance'];

/** Whether only the previous share's address is open above Share Intake, without typed text. */
function canPopToShareIntake(state: NavigationState | undefined): boolean {
  const routes = state?.routes ?? [];
  const index = routes.map(route => route.name).lastIndexOf('ShareIntake');
  return routes
    .slice(index + 1)
    .every(
      ({name, key}) => ADDRESS_SCREENS.includes(name) && !hasUnsavedInput(key),
    );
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
