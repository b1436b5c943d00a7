import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from '@/components/ui/Text';
import {formatStopAddress} from '@/entities/stop-list/model/formatStop';
import {StopAvailability} from '@/entities/stop-list/ui/StopAvailability';
import {StopNote} from '@/entities/stop-list/ui/StopNote';
import {StopStatusBadge} from '@/entities/stop-list/ui/StopStatusBadge';

import type {StopRowModel} from '../model/useStopRow';
import {NeighbourCaption} from './NeighbourCaption';
import {StopNumber} from './StopNumber';

export function PendingStopContent({
  stop,
  position,
  isNext,
}: StopRowModel): ReactElement {
  const {title, subtitle} = formatStopAddress(stop);

  return (
    <>
      <StopNumber position={position} isHighlighted={isNext} />
      <View className="flex-1 gap-1.5">
        <View>
          <Text
            variant={isNext ? 'heading' : 'strong'}
            numberOfLines={3}
            className="font-bold">
            {title}
          </Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
          <NeighbourCaption address={stop.directionsAddress} />
        </View>
        {stop.note ? <StopNote note={stop.note} numberOfLines={2} /> : null}
        <View className="flex-row flex-wrap items-center gap-1.5">
          <StopStatusBadge stop={stop} isNext={isNext} />
          <StopAvailability stop={stop} />
        </View>
      </View>
    </>
  );
}
