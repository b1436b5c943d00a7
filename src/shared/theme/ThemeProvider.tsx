import {colord} from 'colord';
import {vars} from 'nativewind';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';

import {createRequiredContext} from '../lib/createRequiredContext';
import {createTheme, type ColorScheme, type Theme} from './createTheme';

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');

export {useTheme};

function toCssVariables(theme: Theme): Record<string, string> {
  return Object.fromEntries(
    Object.entries(theme.colors).map(([name, color]) => {
      const {r, g, b} = colord(color).toRgb();
      return [`--color-${name}`, `${r} ${g} ${b}`];
    }),
  );
}

interface ThemeProviderProps {
  scheme: ColorScheme;
  brandColor: string;
  className?: string;
  children: ReactNode;
}

/** Provides the colours to `useTheme` and to class names. May be nested. */
export function ThemeProvider({
  scheme,
  brandColor,
  className,
  children,
}: ThemeProviderProps): ReactElement {
  const theme = useMemo(
    () => createTheme(scheme, brandColor),
    [scheme, brandColor],
  );
  const variables = useMemo(() => vars(toCssVariables(theme)), [theme]);

  return (
    <ThemeContext value={theme}>
      <View className={className} style={variables}>
        {children}
      </View>
    </ThemeContext>
  );
}
