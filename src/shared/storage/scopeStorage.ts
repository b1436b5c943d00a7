import type {KeyValueStorage} from '../adapters/types';

/** A view of the keys of `storage` that start with `scope` and a slash. */
export function scopeStorage(
  storage: KeyValueStorage,
  scope: string,
): KeyValueStorage {
  const prefix = `${scope}/`;
  return {
    get: key => storage.get(prefix + key),
    set: (key, value) => storage.set(prefix + key, value),
    remove: key => storage.remove(prefix + key),
    getKeys: () =>
      storage
        .getKeys()
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}
