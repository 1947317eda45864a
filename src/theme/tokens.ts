export const SPACING = {
  xs: 4,
  s: 8,
  sm: 12,
  m: 16,
  ml: 20,
  l: 24,
  xl: 32,
  xxl: 40,
} as const;

export const RADIUS = {
  xs: 4,
  s: 6,
  m: 8,
  card: 12,
  field: 14,
  hero: 16,
  overlay: 20,
  pill: 999,
} as const;

/** PostScript names on iOS and asset file names on Android. */
export const FONT_FAMILIES = {
  regular: 'PretendardStd-Regular',
  medium: 'PretendardStd-Medium',
  semibold: 'PretendardStd-SemiBold',
  bold: 'PretendardStd-Bold',
} as const;

/** `maxScale` caps the user's text size for styles that are already large. */
export const TEXT_VARIANTS = {
  display: { weight: 'bold', size: 64, lineHeight: 72, maxScale: 1.2 },
  displayUnit: { weight: 'semibold', size: 22, lineHeight: 72, maxScale: 1.2 },
  headline: { weight: 'bold', size: 30, lineHeight: 38, maxScale: 1.4 },
  figure: { weight: 'bold', size: 24, lineHeight: 32, maxScale: 1.6 },
  screenTitle: { weight: 'bold', size: 22, lineHeight: 30, maxScale: 1.6 },
  headerTitle: { weight: 'semibold', size: 16, lineHeight: 22, maxScale: 1.4 },
  title: { weight: 'bold', size: 18, lineHeight: 26, maxScale: 2 },
  strong: { weight: 'bold', size: 16, lineHeight: 24, maxScale: 2 },
  body: { weight: 'medium', size: 16, lineHeight: 24, maxScale: 2 },
  label: { weight: 'semibold', size: 14, lineHeight: 20, maxScale: 2 },
  note: { weight: 'regular', size: 14, lineHeight: 22, maxScale: 2 },
  caption: { weight: 'medium', size: 12, lineHeight: 16, maxScale: 2 },
  tab: { weight: 'semibold', size: 12, lineHeight: 16, maxScale: 1.3 },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;

export const MIN_FONT_SIZE = 12;
export const MIN_TOUCH_SIZE = 48;
export const CONTROL_HEIGHT = 52;

export const MOTION = {
  pressScale: 0.97,
  pressMs: 90,
  entranceMs: 240,
  dialogStartScale: 0.92,
} as const;
