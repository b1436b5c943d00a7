import {createStop} from '@/entities/stop-list/model/createStop';
import {mergeIntoRefused} from '@/entities/stop-list/model/mergeIntoRefused';
import type {StopListChange} from '@/entities/stop-list/model/types';

const createMutation = (change: StopListChange) => ({
  ...change,
  listId: 'list',
  listName: 'Round',
  addresses: [],
  changedAt: '2027-01-10T08:00:00.000Z',
});
const stop = createStop({text: 'Elm Grove 4'});
const refused = createMutation({
  kind: 'addStops',
  stops: [stop],
  beforeStopId: null,
});

test('splits a delivery between refused and existing stops', () => {
  const delivery = createMutation({
    kind: 'setStatus',
    stopIds: [stop.id, 'existing'],
    status: 'done',
    skipReason: null,
  });
  expect(mergeIntoRefused(refused, [delivery])).toMatchObject([
    {stops: [{status: 'done', statusChangedAt: delivery.changedAt}]},
    {stopIds: ['existing']},
  ]);
});

test('drops an addition whose stops were all deleted', () => {
  const deletion = createMutation({kind: 'deleteStop', stopId: stop.id});
  expect(mergeIntoRefused(refused, [deletion])).toEqual([null, null]);
});

test('leaves a later addition separate', () => {
  const addition = createMutation({
    kind: 'addStops',
    stops: [createStop({text: 'Elm Grove 5'})],
    beforeStopId: null,
  });
  expect(mergeIntoRefused(refused, [addition])).toMatchObject([
    {stops: [stop]},
    addition,
  ]);
});
