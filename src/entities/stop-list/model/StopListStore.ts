import type {ServerClock} from '@/shared/lib/serverClock';
import type {MutationQueue} from '@/shared/mutation-queue/model/MutationQueue';
import type {QueueSnapshot} from '@/shared/mutation-queue/model/types';
import {selectEntries} from '@/shared/mutation-queue/model/useMutationQueue';

import {applyMutation, getChangeTime} from './applyMutation';
import type {StopListReplica} from './StopListReplica';
import {stopListMutationType} from './stopListMutationType';
import type {Stop, StopList, StopListChange} from './types';

export type StopLists = ReadonlyMap<string, StopList>;

function getAffectedStops(stops: Stop[], change: StopListChange): Stop[] {
  switch (change.kind) {
    case 'addStops':
      return change.stops;
    case 'setStatus':
      return stops.filter(({id}) => change.stopIds.includes(id));
    case 'setNote':
    case 'deleteStop':
      return stops.filter(({id}) => id === change.stopId);
    default:
      return [];
  }
}

/**
 * The lists as the user sees them: the replica with the unsent mutations on
 * top. A refused or discarded mutation drops out, which is its rollback.
 */
export class StopListStore {
  private cache?: {
    confirmed: StopLists;
    queued: QueueSnapshot;
    lists: StopLists;
  };

  constructor(
    private readonly replica: StopListReplica,
    private readonly queue: MutationQueue,
    private readonly clock: ServerClock,
  ) {}

  subscribe = (listener: () => void): (() => void) => {
    const unsubscribeFromReplica = this.replica.subscribe(listener);
    const unsubscribeFromQueue = this.queue.subscribe(listener);
    return () => {
      unsubscribeFromReplica();
      unsubscribeFromQueue();
    };
  };

  getLists(): StopLists {
    const confirmed = this.replica.getLists();
    const queued = this.queue.getSnapshot();
    if (this.cache?.confirmed !== confirmed || this.cache.queued !== queued) {
      const lists = new Map(confirmed);
      for (const entry of selectEntries(queued, stopListMutationType)) {
        if (!entry.refusal) {
          const {listId} = entry.payload;
          const list = applyMutation(lists.get(listId) ?? null, entry.payload);
          if (list) {
            lists.set(listId, list);
          } else {
            lists.delete(listId);
          }
        }
      }
      this.cache = {confirmed, queued, lists};
    }
    return this.cache.lists;
  }

  getList(listId: string): StopList | null {
    return this.getLists().get(listId) ?? null;
  }

  /** @throws QueueStorageError when the change cannot be persisted. */
  submit(list: Pick<StopList, 'id' | 'name'>, change: StopListChange): void {
    const current = this.getList(list.id);
    const stops = getAffectedStops(current?.stops ?? [], change);
    this.queue.enqueue(stopListMutationType, {
      ...change,
      listId: list.id,
      listName: list.name,
      addresses: stops.map(({text}) => text),
      changedAt: getChangeTime(current, this.clock.now()),
    });
  }
}
