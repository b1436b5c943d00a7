import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {Button} from '@/components/ui/Button';
import {Icon} from '@/components/ui/Icon';
import {formatStopAddress} from '@/entities/stop-list/model/formatStop';
import {useTheme} from '@/shared/theme/ThemeProvider';

import {useStopCommands} from '../model/useStopCommands';
import type {ListSheet} from '../model/useStopListScreen';
import {useStopRow} from '../model/useStopRow';
import {FinishedStopContent} from './FinishedStopContent';
import {PendingStopContent} from './PendingStopContent';
import {SwipeToDelete} from './SwipeToDelete';

interface StopRowProps {
  listId: string;
  stopId: string;
  isDragging: boolean;
  startDrag: () => void;
  openSheet: (sheet: ListSheet) => void;
}

export const StopRow = memo(function StopRowView({
  listId,
  stopId,
  isDragging,
  startDrag,
  openSheet,
}: StopRowProps): ReactElement | null {
  const {t} = useTranslation('stopLists');
  const {colors, shadows} = useTheme();
  const row = useStopRow(listId, stopId);
  const commands = useStopCommands(listId, stopId);
  if (!row) {
    return null;
  }
  const {stop, isNext, adjacentStopIds} = row;
  const accessibilityActions = [
    {name: 'moveUp', label: t('stop.moveUp'), run: () => commands.moveBy(-1)},
    {
      name: 'moveDown',
      label: t('stop.moveDown'),
      run: () => commands.moveBy(1),
    },
    {name: 'delete', label: t('stop.delete'), run: commands.remove},
  ];

  return (
    <View style={isDragging && {boxShadow: shadows.floating}}>
      <SwipeToDelete isEnabled={!isDragging} onDelete={commands.remove}>
        <View
          className="border-b border-border bg-card"
          style={{
            borderLeftWidth: 4,
            borderLeftColor: isNext ? colors['brand-text'] : colors.card,
          }}>
          <View className="flex-row">
            <Pressable
              role="button"
              accessibilityActions={accessibilityActions.map(
                ({name, label}) => ({name, label}),
              )}
              onAccessibilityAction={({nativeEvent}) =>
                accessibilityActions
                  .find(({name}) => name === nativeEvent.actionName)
                  ?.run()
              }
              onPress={() => openSheet({name: 'stop', stopId})}
              className="min-h-[72px] flex-1 flex-row gap-3 py-3 pl-3 active:opacity-60">
              {stop.status === 'pending' ? (
                <PendingStopContent {...row} />
              ) : (
                <FinishedStopContent {...row} />
              )}
            </Pressable>
            <Pressable
              role="button"
              aria-label={t('stop.reorder', {
                address: formatStopAddress(stop).title,
              })}
              onPressIn={startDrag}
              // A screen reader cannot drag, so it gets the sheet's move buttons.
              accessibilityActions={[{name: 'activate'}]}
              onAccessibilityAction={() => openSheet({name: 'stop', stopId})}
              className="w-12 touch-none items-center justify-center active:opacity-60">
              <Icon icon={GripVertical} color="muted" />
            </Pressable>
          </View>
          {isNext && (
            <View className="flex-row flex-wrap gap-2 pb-3 pl-3 pr-4">
              <Button
                variant="secondary"
                className="grow"
                icon={SkipForward}
                label={t('stop.skip')}
                onPress={() => openSheet({name: 'skip', stopId})}
              />
              <Button
                variant="soft"
                className="grow"
                icon={Check}
                label={t('stop.deliver')}
                onPress={commands.deliver}
              />
              {adjacentStopIds.length > 0 && (
                <Button
                  variant="soft"
                  className="w-full"
                  icon={CheckCheck}
                  label={t('stop.deliverAll', {
                    count: adjacentStopIds.length + 1,
                  })}
                  onPress={() => commands.deliver(adjacentStopIds)}
                />
              )}
            </View>
          )}
        </View>
      </SwipeToDelete>
    </View>
  );
});
