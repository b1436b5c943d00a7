import {findNextStop} from '@/entities/stop-list/model/stopSelectors';
import type {Stop} from '@/entities/stop-list/model/types';
import {selectStop} from '@/entities/stop-list/model/useStop';
import {useStopLists} from '@/entities/stop-list/model/useStopListStore';

export interface StopRowModel {
  stop: Stop;
  position: number;
  isNext: boolean;
  /** Empty unless `isNext`, the only row that offers to deliver them. */
  adjacentStopIds: string[];
}

export function useStopRow(
  listId: string,
  stopId: string,
): StopRowModel | null {
  return useStopLists(lists => {
    const list = lists.get(listId);
    const selected = selectStop(list, stopId);
    if (!selected) {
      return null;
    }
    const {stop, position, adjacentStopIds} = selected;
    const isNext = findNextStop(list?.stops ?? [])?.id === stopId;
    return {
      stop,
      position,
      isNext,
      adjacentStopIds: isNext ? adjacentStopIds : [],
    };
  });
}
