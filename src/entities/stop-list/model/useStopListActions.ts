import {useMemo} from 'react';
import {v4 as createUuid} from 'uuid';

import {i18n} from '@/shared/i18n/i18n';
import {QueueStorageError} from '@/shared/mutation-queue/model/errors';
import type {StopReference} from '@/shared/navigation/routes';
import {useToast} from '@/shared/ui/Toast';

import {formatStopAddress, getStopLimitError} from './formatStop';
import type {Stop, StopListChange} from './types';
import {useStopListStore} from './useStopListStore';

/** Each action returns false, after showing the reason, if it saved nothing. */
interface StopListActions {
  /** Returns the new list's id in place of true. */
  createList(name: string): string | false;
  changeList(listId: string, change: StopListChange): boolean;
  addStops(listId: string, stops: Stop[], beforeStopId?: string): boolean;
  deliverStops(listId: string, stopIds: string[]): boolean;
  skipStop(reference: StopReference, reason: string): boolean;
  reopenStops(listId: string, stopIds: string[]): boolean;
  /** Offers to undo the deletion. */
  deleteStop(reference: StopReference): boolean;
}

export function useStopListActions(): StopListActions {
  const store = useStopListStore();
  const {showToast} = useToast();

  return useMemo(() => {
    function refuse(message: string): false {
      showToast({message});
      return false;
    }

    function submit(id: string, name: string, change: StopListChange): boolean {
      try {
        store.submit({id, name}, change);
        return true;
      } catch (error) {
        if (error instanceof QueueStorageError) {
          return refuse(i18n.t('errors.storageFull'));
        }
        throw error;
      }
    }

    function changeList(listId: string, change: StopListChange): boolean {
      const list = store.getList(listId);
      return list
        ? submit(listId, list.name, change)
        : refuse(i18n.t('stopLists:list.goneTitle'));
    }

    function addStops(
      listId: string,
      stops: Stop[],
      beforeStopId: string | null = null,
    ): boolean {
      const stopCount = store.getList(listId)?.stopCount ?? 0;
      const limitError = getStopLimitError(stopCount, stops.length);
      return limitError
        ? refuse(limitError)
        : changeList(listId, {kind: 'addStops', stops, beforeStopId});
    }

    function deleteStop({listId, stopId}: StopReference): boolean {
      const stops = store.getList(listId)?.stops ?? [];
      const index = stops.findIndex(({id}) => id === stopId);
      const stop = stops[index];
      if (!stop || !changeList(listId, {kind: 'deleteStop', stopId})) {
        return false;
      }
      showToast({
        message: i18n.t('stopLists:stop.deleted', {
          address: formatStopAddress(stop).title,
        }),
        action: {
          label: i18n.t('actions.undo'),
          // The server never accepts a deleted id again, so this adds a copy.
          onPress: () =>
            addStops(
              listId,
              [{...stop, id: createUuid()}],
              stops[index + 1]?.id,
            ),
        },
      });
      return true;
    }

    const setStatus = (
      listId: string,
      stopIds: string[],
      status: Stop['status'],
      skipReason: string | null = null,
    ): boolean =>
      changeList(listId, {kind: 'setStatus', stopIds, status, skipReason});

    return {
      createList(name) {
        const listId = createUuid();
        return submit(listId, name, {kind: 'createList'}) && listId;
      },
      changeList,
      addStops,
      deleteStop,
      deliverStops: (listId, stopIds) => setStatus(listId, stopIds, 'done'),
      reopenStops: (listId, stopIds) => setStatus(listId, stopIds, 'pending'),
      skipStop: ({listId, stopId}, reason) =>
        setStatus(listId, [stopId], 'skipped', reason || null),
    };
  }, [store, showToast]);
}
