import type {Refusal} from './types';

/** Thrown by a handler that knows, without the server, that a retry is futile. */
export class MutationRefusedError extends Error {
  constructor(readonly refusal: Refusal) {
    super(`Mutation refused with code ${refusal.code}`);
    this.name = 'MutationRefusedError';
  }
}

/** The entry was not persisted, and the queue is unchanged. */
export class QueueStorageError extends Error {
  constructor(entryId: string, cause: unknown) {
    super(`Cannot persist mutation queue entry ${entryId}`, {cause});
    this.name = 'QueueStorageError';
  }
}
