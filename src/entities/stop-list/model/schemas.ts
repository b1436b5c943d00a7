import {array, lazy, number, object, type ObjectShape, string} from 'yup';

import type {StopList, StopListChange, StopListMutation} from './types';

const id = string().required();
const nullableString = string().nullable().defined();
const nullableNumber = number().nullable().defined();
const nullableTimestamp = nullableString.test(
  'timestamp',
  value => value === null || !Number.isNaN(Date.parse(value)),
);
const timestamp = nullableTimestamp.required();
const status = string().oneOf(['pending', 'done', 'skipped']).required();

const stop = object({
  id,
  text: string().required(),
  formattedAddress: string().required(),
  unitNumber: nullableString,
  lat: nullableNumber,
  lng: nullableNumber,
  buildingId: nullableString,
  directionsBuildingId: nullableString,
  directionsAddress: nullableString,
  availability: string().oneOf(['available', 'unlocked', 'no_data']).required(),
  note: nullableString,
  status,
  skipReason: nullableString,
  statusChangedAt: nullableTimestamp,
});

const stopListSchema = object({
  id,
  name: string().required(),
  createdAt: timestamp,
  updatedAt: timestamp,
  stopCount: number().required(),
  doneCount: number().required(),
  skippedCount: number().required(),
  stops: array(stop).nullable().defined(),
});

const fieldsByKind: Record<StopListChange['kind'], ObjectShape> = {
  createList: {},
  renameList: {name: string().required()},
  deleteList: {},
  addStops: {stops: array(stop).required(), beforeStopId: nullableString},
  reorderStops: {stopIds: array(id).required()},
  setStatus: {
    stopIds: array(id).required(),
    status,
    skipReason: nullableString,
  },
  setNote: {stopId: id, note: nullableString},
  deleteStop: {stopId: id},
};

const mutationSchema = lazy((value: StopListChange) =>
  object({
    kind: string().oneOf(Object.keys(fieldsByKind)).required(),
    listId: id,
    listName: string().required(),
    addresses: array(string().required()).required(),
    changedAt: timestamp,
    ...fieldsByKind[value.kind],
  }),
);

export function parseStopList(value: unknown): StopList {
  return stopListSchema.validateSync(value, {strict: true});
}

export function parseStopListMutation(value: unknown): StopListMutation {
  return mutationSchema.validateSync(value, {strict: true}) as StopListMutation;
}
