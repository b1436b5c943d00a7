import type {Stop, StopList, StopListMutation} from './types';

/** Permutes the stops named in `stopIds`. Every other stop keeps its index. */
function reorderStops(stops: Stop[], stopIds: string[]): Stop[] {
  const stopsById = new Map(stops.map(stop => [stop.id, stop]));
  const namedIds = new Set(stopIds);
  const named = [...namedIds].flatMap(id => stopsById.get(id) ?? []);
  return stops.map(stop => (namedIds.has(stop.id) && named.shift()) || stop);
}

function insertStops(
  stops: Stop[],
  newStops: Stop[],
  beforeStopId: string | null,
): Stop[] {
  const existingIds = new Set(stops.map(({id}) => id));
  const beforeIndex = stops.findIndex(({id}) => id === beforeStopId);
  const index = beforeIndex === -1 ? stops.length : beforeIndex;
  return [
    ...stops.slice(0, index),
    ...newStops.filter(({id}) => !existingIds.has(id)),
    ...stops.slice(index),
  ];
}

function isLater(timestamp: string | null, other: string): boolean {
  return timestamp !== null && Date.parse(timestamp) > Date.parse(other);
}

export function applyToStops(
  stops: Stop[],
  mutation: StopListMutation,
): Stop[] {
  switch (mutation.kind) {
    case 'addStops':
      return insertStops(stops, mutation.stops, mutation.beforeStopId);
    case 'reorderStops':
      return reorderStops(stops, mutation.stopIds);
    case 'setStatus': {
      const {stopIds, status, skipReason, changedAt} = mutation;
      return stops.map(stop =>
        stopIds.includes(stop.id) && !isLater(stop.statusChangedAt, changedAt)
          ? {...stop, status, skipReason, statusChangedAt: changedAt}
          : stop,
      );
    }
    case 'setNote':
      return stops.map(stop =>
        stop.id === mutation.stopId ? {...stop, note: mutation.note} : stop,
      );
    case 'deleteStop':
      return stops.filter(({id}) => id !== mutation.stopId);
    default:
      return stops;
  }
}

function setStops(
  list: Omit<StopList, `${string}Count`>,
  stops: Stop[],
): StopList {
  return {
    ...list,
    stops,
    stopCount: stops.length,
    doneCount: stops.filter(({status}) => status === 'done').length,
    skippedCount: stops.filter(({status}) => status === 'skipped').length,
  };
}

/**
 * Returns what the server will hold after `mutation`; null is no list. It is
 * idempotent, because a fetched list may already contain a queued mutation.
 */
export function applyMutation(
  list: StopList | null,
  mutation: StopListMutation,
): StopList | null {
  const {listId: id, listName: name, changedAt} = mutation;
  if (mutation.kind === 'createList' && !list?.stops) {
    const times = {createdAt: changedAt, updatedAt: changedAt};
    return setStops({id, name, stops: [], ...times}, []);
  }
  if (list === null || mutation.kind === 'deleteList') {
    return null;
  }
  const updated = {
    ...list,
    name: mutation.kind === 'renameList' ? mutation.name : list.name,
    updatedAt: isLater(changedAt, list.updatedAt) ? changedAt : list.updatedAt,
  };
  if (list.stops) {
    return setStops(updated, applyToStops(list.stops, mutation));
  }
  const addedCount = mutation.kind === 'addStops' ? mutation.stops.length : 0;
  return {...updated, stopCount: list.stopCount + addedCount};
}

/**
 * Returns the time of a new change to `list`. It is later than every change
 * that this device has seen, so a slow clock cannot make the server ignore it.
 */
export function getChangeTime(list: StopList | null, now: number): string {
  const minimumTime = list ? Date.parse(list.updatedAt) + 1 : 0;
  return new Date(Math.max(now, minimumTime)).toISOString();
}
