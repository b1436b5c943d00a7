import {MAX_RETRY_DELAY_MS} from '@/shared/mutation-queue/model/backoff';
import {ENTRY_KEY_PREFIX} from '@/shared/mutation-queue/model/entryStore';
import {
  MutationRefusedError,
  QueueStorageError,
} from '@/shared/mutation-queue/model/errors';

import {
  createQueue,
  ForbiddenError,
  MemoryStorage,
  messageType,
} from '../../../test/mutation-queue/queueFixtures';

const DAY_MS = 24 * 60 * 60 * 1000;

beforeEach(() => jest.useFakeTimers());

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const hangForever = () => new Promise<void>(() => {});

function setUp(storage = new MemoryStorage()) {
  const send = jest.fn().mockResolvedValue(undefined);
  const onDiscard = jest.fn();
  const queue = createQueue(storage, {send, onDiscard});
  return {
    storage,
    queue,
    send,
    onDiscard,
    enqueue: (value: number, lane = 'a') =>
      queue.enqueue(messageType, {lane, value}),
    getSentValues: () => send.mock.calls.map(([payload]) => payload.value),
  };
}

async function startAndFlush({queue}: ReturnType<typeof setUp>) {
  queue.start();
  await flushPromises();
}

describe('sending', () => {
  test('deletes an acknowledged entry', async () => {
    const app = setUp();
    app.enqueue(1);
    await startAndFlush(app);
    expect(app.queue.getSnapshot().entries).toEqual([]);
    expect(app.storage.getKeys()).toEqual([]);
  });

  test('sends nothing while stopped', async () => {
    const app = setUp();
    app.enqueue(1);
    await jest.advanceTimersByTimeAsync(DAY_MS);
    expect(app.send).not.toHaveBeenCalled();
  });

  test('a stalled entry blocks its own lane and no other', async () => {
    const app = setUp();
    app.send.mockImplementationOnce(hangForever);
    app.enqueue(1, 'upload');
    app.enqueue(2, 'upload');
    app.enqueue(3, 'list');
    await startAndFlush(app);
    expect(app.getSentValues()).toEqual([1, 3]);
  });

  test('stop aborts the request in flight', async () => {
    const app = setUp();
    app.send.mockImplementation(hangForever);
    app.enqueue(1);
    await startAndFlush(app);
    app.queue.stop();
    expect(app.send.mock.calls[0][1].signal.aborted).toBe(true);
  });

  test('refuses a payload that could not be read back', () => {
    expect(() => setUp().enqueue(NaN)).toThrow('value must be a `number`');
  });
});

describe('retryable failures', () => {
  test('retries before any later entry of the lane', async () => {
    const app = setUp();
    app.send.mockRejectedValueOnce(new Error('timeout'));
    app.enqueue(1);
    app.enqueue(2);
    await startAndFlush(app);
    await jest.advanceTimersByTimeAsync(1000);
    expect(app.getSentValues()).toEqual([1, 1, 2]);
  });

  test('doubles the delay up to one minute', async () => {
    const random = jest.spyOn(Math, 'random').mockReturnValue(1);
    const app = setUp();
    const startTime = Date.now();
    const attemptSeconds: number[] = [];
    app.send.mockImplementation(async () => {
      attemptSeconds.push((Date.now() - startTime) / 1000);
      throw new Error('timeout');
    });
    app.enqueue(1);
    app.queue.start();
    await jest.advanceTimersByTimeAsync(200_000);
    random.mockRestore();
    expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
  });

  test('start ends the backoff delay', async () => {
    const app = setUp();
    app.send.mockRejectedValueOnce(new Error('timeout'));
    app.enqueue(1);
    await startAndFlush(app);
    await startAndFlush(app);
    expect(app.getSentValues()).toEqual([1, 1]);
  });
});

describe('refusals', () => {
  async function setUpRefusedEntry() {
    const app = setUp();
    app.send.mockRejectedValueOnce(new ForbiddenError());
    const id = app.enqueue(1);
    await startAndFlush(app);
    return {...app, id};
  }

  test('keeps the payload and the reason across a restart', async () => {
    const {storage} = await setUpRefusedEntry();
    expect(setUp(storage).queue.getSnapshot().entries).toMatchObject([
      {payload: {value: 1}, refusal: {message: 'Not allowed'}},
    ]);
  });

  test('skips the entry and continues with its lane', async () => {
    const app = await setUpRefusedEntry();
    app.enqueue(2);
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
    expect(app.getSentValues()).toEqual([1, 2]);
  });

  test('retry sends the entry again', async () => {
    const app = await setUpRefusedEntry();
    app.queue.retry(app.id);
    await flushPromises();
    expect(app.getSentValues()).toEqual([1, 1]);
  });

  test('enqueue with the same id sends the edited payload', async () => {
    const app = await setUpRefusedEntry();
    app.queue.enqueue(messageType, {lane: 'a', value: 9}, app.id);
    await flushPromises();
    expect(app.getSentValues()).toEqual([1, 9]);
    expect(app.storage.getKeys()).toEqual([]);
  });

  test('discard deletes the entry and notifies its handler', async () => {
    const app = await setUpRefusedEntry();
    app.queue.discard(app.id);
    expect(app.storage.getKeys()).toEqual([]);
    expect(app.onDiscard).toHaveBeenCalledWith({lane: 'a', value: 1});
  });

  test('a handler can refuse without the server', async () => {
    const app = setUp();
    const refusal = {code: 'file_missing', message: 'The photo is gone'};
    app.send.mockRejectedValue(new MutationRefusedError(refusal));
    app.enqueue(1);
    await startAndFlush(app);
    expect(app.queue.getSnapshot().entries).toMatchObject([{refusal}]);
  });
});

