import type {StopReference} from '@/shared/navigation/routes';

import {useStopListsQuery} from '../api/stopListQueries';
import {
  findAdjacentStops,
  findNextStop,
  selectActiveLists,
} from './stopSelectors';
import type {Stop, StopList} from './types';
import {useStopLists} from './useStopListStore';

export interface StopInList {
  reference: StopReference;
  stop: Stop;
  listName: string;
  /** From 1. */
  position: number;
  stopCount: number;
  /** The other pending stops beside it at the same building. */
  adjacentStopIds: string[];
}

export function selectStop(
  list: StopList | undefined,
  stopId: string | undefined,
): StopInList | null {
  const stops = list?.stops ?? [];
  const index = stops.findIndex(({id}) => id === stopId);
  const stop = stops[index];
  if (!list || !stop) {
    return null;
  }
  return {
    reference: {listId: list.id, stopId: stop.id},
    stop,
    listName: list.name,
    position: index + 1,
    stopCount: stops.length,
    adjacentStopIds: findAdjacentStops(stops, stop.id).map(({id}) => id),
  };
}

/** Returns null without `reference`, or once the stop is deleted. */
export function useStop(
  reference: StopReference | null | undefined,
): StopInList | null {
  return useStopLists(lists =>
    reference
      ? selectStop(lists.get(reference.listId), reference.stopId)
      : null,
  );
}

/** Returns the first pending stop of the list that was changed last. */
export function useNextStop(): StopInList | null {
  useStopListsQuery();
  return useStopLists(lists => {
    const list = selectActiveLists([...lists.values()]).find(
      ({stops}) => stops,
    );
    return selectStop(list, findNextStop(list?.stops ?? [])?.id);
  });
}
