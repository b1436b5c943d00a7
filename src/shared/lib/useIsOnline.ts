import {onlineManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

/** False when the device has no connection or the last request got no answer. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline(),
  );
}
