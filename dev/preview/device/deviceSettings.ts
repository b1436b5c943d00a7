import {create} from 'zustand';
import {persist} from 'zustand/middleware';

import type {DeviceSettings} from './types';

const defaultSettings: DeviceSettings = {
  platform: 'android',
  isOffline: false,
  isMapAvailable: true,
  isCameraAvailable: true,
  locationPermission: 'granted',
  cameraPermission: 'granted',
  // The centre of the demo district.
  position: {lat: 53.07501, lng: 8.8064},
  installedNavigationApps: ['google_maps', 'waze'],
  externalUrl: null,
};

export const useDeviceSettings = create<DeviceSettings>()(
  persist(() => defaultSettings, {
    name: 'device',
    // A restarted app is always in the foreground.
    partialize: settings => ({...settings, externalUrl: null}),
  }),
);

/** Calls `listener` whenever the result of `select` changes. */
export function subscribeToSetting<Value>(
  select: (settings: DeviceSettings) => Value,
  listener: (value: Value) => void,
): () => void {
  return useDeviceSettings.subscribe((settings, previousSettings) => {
    if (select(settings) !== select(previousSettings)) {
      listener(select(settings));
    }
  });
}
