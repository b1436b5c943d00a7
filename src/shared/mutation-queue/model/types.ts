import type {ComponentType} from 'react';

/** The reason why sending the same payload again would fail again. */
export interface Refusal {
  code: string;
  /** Shown to the user. */
  message: string;
}

/** The persisted part of a queue entry. */
export interface StoredEntry<Payload = unknown> {
  id: string;
  /** Orders the entries. `createdAt` cannot: the device clock may go back. */
  sequence: number;
  type: string;
  payload: Payload;
  /** Milliseconds since the epoch. */
  createdAt: number;
  refusal: Refusal | null;
}

export interface QueueEntry<Payload = unknown> extends StoredEntry<Payload> {
  /** Retryable failures since the app started. */
  failureCount: number;
}

export interface QueueSnapshot {
  /** Ordered by `sequence`. */
  entries: readonly QueueEntry[];
  /** Stored entries that are corrupt or of a type without a handler. */
  unreadableCount: number;
}

export interface MutationDescription {
  title: string;
  /** The user's own content, such as addresses or a note. */
  detail?: string;
}

export interface MutationType<Payload> {
  /** Persisted with each entry, so it must never change. */
  name: string;
  /** Throws when a stored `value` is not a payload of this type. */
  parsePayload(value: unknown): Payload;
  /** Entries of one lane are sent in order. Lanes run independently. */
  getLane(payload: Payload): string;
  describe(payload: Payload): MutationDescription;
}

export interface SendContext<Payload> {
  /** The same on every attempt, so it can serve as an idempotency key. */
  entryId: string;
  /** Aborted when the entry is replaced or discarded, or the queue stops. */
  signal: AbortSignal;
  /** Persists progress, which the next attempt receives as its payload. */
  savePayload(payload: Payload): void;
}

export interface EditActionProps {
  entryId: string;
  /** Closes the list of unsent changes. */
  onClose: () => void;
}

export interface MutationHandler<Payload = unknown> {
  type: MutationType<Payload>;
  /** Resolves on acknowledgement. Must be idempotent: it can be repeated. */
  send(payload: Payload, context: SendContext<Payload>): Promise<void>;
  /**
   * Lets a refused payload take over the `later` ones of its lane that depend on
   * it. Returns one replacement for `refused` and for each of `later`, in that
   * order. Null deletes that entry.
   */
  mergeIntoRefused?(refused: Payload, later: Payload[]): (Payload | null)[];
  /** Releases what the payload refers to, such as files. */
  onDiscard?(payload: Payload): void;
  /** Rendered beside Retry and Discard on a refused entry. */
  EditAction?: ComponentType<EditActionProps>;
}

export interface Clock {
  getTime(): number;
  /** Returns a function that cancels the call. */
  schedule(callback: () => void, delayMs: number): () => void;
}
