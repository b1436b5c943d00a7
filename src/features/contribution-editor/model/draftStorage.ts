import {useMemo} from 'react';

import type {KeyValueStorage} from '@/shared/adapters/types';
import {usePartition} from '@/shared/storage/partitions';
import {scopeStorage} from '@/shared/storage/scopeStorage';
import {
  createStoredValue,
  type StoredValue,
} from '@/shared/storage/storedValue';

import type {Draft} from './types';

const DRAFT_VERSION = 1;

export interface DraftStorage {
  /** Most recently changed first. */
  list(): Draft[];
  /** Throws when the phone has no space. */
  write(draft: Draft): void;
  remove(draftId: string): void;
}

function createDraftStorage(workStorage: KeyValueStorage): DraftStorage {
  const storage = scopeStorage(workStorage, 'contribution-drafts');
  const getEntry = (draftId: string): StoredValue<Draft> =>
    createStoredValue(storage, draftId, DRAFT_VERSION);

  return {
    list: () =>
      storage
        .getKeys()
        .flatMap(draftId => getEntry(draftId).read() ?? [])
        .sort(
          (first, second) => (second.updatedAt ?? 0) - (first.updatedAt ?? 0),
        ),
    write: draft => getEntry(draft.id).write(draft),
    remove: draftId => getEntry(draftId).remove(),
  };
}

export function useDraftStorage(): DraftStorage {
  const {storage} = usePartition().work;
  return useMemo(() => createDraftStorage(storage), [storage]);
}
