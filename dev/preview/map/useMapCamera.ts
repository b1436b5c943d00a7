import {
  LngLatBounds,
  type MapLibreMap,
  type MapMovementEvent,
} from 'maplibre-gl';
import {useEffect, useRef} from 'react';

import type {MapCamera, MapPadding} from '@/shared/adapters/types';

/** Keeps a marker at the edge of the fitted area whole. */
const markerMargin = 32;

function fitCamera(map: MapLibreMap, {points, maxZoom}: MapCamera): void {
  const {clientWidth, clientHeight} = map.getContainer();
  const {top = 0, right = 0, bottom = 0, left = 0} = map.getPadding();
  const hasVisibleArea =
    Math.min(clientWidth - left - right, clientHeight - top - bottom) >
    2 * markerMargin;
  if (points.length > 0) {
    const bounds = points.reduce(
      (result, point) => result.extend(point),
      new LngLatBounds(),
    );
    map.jumpTo({
      center: bounds.getCenter(),
      zoom: hasVisibleArea
        ? map.cameraForBounds(bounds, {maxZoom, padding: markerMargin})?.zoom
        : maxZoom,
    });
  }
}

/** Keeps `camera` in view until the user moves the map or `camera` changes. */
export function useMapCamera(
  map: MapLibreMap | null,
  camera: MapCamera,
  {top, right, bottom, left}: MapPadding,
): void {
  const dismissedCamera = useRef<MapCamera>(null);

  useEffect(() => {
    if (!map) {
      return;
    }
    const followCamera = () => {
      if (dismissedCamera.current !== camera) {
        fitCamera(map, camera);
      }
    };
    map.setPadding({top, right, bottom, left});
    followCamera();
    const subscriptions = [
      map.on('resize', followCamera),
      map.on('movestart', ({originalEvent}: MapMovementEvent) => {
        if (originalEvent) {
          dismissedCamera.current = camera;
        }
      }),
    ];
    return () =>
      subscriptions.forEach(subscription => subscription.unsubscribe());
  }, [map, camera, top, right, bottom, left]);
}
