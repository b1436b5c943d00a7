import type {BottomSheetBackgroundProps} from '@gorhom/bottom-sheet';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useTheme} from '../theme/ThemeProvider';

export const HANDLE_HEIGHT = 24;

function SheetBackground({style}: BottomSheetBackgroundProps): ReactElement {
  const {shadows} = useTheme();
  return (
    <View
      className="rounded-t-3xl bg-card"
      style={[style, {boxShadow: shadows.floating, pointerEvents: 'none'}]}
    />
  );
}

function SheetHandle(): ReactElement {
  return (
    <View
      className="items-center justify-center"
      style={{height: HANDLE_HEIGHT}}>
      <View className="h-1.5 w-14 rounded-full bg-border" />
    </View>
  );
}

/** The library's defaults present a whole sheet to screen readers as one slider. */
export const sheetProps = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  backgroundComponent: SheetBackground,
  handleComponent: SheetHandle,
};
