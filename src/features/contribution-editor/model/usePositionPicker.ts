import {useState} from 'react';

import {useAdapters} from '@/shared/adapters/AdaptersContext';
import type {MapCamera} from '@/shared/adapters/types';
import {
  getDistanceMeters,
  getOffsetMeters,
  type Coordinates,
} from '@/shared/lib/coordinates';
import {usePermission} from '@/shared/lib/usePermission';

const BUILDING_ZOOM = 19;
const DISTRICT_ZOOM = 15;
const NUDGE_METERS = 2;
/** A map reports its centre after loading, with rounding errors below this. */
const MIN_MOVE_METERS = 0.5;

export type CompassDirection = 'north' | 'south' | 'east' | 'west';

interface PositionPicker {
  /** The point under the crosshair. */
  center: Coordinates;
  camera: MapCamera;
  /** False while `center` is only a default that the user has not moved from. */
  isChosen: boolean;
  locationStatus: 'idle' | 'locating' | 'denied' | 'failed';
  setCenter: (center: Coordinates) => void;
  nudge: (direction: CompassDirection) => void;
  moveToDevice: () => Promise<void>;
  openSettings: () => Promise<void>;
}

function offsetPosition(
  {lat, lng}: Coordinates,
  direction: CompassDirection,
): Coordinates {
  const distance =
    direction === 'north' || direction === 'east'
      ? NUDGE_METERS
      : -NUDGE_METERS;
  return direction === 'north' || direction === 'south'
    ? {
        lat:
          lat +
          distance / getOffsetMeters({lat, lng}, {lat: lat + 1, lng}).north,
        lng,
      }
    : {
        lat,
        lng:
          lng +
          distance / getOffsetMeters({lat, lng}, {lat, lng: lng + 1}).east,
      };
}

/** Starts at `knownPosition`, or zoomed out at `defaultPosition` without one. */
export function usePositionPicker(
  knownPosition: Coordinates | null,
  defaultPosition: Coordinates,
): PositionPicker {
  const {location} = useAdapters();
  const permission = usePermission('location');
  const [center, setCenter] = useState(knownPosition ?? defaultPosition);
  const [isChosen, setIsChosen] = useState(knownPosition !== null);
  const [camera, setCamera] = useState<MapCamera>({
    points: [center],
    maxZoom: isChosen ? BUILDING_ZOOM : DISTRICT_ZOOM,
  });
  const [locationStatus, setLocationStatus] =
    useState<PositionPicker['locationStatus']>('idle');

  function moveTo(position: Coordinates): void {
    setCenter(position);
    setCamera({points: [position], maxZoom: BUILDING_ZOOM});
    setIsChosen(true);
  }

  async function moveToDevice(): Promise<void> {
    setLocationStatus('locating');
    if ((await permission.request()) !== 'granted') {
      setLocationStatus('denied');
      return;
    }
    try {
      moveTo(await location.getPosition());
      setLocationStatus('idle');
    } catch {
      setLocationStatus('failed');
    }
  }

  return {
    center,
    camera,
    isChosen,
    locationStatus,
    setCenter(nextCenter) {
      if (getDistanceMeters(center, nextCenter) >= MIN_MOVE_METERS) {
        setCenter(nextCenter);
        setIsChosen(true);
      }
    },
    nudge: direction => moveTo(offsetPosition(center, direction)),
    moveToDevice,
    openSettings: permission.openSettings,
  };
}
