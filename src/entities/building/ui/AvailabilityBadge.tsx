import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '@/components/ui/Badge';
import type {Tone} from '@/components/ui/tones';

import {availabilityIcons} from '../model/icons';
import type {Availability} from '../model/types';

const availabilityTones: Record<Availability, Tone> = {
  available: 'info',
  unlocked: 'success',
  no_data: 'neutral',
};

export function AvailabilityBadge({
  availability,
}: {
  availability: Availability;
}): ReactElement {
  const {t} = useTranslation('building');
  return (
    <Badge
      icon={
        availability === 'no_data'
          ? CircleDashed
          : availabilityIcons[availability]
      }
      tone={availabilityTones[availability]}
      label={t(`availability.${availability}`)}
    />
  );
}
