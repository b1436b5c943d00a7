// Phones hold these values. Add cases for a new format; never edit existing ones.
import {
  parseStopList,
  parseStopListMutation,
} from '@/entities/stop-list/model/schemas';

const timestamp = '2027-01-10T08:00:00.000Z';
const common = {
  listId: 'list',
  listName: 'Round',
  addresses: [],
  changedAt: timestamp,
};
const stop = {
  id: 'stop',
  text: 'Elm Grove 4',
  formattedAddress: 'Elm Grove 4',
  unitNumber: null,
  lat: null,
  lng: null,
  buildingId: null,
  directionsBuildingId: null,
  directionsAddress: null,
  availability: 'no_data',
  note: null,
  status: 'pending',
  skipReason: null,
  statusChangedAt: null,
};

test.each([
  {kind: 'createList'},
  {kind: 'renameList', name: 'Evening'},
  {kind: 'deleteList'},
  {kind: 'addStops', stops: [stop], beforeStopId: null},
  {kind: 'reorderStops', stopIds: ['stop']},
  {
    kind: 'setStatus',
    stopIds: ['stop'],
    status: 'skipped',
    skipReason: 'Closed',
  },
  {kind: 'setNote', stopId: 'stop', note: null},
  {kind: 'deleteStop', stopId: 'stop'},
])('reads a queued $kind mutation', change => {
  const mutation = {...common, ...change};
  expect(parseStopListMutation(mutation)).toEqual(mutation);
});

test.each([
  {kind: 'mergeLists'},
  {kind: 'addStops', stops: [{id: 'stop'}], beforeStopId: null},
  {kind: 'deleteList', changedAt: 'yesterday'},
])('rejects the corrupt mutation %j', change => {
  expect(() => parseStopListMutation({...common, ...change})).toThrow();
});

test.each([[[stop]], [null]])('reads a stored list (%#)', stops => {
  const times = {
    createdAt: timestamp,
    updatedAt: '2027-01-10T08:00:00.123456Z',
  };
  const counts = {stopCount: 1, doneCount: 0, skippedCount: 0};
  const list = {id: 'list', name: 'Round', ...times, ...counts, stops};
  expect(parseStopList(list)).toEqual(list);
});
