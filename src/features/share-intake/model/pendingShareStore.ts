import {v4 as createUuid} from 'uuid';
import {createStore, type StoreApi} from 'zustand';

import type {SharedContent} from '@/shared/adapters/types';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {Share} from '@/shared/navigation/routes';
import type {Device} from '@/shared/storage/device';
import {createStoredValue} from '@/shared/storage/storedValue';

export const MAX_SHARED_TEXT_LENGTH = 200_000;

/** Long enough to sign in. A later user of the phone does not see the share. */
export const PENDING_SHARE_TTL_MS = 60 * 60 * 1000;

interface PendingShare extends Share {
  receivedAt: number;
}

interface PendingShareState {
  pendingShare: PendingShare | null;
  /** Replaces the pending share. */
  receiveShare: (content: SharedContent) => void;
  /** Clears the pending share, and returns it unless it has expired. */
  takeShare: () => Share | null;
}

export type PendingShareStore = StoreApi<PendingShareState>;

/** Keeps one character over the limit, so that the screen can refuse the text. */
function truncateContent(content: SharedContent): SharedContent {
  return content.type === 'text'
    ? {type: 'text', text: content.text.slice(0, MAX_SHARED_TEXT_LENGTH + 1)}
    : content;
}

/** The share is stored, because the process may end while the user fetches a sign-in code. */
export function createPendingShareStore({
  storage,
  clock,
}: Pick<Device, 'storage' | 'clock'>): PendingShareStore {
  const storedShare = createStoredValue<PendingShare>(
    storage,
    'pending-share',
    1,
  );

  return createStore((set, get) => ({
    pendingShare: storedShare.read() ?? null,

    receiveShare(content) {
      const pendingShare = {
        id: createUuid(),
        content: truncateContent(content),
        receivedAt: clock.now(),
      };
      storedShare.tryWrite(pendingShare);
      set({pendingShare});
    },

    takeShare() {
      const {pendingShare} = get();
      storedShare.remove();
      set({pendingShare: null});
      return pendingShare &&
        clock.now() - pendingShare.receivedAt < PENDING_SHARE_TTL_MS
        ? {id: pendingShare.id, content: pendingShare.content}
        : null;
    },
  }));
}

export const [PendingShareContext, usePendingShareStore] =
  createRequiredContext<PendingShareStore>('PendingShareContext');
