import {useMemo} from 'react';

import type {KeyValueStorage} from '@/shared/adapters/types';
import {usePartition} from '@/shared/storage/partitions';
import {scopeStorage} from '@/shared/storage/scopeStorage';
import {
  createStoredValue,
  type StoredValue,
} from '@/shared/storage/storedValue';

import type {Draft} from './draft';

const DRAFT_VERSION = 1;

export interface DraftStorage {
  /** Most recently changed first. */
  list(): Draft[];
  /** Throws when the phone has no space. */
  write(draft: Draft): void;
  remove(draftId: string): void;
  /**
   * Makes the draft that corrects the queue entry `entryId` the owner of that
   * entry's photo files. Returns false when there is no such draft.
   */
  adoptQueuedPhotos(entryId: string): boolean;
}

function createDraftStorage(workStorage: KeyValueStorage): DraftStorage {
  const storage = scopeStorage(workStorage, 'contribution-drafts');
  const getEntry = (draftId: string): StoredValue<Draft> =>
    createStoredValue(storage, draftId, DRAFT_VERSION);

  function list(): Draft[] {
    return storage
      .getKeys()
      .flatMap(draftId => getEntry(draftId).read() ?? [])
      .sort(
        (first, second) => (second.updatedAt ?? 0) - (first.updatedAt ?? 0),
      );
  }

  return {
    list,
    write: draft => getEntry(draft.id).write(draft),
    remove: draftId => getEntry(draftId).remove(),
    adoptQueuedPhotos(entryId) {
      const draft = list().find(
        ({correction}) => correction?.contributionId === entryId,
      );
      if (draft) {
        // Without space the draft keeps `queuedPhotos`, whose files remain.
        getEntry(draft.id).tryWrite({
          ...draft,
          photos: [...draft.photos, ...draft.queuedPhotos],
          queuedPhotos: [],
        });
      }
      return draft !== undefined;
    },
  };
}

export function useDraftStorage(): DraftStorage {
  const {storage} = usePartition().work;
  return useMemo(() => createDraftStorage(storage), [storage]);
}
