import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type {SecureStorage} from '@/shared/adapters/types';

function getService(key: string): string {
  return `com.doorpath.app.${key}`;
}

export const secureStorage: SecureStorage = {
  async get(key) {
    const credentials = await getGenericPassword({service: getService(key)});
    return credentials ? credentials.password : null;
  },

  async set(key, value) {
    const result = await setGenericPassword(key, value, {
      service: getService(key),
      // iOS: never restored to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // Android: readable without a biometric prompt.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the value of "${key}".`);
    }
  },

  async remove(key) {
    await resetGenericPassword({service: getService(key)});
  },
};
