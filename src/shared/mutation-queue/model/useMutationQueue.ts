import {useMemo, useSyncExternalStore} from 'react';

import {createRequiredContext} from '@/shared/lib/createRequiredContext';

import type {MutationQueue} from './MutationQueue';
import type {MutationType, QueueEntry, QueueSnapshot} from './types';

export const [MutationQueueContext, useMutationQueue] =
  createRequiredContext<MutationQueue>('MutationQueueContext');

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
