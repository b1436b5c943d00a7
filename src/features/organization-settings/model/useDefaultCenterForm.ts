import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import {useMember} from '@/entities/session/model/useSession';
import {useAdapters} from '@/shared/adapters/AdaptersContext';
import type {MapCamera} from '@/shared/adapters/types';
import {getDistanceMeters, type Coordinates} from '@/shared/lib/coordinates';
import {usePermission} from '@/shared/lib/usePermission';

import {useSaveOrganization, type SaveState} from './useSaveOrganization';

const ZOOM = 15;
/** A map reports its centre with a rounding error, which is not a change. */
const MIN_MOVE_METERS = 3;

interface DefaultCenterForm {
  camera: MapCamera;
  center: Coordinates;
  setCenter: (center: Coordinates) => void;
  moveToDevice: () => void;
  isLocating: boolean;
  locationProblem: 'denied' | 'unavailable' | null;
  openSettings: () => void;
  isDirty: boolean;
  save: () => void;
  saveState: SaveState;
}

export function useDefaultCenterForm(): DefaultCenterForm {
  const {organization} = useMember();
  const {location} = useAdapters();
  const permission = usePermission('location');
  const [saveOrganization, saveState] = useSaveOrganization();
  const [initialCenter] = useState({
    lat: organization.defaultLat,
    lng: organization.defaultLng,
  });
  const [center, setCenter] = useState(initialCenter);
  const [camera, setCamera] = useState({points: [center], maxZoom: ZOOM});

  const locating = useMutation({
    async mutationFn() {
      if ((await permission.request()) === 'granted') {
        const position = await location.getPosition();
        setCenter(position);
        setCamera({points: [position], maxZoom: ZOOM});
      }
    },
  });
  const isDenied = locating.isSuccess && permission.status !== 'granted';

  return {
    camera,
    center,
    setCenter,
    moveToDevice: () => locating.mutate(),
    isLocating: locating.isPending,
    locationProblem: locating.isError
      ? 'unavailable'
      : isDenied
        ? 'denied'
        : null,
    openSettings: permission.openSettings,
    isDirty: getDistanceMeters(initialCenter, center) >= MIN_MOVE_METERS,
    save: () =>
      saveOrganization({defaultLat: center.lat, defaultLng: center.lng}),
    saveState,
  };
}
