import 'maplibre-gl/dist/maplibre-gl.css';

import {addProtocol, MapLibreMap, setWorkerUrl} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import {useEffect, useEffectEvent, useRef, useState} from 'react';

import type {MapViewProps} from '@/shared/adapters/types';

import {useDeviceSettings} from '../device/deviceSettings';
import {loadDistrict} from './district';
import {MapMarkerView} from './MapMarkerView';
import {createMapStyle} from './mapStyles';
import {paintTile, tileProtocol} from './tiles/tileProtocol';
import {useMapCamera} from './useMapCamera';

setWorkerUrl(workerUrl);
addProtocol(tileProtocol, paintTile);

function createMap(container: HTMLElement, isInteractive: boolean) {
  const map = new MapLibreMap({
    container,
    interactive: isInteractive,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    fadeDuration: 0,
    validateStyle: false,
  });
  map.touchZoomRotate.disableRotation();
  // Screenshots wait until no map is rendering.
  map.on('render', () => (container.dataset.state = 'rendering'));
  map.on('idle', () => (container.dataset.state = 'idle'));
  return map;
}

export function MapView(props: MapViewProps) {
  const {mapStyle, camera, padding, markers, isInteractive} = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const isMapAvailable = useDeviceSettings(settings => settings.isMapAvailable);
  const isOffline = useDeviceSettings(settings => settings.isOffline);

  const reportLoad = useEffectEvent(() => props.onLoad());
  const reportLoadError = useEffectEvent(() => props.onLoadError());
  const reportCenter = useEffectEvent((movedMap: MapLibreMap) => {
    const {lat, lng} = movedMap.getCenter();
    props.onCenterChange?.({lat, lng});
  });

  useEffect(() => {
    if (!isMapAvailable) {
      reportLoadError();
      return;
    }
    const newMap = createMap(containerRef.current!, isInteractive);
    // The map stands at latitude and longitude 0 until it follows the camera.
    newMap.on('moveend', () => newMap.getZoom() > 1 && reportCenter(newMap));
    setMap(newMap);
    return () => {
      setMap(null);
      newMap.remove();
    };
  }, [isInteractive, isMapAvailable]);

  // Depends on `isOffline` so that a failed load is retried after reconnecting.
  useEffect(() => {
    if (!map) {
      return;
    }
    let isCurrent = true;
    loadDistrict()
      .then(district => createMapStyle(mapStyle, district))
      .then(
        style => {
          if (isCurrent) {
            map.setStyle(style, {diff: false});
            reportLoad();
          }
        },
        () => isCurrent && reportLoadError(),
      );
    return () => {
      isCurrent = false;
    };
  }, [map, mapStyle, isOffline]);

  useMapCamera(map, camera, padding);

  return (
    <div ref={containerRef} className="map-view">
      {map &&
        markers.map((marker, index) => (
          <MapMarkerView
            key={marker.id}
            map={map}
            marker={marker}
            zIndex={index}
          />
        ))}
    </div>
  );
}
