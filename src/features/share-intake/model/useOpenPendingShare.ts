import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from 'zustand';

import {usePendingShareStore} from './pendingShareStore';

/** Opens Share Intake for each share. Call it once, in the member's navigator. */
export function useOpenPendingShare(): void {
  const navigation = useNavigation();
  const {pendingShare, takeShare} = useStore(usePendingShareStore());

  useEffect(() => {
    const share = pendingShare && takeShare();
    if (share) {
      // Without `pop`, each share of a round would add screens, with their maps.
      navigation.navigate('ShareIntake', {share}, {pop: true});
    }
  }, [pendingShare, takeShare, navigation]);
}
