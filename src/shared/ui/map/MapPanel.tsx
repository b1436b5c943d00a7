import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {useAdapters} from '../../adapters/AdaptersContext';
import type {MapCamera, MapMarker, MapPadding} from '../../adapters/types';
import type {Coordinates} from '../../lib/coordinates';
import {useIsOnline} from '../../lib/useIsOnline';
import {useTheme} from '../../theme/ThemeProvider';
import {MarkerDiagram} from './MarkerDiagram';

const DEFAULT_PADDING: MapPadding = {top: 0, right: 0, bottom: 0, left: 0};

interface MapPanelProps {
  /** Describes the map to screen readers. */
  label: string;
  isSatellite?: boolean;
  /** Memoize it: the map moves whenever its identity changes. */
  camera: MapCamera;
  markers: MapMarker[];
  padding?: MapPadding;
  isInteractive?: boolean;
  onCenterChange?: (center: Coordinates) => void;
  onAvailabilityChange?: (isAvailable: boolean) => void;
}

/** Fills its parent. When tiles do not load, it draws the markers on a grid. */
export function MapPanel({
  label,
  isSatellite = false,
  padding = DEFAULT_PADDING,
  isInteractive = true,
  onAvailabilityChange,
  ...props
}: MapPanelProps): ReactElement {
  const {MapView} = useAdapters();
  const {scheme} = useTheme();
  const isOnline = useIsOnline();
  const [load, setLoad] = useState({attempt: 0, hasFailed: false, isOnline});

  if (load.isOnline !== isOnline) {
    // A map that failed is mounted again when the connection returns.
    const attempt = load.attempt + (isOnline && load.hasFailed ? 1 : 0);
    setLoad({...load, attempt, isOnline});
  }

  function handleLoadResult(hasFailed: boolean): void {
    setLoad(current => ({...current, hasFailed}));
    onAvailabilityChange?.(!hasFailed);
  }

  return (
    <View
      role="group"
      aria-label={label}
      className="absolute inset-0 overflow-hidden bg-inset">
      <View aria-hidden={load.hasFailed} className="absolute inset-0">
        <MapView
          key={load.attempt}
          {...props}
          markers={load.hasFailed ? [] : props.markers}
          mapStyle={isSatellite ? 'satellite' : scheme}
          padding={padding}
          isInteractive={isInteractive}
          onLoad={() => handleLoadResult(false)}
          onLoadError={() => handleLoadResult(true)}
        />
      </View>
      {load.hasFailed && (
        <MarkerDiagram
          camera={props.camera}
          markers={props.markers}
          padding={padding}
        />
      )}
    </View>
  );
}
