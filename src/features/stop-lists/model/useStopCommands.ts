import {useMemo} from 'react';

import {formatStopAddress} from '@/entities/stop-list/model/formatStop';
import {findNextStop} from '@/entities/stop-list/model/stopSelectors';
import {useStopListActions} from '@/entities/stop-list/model/useStopListActions';
import {useStopListStore} from '@/entities/stop-list/model/useStopListStore';
import {i18n} from '@/shared/i18n/i18n';
import {useToast} from '@/shared/ui/Toast';

interface StopCommands {
  /** Delivers the stop and `otherStopIds`, and offers to undo it. */
  deliver(otherStopIds?: string[]): void;
  reopen(): void;
  moveBy(offset: -1 | 1): void;
  /** Moves the stop in front of the first pending one. */
  moveToNext(): void;
  remove(): boolean;
}

/** What a row, its accessibility actions and its sheet can do to one stop. */
export function useStopCommands(listId: string, stopId: string): StopCommands {
  const store = useStopListStore();
  const actions = useStopListActions();
  const {showToast} = useToast();

  return useMemo(() => {
    const getStops = () => store.getList(listId)?.stops ?? [];
    const getIndex = (id?: string): number =>
      getStops().findIndex(stop => stop.id === id);

    function moveTo(index: number): void {
      const stopIds = getStops()
        .map(({id}) => id)
        .filter(id => id !== stopId);
      if (index >= 0 && index <= stopIds.length) {
        stopIds.splice(index, 0, stopId);
        actions.changeList(listId, {kind: 'reorderStops', stopIds});
      }
    }

    function deliver(otherStopIds: string[] = []): void {
      const previous = getStops()[getIndex(stopId)];
      const stopIds = [stopId, ...otherStopIds];
      if (!previous || !actions.deliverStops(listId, stopIds)) {
        return;
      }
      // Only a pending stop is delivered together with others.
      const {status, skipReason} = previous;
      showToast({
        message: i18n.t('stopLists:stop.delivered', {
          count: stopIds.length,
          address: formatStopAddress(previous).title,
        }),
        action: {
          label: i18n.t('actions.undo'),
          onPress: () =>
            actions.changeList(listId, {
              kind: 'setStatus',
              stopIds,
              status,
              skipReason,
            }),
        },
      });
    }

    return {
      deliver,
      reopen: () => actions.reopenStops(listId, [stopId]),
      moveBy: offset => moveTo(getIndex(stopId) + offset),
      moveToNext: () => moveTo(getIndex(findNextStop(getStops())?.id)),
      remove: () => actions.deleteStop({listId, stopId}),
    };
  }, [store, actions, showToast, listId, stopId]);
}
