import {type MapState, MapView, MarkerView} from '@rnmapbox/maps';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';

import type {MapCamera, MapViewProps} from '@/shared/adapters/types';

import type {Size} from './fitCamera';
import {MapboxCamera} from './MapboxCamera';

export const STYLE_TIMEOUT_MS = 10_000;
export const CENTER_DEBOUNCE_MS = 100;

const ORNAMENT_MARGIN = 8;
const LOGO_WIDTH = 92;

const STYLE_URLS: Record<MapViewProps['mapStyle'], string> = {
  light: 'mapbox://styles/mapbox/light-v11',
  dark: 'mapbox://styles/mapbox/dark-v11',
  satellite: 'mapbox://styles/mapbox/satellite-streets-v12',
};

type TimeoutId = ReturnType<typeof setTimeout>;

export function MapboxMap({
  mapStyle,
  camera,
  padding,
  markers,
  isInteractive,
  onCenterChange,
  onLoad,
  onLoadError,
}: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  const [abandonedCamera, setAbandonedCamera] = useState<MapCamera | null>(
    null,
  );
  const styleTimeoutRef = useRef<TimeoutId>(undefined);
  const centerTimeoutRef = useRef<TimeoutId>(undefined);

  // `onMapLoadingError` never fires on Android, and fires for a single failed
  // tile on iOS.
  const reportLoadError = useEffectEvent(() => onLoadError());
  useEffect(() => {
    styleTimeoutRef.current = setTimeout(
      () => reportLoadError(),
      STYLE_TIMEOUT_MS,
    );
    return () => clearTimeout(styleTimeoutRef.current);
  }, [mapStyle]);

  useEffect(() => () => clearTimeout(centerTimeoutRef.current), []);

  function handleStyleLoad(): void {
    clearTimeout(styleTimeoutRef.current);
    onLoad();
  }

  // `onMapIdle` waits for tiles, so on a slow network it would report the centre
  // long after the map has stopped.
  function handleCameraChange({properties, gestures}: MapState): void {
    if (gestures.isGestureActive) {
      setAbandonedCamera(camera);
    }
    const [lng, lat] = properties.center as [number, number];
    clearTimeout(centerTimeoutRef.current);
    centerTimeoutRef.current = setTimeout(
      () => onCenterChange?.({lat, lng}),
      CENTER_DEBOUNCE_MS,
    );
  }

  const ornamentBottom = padding.bottom + ORNAMENT_MARGIN;

  // Every prop always has a value, because unsetting one can crash Android.
  return (
    <View
      testID="map"
      style={StyleSheet.absoluteFill}
      onLayout={event => setSize(event.nativeEvent.layout)}>
      {size && (
        <MapView
          style={StyleSheet.absoluteFill}
          styleURL={STYLE_URLS[mapStyle]}
          projection="mercator"
          // A SurfaceView ignores rounded corners and screen transitions.
          surfaceView={false}
          requestDisallowInterceptTouchEvent={isInteractive}
          scrollEnabled={isInteractive}
          zoomEnabled={isInteractive}
          rotateEnabled={false}
          pitchEnabled={false}
          scaleBarEnabled={false}
          logoPosition={{
            bottom: ornamentBottom,
            left: padding.left + ORNAMENT_MARGIN,
          }}
          attributionPosition={{
            bottom: ornamentBottom,
            left: padding.left + ORNAMENT_MARGIN + LOGO_WIDTH,
          }}
          onDidFinishLoadingStyle={handleStyleLoad}
          onCameraChanged={handleCameraChange}>
          <MapboxCamera
            camera={camera}
            size={size}
            padding={padding}
            isMovedByUser={abandonedCamera === camera}
          />
          {markers.map(({id, position, element}, index) => (
            <MarkerView
              key={id}
              coordinate={[position.lng, position.lat]}
              allowOverlap
              // A selected marker is drawn above the others.
              isSelected={index === markers.length - 1}>
              {element}
            </MarkerView>
          ))}
        </MapView>
      )}
    </View>
  );
}