test('the response to a replaced payload does not acknowledge the new one', async () => {
  const app = setUp();
  let acknowledge = () => {};
  app.send.mockImplementationOnce(
    () => new Promise<void>(resolve => (acknowledge = resolve)),
  );
  const id = app.enqueue(1);
  await startAndFlush(app);
  app.queue.enqueue(messageType, {lane: 'a', value: 2}, id);
  acknowledge();
  await flushPromises();
  expect(app.getSentValues()).toEqual([1, 2]);
});

describe('restarts', () => {
  test('sends the entry again after a kill mid-request', async () => {
    const killed = setUp();
    killed.send.mockImplementation(hangForever);
    const id = killed.enqueue(1);
    await startAndFlush(killed);
    const restarted = setUp(killed.storage);
    await startAndFlush(restarted);
    expect(restarted.send).toHaveBeenCalledWith(
      {lane: 'a', value: 1},
      expect.objectContaining({entryId: id}),
    );
  });

  test.each([29, 400, -400])(
    'keeps entries in order when the clock moves by %i days',
    async dayCount => {
      const first = setUp();
      first.enqueue(1);
      jest.setSystemTime(Date.now() + dayCount * DAY_MS);
      setUp(first.storage).enqueue(2);
      const restarted = setUp(first.storage);
      await startAndFlush(restarted);
      expect(restarted.getSentValues()).toEqual([1, 2]);
    },
  );

  test('resumes from the saved payload', async () => {
    const killed = setUp();
    killed.send.mockImplementation((payload, {savePayload}) => {
      savePayload({...payload, value: 2});
      return hangForever();
    });
    killed.enqueue(1);
    await startAndFlush(killed);
    const restarted = setUp(killed.storage);
    await startAndFlush(restarted);
    expect(restarted.getSentValues()).toEqual([2]);
  });

  test('reads the version 1 storage format', async () => {
    const storage = new MemoryStorage();
    storage.set(
      'mutation-queue/v1/first',
      '{"id":"first","sequence":1,"type":"message","payload":{"lane":"a","value":7},"createdAt":0,"refusal":null}',
    );
    const app = setUp(storage);
    await startAndFlush(app);
    expect(app.getSentValues()).toEqual([7]);
  });
});

describe('storage faults', () => {
  test.each([
    ['truncated JSON', (json: string) => json.slice(0, 20)],
    ['JSON of another shape', () => '[]'],
    ['an invalid payload', (json: string) => json.replace('"lane"', '"x"')],
    ['an unknown type', (json: string) => json.replace('message', 'other')],
  ])('an entry with %s loses no other', async (_name, corrupt) => {
    const {storage, enqueue} = setUp();
    enqueue(1);
    const key = ENTRY_KEY_PREFIX + enqueue(2);
    enqueue(3);
    storage.set(key, corrupt(storage.get(key)!));
    const restarted = setUp(storage);
    await startAndFlush(restarted);
    expect(restarted.getSentValues()).toEqual([1, 3]);
    expect(restarted.queue.getSnapshot().unreadableCount).toBe(1);
    expect(storage.getKeys()).toEqual([key]);
  });

  test('discardUnreadable deletes only unreadable entries', () => {
    const {storage, enqueue} = setUp();
    const id = enqueue(1);
    storage.set(`${ENTRY_KEY_PREFIX}corrupt`, '{');
    setUp(storage).queue.discardUnreadable();
    expect(storage.getKeys()).toEqual([ENTRY_KEY_PREFIX + id]);
  });

  test('enqueue reports a full disk and keeps earlier entries', async () => {
    const app = setUp();
    app.enqueue(1);
    app.storage.isFull = true;
    expect(() => app.enqueue(2)).toThrow(QueueStorageError);
    await startAndFlush(app);
    expect(app.getSentValues()).toEqual([1]);
  });
});
