import {NavigationContainerRefContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';

import {useAdapters} from '@/shared/adapters/AdaptersContext';
import {useDevice} from '@/shared/storage/device';

import {useStoredHandoff} from './driveHandoff';

/** Yesterday's last drive is not offered this morning. */
const MAX_DRIVE_DURATION_MS = 8 * 60 * 60 * 1000;

/** Reopens the address of a drive when the app starts or returns to the foreground. */
export function useReturnFromDrive(): void {
  const {appState} = useAdapters();
  const {clock} = useDevice();
  const navigation = useContext(NavigationContainerRefContext);
  const storedHandoff = useStoredHandoff();

  useEffect(() => {
    function reopenAddress(): void {
      const handoff = storedHandoff.read();
      if (!handoff || !navigation) {
        return;
      }
      const wasOpenedByShare =
        navigation.getCurrentRoute()?.name === 'ShareIntake';
      if (
        wasOpenedByShare ||
        clock.now() - handoff.startedAt > MAX_DRIVE_DURATION_MS
      ) {
        storedHandoff.remove();
      } else {
        navigation.navigate('AddressDetail', {
          ...handoff.params,
          isBackFromDrive: true,
        });
      }
    }

    // The container becomes ready in its own effect, which runs after this one.
    const timer = setTimeout(reopenAddress);
    const unsubscribe = appState.subscribe(
      isForeground => isForeground && reopenAddress(),
    );
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [appState, clock, navigation, storedHandoff]);
}
