import {useFocusEffect} from '@react-navigation/native';
import {replaceEqualDeep} from '@tanstack/react-query';
import {useCallback, useState} from 'react';

import type {Stop} from '@/entities/stop-list/model/types';
import {
  useStopLists,
  useStopListStore,
} from '@/entities/stop-list/model/useStopListStore';

const MIN_COLLAPSED_COUNT = 3;

/** Returns the completed stops that would push the next one off the screen. */
function findCollapsibleIds(stops: Stop[]): string[] {
  const nextIndex = stops.findIndex(({status}) => status === 'pending');
  return nextIndex >= MIN_COLLAPSED_COUNT
    ? stops.slice(0, nextIndex).map(({id}) => id)
    : [];
}

interface VisibleStops {
  stopIds: string[];
  collapsedCount: number;
  showAll: () => void;
}

/** Collapses only on focus, so that no row vanishes under the user's thumb. */
export function useVisibleStops(listId: string): VisibleStops {
  const store = useStopListStore();
  const [isExpanded, setIsExpanded] = useState(false);
  const getCollapsibleIds = useCallback(
    () => findCollapsibleIds(store.getList(listId)?.stops ?? []),
    [store, listId],
  );
  const [collapsedIds, setCollapsedIds] = useState(getCollapsibleIds);
  useFocusEffect(
    useCallback(
      () => setCollapsedIds(ids => replaceEqualDeep(ids, getCollapsibleIds())),
      [getCollapsibleIds],
    ),
  );

  const selection = useStopLists(lists => {
    const stops = lists.get(listId)?.stops ?? [];
    const hiddenIds = new Set(isExpanded ? [] : collapsedIds);
    const stopIds = stops
      .filter(({id, status}) => status === 'pending' || !hiddenIds.has(id))
      .map(({id}) => id);
    return {stopIds, collapsedCount: stops.length - stopIds.length};
  });
  return {...selection, showAll: () => setIsExpanded(true)};
}
