import type {SharedContent, ShareReceiver} from '@/shared/adapters/types';

import {useDeviceSettings} from '../device/deviceSettings';

const listeners = new Set<(content: SharedContent) => void>();
const undeliveredShares: SharedContent[] = [];

/** Brings the app to the foreground with `content`, as the share sheet does. */
export function deliverShare(content: SharedContent): void {
  useDeviceSettings.setState({externalUrl: null});
  if (listeners.size === 0) {
    undeliveredShares.push(content);
  }
  listeners.forEach(listener => listener(content));
}

export const shareReceiver: ShareReceiver = {
  subscribe(listener) {
    listeners.add(listener);
    undeliveredShares.splice(0).forEach(content => listener(content));
    return () => listeners.delete(listener);
  },
};
