import type {KeyValueStorage} from '@/shared/adapters/types';

import {applyMutation} from './applyMutation';
import {parseStopList} from './schemas';
import {selectFinishedLists} from './stopSelectors';
import type {StopList, StopListMutation, StopListSummary} from './types';

const STOP_LIST_KEY_PREFIX = 'stop-lists/v1/';
const RETAINED_FINISHED_LIST_COUNT = 5;

/** The device's copy of the lists as the server last confirmed them. */
export class StopListReplica {
  /** Changes with each acknowledgement, which outdates responses in flight. */
  revision = 0;
  private lists: ReadonlyMap<string, StopList>;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly storage: KeyValueStorage) {
    this.lists = new Map(this.readLists().map(list => [list.id, list]));
    this.evictOldStops();
  }

  getLists = (): ReadonlyMap<string, StopList> => this.lists;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Replaces the set of lists, and keeps the stops of those that remain. */
  saveSummaries(summaries: StopListSummary[]): void {
    const changes = new Map<string, StopList | null>();
    this.lists.forEach(({id}) => changes.set(id, null));
    for (const summary of summaries) {
      const stored = this.lists.get(summary.id);
      if (stored?.updatedAt === summary.updatedAt) {
        changes.delete(summary.id);
      } else {
        changes.set(summary.id, {...summary, stops: stored?.stops ?? null});
      }
    }
    this.saveChanges(changes);
  }

  /** A `list` of null removes it. */
  saveList(listId: string, list: StopList | null): void {
    this.saveChanges(new Map([[listId, list]]));
  }

  acknowledge(mutation: StopListMutation): void {
    const stored = this.lists.get(mutation.listId) ?? null;
    this.revision += 1;
    this.saveList(mutation.listId, applyMutation(stored, mutation));
  }

  /** Keeps the cost of a start from growing with every finished list. */
  private evictOldStops(): void {
    const oldLists = selectFinishedLists([...this.lists.values()])
      .slice(RETAINED_FINISHED_LIST_COUNT)
      .filter(({stops}) => stops?.length);
    this.saveChanges(
      new Map(oldLists.map(list => [list.id, {...list, stops: null}])),
    );
  }

  private saveChanges(changes: Map<string, StopList | null>): void {
    const lists = new Map(this.lists);
    changes.forEach((list, listId) => {
      if (list) {
        lists.set(listId, list);
        this.writeList(list);
      } else {
        lists.delete(listId);
        this.storage.remove(STOP_LIST_KEY_PREFIX + listId);
      }
    });
    this.lists = lists;
    this.listeners.forEach(listener => listener());
  }

  private writeList(list: StopList): void {
    try {
      this.storage.set(STOP_LIST_KEY_PREFIX + list.id, JSON.stringify(list));
    } catch {
      // The server holds this state, so a full disk only outdates the copy.
    }
  }

  private readLists(): StopList[] {
    return this.storage
      .getKeys()
      .filter(key => key.startsWith(STOP_LIST_KEY_PREFIX))
      .flatMap(key => {
        try {
          return parseStopList(JSON.parse(this.storage.get(key) ?? ''));
        } catch {
          // The next fetch replaces a corrupt value.
          return [];
        }
      });
  }
}
