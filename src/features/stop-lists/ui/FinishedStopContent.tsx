import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@/components/ui/Text';
import {formatStopAddress} from '@/entities/stop-list/model/formatStop';
import {StopStatusBadge} from '@/entities/stop-list/ui/StopStatusBadge';

import type {StopRowModel} from '../model/useStopRow';
import {StopNumber} from './StopNumber';

/** Compact, so that the next stop stays on screen. Its sheet has the rest. */
export function FinishedStopContent({
  stop,
  position,
}: StopRowModel): ReactElement {
  const {t} = useTranslation('stopLists');
  const {buildingId, unitNumber, skipReason} = stop;
  const caption = [
    buildingId && unitNumber && t('unit', {unitNumber}),
    skipReason,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <>
      <View className="justify-center">
        <StopNumber position={position} />
      </View>
      <View className="flex-1 flex-row flex-wrap content-center items-center justify-between gap-x-2 gap-y-1">
        <View className="max-w-full">
          <Text numberOfLines={2} className="font-medium text-muted">
            {formatStopAddress(stop).title}
          </Text>
          {caption ? (
            <Text variant="caption" numberOfLines={2}>
              {caption}
            </Text>
          ) : null}
        </View>
        <View>
          <StopStatusBadge stop={stop} />
        </View>
      </View>
    </>
  );
}
