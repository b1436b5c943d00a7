import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useTheme} from '../theme/ThemeProvider';
import {ActionBar} from './ActionBar';
import {FormScrollView} from './FormScrollView';
import {Header, type HeaderProps} from './Header';
import {OfflineBanner} from './OfflineBanner';

interface ScreenProps extends HeaderProps {
  /**
   * `scroll`: a padded scroll view. `list`: the children scroll themselves.
   * `map`: like `list`, but reaching under the home bar and the keyboard.
   */
  layout?: 'scroll' | 'list' | 'map';
  /** Buttons for the action bar. */
  footer?: ReactNode;
  children: ReactNode;
}

const GUTTER = 16;

export function Screen({
  layout = 'scroll',
  footer,
  children,
  ...header
}: ScreenProps): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = footer || layout === 'map' ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={layout !== 'map'}
      style={{flex: 1, backgroundColor: colors.background}}>
      <Header {...header} />
      <OfflineBanner />
      {layout === 'scroll' ? (
        <FormScrollView
          contentContainerStyle={{
            flexGrow: 1,
            gap: 20,
            padding: GUTTER,
            paddingBottom: GUTTER + bottomInset,
          }}>
          {children}
        </FormScrollView>
      ) : (
        <View
          className="flex-1 overflow-hidden"
          style={{paddingBottom: bottomInset}}>
          {children}
        </View>
      )}
      {footer ? <ActionBar>{footer}</ActionBar> : null}
    </KeyboardAvoidingView>
  );
}
