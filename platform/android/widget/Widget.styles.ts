import { clamp } from 'es-toolkit/math/clamp';
import type {
  FlexWidgetStyle,
  HexColor,
  TextWidgetStyle,
} from 'react-native-android-widget';
import { PALETTES, type ColorScheme } from '../../../src/theme/palette';
import {
  FONT_FAMILIES,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  TEXT_VARIANTS,
  type TextVariant,
} from '../../../src/theme/tokens';
import type { WidgetSize } from '../nativeNames';

export interface WidgetAppearance {
  size: WidgetSize;
  /** In density-independent pixels. */
  height: number;
  colorScheme: ColorScheme;
  systemTextScale: number;
}

/** The height at which unscaled text fills the widget. */
const REFERENCE_HEIGHTS = { small: 160, medium: 120 };
const MAX_TEXT_SCALE = 1.3;
const MAX_TIME_FONT_SIZES = { small: 44, medium: 52 };

export type WidgetStyles = ReturnType<typeof createWidgetStyles>;

export function createWidgetStyles({
  size,
  height,
  colorScheme,
  systemTextScale,
}: WidgetAppearance) {
  const colors = PALETTES[colorScheme];
  // A widget cannot scroll, so its text grows only as far as it fits.
  const textScale = clamp(
    Math.min(systemTextScale, height / REFERENCE_HEIGHTS[size]),
    1,
    MAX_TEXT_SCALE,
  );

  function getTextStyle(variant: TextVariant, color: string) {
    return {
      color: color as HexColor,
      fontFamily: FONT_FAMILIES[TEXT_VARIANTS[variant].weight],
      fontSize: Math.round(TEXT_VARIANTS[variant].size * textScale),
    };
  }

  // Android autosizes text only within exact bounds.
  const autosized = {
    width: 'match_parent',
    height: 'match_parent',
    adjustsFontSizeToFit: true,
  } as const;

  return {
    card: {
      width: 'match_parent',
      height: 'match_parent',
      flexDirection: size === 'small' ? 'column' : 'row',
      padding: size === 'small' ? SPACING.sm : SPACING.m,
      borderRadius: RADIUS.overlay,
      backgroundColor: colors.card as HexColor,
    },
    summary:
      size === 'small'
        ? { flex: 1, width: 'match_parent', height: 0 }
        : { flex: 1, width: 0, height: 'match_parent' },
    sidebar: {
      flex: 1,
      width: 0,
      height: 'match_parent',
      marginLeft: SPACING.m,
    },
    remainingHeight: { flex: 1, width: 'match_parent', height: 0 },
    title: getTextStyle('label', colors.text),
    caption: getTextStyle('caption', colors.textSecondary),
    detail: { ...getTextStyle('caption', colors.textLabel), marginTop: 2 },
    time: {
      ...getTextStyle('display', colors.accent),
      ...autosized,
      fontSize: MAX_TIME_FONT_SIZES[size],
    },
    sentence: { ...getTextStyle('strong', colors.text), ...autosized },
    button: {
      width: 'match_parent',
      height: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.card,
      backgroundColor: colors.accentFill as HexColor,
    },
    buttonLabel: getTextStyle('strong', colors.onFill),
  } satisfies Record<string, FlexWidgetStyle | TextWidgetStyle>;
}
