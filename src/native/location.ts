import Geolocation from '@react-native-community/geolocation';

import type {Location, Permissions} from '@/shared/adapters/types';
import type {Coordinates} from '@/shared/lib/coordinates';

export const POSITION_TIMEOUT_MS = 15_000;

const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 5,
  interval: 2_000,
  maximumAge: 10_000,
};

type PositionListener = (position: Coordinates) => void;

/**
 * Serves every caller from one native watch. The library reuses the id of a
 * running watch after another was cleared, and with Play services its
 * `getCurrentPosition` has no timeout and crashes when two calls overlap.
 */
export function createLocation(
  permissions: Pick<Permissions, 'check'>,
): Location {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The Android provider uses only GPS, which has no fix indoors.
    locationProvider: 'playServices',
  });

  const listeners = new Set<PositionListener>();
  let watchId: number | null = null;
  let lastPosition: Coordinates | null = null;

  async function startWatch(): Promise<void> {
    // Android throws a SecurityException when a watch starts without permission.
    const status = await permissions.check('location');
    if (status !== 'granted' || watchId !== null || listeners.size === 0) {
      return;
    }
    watchId = Geolocation.watchPosition(
      ({coords}) => {
        const position = {lat: coords.latitude, lng: coords.longitude};
        lastPosition = position;
        listeners.forEach(listener => listener(position));
      },
      // The watch continues after an error, and reports the next fix.
      () => {
        lastPosition = null;
      },
      WATCH_OPTIONS,
    );
  }

  function watchPosition(listener: PositionListener): () => void {
    listeners.add(listener);
    if (lastPosition) {
      listener(lastPosition);
    }
    startWatch();

    return () => {
      listeners.delete(listener);
      if (listeners.size === 0 && watchId !== null) {
        Geolocation.clearWatch(watchId);
        watchId = null;
        lastPosition = null;
      }
    };
  }

  async function getPosition(): Promise<Coordinates> {
    if (lastPosition) {
      return lastPosition;
    }
    return new Promise((resolve, reject) => {
      const stopWatching = watchPosition(position => {
        clearTimeout(timeoutId);
        stopWatching();
        resolve(position);
      });
      const timeoutId = setTimeout(() => {
        stopWatching();
        reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms.`));
      }, POSITION_TIMEOUT_MS);
    });
  }

  return {getPosition, watchPosition};
}
