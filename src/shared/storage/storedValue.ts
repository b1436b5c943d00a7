import type {KeyValueStorage} from '../adapters/types';

export interface StoredValue<Value> {
  /** Returns undefined when the entry is missing, corrupt or of another version. */
  read(): Value | undefined;
  /** Throws when the storage is full. Use it for the user's own work. */
  write(value: Value): void;
  /** Returns false when the storage is full. Use it for what can be fetched again. */
  tryWrite(value: Value): boolean;
  remove(): void;
}

/** A JSON value, stored as `{version, value}` so that its format can be migrated. */
export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  version: number,
): StoredValue<Value> {
  function write(value: Value): void {
    storage.set(key, JSON.stringify({version, value}));
  }

  return {
    read() {
      try {
        const entry = JSON.parse(storage.get(key) ?? 'null');
        return entry?.version === version ? entry.value : undefined;
      } catch {
        return undefined;
      }
    },
    write,
    tryWrite(value) {
      try {
        write(value);
        return true;
      } catch {
        return false;
      }
    },
    remove: () => storage.remove(key),
  };
}
