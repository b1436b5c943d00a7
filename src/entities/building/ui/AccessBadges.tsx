import Clock from 'lucide-react-native/icons/clock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge} from '@/components/ui/Badge';

import {markerIcons} from '../model/icons';

interface AccessBadgesProps {
  hasElevator: boolean;
  isTrolleyOk: boolean;
  accessHours: string | null | undefined;
}

export function AccessBadges({
  hasElevator,
  isTrolleyOk,
  accessHours,
}: AccessBadgesProps): ReactElement | null {
  const {t} = useTranslation('building');
  if (!hasElevator && !isTrolleyOk && !accessHours) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      {hasElevator && (
        <Badge
          tone="success"
          icon={markerIcons.elevator}
          label={t('elevator')}
        />
      )}
      {isTrolleyOk && (
        <Badge
          tone="success"
          icon={markerIcons.trolley_ramp}
          label={t('trolleyOk')}
        />
      )}
      {accessHours ? (
        <Badge tone="warning" icon={Clock} label={accessHours} />
      ) : null}
    </View>
  );
}
