import type {MapMarker} from '@/shared/adapters/types';
import {mapColors} from '@/shared/theme/mapColors';
import {MapPin} from '@/shared/ui/map/MapPin';

import {getMarkerName} from '../model/getMarkerName';
import {markerIcons} from '../model/icons';
import type {Marker} from '../model/types';

type PlacedMarker = Pick<Marker, 'id' | 'type' | 'label' | 'lat' | 'lng'>;

/** The current marker is larger and is drawn above the others. */
export function createMapMarkers(
  markers: PlacedMarker[],
  currentId?: string | null,
): MapMarker[] {
  return [
    ...markers.filter(marker => marker.id !== currentId),
    ...markers.filter(marker => marker.id === currentId),
  ].map(marker => ({
    id: marker.id,
    position: {lat: marker.lat, lng: marker.lng},
    element: (
      <MapPin
        icon={markerIcons[marker.type]}
        color={mapColors[marker.type]}
        label={getMarkerName(marker)}
        isCurrent={marker.id === currentId}
      />
    ),
  }));
}
