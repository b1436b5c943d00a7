import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {Text} from '@/components/ui/Text';

import {getMarkerName} from '../model/getMarkerName';
import type {Marker} from '../model/types';

interface DoorPickerProps {
  doors: Marker[];
  doorId: string | null;
  onSelect: (doorId: string) => void;
}

export function DoorPicker({
  doors,
  doorId,
  onSelect,
}: DoorPickerProps): ReactElement {
  const {t} = useTranslation('building');
  return (
    <View
      role="radiogroup"
      aria-label={t('whichDoor')}
      className="flex-row flex-wrap gap-2">
      {doors.map(door => {
        const isSelected = door.id === doorId;
        return (
          <Pressable
            key={door.id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(door.id)}
            className={cn(
              'min-h-14 max-w-full grow justify-center rounded-md border-2 px-2.5 py-1 active:opacity-70',
              isSelected
                ? 'border-brand-text bg-brand-soft'
                : 'border-border bg-card',
            )}>
            <Text className={cn('font-bold', isSelected && 'text-brand-text')}>
              {getMarkerName(door)}
            </Text>
            {door.unitRanges ? (
              <Text variant="caption">
                {t('unitRanges', {unitRanges: door.unitRanges})}
              </Text>
            ) : null}
          </Pressable>
        );
      })}
    </View>
  );
}
