import {BackHandler} from 'react-native';

import type {BackButton} from '@/shared/adapters/types';

export const backButton: BackButton = {
  subscribe(listener) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        listener();
        // Stops earlier listeners, including the navigator's.
        return true;
      },
    );
    return () => subscription.remove();
  },
};
