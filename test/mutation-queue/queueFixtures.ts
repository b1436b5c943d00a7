import {number, object, string} from 'yup';

import type {KeyValueStorage} from '@/shared/adapters/types';
import {MutationQueue} from '@/shared/mutation-queue/model/MutationQueue';
import type {
  Clock,
  MutationHandler,
  MutationType,
} from '@/shared/mutation-queue/model/types';

export interface Message {
  lane: string;
  value: number;
}

const messageSchema = object({
  lane: string().required(),
  value: number().required(),
}).strict();

export const messageType: MutationType<Message> = {
  name: 'message',
  parsePayload: value => messageSchema.validateSync(value),
  getLane: ({lane}) => lane,
  describe: ({value}) => ({title: `Message ${value}`}),
};

/** The only error that `createQueue` classifies as permanent. */
export class ForbiddenError extends Error {}

export class MemoryStorage implements KeyValueStorage {
  isFull = false;
  private readonly values = new Map<string, string>();

  get(key: string): string | undefined {
    return this.values.get(key);
  }

  set(key: string, value: string): void {
    if (this.isFull) {
      throw new Error('No space left on device');
    }
    this.values.set(key, value);
  }

  remove(key: string): void {
    this.values.delete(key);
  }

  /** Reversed, because the order of keys is not part of the contract. */
  getKeys(): string[] {
    return [...this.values.keys()].reverse();
  }
}

const timerClock: Clock = {
  getTime: () => Date.now(),
  schedule(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

export function createQueue(
  storage: KeyValueStorage,
  handler: Omit<MutationHandler<Message>, 'type'>,
): MutationQueue {
  return new MutationQueue({
    storage,
    clock: timerClock,
    handlers: [{type: messageType, ...handler}],
    getRefusal: error =>
      error instanceof ForbiddenError
        ? {code: 'forbidden', message: 'Not allowed'}
        : null,
  });
}
