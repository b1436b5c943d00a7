import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '@/components/ui/IconButton';
import {availabilityIcons} from '@/entities/building/model/icons';
import type {SearchResult} from '@/entities/building/model/types';
import type {MapMarker, MapPadding} from '@/shared/adapters/types';
import {getCoordinates} from '@/shared/lib/coordinates';
import {mapColors} from '@/shared/theme/mapColors';
import {createPositionMarker} from '@/shared/ui/map/createPositionMarker';
import {MapPanel} from '@/shared/ui/map/MapPanel';
import {MapPin} from '@/shared/ui/map/MapPin';

import {useHomeMap} from '../model/useHomeMap';

const MAX_PIN_COUNT = 5;

interface HomeMapProps {
  results: SearchResult[];
  padding: MapPadding;
  onAvailabilityChange: (isAvailable: boolean) => void;
}

/** The best result is drawn larger and above the others. */
function createResultMarkers(results: SearchResult[]): MapMarker[] {
  return results
    .slice(0, MAX_PIN_COUNT)
    .flatMap(
      ({buildingId, formattedAddress, availability, ...result}, index) => {
        const position = getCoordinates(result);
        const element = (
          <MapPin
            icon={availabilityIcons[availability]}
            color={mapColors[availability]}
            label={formattedAddress}
            isCurrent={index === 0}
          />
        );
        return buildingId && position
          ? [{id: buildingId, position, element}]
          : [];
      },
    )
    .reverse();
}

export const HomeMap = memo(function HomeMapView({
  results,
  padding,
  onAvailabilityChange,
}: HomeMapProps): ReactElement {
  const {t} = useTranslation('home');
  const {camera, position, locate} = useHomeMap(results);
  const markers = [
    ...(position ? [createPositionMarker(position)] : []),
    ...createResultMarkers(results),
  ];

  return (
    <>
      <MapPanel
        label={t('mapLabel')}
        camera={camera}
        markers={markers}
        padding={padding}
        onAvailabilityChange={onAvailabilityChange}
      />
      <View className="absolute right-4" style={{bottom: padding.bottom + 12}}>
        <IconButton
          variant="floating"
          icon={LocateFixed}
          color={position ? 'brand-text' : 'muted'}
          label={t('locate')}
          onPress={locate}
        />
      </View>
    </>
  );
});
