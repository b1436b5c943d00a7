import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@/components/ui/Text';

import {formatStopAddress} from '../model/formatStop';
import type {StopInList} from '../model/useStop';
import {StopAvailability} from './StopAvailability';
import {StopNote} from './StopNote';

/** The content of a "next stop" card. */
export function StopSummary({
  stop,
  position,
  stopCount,
}: StopInList): ReactElement {
  const {t} = useTranslation('stopLists');
  const {title, subtitle} = formatStopAddress(stop);

  return (
    <View className="gap-2">
      <Text variant="label" className="text-brand-text">
        {t('next.label', {position, stopCount})}
      </Text>
      <View>
        <Text variant="title" numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? <Text className="text-muted">{subtitle}</Text> : null}
      </View>
      {stop.note ? <StopNote note={stop.note} numberOfLines={3} /> : null}
      <StopAvailability stop={stop} />
    </View>
  );
}
