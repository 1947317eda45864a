import { clamp } from 'es-toolkit/math/clamp';
import { createContext, useContext } from 'react';
import { PALETTES, type ColorScheme, type Palette } from './palette';
import {
  FONT_FAMILIES,
  MIN_FONT_SIZE,
  TEXT_VARIANTS,
  type TextVariant,
} from './tokens';

const REFERENCE_WIDTH = 360;
const LARGE_TEXT_SCALE = 1.3;

export interface ThemeOptions {
  colorScheme: ColorScheme;
  width: number;
  /** The text scale that the system applies to every `Text`. */
  systemTextScale: number;
  /** The text scale that the theme applies, for a host without its own. */
  hostTextScale: number;
}

export interface Theme {
  colorScheme: ColorScheme;
  colors: Palette;
  /** The combined text scale, for sizing things that do not scale themselves. */
  textScale: number;
  /** True when side-by-side text should be stacked. */
  hasLargeText: boolean;
  getTextStyle(variant: TextVariant): {
    fontFamily: string;
    fontSize: number;
    lineHeight: number;
  };
}

export function createTheme({
  colorScheme,
  width,
  systemTextScale,
  hostTextScale,
}: ThemeOptions): Theme {
  const widthScale = clamp(width / REFERENCE_WIDTH, 0.95, 1.2);
  const textScale = systemTextScale * hostTextScale;
  return {
    colorScheme,
    colors: PALETTES[colorScheme],
    textScale,
    hasLargeText: textScale > LARGE_TEXT_SCALE,
    getTextStyle(variant) {
      const { weight, size, lineHeight, maxScale } = TEXT_VARIANTS[variant];
      const scale = widthScale * Math.min(hostTextScale, maxScale);
      return {
        fontFamily: FONT_FAMILIES[weight],
        fontSize: Math.max(MIN_FONT_SIZE, Math.floor(size * scale)),
        lineHeight: Math.round(lineHeight * scale),
      };
    },
  };
}

export const ThemeContext = createContext(
  createTheme({
    colorScheme: 'light',
    width: REFERENCE_WIDTH,
    systemTextScale: 1,
    hostTextScale: 1,
  }),
);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
