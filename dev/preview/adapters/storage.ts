import type {KeyValueStorage, SecureStorage} from '@/shared/adapters/types';

function createPrefixedStorage(prefix: string): KeyValueStorage {
  return {
    get: key => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    remove: key => localStorage.removeItem(prefix + key),
    getKeys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}

const keychain = createPrefixedStorage('keychain/');

export const keyValueStorage = createPrefixedStorage('storage/');

export const secureStorage: SecureStorage = {
  get: async key => keychain.get(key) ?? null,
  set: async (key, value) => keychain.set(key, value),
  remove: async key => keychain.remove(key),
};

export function eraseStorage(): void {
  for (const storage of [keychain, keyValueStorage]) {
    storage.getKeys().forEach(storage.remove);
  }
}
