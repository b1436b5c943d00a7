import {createStop} from '@/entities/stop-list/model/createStop';
import {StopListReplica} from '@/entities/stop-list/model/StopListReplica';

import {MemoryStorage} from '../../../test/mutation-queue/queueFixtures';

/** Stores seven lists, restarts, and returns the days whose stops remain. */
function getRetainedDays(status: 'pending' | 'done') {
  const storage = new MemoryStorage();
  const replica = new StopListReplica(storage);
  for (const day of ['1', '2', '3', '4', '5', '6', '7']) {
    const timestamp = `2027-01-0${day}T08:00:00Z`;
    replica.saveList(day, {
      id: day,
      name: 'Round',
      createdAt: timestamp,
      updatedAt: timestamp,
      stopCount: 1,
      doneCount: status === 'done' ? 1 : 0,
      skippedCount: 0,
      stops: [{...createStop({text: 'Elm Grove 4'}), status}],
    });
  }
  return [...new StopListReplica(storage).getLists().values()]
    .filter(({stops}) => stops)
    .map(({id}) => Number(id))
    .sort();
}

test('a start keeps the stops of only the five latest finished lists', () => {
  expect(getRetainedDays('done')).toEqual([3, 4, 5, 6, 7]);
});

test('a start keeps the stops of every list with a pending stop', () => {
  expect(getRetainedDays('pending')).toEqual([1, 2, 3, 4, 5, 6, 7]);
});
