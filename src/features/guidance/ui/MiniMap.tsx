import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Marker} from '@/entities/building/model/types';
import {createMapMarkers} from '@/entities/building/ui/createMapMarkers';
import {useIsShortScreen} from '@/shared/lib/useIsShortScreen';
import {MapPanel} from '@/shared/ui/map/MapPanel';

const ZOOM = 18.6;

interface MiniMapProps {
  markers: Marker[];
  currentMarker: Marker;
}

export function MiniMap({markers, currentMarker}: MiniMapProps): ReactElement {
  const {t} = useTranslation('guidance');
  const isShortScreen = useIsShortScreen();
  const {id, lat, lng} = currentMarker;
  const camera = useMemo(
    () => ({points: [{lat, lng}], maxZoom: ZOOM}),
    [lat, lng],
  );

  return (
    <View
      className="mx-4 mb-3 mt-2 overflow-hidden rounded-lg"
      style={{height: isShortScreen ? 68 : 124}}>
      <MapPanel
        isSatellite
        isInteractive={false}
        label={t('mapLabel')}
        camera={camera}
        markers={createMapMarkers(markers, id)}
      />
    </View>
  );
}
