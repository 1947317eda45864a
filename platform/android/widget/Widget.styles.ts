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
const REFERENCE_HEIGHTS = { small: 160, medium: 130 };
const MAX_TEXT_SCALE = 1.3;
const MAX_TIME_HEIGHTS = { small: 58, medium: 64 };
const LABELS_HEIGHT =
  TEXT_VARIANTS.label.lineHeight + TEXT_VARIANTS.caption.lineHeight;

const REMAINING_HEIGHT = { flex: 1, width: 'match_parent', height: 0 } as const;
const REMAINING_WIDTH = { flex: 1, width: 0, height: 'match_parent' } as const;

export type WidgetStyles = ReturnType<typeof createWidgetStyles>;

export function createWidgetStyles({
  size,
  height,
  colorScheme,
  systemTextScale,
}: WidgetAppearance) {
  const colors = PALETTES[colorScheme];
  const padding = size === 'small' ? SPACING.sm : SPACING.m;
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
    adjustsFontSizeToFit: true,
  } as const;
  const paddingVertical =
    height < REFERENCE_HEIGHTS[size] ? SPACING.s : padding;
  const availableTimeHeight =
    height -
    2 * paddingVertical -
    (size === 'small' ? MIN_TOUCH_SIZE : 0) -
    Math.ceil(LABELS_HEIGHT * textScale);

  return {
    card: {
      width: 'match_parent',
      height: 'match_parent',
      flexDirection: size === 'small' ? 'column' : 'row',
      paddingHorizontal: padding,
      paddingVertical,
      borderRadius: RADIUS.overlay,
      backgroundColor: colors.card as HexColor,
    },
    summary: size === 'small' ? REMAINING_HEIGHT : REMAINING_WIDTH,
    sidebar: { ...REMAINING_WIDTH, marginLeft: SPACING.m },
    headlineArea: { ...REMAINING_HEIGHT, justifyContent: 'flex-end' },
    details: REMAINING_HEIGHT,
    title: getTextStyle('label', colors.text),
    caption: getTextStyle('caption', colors.textSecondary),
    detail: { ...getTextStyle('caption', colors.textLabel), marginTop: 2 },
    time: {
      ...getTextStyle('display', colors.accent),
      ...autosized,
      height: clamp(
        availableTimeHeight,
        TEXT_VARIANTS.label.lineHeight,
        MAX_TIME_HEIGHTS[size],
      ),
    },
    sentence: {
      ...getTextStyle('body', colors.textSecondary),
      ...autosized,
      height: 'match_parent',
      paddingVertical: SPACING.xs,
    },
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
