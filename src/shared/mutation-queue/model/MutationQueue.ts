import {v4 as createUuid} from 'uuid';

import type {KeyValueStorage} from '@/shared/adapters/types';

import {getRetryDelayMs} from './backoff';
import {readEntries, removeEntry, writeEntry} from './entryStore';
import {MutationRefusedError} from './errors';
import type {
  Clock,
  MutationHandler,
  MutationType,
  QueueEntry,
  QueueSnapshot,
  Refusal,
} from './types';

export interface MutationQueueOptions {
  /** Scoped to one user in one organization. */
  storage: KeyValueStorage;
  clock: Clock;
  handlers: readonly MutationHandler[];
  /** Returns null when a later attempt may succeed. */
  getRefusal(error: unknown): Refusal | null;
}

/**
 * Persists each mutation before sending it, and deletes it only when it is
 * acknowledged or discarded. A retryable failure delays its own lane. A refused
 * entry is skipped until the user retries, replaces or discards it.
 */
export class MutationQueue {
  private entries: QueueEntry[];
  private unreadableKeys: string[];
  private snapshot: QueueSnapshot;
  private isRunning = false;
  private readonly listeners = new Set<() => void>();
  private readonly attemptsByLane = new Map<
    string,
    {entryId: string; controller: AbortController}
  >();
  private readonly cancelBackoffByEntryId = new Map<string, () => void>();

  constructor(private readonly options: MutationQueueOptions) {
    const stored = readEntries(options.storage, options.handlers);
    this.entries = stored.entries.map(entry => ({...entry, failureCount: 0}));
    this.unreadableKeys = stored.unreadableKeys;
    this.snapshot = this.createSnapshot();
  }

  getSnapshot = (): QueueSnapshot => this.snapshot;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getHandler(typeName: string): MutationHandler {
    const handler = this.options.handlers.find(
      ({type}) => type.name === typeName,
    );
    if (!handler) {
      throw new Error(`No handler for mutation type ${typeName}`);
    }
    return handler;
  }

  /** Starts sending, and ends every backoff delay. */
  start(): void {
    this.isRunning = true;
    this.cancelBackoffs();
    this.dispatch();
  }

  /** Aborts the requests in flight. Their entries are sent again on `start`. */
  stop(): void {
    this.isRunning = false;
    this.cancelBackoffs();
    this.attemptsByLane.forEach(({controller}) => controller.abort());
  }

  /**
   * Adds an entry and returns its id. An existing `id` replaces that entry's
   * payload, clears its refusal and keeps its position.
   *
   * @throws QueueStorageError when the entry cannot be persisted.
   */
  enqueue<Payload>(
    type: MutationType<Payload>,
    payload: Payload,
    id: string = createUuid(),
  ): string {
    const previous = this.findEntry(id);
    const lastSequence = this.entries[this.entries.length - 1]?.sequence ?? 0;
    const entry: QueueEntry = {
      id,
      sequence: previous?.sequence ?? lastSequence + 1,
      type: this.getHandler(type.name).type.name,
      // A payload that fails here would be unreadable after a restart.
      payload: type.parsePayload(payload),
      createdAt: previous?.createdAt ?? this.options.clock.getTime(),
      refusal: null,
      failureCount: 0,
    };
    writeEntry(this.options.storage, entry);
    this.cancelSending(id);
    if (previous) {
      this.updateEntry(id, entry);
    } else {
      this.setEntries([...this.entries, entry]);
    }
    this.dispatch();
    return id;
  }

  /** Sends a refused or delayed entry again without waiting. */
  retry(id: string): void {
    this.cancelBackoff(id);
    this.setRefusal(id, null);
    this.dispatch();
  }

  /** A request in flight is aborted, but the server may have applied it. */
  discard(id: string): void {
    const entry = this.findEntry(id);
    if (entry) {
      this.cancelSending(id);
      this.deleteEntry(id);
      this.getHandler(entry.type).onDiscard?.(entry.payload);
      this.dispatch();
    }
  }

  discardUnreadable(): void {
    this.unreadableKeys.forEach(key => this.options.storage.remove(key));
    this.unreadableKeys = [];
    this.setEntries(this.entries);
  }

  /** Sends the first entry of each idle lane. */
  private dispatch(): void {
    if (!this.isRunning) {
      return;
    }
    const blockedLanes = new Set(this.attemptsByLane.keys());
    for (const entry of this.entries.filter(({refusal}) => !refusal)) {
      const lane = this.getHandler(entry.type).type.getLane(entry.payload);
      if (
        !blockedLanes.has(lane) &&
        !this.cancelBackoffByEntryId.has(entry.id)
      ) {
        this.sendEntry(entry, lane);
      }
      blockedLanes.add(lane);
    }
  }

