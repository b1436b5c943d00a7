import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import {memo, useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import DraggableFlatList, {
  type RenderItemParams,
} from 'react-native-draggable-flatlist';

import {Button} from '@/components/ui/Button';

import {useSaveDraggedOrder} from '../model/useSaveDraggedOrder';
import type {ListSheet} from '../model/useStopListScreen';
import {useVisibleStops} from '../model/useVisibleStops';
import {ListOverview} from './ListOverview';
import {StopRow} from './StopRow';

interface StopRowsProps {
  listId: string;
  openSheet: (sheet: ListSheet) => void;
}

const getKey = (stopId: string): string => stopId;

/** Depends only on the order of the ids. Each row subscribes to its own stop. */
export const StopRows = memo(function StopRowsView({
  listId,
  openSheet,
}: StopRowsProps): ReactElement {
  const {t} = useTranslation('stopLists');
  const {stopIds, collapsedCount, showAll} = useVisibleStops(listId);
  const saveOrder = useSaveDraggedOrder(listId, stopIds);

  const renderItem = useCallback(
    ({item, drag, isActive}: RenderItemParams<string>) => (
      <StopRow
        listId={listId}
        stopId={item}
        isDragging={isActive}
        startDrag={drag}
        openSheet={openSheet}
      />
    ),
    [listId, openSheet],
  );

  return (
    <DraggableFlatList
      // Collapsing rows starts a new list, scrolled to the next stop.
      key={collapsedCount}
      data={stopIds}
      keyExtractor={getKey}
      renderItem={renderItem}
      onDragEnd={saveOrder}
      activationDistance={20}
      windowSize={7}
      containerStyle={{flex: 1}}
      style={{height: '100%'}}
      contentContainerStyle={{paddingBottom: 16}}
      ListHeaderComponent={
        <>
          <ListOverview
            listId={listId}
            onDownload={() => openSheet({name: 'download'})}
          />
          {collapsedCount > 0 && (
            <Button
              variant="plain"
              className="rounded-none border-b-border"
              icon={ChevronsUpDown}
              label={t('list.showEarlier', {count: collapsedCount})}
              onPress={showAll}
            />
          )}
        </>
      }
    />
  );
});
