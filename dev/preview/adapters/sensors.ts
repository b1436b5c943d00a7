import type {AppState, Connectivity, Location} from '@/shared/adapters/types';

import {subscribeToSetting, useDeviceSettings} from '../device/deviceSettings';

export const deviceLocation: Location = {
  async getPosition() {
    const {locationPermission, position} = useDeviceSettings.getState();
    if (locationPermission !== 'granted') {
      throw new Error(`The location permission is ${locationPermission}`);
    }
    return position;
  },
  watchPosition(listener) {
    const {locationPermission, position} = useDeviceSettings.getState();
    if (locationPermission === 'granted') {
      listener(position);
    }
    return subscribeToSetting(settings => settings.position, listener);
  },
};

export const connectivity: Connectivity = {
  subscribe(listener) {
    listener(!useDeviceSettings.getState().isOffline);
    return subscribeToSetting(settings => !settings.isOffline, listener);
  },
};

export const appState: AppState = {
  subscribe: listener =>
    subscribeToSetting(settings => settings.externalUrl === null, listener),
};
