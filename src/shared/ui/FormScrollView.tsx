import {useEffect, useRef, type ComponentRef, type ReactElement} from 'react';
import {ScrollView, TextInput, type ScrollViewProps} from 'react-native';

import {useKeyboardHeight} from '../lib/useKeyboardHeight';

/** Leaves room for the hint or error below an input. */
const INPUT_MARGIN = 44;

/**
 * Keeps the focused input in view when the keyboard shortens the scroll view,
 * which iOS does not do by itself.
 */
export function FormScrollView(
  props: Omit<ScrollViewProps, 'onLayout' | 'onScroll'>,
): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const viewport = useRef({offset: 0, height: 0});
  const keyboardHeight = useKeyboardHeight();

  useEffect(() => {
    const content = scrollViewRef.current?.getInnerViewRef();
    if (keyboardHeight === 0 || !content) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content,
      (_x, y, _width, height) => {
        const minOffset = y + height + INPUT_MARGIN - viewport.current.height;
        if (viewport.current.offset < minOffset) {
          scrollViewRef.current?.scrollTo({y: minOffset});
        }
      },
    );
  }, [keyboardHeight]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onLayout={({nativeEvent}) => {
        viewport.current.height = nativeEvent.layout.height;
      }}
      onScroll={({nativeEvent}) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
      }}
      {...props}
    />
  );
}
