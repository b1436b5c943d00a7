import {useTranslation} from 'react-i18next';
import type {DragEndParams} from 'react-native-draggable-flatlist';

import {formatStopAddress} from '@/entities/stop-list/model/formatStop';
import {selectStop} from '@/entities/stop-list/model/useStop';
import {useStopListActions} from '@/entities/stop-list/model/useStopListActions';
import {useStopListStore} from '@/entities/stop-list/model/useStopListStore';
import {useToast} from '@/shared/ui/Toast';

/** Offers to undo each drop, because a scrolling thumb can land on a handle. */
export function useSaveDraggedOrder(
  listId: string,
  previousStopIds: string[],
): (drop: DragEndParams<string>) => void {
  const {t} = useTranslation(['stopLists', 'common']);
  const store = useStopListStore();
  const {changeList} = useStopListActions();
  const {showToast} = useToast();
  const saveOrder = (stopIds: string[]): boolean =>
    changeList(listId, {kind: 'reorderStops', stopIds});

  return ({data, from, to}) => {
    if (from === to || !saveOrder(data)) {
      return;
    }
    const moved = selectStop(store.getLists().get(listId), data[to]);
    if (moved) {
      showToast({
        message: t('stop.moved', {
          address: formatStopAddress(moved.stop).title,
          position: moved.position,
        }),
        action: {
          label: t('common:actions.undo'),
          onPress: () => saveOrder(previousStopIds),
        },
      });
    }
  };
}
