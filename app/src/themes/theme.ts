import type { Language } from '@paband/core/messages/translation';
import { type Colors, darkColors, lightColors } from './colors';
import { type Typography, typographyFor } from './typography';

export type ColorScheme = 'dark' | 'light';

export const PALETTES: Record<ColorScheme, Colors> = { dark: darkColors, light: lightColors };

export const SPACE = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };
export type Space = keyof typeof SPACE;

export const RADIUS = { chip: 4, tile: 8, card: 10, banner: 12, dialog: 15, sheet: 20, pill: 999 };

export const SIZE = {
  touch: 48,
  control: 54,
  icon: 20,
  bar: 60,
  disc: 73,
  sideMenu: 256,
  /** From this window width the bar becomes a side menu and lists become tables. */
  wideFrom: 900,
  crampedBelow: 270,
};

export interface Theme extends Typography {
  scheme: ColorScheme;
  colors: Colors;
  rtl: boolean;
}

declare module 'styled-components/native' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
  export interface DefaultTheme extends Theme {}
}

export function buildTheme(scheme: ColorScheme, language: Language, rtl: boolean): Theme {
  return {
    scheme,
    colors: PALETTES[scheme],
    rtl,
    ...typographyFor(language),
  };
}
