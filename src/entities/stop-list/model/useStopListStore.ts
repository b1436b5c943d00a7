import {replaceEqualDeep} from '@tanstack/react-query';
import {useRef, useSyncExternalStore} from 'react';

import type {MutationQueue} from '@/shared/mutation-queue/model/MutationQueue';
import {useMutationQueue} from '@/shared/mutation-queue/model/useMutationQueue';
import {useDevice} from '@/shared/storage/device';
import {usePartition, type StorageArea} from '@/shared/storage/partitions';

import {StopListReplica} from './StopListReplica';
import {StopListStore, type StopLists} from './StopListStore';

const replicasByArea = new WeakMap<StorageArea, StopListReplica>();
const storesByQueue = new WeakMap<MutationQueue, StopListStore>();

/** Returns the one replica of the current partition. */
export function useStopListReplica(): StopListReplica {
  const {cache} = usePartition();
  const replica =
    replicasByArea.get(cache) ?? new StopListReplica(cache.storage);
  replicasByArea.set(cache, replica);
  return replica;
}

export function useStopListStore(): StopListStore {
  const replica = useStopListReplica();
  const queue = useMutationQueue();
  const {clock} = useDevice();
  const store =
    storesByQueue.get(queue) ?? new StopListStore(replica, queue, clock);
  storesByQueue.set(queue, store);
  return store;
}

/** Re-renders only when the selection, compared deeply, changes. */
export function useStopLists<Selection>(
  selector: (lists: StopLists) => Selection,
): Selection {
  const store = useStopListStore();
  const previous = useRef<Selection>(undefined);
  return useSyncExternalStore(store.subscribe, () => {
    const selection = replaceEqualDeep(
      previous.current,
      selector(store.getLists()),
    );
    previous.current = selection;
    return selection;
  });
}