  private async sendEntry(entry: QueueEntry, lane: string): Promise<void> {
    const controller = new AbortController();
    const {signal} = controller;
    this.attemptsByLane.set(lane, {entryId: entry.id, controller});
    try {
      // Yields, so that a handler never runs inside `enqueue` or `dispatch`.
      await Promise.resolve();
      if (!signal.aborted) {
        await this.getHandler(entry.type).send(entry.payload, {
          entryId: entry.id,
          signal,
          savePayload: payload => {
            if (!signal.aborted) {
              this.savePayload(entry, payload);
            }
          },
        });
      }
      if (!signal.aborted) {
        this.deleteEntry(entry.id);
      }
    } catch (error) {
      if (!signal.aborted) {
        this.handleFailure(entry, error);
      }
    }
    this.attemptsByLane.delete(lane);
    this.dispatch();
  }

  private handleFailure(entry: QueueEntry, error: unknown): void {
    const refusal =
      error instanceof MutationRefusedError
        ? error.refusal
        : this.options.getRefusal(error);
    if (refusal) {
      this.mergeLaterEntries(entry.id);
      this.setRefusal(entry.id, refusal);
      return;
    }
    const failureCount = entry.failureCount + 1;
    const cancel = this.options.clock.schedule(() => {
      this.cancelBackoffByEntryId.delete(entry.id);
      this.dispatch();
    }, getRetryDelayMs(failureCount));
    this.cancelBackoffByEntryId.set(entry.id, cancel);
    this.updateEntry(entry.id, {failureCount});
  }

  private mergeLaterEntries(id: string): void {
    const refused = this.findEntry(id);
    if (!refused) {
      return;
    }
    const {type, mergeIntoRefused} = this.getHandler(refused.type);
    const later = this.entries.filter(
      entry =>
        entry.sequence > refused.sequence &&
        entry.type === refused.type &&
        type.getLane(entry.payload) === type.getLane(refused.payload),
    );
    const payloads = mergeIntoRefused?.(
      refused.payload,
      later.map(({payload}) => payload),
    );
    try {
      // The refused entry is written first, so an interruption loses nothing.
      [refused, ...later].forEach((entry, index) => {
        const payload = payloads?.[index];
        if (payload === null) {
          this.deleteEntry(entry.id);
        } else if (payload !== undefined && payload !== entry.payload) {
          this.savePayload(entry, payload);
        }
      });
    } catch {
      // The disk is full: the remaining entries stay as they are.
    }
  }

  private savePayload(entry: QueueEntry, payload: unknown): void {
    writeEntry(this.options.storage, {...entry, payload});
    this.updateEntry(entry.id, {payload});
  }

  private setRefusal(id: string, refusal: Refusal | null): void {
    const entry = this.findEntry(id);
    if (!entry) {
      return;
    }
    try {
      writeEntry(this.options.storage, {...entry, refusal});
    } catch {
      // The payload is still stored; only its refusal is stale after a restart.
    }
    this.updateEntry(id, {refusal});
  }

  private cancelSending(id: string): void {
    this.cancelBackoff(id);
    this.attemptsByLane.forEach(({entryId, controller}) => {
      if (entryId === id) {
        controller.abort();
      }
    });
  }

  private cancelBackoff(id: string): void {
    this.cancelBackoffByEntryId.get(id)?.();
    this.cancelBackoffByEntryId.delete(id);
  }

  private cancelBackoffs(): void {
    this.cancelBackoffByEntryId.forEach(cancel => cancel());
    this.cancelBackoffByEntryId.clear();
  }

  private findEntry(id: string): QueueEntry | undefined {
    return this.entries.find(entry => entry.id === id);
  }

  private updateEntry(id: string, changes: Partial<QueueEntry>): void {
    this.setEntries(
      this.entries.map(entry =>
        entry.id === id ? {...entry, ...changes} : entry,
      ),
    );
  }

  private deleteEntry(id: string): void {
    removeEntry(this.options.storage, id);
    this.setEntries(this.entries.filter(entry => entry.id !== id));
  }

  private setEntries(entries: QueueEntry[]): void {
    this.entries = entries;
    this.snapshot = this.createSnapshot();
    this.listeners.forEach(listener => listener());
  }

  private createSnapshot(): QueueSnapshot {
    return {entries: this.entries, unreadableCount: this.unreadableKeys.length};
  }
}
