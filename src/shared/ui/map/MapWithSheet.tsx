import BottomSheet, {type BottomSheetProps} from '@gorhom/bottom-sheet';
import {
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View, type LayoutChangeEvent} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import type {MapPadding} from '../../adapters/types';
import {sheetProps} from '../sheetParts';
import {getSheetLayout} from './getSheetLayout';

const MARKER_MARGIN = 4;
const RESTING_INDEX = 1;
const EXPANDED_INDEX = 2;

interface MapWithSheetProps {
  /**
   * Part of the height that the sheet covers at rest, from 0 to 1. Keep it
   * constant: the sheet loses its index if its snap points move as it snaps.
   */
  sheetFraction: number;
  minSheetHeight: number;
  /** Height of what floats at the top of the map. The sheet stops below it. */
  topInset?: number;
  isExpanded?: boolean;
  /** Receives the padding that keeps markers clear of the resting sheet. */
  renderMap: (padding: MapPadding) => ReactNode;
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
  const frame = useSafeAreaFrame();
  const [measuredHeight, setMeasuredHeight] = useState<number | null>(null);
  const [isLaidOut, setIsLaidOut] = useState(true);
  const {collapsedHeight, restingHeight, coveredHeight} = getSheetLayout(
    (measuredHeight ?? frame.height) - topInset,
    Math.max(minSheetHeight, Math.round((measuredHeight ?? 0) * sheetFraction)),
  );
  const snapPoints = useMemo(
    () => [collapsedHeight, restingHeight, '100%'],
    [collapsedHeight, restingHeight],
  );
  const padding = useMemo(
    () => ({
      top: topInset + MARKER_MARGIN,
      right: MARKER_MARGIN,
      bottom: coveredHeight + MARKER_MARGIN,
      left: MARKER_MARGIN,
    }),
    [topInset, coveredHeight],
  );

  // A covered screen may have no height, which would reset the sheet's index.
  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent): void {
    setIsLaidOut(layout.height > 0);
    if (layout.height > 0) {
      setMeasuredHeight(layout.height);
    }
  }

  return (
    <View className="flex-1" onLayout={handleLayout}>
      {renderMap(padding)}
      {isLaidOut && (
        <SnappingSheet
          index={isExpanded ? EXPANDED_INDEX : RESTING_INDEX}
          snapPoints={snapPoints}
          topInset={topInset}>
          {children}
        </SnappingSheet>
      )}
    </View>
  );
}

interface SnappingSheetProps extends Pick<
  BottomSheetProps,
  'snapPoints' | 'topInset' | 'children'
> {
  index: number;
}

/** Snaps through the ref: a changed `index` prop makes the library write a shared value during render. */
function SnappingSheet({index, ...props}: SnappingSheetProps): ReactElement {
  const sheetRef = useRef<BottomSheet>(null);
  const [initialIndex] = useState(index);

  useEffect(() => {
    sheetRef.current?.snapToIndex(index);
  }, [index]);

  return (
    <BottomSheet
      ref={sheetRef}
      {...sheetProps}
      {...props}
      index={initialIndex}
      animateOnMount={false}
      enableDynamicSizing={false}
    />
  );
}
