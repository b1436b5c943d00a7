import {focusManager, onlineManager} from '@tanstack/react-query';

import type {Adapters} from '@/shared/adapters/types';

/** Makes React Query refetch when the connection or the foreground returns. */
export function connectQueryManagers({connectivity, appState}: Adapters): void {
  onlineManager.setEventListener(setOnline =>
    connectivity.subscribe(setOnline),
  );
  focusManager.setEventListener(setFocused => appState.subscribe(setFocused));
}
