import {colord, extend} from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';

import palettes from './palettes.json';

extend([a11yPlugin, mixPlugin]);

export const DOORPATH_COLOR = '#0B6E6E';
export const LOGO_PATH_COLOR = '#FFC857';

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const TEXT_CONTRAST = 4.5;
/** At 4.5:1, coloured text on a dark surface looks disabled. */
const DARK_BRAND_TEXT_CONTRAST = 7;
const BORDER_CONTRAST = 1.5;
const LIGHTNESS_STEP = 0.01;

export type ColorScheme = keyof typeof palettes;

export type ColorName =
  | keyof typeof palettes.light
  | 'white'
  | 'brand'
  | 'on-brand'
  | 'brand-border'
  | 'brand-text'
  | 'brand-soft'
  | 'header'
  | 'on-header';

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorName, string>;
  /** Values for the `boxShadow` style. */
  shadows: {card: string; floating: string};
  /** Colour of the status bar's content over the header. */
  headerBarStyle: 'light' | 'dark';
}

function mixColors(base: string, addition: string, ratio: number): string {
  return colord(base).mix(addition, ratio).toHex();
}

/** White or black: one of the two reaches 4.5:1 on every colour. */
export function getTextColor(fill: string): string {
  return colord(WHITE).contrast(fill) >= TEXT_CONTRAST ? WHITE : BLACK;
}

/** Changes the lightness of `color`, not its saturation, until it has `contrast` on all `surfaces`. */
function raiseContrast(
  color: string,
  scheme: ColorScheme,
  surfaces: string[],
  contrast: number,
): string {
  const direction = scheme === 'dark' ? 1 : -1;
  for (let amount = 0; amount < 1; amount += LIGHTNESS_STEP) {
    const candidate = colord(color)
      .lighten(direction * amount)
      .toHex();
    if (
      surfaces.every(surface => colord(candidate).contrast(surface) >= contrast)
    ) {
      return candidate;
    }
  }
  return scheme === 'dark' ? WHITE : BLACK;
}

export function createTheme(scheme: ColorScheme, brand: string): Theme {
  const palette = palettes[scheme];
  const isDark = scheme === 'dark';
  const brandSoft = mixColors(palette.card, brand, isDark ? 0.12 : 0.09);
  const surfaces = [palette.background, palette.inset, palette.card, brandSoft];
  const header = isDark ? mixColors(brand, BLACK, 0.2) : brand;
  const onHeader = getTextColor(header);

  return {
    scheme,
    headerBarStyle: onHeader === WHITE ? 'light' : 'dark',
    colors: {
      ...palette,
      white: WHITE,
      brand,
      header,
      'on-brand': getTextColor(brand),
      'on-header': onHeader,
      'brand-soft': brandSoft,
      'brand-text': raiseContrast(
        brand,
        scheme,
        surfaces,
        isDark ? DARK_BRAND_TEXT_CONTRAST : TEXT_CONTRAST,
      ),
      'brand-border': raiseContrast(
        brand,
        scheme,
        [palette.card],
        BORDER_CONTRAST,
      ),
    },
    shadows: {
      card: `0 2px 8px rgba(17, 27, 36, ${isDark ? 0.3 : 0.06})`,
      floating: `0 3px 14px rgba(8, 12, 16, ${isDark ? 0.55 : 0.22})`,
    },
  };
}
