import Clock from 'lucide-react-native/icons/clock';
import Footprints from 'lucide-react-native/icons/footprints';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge} from '@/components/ui/Badge';

import {markerIcons} from '../model/icons';
import type {Marker, Step} from '../model/types';

interface AccessBadgesProps {
  steps: Step[];
  /** Given when `steps` are a whole path, which alone can tell that there is no elevator. */
  pathMarkers?: Marker[];
  accessHours: string | null | undefined;
}

export function AccessBadges({
  steps,
  pathMarkers,
  accessHours,
}: AccessBadgesProps): ReactElement | null {
  const {t} = useTranslation('building');
  const hasElevator =
    steps.some(step => step.elevator || step.kind === 'elevator') ||
    pathMarkers?.some(marker => marker.type === 'elevator');
  const hasStairs =
    pathMarkers !== undefined && !hasElevator && steps.some(step => step.floor);
  const trolleyStepCount = steps.filter(step => step.trolleyOk).length;
  const isTrolleyOk = trolleyStepCount === steps.length;

  if (!hasElevator && !hasStairs && trolleyStepCount === 0 && !accessHours) {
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
      {hasStairs && (
        <Badge tone="warning" icon={Footprints} label={t('stairs')} />
      )}
      {trolleyStepCount > 0 && (
        <Badge
          tone={isTrolleyOk ? 'success' : 'neutral'}
          icon={markerIcons.trolley_ramp}
          label={isTrolleyOk ? t('trolleyOk') : t('trolleyPartly')}
        />
      )}
      {accessHours ? (
        <Badge tone="info" icon={Clock} label={accessHours} />
      ) : null}
    </View>
  );
}
