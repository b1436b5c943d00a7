import {type MapLibreMap, Marker} from 'maplibre-gl';
import {useEffect, useState} from 'react';
import {createPortal} from 'react-dom';

import type {MapMarker} from '@/shared/adapters/types';

interface MapMarkerViewProps {
  map: MapLibreMap;
  marker: MapMarker;
  zIndex: number;
}

export function MapMarkerView({map, marker, zIndex}: MapMarkerViewProps) {
  const [element] = useState(() => document.createElement('div'));
  const {lat, lng} = marker.position;

  useEffect(() => {
    const mapMarker = new Marker({element}).setLngLat({lat, lng}).addTo(map);
    element.style.zIndex = String(zIndex);
    return () => {
      mapMarker.remove();
    };
  }, [map, element, lat, lng, zIndex]);

  return createPortal(marker.element, element);
}
