import fc from 'fast-check';

import {applyMutation} from '@/entities/stop-list/model/applyMutation';
import {createStop} from '@/entities/stop-list/model/createStop';
import type {StopList, StopListChange} from '@/entities/stop-list/model/types';

const PARAMETERS = {seed: 20270110, numRuns: 300};
const IDS = ['a', 'b', 'c', 'd', 'e'];

const buildStops = (ids: string[]) =>
  ids.map(id => ({...createStop({text: id}), id}));
const getIds = (list: StopList | null) => list?.stops?.map(({id}) => id);

function apply(list: StopList | null, change: StopListChange, time = 0) {
  const changedAt = new Date(time).toISOString();
  return applyMutation(list, {
    ...change,
    listId: 'list',
    listName: 'Round',
    addresses: [],
    changedAt,
  });
}

function buildList(ids: string[]) {
  const list = apply(null, {kind: 'createList'});
  return apply(list, {
    kind: 'addStops',
    stops: buildStops(ids),
    beforeStopId: null,
  });
}

const anyId = fc.constantFrom(...IDS);
const anyIds = fc.shuffledSubarray(IDS);
const anyChange: fc.Arbitrary<StopListChange> = fc.oneof(
  fc.constantFrom<StopListChange>(
    {kind: 'createList'},
    {kind: 'deleteList'},
    {kind: 'renameList', name: 'New'},
  ),
  fc.record({
    kind: fc.constant('addStops'),
    stops: anyIds.map(buildStops),
    beforeStopId: fc.option(anyId),
  }),
  fc.record({kind: fc.constant('reorderStops'), stopIds: anyIds}),
  fc.record({
    kind: fc.constant('setStatus'),
    stopIds: anyIds,
    status: fc.constantFrom('done', 'skipped', 'pending'),
    skipReason: fc.constant(null),
  }),
  fc.record({
    kind: fc.constant('setNote'),
    stopId: anyId,
    note: fc.option(fc.string()),
  }),
  fc.record({kind: fc.constant('deleteStop'), stopId: anyId}),
);

test('applying a mutation twice equals applying it once', () => {
  fc.assert(
    fc.property(anyIds, anyChange, (ids, change) => {
      const once = apply(buildList(ids), change, 1);
      expect(apply(once, change, 1)).toEqual(once);
    }),
    PARAMETERS,
  );
});

test('a reorder neither loses nor repeats a stop', () => {
  fc.assert(
    fc.property(anyIds, fc.array(anyId), (ids, stopIds) => {
      const reordered = apply(buildList(ids), {kind: 'reorderStops', stopIds});
      expect(getIds(reordered)?.sort()).toEqual([...ids].sort());
    }),
    PARAMETERS,
  );
});

test('a stop that a reorder does not name keeps its index', () => {
  const list = apply(buildList(['a', 'b', 'c']), {
    kind: 'reorderStops',
    stopIds: ['c', 'a'],
  });
  expect(getIds(list)).toEqual(['c', 'b', 'a']);
});

test('an earlier status does not replace a later one', () => {
  const change = {kind: 'setStatus' as const, stopIds: ['a'], skipReason: null};
  const delivered = apply(buildList(['a']), {...change, status: 'done'}, 2);
  expect(apply(delivered, {...change, status: 'skipped'}, 1)?.doneCount).toBe(
    1,
  );
});
