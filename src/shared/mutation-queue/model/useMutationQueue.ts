import {createContext, useContext, useMemo, useSyncExternalStore} from 'react';

import type {MutationQueue} from './MutationQueue';
import type {MutationType, QueueEntry, QueueSnapshot} from './types';

export const MutationQueueContext = createContext<MutationQueue | null>(null);

export function useMutationQueue(): MutationQueue {
  const queue = useContext(MutationQueueContext);
  if (!queue) {
    throw new Error('useMutationQueue requires a MutationQueueProvider');
  }
  return queue;
}

export function useQueueSnapshot(): QueueSnapshot {
  const queue = useMutationQueue();
  return useSyncExternalStore(queue.subscribe, queue.getSnapshot);
}

export function selectEntries<Payload>(
  snapshot: QueueSnapshot,
  type: MutationType<Payload>,
): QueueEntry<Payload>[] {
  return snapshot.entries.filter(
    (entry): entry is QueueEntry<Payload> => entry.type === type.name,
  );
}

/** Returns the unsent and refused entries of `type`, oldest first. */
export function useQueueEntries<Payload>(
  type: MutationType<Payload>,
): QueueEntry<Payload>[] {
  const snapshot = useQueueSnapshot();
  return useMemo(() => selectEntries(snapshot, type), [snapshot, type]);
}
