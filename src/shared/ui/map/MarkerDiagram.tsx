import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';

import type {MapViewProps} from '../../adapters/types';
import {useTheme} from '../../theme/ThemeProvider';
import {createProjection, type Size} from './createProjection';

const GRID_SPACING = 32;
const MARKER_BOX = 80;
/** In a lower map, the markers would cover the label's text. */
const MIN_LABELLED_HEIGHT = 120;

function getGridPath({width, height}: Size): string {
  const getOffsets = (length: number): number[] =>
    Array.from(
      {length: Math.ceil(length / GRID_SPACING)},
      (_, index) => (index + 0.5) * GRID_SPACING,
    );
  return [
    ...getOffsets(width).map(x => `M${x} 0V${height}`),
    ...getOffsets(height).map(y => `M0 ${y}H${width}`),
  ].join('');
}

/** Shows markers in their relative positions, north up, without map tiles. */
export function MarkerDiagram({
  camera,
  markers,
  padding,
}: Pick<MapViewProps, 'camera' | 'markers' | 'padding'>): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [size, setSize] = useState<Size>({width: 0, height: 0});
  const isCramped =
    size.height > 0 &&
    size.height - padding.top - padding.bottom < MIN_LABELLED_HEIGHT;
  const project = createProjection(camera, size, padding);

  return (
    <View
      className="absolute inset-0 bg-inset"
      onLayout={event => setSize(event.nativeEvent.layout)}>
      <Svg aria-hidden width={size.width} height={size.height}>
        <Path d={getGridPath(size)} stroke={colors.border} />
      </Svg>
      <View
        className="absolute left-3 flex-row items-center gap-1.5 rounded-full bg-card px-2.5 py-1"
        style={{top: padding.top + 8}}>
        <Icon icon={MapPinOff} color="muted" size={14} />
        {!isCramped && (
          <Text variant="caption" className="text-xs font-medium">
            {t('map.unavailable')}
          </Text>
        )}
      </View>
      {markers.map(marker => {
        const {x, y} = project(marker.position);
        return (
          <View
            key={marker.id}
            className="absolute items-center justify-center"
            style={{
              left: x - MARKER_BOX / 2,
              top: y - MARKER_BOX / 2,
              width: MARKER_BOX,
              height: MARKER_BOX,
            }}>
            {marker.element}
          </View>
        );
      })}
    </View>
  );
}
