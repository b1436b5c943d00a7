import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {SearchResult} from '@/entities/building/model/types';
import {useMember} from '@/entities/session/model/useSession';
import {useAdapters} from '@/shared/adapters/AdaptersContext';
import type {MapCamera} from '@/shared/adapters/types';
import {
  getCoordinates,
  getDistanceMeters,
  type Coordinates,
} from '@/shared/lib/coordinates';
import {useDevicePosition} from '@/shared/lib/useDevicePosition';
import {useToast} from '@/shared/ui/Toast';

import {useLocationAccess} from './useLocationAccess';

const AREA_ZOOM = 16;
const RESULT_ZOOM = 17.8;
/** A namesake in another town would zoom the map out until it shows nothing useful. */
const MAX_RESULT_SPREAD_METERS = 2000;

interface HomeMap {
  camera: MapCamera;
  position: Coordinates | null;
  locate: () => void;
}

interface Focus {
  center: Coordinates;
  /** The results that the user moved away from. Newer ones move the map again. */
  dismissedResults?: SearchResult[];
}

function getResultCamera(results: SearchResult[]): MapCamera | null {
  const points = results.flatMap(result => getCoordinates(result) ?? []);
  const [firstPoint] = points;
  return firstPoint
    ? {
        points: points.filter(
          point =>
            getDistanceMeters(firstPoint, point) < MAX_RESULT_SPREAD_METERS,
        ),
        maxZoom: RESULT_ZOOM,
      }
    : null;
}

export function useHomeMap(results: SearchResult[]): HomeMap {
  const {t} = useTranslation('home');
  const {location} = useAdapters();
  const {showToast} = useToast();
  const {defaultLat, defaultLng} = useMember().organization;
  const {requestAccess} = useLocationAccess();
  const position = useDevicePosition();
  const hasPosition = position !== null;
  // The map follows the first fix and the locate button, not every movement.
  const [focus, setFocus] = useState<Focus | null>(null);

  const focusOnFirstFix = useEffectEvent(() =>
    setFocus(position && {center: position}),
  );
  useEffect(() => {
    focusOnFirstFix();
  }, [hasPosition]);

  const camera = useMemo(() => {
    const resultCamera =
      focus?.dismissedResults === results ? null : getResultCamera(results);
    const center = focus?.center ?? {lat: defaultLat, lng: defaultLng};
    return resultCamera ?? {points: [center], maxZoom: AREA_ZOOM};
  }, [focus, results, defaultLat, defaultLng]);

  async function locate(): Promise<void> {
    if (await requestAccess()) {
      try {
        setFocus({
          center: position ?? (await location.getPosition()),
          dismissedResults: results,
        });
      } catch {
        showToast({message: t('locateFailed')});
      }
    }
  }

  return {camera, position, locate};
}
