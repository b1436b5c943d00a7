import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip} from '@/components/ui/Chip';

import {getMarkerName} from '../model/getMarkerName';
import {markerIcons} from '../model/icons';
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
      {doors.map(door => (
        <Chip
          key={door.id}
          icon={markerIcons.door}
          label={[getMarkerName(door), door.unitRanges]
            .filter(Boolean)
            .join(' · ')}
          isSelected={door.id === doorId}
          onPress={() => onSelect(door.id)}
        />
      ))}
    </View>
  );
}
