import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge} from '@/components/ui/Badge';
import {Icon} from '@/components/ui/Icon';
import {useIsBuildingOffline} from '@/entities/building/model/useCachedBuildings';
import {AvailabilityBadge} from '@/entities/building/ui/AvailabilityBadge';
import {useIsOnline} from '@/shared/lib/useIsOnline';

import type {Stop} from '../model/types';

export function StopAvailability({stop}: {stop: Stop}): ReactElement {
  const {t} = useTranslation('stopLists');
  const isSaved = useIsBuildingOffline(stop.directionsBuildingId);
  const isOnline = useIsOnline();

  if (isSaved) {
    return (
      <View className="flex-row items-center gap-2">
        <AvailabilityBadge availability="unlocked" />
        <View role="img" aria-label={t('status.offline')}>
          <Icon icon={CloudCheck} color="success" size={20} />
        </View>
      </View>
    );
  }
  // The stored availability may name an unlock that has since expired.
  return !isOnline && stop.availability === 'unlocked' ? (
    <Badge icon={CloudOff} label={t('status.notSaved')} />
  ) : (
    <AvailabilityBadge availability={stop.availability} />
  );
}
