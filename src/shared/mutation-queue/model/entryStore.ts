import {mixed, number, object, string} from 'yup';

import type {KeyValueStorage} from '@/shared/adapters/types';

import {QueueStorageError} from './errors';
import type {MutationHandler, StoredEntry} from './types';

/** Each entry has its own key, so a corrupt value loses no other entry. */
export const ENTRY_KEY_PREFIX = 'mutation-queue/v1/';

const entrySchema = object({
  id: string().required(),
  sequence: number().integer().required(),
  type: string().required(),
  payload: mixed().required(),
  createdAt: number().required(),
  refusal: object({code: string().defined(), message: string().defined()})
    .nullable()
    .defined(),
}).strict();

function parseEntry(
  json: string,
  handlers: readonly MutationHandler[],
): StoredEntry {
  const entry = entrySchema.validateSync(JSON.parse(json));
  const handler = handlers.find(({type}) => type.name === entry.type);
  if (!handler) {
    throw new Error(`No handler for mutation type ${entry.type}`);
  }
  return {...entry, payload: handler.type.parsePayload(entry.payload)};
}

/** Unreadable values stay in `storage`: a later release may understand them. */
export function readEntries(
  storage: KeyValueStorage,
  handlers: readonly MutationHandler[],
): {entries: StoredEntry[]; unreadableKeys: string[]} {
  const entries: StoredEntry[] = [];
  const unreadableKeys: string[] = [];
  const keys = storage
    .getKeys()
    .filter(key => key.startsWith(ENTRY_KEY_PREFIX));
  for (const key of keys) {
    try {
      const entry = parseEntry(storage.get(key) ?? '', handlers);
      entries.push({...entry, id: key.slice(ENTRY_KEY_PREFIX.length)});
    } catch {
      unreadableKeys.push(key);
    }
  }
  entries.sort((first, second) => first.sequence - second.sequence);
  return {entries, unreadableKeys};
}

export function writeEntry(
  storage: KeyValueStorage,
  {id, sequence, type, payload, createdAt, refusal}: StoredEntry,
): void {
  const json = JSON.stringify({
    id,
    sequence,
    type,
    payload,
    createdAt,
    refusal,
  });
  try {
    storage.set(ENTRY_KEY_PREFIX + id, json);
  } catch (error) {
    throw new QueueStorageError(id, error);
  }
}

export function removeEntry(storage: KeyValueStorage, id: string): void {
  storage.remove(ENTRY_KEY_PREFIX + id);
}
