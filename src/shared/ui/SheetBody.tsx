import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {cn} from '@gluestack-ui/utils/nativewind-utils';
import {
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createRequiredContext} from '../lib/createRequiredContext';
import {useKeyboardHeight} from '../lib/useKeyboardHeight';

const BOTTOM_PADDING = 16;
/** The footer's top padding completes the gap of 16 between a sheet's children. */
const PADDING_ABOVE_FOOTER = 4;

const [SheetFooterContext, useSetFooter] =
  createRequiredContext<(footer: ReactNode) => void>('SheetFooterContext');

/** Fixes `children` below the scrolling content of the enclosing `Sheet`. */
export function SheetFooter({children}: {children: ReactNode}): null {
  const setFooter = useSetFooter();

  useLayoutEffect(() => {
    setFooter(children);
    return () => setFooter(null);
  }, [children, setFooter]);

  return null;
}

interface SheetBodyProps {
  /** Content above this height scrolls. */
  maxHeight: number;
  children: ReactNode;
}

/** The scrolling content of a sheet, and the `SheetFooter` among `children`. */
export function SheetBody({maxHeight, children}: SheetBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const [footer, setFooter] = useState<ReactNode>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const bottomPadding = insets.bottom + BOTTOM_PADDING;

  return (
    <>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={(_width, height) => setContentHeight(height)}>
        {/* The library sizes the sheet by this view, so it includes the footer's height. */}
        <View
          className="gap-4 px-5"
          style={{
            paddingBottom: footer
              ? footerHeight + PADDING_ABOVE_FOOTER
              : bottomPadding,
          }}>
          <SheetFooterContext value={setFooter}>{children}</SheetFooterContext>
        </View>
      </BottomSheetScrollView>
      {footer ? (
        <View
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          // While typing, an overlapping footer could cover the focused field.
          style={{marginTop: isKeyboardOpen ? 0 : -footerHeight}}>
          <View
            className={cn(
              'gap-2 border-t bg-card px-5 pt-3',
              contentHeight > maxHeight
                ? 'border-border'
                : 'border-transparent',
            )}
            style={{paddingBottom: bottomPadding}}>
            {footer}
          </View>
        </View>
      ) : null}
    </>
  );
}
