import fc from 'fast-check';

import {MAX_RETRY_DELAY_MS} from '@/shared/mutation-queue/model/backoff';
import {QueueStorageError} from '@/shared/mutation-queue/model/errors';
import type {MutationQueue} from '@/shared/mutation-queue/model/MutationQueue';

import {
  createQueue,
  ForbiddenError,
  MemoryStorage,
  type Message,
  messageType,
} from '../../../test/mutation-queue/queueFixtures';

const LANES = ['a', 'b', 'c'];
const PARAMETERS = {seed: 20270110, numRuns: 200};

type Outcome = 'acknowledged' | 'requestLost' | 'responseLost' | 'refused';

interface Request {
  message: Message;
  resolve: () => void;
  reject: (error: Error) => void;
}

/** A device and a server, with requests that settle only on command. */
class Simulation {
  readonly storage = new MemoryStorage();
  readonly accepted: Message[] = [];
  /** Every request that the server committed, repeats included. */
  readonly committed: Message[] = [];
  hasConcurrentRequestsInLane = false;
  queue = this.launch();
  private requests: Request[] = [];

  enqueue(lane: string): void {
    const message = {lane, value: this.accepted.length};
    try {
      this.queue.enqueue(messageType, message);
      this.accepted.push(message);
    } catch (error) {
      expect(error).toBeInstanceOf(QueueStorageError);
    }
  }

  settle(index: number, outcome: Outcome): void {
    const [request] = this.requests.splice(index % this.requests.length, 1);
    if (!request) {
      return;
    }
    if (outcome === 'acknowledged' || outcome === 'responseLost') {
      this.committed.push(request.message);
    }
    if (outcome === 'acknowledged') {
      request.resolve();
    } else {
      request.reject(outcome === 'refused' ? new ForbiddenError() : Error());
    }
  }

  /** Drops the queue without running any of its code, as a kill does. */
  kill(commitsRequests: boolean): void {
    if (commitsRequests) {
      this.committed.push(...this.requests.map(({message}) => message));
    }
    this.requests = [];
    jest.clearAllTimers();
    this.queue = this.launch();
  }

  async drain(): Promise<void> {
    this.queue.start();
    await jest.advanceTimersByTimeAsync(0);
    while (this.requests.length > 0) {
      this.settle(0, 'acknowledged');
      await jest.advanceTimersByTimeAsync(0);
    }
  }

  private launch(): MutationQueue {
    const queue = createQueue(this.storage, {
      send: message =>
        new Promise((resolve, reject) => {
          this.hasConcurrentRequestsInLane ||= this.requests.some(
            request => request.message.lane === message.lane,
          );
          this.requests.push({message, resolve, reject});
        }),
    });
    queue.start();
    return queue;
  }
}

type Step = (simulation: Simulation) => unknown;

function createStep(name: string, step: Step): Step {
  return Object.assign(step, {[fc.toStringMethod]: () => name});
}

function generateSteps(outcomes: Outcome[]): fc.Arbitrary<Step[]> {
  const enqueue = fc
    .constantFrom(...LANES)
    .map(lane => createStep(`enqueue ${lane}`, s => s.enqueue(lane)));
  const settle = fc
    .tuple(fc.nat(2), fc.constantFrom(...outcomes))
    .map(([index, outcome]) =>
      createStep(`settle ${index} ${outcome}`, s => s.settle(index, outcome)),
    );
  const fault = fc.constantFrom(
    createStep('disconnect', s => s.queue.stop()),
    createStep('connect', s => s.queue.start()),
    createStep('kill before commit', s => s.kill(false)),
    createStep('kill after commit', s => s.kill(true)),
    createStep('fill disk', s => (s.storage.isFull = true)),
    createStep('free disk', s => (s.storage.isFull = false)),
    createStep('wait', () => jest.advanceTimersByTime(MAX_RETRY_DELAY_MS)),
  );
  return fc.array(fc.oneof(enqueue, settle, fault), {
    maxLength: 50,
    size: 'max',
  });
}

async function simulate(steps: Step[]): Promise<Simulation> {
  jest.clearAllTimers();
  const simulation = new Simulation();
  for (const step of steps) {
    step(simulation);
    await jest.advanceTimersByTimeAsync(0);
  }
  await simulation.drain();
  return simulation;
}

function getLaneValues(messages: Message[], lane: string): number[] {
  return messages
    .filter(message => message.lane === lane)
    .map(({value}) => value);
}

const networkFaults = generateSteps([
  'acknowledged',
  'requestLost',
  'responseLost',
]);

beforeEach(() => jest.useFakeTimers());

test('each lane reaches the server complete and in order, repeating only its latest entry', async () => {
  await fc.assert(
    fc.asyncProperty(networkFaults, async steps => {
      const {accepted, committed, storage} = await simulate(steps);
      for (const lane of LANES) {
        const withoutRepeats = getLaneValues(committed, lane).filter(
          (value, index, values) => value !== values[index - 1],
        );
        expect(withoutRepeats).toEqual(getLaneValues(accepted, lane));
      }
      expect(storage.getKeys()).toEqual([]);
    }),
    PARAMETERS,
  );
});

test('a lane never has two requests in flight', async () => {
  await fc.assert(
    fc.asyncProperty(networkFaults, async steps => {
      expect((await simulate(steps)).hasConcurrentRequestsInLane).toBe(false);
    }),
    PARAMETERS,
  );
});

test('every entry ends committed or visibly refused', async () => {
  await fc.assert(
    fc.asyncProperty(
      generateSteps(['acknowledged', 'responseLost', 'refused']),
      async steps => {
        const {accepted, committed, queue} = await simulate(steps);
        const refused = queue
          .getSnapshot()
          .entries.filter(({refusal}) => refusal)
          .map(({payload}) => payload);
        expect([...committed, ...refused]).toEqual(
          expect.arrayContaining(accepted),
        );
      },
    ),
    PARAMETERS,
  );
});
