import {cn} from '@gluestack-ui/utils/nativewind-utils';
import Building2 from 'lucide-react-native/icons/building-2';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createMapMarkers} from '@/entities/building/ui/createMapMarkers';
import type {MapCamera, MapMarker} from '@/shared/adapters/types';
import {i18n} from '@/shared/i18n/i18n';
import type {Coordinates} from '@/shared/lib/coordinates';
import {MapPanel} from '@/shared/ui/map/MapPanel';
import {MapPin} from '@/shared/ui/map/MapPin';

const MAX_ZOOM = 18.5;
const PADDING = {top: 16, right: 16, bottom: 16, left: 16};

interface DraftMapProps {
  /** Shown as a pin when there are no markers. */
  position: Coordinates | null;
  markers: Parameters<typeof createMapMarkers>[0];
  /** Drawn over the map's top right corner. */
  children?: ReactNode;
}

function createBuildingMarker(position: Coordinates): MapMarker {
  return {
    id: 'building',
    position,
    element: (
      <MapPin
        icon={Building2}
        label={i18n.t('contributionEditor:map.building')}
      />
    ),
  };
}

/** A still satellite view, which lets the page scroll over it. */
export function DraftMap({
  position,
  markers,
  children,
}: DraftMapProps): ReactElement | null {
  const {t} = useTranslation('contributionEditor');
  const mapMarkers =
    markers.length === 0 && position
      ? [createBuildingMarker(position)]
      : createMapMarkers(markers);
  // Keyed by value: typing in a field beside the map must not move the camera.
  const pointsJson = JSON.stringify(mapMarkers.map(marker => marker.position));
  const camera = useMemo<MapCamera>(
    () => ({points: JSON.parse(pointsJson), maxZoom: MAX_ZOOM}),
    [pointsJson],
  );

  if (mapMarkers.length === 0) {
    return null;
  }
  return (
    <View
      className={cn(
        'overflow-hidden rounded-lg border border-border',
        markers.length > 2 ? 'h-64' : 'h-48',
      )}>
      <MapPanel
        isSatellite
        isInteractive={false}
        label={t('map.label')}
        camera={camera}
        markers={mapMarkers}
        padding={PADDING}
      />
      <View className="absolute right-2 top-2">{children}</View>
    </View>
  );
}
