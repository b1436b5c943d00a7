import {AppState} from 'react-native';

import type {Adapters} from '@/shared/adapters/types';

export const appState: Adapters['appState'] = {
  subscribe(listener) {
    let wasForeground = AppState.currentState !== 'background';

    const subscription = AppState.addEventListener('change', state => {
      // iOS is `inactive` under a system dialog, with the app still visible.
      if (state === 'inactive') {
        return;
      }
      const isForeground = state === 'active';
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });

    return () => subscription.remove();
  },
};
