import Building2 from 'lucide-react-native/icons/building-2';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getDoorPath} from '@/entities/building/model/directions';
import type {Directions} from '@/entities/building/model/types';
import {createMapMarkers} from '@/entities/building/ui/createMapMarkers';
import type {MapPadding} from '@/shared/adapters/types';
import {getDistanceMeters, type Coordinates} from '@/shared/lib/coordinates';
import {useDevicePosition} from '@/shared/lib/useDevicePosition';
import {createPositionMarker} from '@/shared/ui/map/createPositionMarker';
import {MapPanel} from '@/shared/ui/map/MapPanel';
import {MapPin} from '@/shared/ui/map/MapPin';

const PIN_ZOOM = 17.8;
const MARKER_ZOOM = 19;
const MAX_POSITION_DISTANCE_METERS = 500;

interface AddressMapProps extends Coordinates {
  label: string;
  directions: Directions | null;
  doorId: string | null;
  padding: MapPadding;
}

export function AddressMap({
  lat,
  lng,
  label,
  directions,
  doorId,
  padding,
}: AddressMapProps): ReactElement {
  const {t} = useTranslation('addressDetail');
  const position = useDevicePosition();
  const pin = {lat, lng};
  const isNearby =
    position && getDistanceMeters(position, pin) < MAX_POSITION_DISTANCE_METERS;

  const markers = useMemo(
    () =>
      (directions && doorId ? getDoorPath(directions, doorId) : directions)
        ?.markers ?? [],
    [directions, doorId],
  );
  const camera = useMemo(
    () => ({
      points: [{lat, lng}, ...markers],
      maxZoom: markers.length > 0 ? MARKER_ZOOM : PIN_ZOOM,
    }),
    [lat, lng, markers],
  );

  return (
    <MapPanel
      isSatellite
      label={t('mapLabel')}
      camera={camera}
      padding={padding}
      markers={[
        ...(isNearby ? [createPositionMarker(position)] : []),
        {
          id: 'building',
          position: pin,
          element: (
            <MapPin icon={Building2} label={label} isCurrent={!directions} />
          ),
        },
        ...createMapMarkers(markers, doorId),
      ]}
    />
  );
}
