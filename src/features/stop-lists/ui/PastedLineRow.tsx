import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@/components/ui/Text';
import {AvailabilityBadge} from '@/entities/building/ui/AvailabilityBadge';
import {formatStopAddress} from '@/entities/stop-list/model/formatStop';
import type {Schemas} from '@/shared/api/types';

import {NeighbourCaption} from './NeighbourCaption';
import {StopNumber} from './StopNumber';

interface PastedLineRowProps {
  position: number;
  text: string;
  /** Undefined when the line could not be checked. */
  resolved: Schemas['ResolvedAddress'] | undefined;
}

export function PastedLineRow({
  position,
  text,
  resolved,
}: PastedLineRowProps): ReactElement {
  const {t} = useTranslation('stopLists');
  const result = resolved?.result;
  const unmatchedReason = resolved?.isAmbiguous
    ? t('add.ambiguous')
    : t('add.notFound');
  const {title, subtitle} = result?.buildingId
    ? formatStopAddress(result)
    : {title: text, subtitle: resolved && unmatchedReason};

  return (
    <View className="min-h-[72px] flex-row items-center gap-3 border-b border-border bg-card px-4 py-3">
      <View>
        <StopNumber position={position} />
      </View>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
        <View className="min-w-[55%] flex-1">
          <Text variant="strong" className="font-bold">
            {title}
          </Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
          <NeighbourCaption address={result?.directionsAddress ?? null} />
        </View>
        {result && (
          <View>
            <AvailabilityBadge availability={result.availability} />
          </View>
        )}
      </View>
    </View>
  );
}
