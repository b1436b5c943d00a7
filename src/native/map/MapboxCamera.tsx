import {Camera, type CameraStop} from '@rnmapbox/maps';
import {type ReactElement, useEffect, useMemo, useRef} from 'react';

import type {MapCamera, MapPadding} from '@/shared/adapters/types';

import {type Size, fitCamera} from './fitCamera';

const ANIMATION_DURATION_MS = 400;

/** Keeps a marker at the edge of the fitted area whole. */
const MARKER_MARGIN = 32;

interface MapboxCameraProps {
  camera: MapCamera;
  size: Size;
  padding: MapPadding;
  /** The user has moved the map away from `camera`. */
  isMovedByUser: boolean;
}

export function MapboxCamera({
  camera,
  size: {width, height},
  padding: {top, right, bottom, left},
  isMovedByUser,
}: MapboxCameraProps): ReactElement {
  const cameraRef = useRef<Camera>(null);

  const stop = useMemo((): CameraStop => {
    const fitted = fitCamera(
      camera,
      {width: width - 2 * MARKER_MARGIN, height: height - 2 * MARKER_MARGIN},
      {top, right, bottom, left},
    );
    return {
      padding: {
        paddingTop: top,
        paddingRight: right,
        paddingBottom: bottom,
        paddingLeft: left,
      },
      ...(fitted && {
        centerCoordinate: [fitted.center.lng, fitted.center.lat],
        zoomLevel: fitted.zoom,
      }),
    };
  }, [camera, width, height, top, right, bottom, left]);

  // Props would not move the map back to an equal camera, as "locate" must.
  const appliedStopRef = useRef<CameraStop | null>(null);
  useEffect(() => {
    if (appliedStopRef.current === stop) {
      return;
    }
    appliedStopRef.current = stop;
    cameraRef.current?.setCamera({
      ...(isMovedByUser ? {padding: stop.padding} : stop),
      animationMode: 'easeTo',
      animationDuration: ANIMATION_DURATION_MS,
    });
  }, [stop, isMovedByUser]);

  return <Camera ref={cameraRef} defaultSettings={stop} />;
}
