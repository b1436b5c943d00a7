import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {AvailabilityBadge} from '@/entities/building/ui/AvailabilityBadge';
import {formatStopAddress} from '@/entities/stop-list/model/formatStop';
import {StopNote} from '@/entities/stop-list/ui/StopNote';
import {StopStatusBadge} from '@/entities/stop-list/ui/StopStatusBadge';

import type {StopRowModel} from '../model/useStopRow';
import {NeighbourCaption} from './NeighbourCaption';
import {StopNumber} from './StopNumber';

export function StopRowContent({
  stop,
  position,
  isNext,
  isOffline,
}: StopRowModel): ReactElement {
  const {t} = useTranslation('stopLists');
  const {title, subtitle} = formatStopAddress(stop);
  const isPending = stop.status === 'pending';

  return (
    <>
      <StopNumber position={position} isHighlighted={isNext} />
      <View className="flex-1 gap-1.5">
        <View>
          <Text
            variant={isNext ? 'heading' : 'strong'}
            numberOfLines={3}
            className={isPending ? 'font-bold text-content' : 'text-muted'}>
            {title}
          </Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
          {isPending && <NeighbourCaption address={stop.directionsAddress} />}
        </View>
        {stop.note ? <StopNote note={stop.note} numberOfLines={2} /> : null}
        <View className="flex-row flex-wrap items-center gap-1.5">
          <StopStatusBadge stop={stop} isNext={isNext} />
          {isPending && (
            <AvailabilityBadge
              availability={isOffline ? 'unlocked' : stop.availability}
            />
          )}
          {isPending && isOffline && (
            <View
              role="img"
              aria-label={t('status.offline')}
              className="px-0.5">
              <Icon icon={CloudCheck} color="success" size={20} />
            </View>
          )}
          {stop.skipReason ? (
            <Text variant="caption" numberOfLines={2} className="shrink">
              {stop.skipReason}
            </Text>
          ) : null}
        </View>
      </View>
    </>
  );
}
