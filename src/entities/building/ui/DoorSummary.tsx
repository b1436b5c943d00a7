import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@/components/ui/Text';
import {Photo} from '@/entities/photo/ui/Photo';
import {getTextColor} from '@/shared/theme/createTheme';
import {mapColors} from '@/shared/theme/mapColors';

import {getDoorPath} from '../model/directions';
import {getFacts} from '../model/facts';
import {getMarkerName} from '../model/getMarkerName';
import {markerIcons} from '../model/icons';
import type {Directions, Marker} from '../model/types';
import {AccessBadges} from './AccessBadges';
import {FactTiles} from './FactTiles';

/** The order in which a courier meets the markers. */
const MARKER_ORDER: Marker['type'][] = [
  'parking',
  'access',
  'trolley_ramp',
  'door',
  'elevator',
];

interface DoorSummaryProps {
  directions: Directions;
  doorId: string | null;
}

/** All that a courier needs for one door, without going through the steps. */
export function DoorSummary({
  directions,
  doorId,
}: DoorSummaryProps): ReactElement {
  const {markers, steps} = getDoorPath(directions, doorId);
  const door = markers.find(marker => marker.id === doorId);
  const orderedMarkers = MARKER_ORDER.flatMap(type =>
    markers.filter(marker => marker.type === type),
  );

  return (
    <View className="gap-3">
      {door && <FactTiles facts={getFacts(steps, door)} />}
      {door && (
        <AccessBadges
          steps={steps}
          pathMarkers={markers}
          accessHours={door.accessHours}
        />
      )}
      <View>
        {orderedMarkers.map(marker => (
          <MarkerRow
            key={marker.id}
            marker={marker}
            accessCode={marker === door ? null : marker.accessCode}
            photoId={
              marker.photoId ??
              steps.find(step => step.markerId === marker.id && step.photoId)
                ?.photoId
            }
          />
        ))}
      </View>
    </View>
  );
}

interface MarkerRowProps {
  marker: Marker;
  /** The code of a door that the path leads through before the chosen one. */
  accessCode: Marker['accessCode'];
  photoId: string | null | undefined;
}

function MarkerRow({
  marker,
  accessCode,
  photoId,
}: MarkerRowProps): ReactElement {
  const {t} = useTranslation('building');
  const Glyph = markerIcons[marker.type];
  const fill = mapColors[marker.type];
  const name = getMarkerName(marker);
  const details = [
    marker.label && t(`markerTypes.${marker.type}`),
    marker.unitRanges && t('unitRanges', {unitRanges: marker.unitRanges}),
  ].filter(Boolean);

  return (
    <View className="min-h-[72px] flex-row items-center gap-3 border-t border-border py-2">
      <View
        aria-hidden
        className="h-10 w-10 items-center justify-center rounded-full"
        style={{backgroundColor: fill}}>
        <Glyph color={getTextColor(fill)} size={20} />
      </View>
      <View className="flex-1">
        <Text variant="strong">{name}</Text>
        {details.length > 0 && (
          <Text variant="caption">{details.join(' · ')}</Text>
        )}
        {accessCode ? (
          <Text className="font-bold">
            {t('facts.codeLabel', {value: accessCode})}
          </Text>
        ) : null}
      </View>
      {photoId ? (
        <Photo
          isZoomable
          photoId={photoId}
          size="thumbnail"
          label={t('photoOf', {name})}
          className="h-14 w-[74px] rounded-md"
        />
      ) : null}
    </View>
  );
}
