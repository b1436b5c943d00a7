import {useRef, useState} from 'react';

import type {Draft} from '@/entities/contribution/model/draft';
import {useDraftStorage} from '@/entities/contribution/model/draftStorage';
import type {LocalPhoto} from '@/entities/photo/capture/model/localPhoto';
import {useLocalPhotos} from '@/entities/photo/capture/model/useLocalPhotos';
import {useDevice} from '@/shared/storage/device';

import type {DraftChange} from './draftChanges';

interface DraftControl {
  draft: Draft;
  /** Stores the changed draft before it returns. */
  applyChange: (change: DraftChange) => void;
  /** True when the last change exists only in memory. */
  hasSaveFailed: boolean;
  /** Deletes the stored draft and `unusedPhotos`. Later changes are ignored. */
  deleteDraft: (unusedPhotos: LocalPhoto[]) => void;
}

export function useDraft(initialDraft: Draft): DraftControl {
  const storage = useDraftStorage();
  const localPhotos = useLocalPhotos();
  const {clock} = useDevice();
  const [draft, setDraft] = useState(initialDraft);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  // A photo arrives renders after it was asked for, and must change the latest draft.
  const latestDraft = useRef<Draft | null>(initialDraft);

  function applyChange(change: DraftChange): void {
    if (latestDraft.current === null) {
      return;
    }
    const nextDraft = {...change(latestDraft.current), updatedAt: clock.now()};
    latestDraft.current = nextDraft;
    setDraft(nextDraft);
    try {
      storage.write(nextDraft);
      setHasSaveFailed(false);
    } catch {
      setHasSaveFailed(true);
    }
  }

  function deleteDraft(unusedPhotos: LocalPhoto[]): void {
    latestDraft.current = null;
    storage.remove(draft.id);
    // A file that cannot be deleted only takes space, until the partition is erased.
    Promise.allSettled(unusedPhotos.map(localPhotos.remove));
  }

  return {draft, applyChange, hasSaveFailed, deleteDraft};
}
