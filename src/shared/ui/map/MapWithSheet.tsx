import BottomSheet from '@gorhom/bottom-sheet';
import {useIsFocused} from '@react-navigation/native';
import {
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View} from 'react-native';

import type {MapPadding} from '../../adapters/types';
import {sheetProps} from '../sheetParts';

const MARKER_MARGIN = 4;
const COLLAPSED_HEIGHT = 112;
const RESTING_INDEX = 1;
const EXPANDED_INDEX = 2;

interface MapWithSheetProps {
  /** Part of the height that the sheet covers at rest, from 0 to 1. */
  sheetFraction: number;
  minSheetHeight: number;
  /** Height of what floats at the top of the map. The sheet stops below it. */
  topInset?: number;
  isExpanded?: boolean;
  /** Receives the padding that keeps markers clear of the resting sheet. */
  renderMap: (padding: MapPadding, restingHeight: number) => ReactNode;
  /** One of the sheet library's scrollable views. */
  children: ReactNode;
}

/** A map under a sheet that can be collapsed, rested or expanded. */
export function MapWithSheet({
  sheetFraction,
  minSheetHeight,
  topInset = 0,
  isExpanded = false,
  renderMap,
  children,
}: MapWithSheetProps): ReactElement {
  const sheetRef = useRef<BottomSheet>(null);
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);
  const restingHeight = Math.max(
    minSheetHeight,
    Math.round(height * sheetFraction),
  );
  const expandedHeight = Math.max(restingHeight + 1, height - topInset);
  const snapPoints = useMemo(
    () => [COLLAPSED_HEIGHT, restingHeight, expandedHeight],
    [restingHeight, expandedHeight],
  );
  const padding = useMemo(
    () => ({
      top: topInset + MARKER_MARGIN,
      right: MARKER_MARGIN,
      bottom: restingHeight + MARKER_MARGIN,
      left: MARKER_MARGIN,
    }),
    [topInset, restingHeight],
  );

  useEffect(() => {
    sheetRef.current?.snapToIndex(isExpanded ? EXPANDED_INDEX : RESTING_INDEX);
  }, [isExpanded, isFocused, height]);

  return (
    <View
      className="flex-1"
      // A covered screen may be laid out with no height.
      onLayout={({nativeEvent: {layout}}) =>
        layout.height > 0 && setHeight(layout.height)
      }>
      {renderMap(padding, restingHeight)}
      <BottomSheet
        ref={sheetRef}
        {...sheetProps}
        index={RESTING_INDEX}
        snapPoints={snapPoints}
        animateOnMount={false}
        enableDynamicSizing={false}>
        {children}
      </BottomSheet>
    </View>
  );
}
