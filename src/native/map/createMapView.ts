import {setAccessToken, setTelemetryEnabled} from '@rnmapbox/maps';
import {type ComponentType, useEffect} from 'react';

import type {MapViewProps} from '@/shared/adapters/types';

import {MapboxMap} from './MapboxMap';

function UnavailableMap({onLoadError}: MapViewProps): null {
  useEffect(() => {
    onLoadError();
  }, [onLoadError]);
  return null;
}

export function createMapView(token: string): ComponentType<MapViewProps> {
  // The Android SDK throws when a map is created without a token.
  if (token === '') {
    return UnavailableMap;
  }
  // On Android, `setTelemetryEnabled` creates a map, so it needs the token too.
  setAccessToken(token).then(() => setTelemetryEnabled(false));
  return MapboxMap;
}
