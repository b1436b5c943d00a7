import type {Stop, StopList} from './types';

function isPending(stop: Stop): boolean {
  return stop.status === 'pending';
}

export function getPendingCount(list: StopList): number {
  return list.stopCount - list.doneCount - list.skippedCount;
}

export function findNextStop(stops: Stop[]): Stop | null {
  return stops.find(isPending) ?? null;
}

/** Returns the first pending stop after `stopId`, else the first before it. */
export function findStopAfter(stops: Stop[], stopId: string): Stop | null {
  const index = stops.findIndex(({id}) => id === stopId);
  return findNextStop([
    ...stops.slice(index + 1),
    ...stops.slice(0, Math.max(index, 0)),
  ]);
}

/**
 * Returns the other pending stops in the unbroken run of stops at the building
 * of `stopId`. Stops that only share a neighbour's directions are not included.
 */
export function findAdjacentStops(stops: Stop[], stopId: string): Stop[] {
  const index = stops.findIndex(({id}) => id === stopId);
  const buildingId = stops[index]?.buildingId;
  if (!buildingId) {
    return [];
  }
  let start = index;
  let end = index + 1;
  while (stops[start - 1]?.buildingId === buildingId) {
    start -= 1;
  }
  while (stops[end]?.buildingId === buildingId) {
    end += 1;
  }
  return stops
    .slice(start, end)
    .filter(stop => stop.id !== stopId && isPending(stop));
}

function compareLatestChangeFirst(a: StopList, b: StopList): number {
  return Date.parse(b.updatedAt) - Date.parse(a.updatedAt);
}

/** Returns the lists with pending stops, the most recently changed first. */
export function selectActiveLists(lists: StopList[]): StopList[] {
  return lists
    .filter(list => getPendingCount(list) > 0)
    .sort(compareLatestChangeFirst);
}

/** Returns the other lists, the most recently changed first. */
export function selectFinishedLists(lists: StopList[]): StopList[] {
  return lists
    .filter(list => getPendingCount(list) === 0)
    .sort(compareLatestChangeFirst);
}

export function sortNewestFirst(lists: Iterable<StopList>): StopList[] {
  return [...lists].sort(
    (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
  );
}
