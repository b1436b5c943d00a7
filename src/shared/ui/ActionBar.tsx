import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useToast} from './Toast';

const PADDING = 12;

/** The fixed bar at the bottom of a screen. Toasts stay above it. */
export function ActionBar({children}: {children: ReactNode}): ReactElement {
  const insets = useSafeAreaInsets();
  const {reserveBottom} = useToast();
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (isFocused) {
      return reserveBottom(height);
    }
  }, [isFocused, height, reserveBottom]);

  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      className="gap-2 border-t border-border bg-card px-4"
      style={{
        paddingTop: PADDING,
        paddingBottom: Math.max(insets.bottom + 4, PADDING),
      }}>
      {children}
    </View>
  );
}
