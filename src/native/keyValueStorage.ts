import {createMMKV} from 'react-native-mmkv';

import type {KeyValueStorage} from '@/shared/adapters/types';

export function openKeyValueStorage(encryptionKey: string): KeyValueStorage {
  const storage = createMMKV({
    id: 'doorpath',
    encryptionKey,
    encryptionType: 'AES-256',
    // After a checksum error, MMKV's default discards everything, including
    // unsent work.
    recoveryStrategy: 'recover-on-error',
  });

  return {
    get: key => storage.getString(key),
    set: (key, value) => storage.set(key, value),
    remove(key) {
      storage.remove(key);
    },
    getKeys: () => storage.getAllKeys(),
  };
}
