import NetInfo from '@react-native-community/netinfo';

import type {Connectivity} from '@/shared/adapters/types';

export function createConnectivity(): Connectivity {
  // The reachability test polls a Google host, and the app has no use for it.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    // `isConnected` is null while unknown. Requests are attempted then.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
