import {useState} from 'react';

import type {Stop} from '@/entities/stop-list/model/types';
import {
  useStopLists,
  useStopListStore,
} from '@/entities/stop-list/model/useStopListStore';

const MIN_COLLAPSED_COUNT = 3;

/** Returns the completed stops that would push the next one off the screen. */
function findCollapsibleIds(stops: Stop[]): Set<string> {
  const nextIndex = stops.findIndex(({status}) => status === 'pending');
  const earlierStops =
    nextIndex >= MIN_COLLAPSED_COUNT ? stops.slice(0, nextIndex) : [];
  return new Set(earlierStops.map(({id}) => id));
}

interface VisibleStops {
  stopIds: string[];
  collapsedCount: number;
  showAll: () => void;
}

/** Collapses once, on mount, so that no row vanishes under the user's thumb. */
export function useVisibleStops(listId: string): VisibleStops {
  const store = useStopListStore();
  const [collapsedIds, setCollapsedIds] = useState(() =>
    findCollapsibleIds(store.getList(listId)?.stops ?? []),
  );
  const selection = useStopLists(lists => {
    const stops = lists.get(listId)?.stops ?? [];
    const stopIds = stops
      .filter(({id, status}) => status === 'pending' || !collapsedIds.has(id))
      .map(({id}) => id);
    return {stopIds, collapsedCount: stops.length - stopIds.length};
  });
  return {...selection, showAll: () => setCollapsedIds(new Set())};
}
