import {useNavigation} from '@react-navigation/native';
import type {LucideIcon} from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import DoorOpen from 'lucide-react-native/icons/door-open';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trash from 'lucide-react-native/icons/trash-2';
import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import {formatStopAddress} from '@/entities/stop-list/model/formatStop';
import {findNextStop} from '@/entities/stop-list/model/stopSelectors';
import type {StopInList} from '@/entities/stop-list/model/useStop';
import {getStopRouteParams} from '@/entities/stop-list/model/useStopNavigation';
import {StopAvailability} from '@/entities/stop-list/ui/StopAvailability';
import {StopNote} from '@/entities/stop-list/ui/StopNote';
import {StopStatusBadge} from '@/entities/stop-list/ui/StopStatusBadge';
import {SheetFooter} from '@/shared/ui/SheetBody';

import {useStopCommands} from '../model/useStopCommands';
import type {ListSheetsProps} from '../model/useStopListScreen';
import {NeighbourCaption} from './NeighbourCaption';

interface Action extends Pick<
  ComponentProps<typeof Button>,
  'variant' | 'isDisabled'
> {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
}

function ActionRow({actions}: {actions: (Action | false)[]}): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.map(
        action =>
          action && (
            <Button
              key={action.label}
              variant="secondary"
              className="min-w-[45%] grow px-2"
              {...action}
            />
          ),
      )}
    </View>
  );
}

interface StopActionsProps extends ListSheetsProps {
  selected: StopInList;
}

export function StopActions({
  list,
  selected: {stop, position, stopCount, adjacentStopIds},
  openSheet,
  closeSheet,
}: StopActionsProps): ReactElement {
  const {t} = useTranslation('stopLists');
  const navigation = useNavigation();
  const commands = useStopCommands(list.id, stop.id);
  const isPending = stop.status === 'pending';
  const isNext = findNextStop(list.stops ?? [])?.id === stop.id;
  const caption = [
    formatStopAddress(stop).subtitle,
    t('position', {position, stopCount}),
  ];

  const closeAnd = (action: () => void) => (): void => {
    closeSheet();
    action();
  };

  return (
    <>
      <View className="-mt-3 gap-2">
        <View>
          <Text className="text-muted">
            {caption.filter(Boolean).join(' · ')}
          </Text>
          {!stop.formattedAddress.startsWith(stop.text) && (
            <Text variant="caption">
              {t('stop.enteredAs', {text: stop.text})}
            </Text>
          )}
          <NeighbourCaption address={stop.directionsAddress} />
        </View>
        <View className="flex-row flex-wrap items-center gap-1.5">
          <StopStatusBadge stop={stop} isNext={isNext} />
          <StopAvailability stop={stop} />
        </View>
        {stop.skipReason ? <Text>{stop.skipReason}</Text> : null}
        {stop.note ? <StopNote note={stop.note} /> : null}
      </View>
      <ActionRow
        actions={[
          {
            label: stop.note ? t('stop.editNote') : t('stop.addNote'),
            icon: StickyNote,
            onPress: () => openSheet({name: 'note', stopId: stop.id}),
          },
          {
            label: t('stop.delete'),
            icon: Trash,
            variant: 'danger',
            onPress: closeAnd(commands.remove),
          },
          {
            label: t('stop.moveUp'),
            icon: ArrowUp,
            isDisabled: position === 1,
            onPress: () => commands.moveBy(-1),
          },
          {
            label: t('stop.moveDown'),
            icon: ArrowDown,
            isDisabled: position === stopCount,
            onPress: () => commands.moveBy(1),
          },
          isPending &&
            !isNext && {
              label: t('stop.moveNext'),
              icon: ArrowUpToLine,
              onPress: closeAnd(commands.moveToNext),
            },
        ]}
      />
      <View className="gap-2 border-t border-border pt-4">
        <ActionRow
          actions={[
            isPending && {
              label: t('stop.skip'),
              icon: SkipForward,
              onPress: () => openSheet({name: 'skip', stopId: stop.id}),
            },
            !isPending && {
              label: t('stop.reopen'),
              icon: RotateCcw,
              onPress: closeAnd(commands.reopen),
            },
            stop.status !== 'done' && {
              label: t('stop.deliver'),
              icon: Check,
              variant: 'soft',
              onPress: closeAnd(commands.deliver),
            },
          ]}
        />
        {isPending && adjacentStopIds.length > 0 && (
          <Button
            variant="soft"
            icon={CheckCheck}
            label={t('stop.deliverAll', {count: adjacentStopIds.length + 1})}
            onPress={closeAnd(() => commands.deliver(adjacentStopIds))}
          />
        )}
        <SheetFooter>
          <Button
            icon={DoorOpen}
            label={t('stop.open')}
            onPress={closeAnd(() =>
              navigation.navigate(
                'AddressDetail',
                getStopRouteParams(list.id, stop),
              ),
            )}
          />
        </SheetFooter>
      </View>
    </>
  );
}
