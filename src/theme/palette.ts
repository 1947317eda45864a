export type ColorScheme = 'light' | 'dark';
export type Tone = 'info' | 'success' | 'warning' | 'danger' | 'neutral';

interface ToneColors {
  foreground: string;
  background: string;
}

export interface Palette {
  page: string;
  card: string;
  text: string;
  textSecondary: string;
  textLabel: string;
  lineFaint: string;
  line: string;
  lineStrong: string;
  /** Accent for text and icons on `page`, `card` and `accentTint`. */
  accent: string;
  accentTint: string;
  /** Accent for filled surfaces, which carry `onFill` text. */
  accentFill: string;
  banner: string;
  bannerInset: string;
  onFill: string;
  onFillSecondary: string;
  dangerFill: string;
  successFill: string;
  /** Inactive switch tracks and chart bars. */
  controlInactive: string;
  shadow: string;
  dialogBackdrop: string;
  sheetBackdrop: string;
  tones: Record<Tone, ToneColors>;
}

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    page: '#F8F9FA',
    card: '#FFFFFF',
    text: '#1A1A1A',
    textSecondary: '#666666',
    textLabel: '#4B5563',
    lineFaint: '#F3F4F6',
    line: '#E5E7EB',
    lineStrong: '#D1D5DB',
    accent: '#1344FF',
    accentTint: '#F0F4FF',
    accentFill: '#1344FF',
    banner: '#1344FF',
    bannerInset: '#0D34CC',
    onFill: '#FFFFFF',
    onFillSecondary: '#E0E7FF',
    dangerFill: '#B91C1C',
    successFill: '#15803D',
    controlInactive: '#8A919E',
    shadow: '#1A1A1A0F',
    dialogBackdrop: '#00000073',
    sheetBackdrop: '#11182759',
    tones: {
      info: { foreground: '#1344FF', background: '#EFF6FF' },
      success: { foreground: '#15803D', background: '#F0FDF4' },
      warning: { foreground: '#B45309', background: '#FFFBEB' },
      danger: { foreground: '#B91C1C', background: '#FEF2F2' },
      neutral: { foreground: '#4B5563', background: '#F3F4F6' },
    },
  },
  dark: {
    page: '#0F1115',
    card: '#1A1D24',
    text: '#F3F4F6',
    textSecondary: '#A3AAB8',
    textLabel: '#C3C9D4',
    lineFaint: '#242832',
    line: '#2E333F',
    lineStrong: '#464D5C',
    accent: '#8FA8FF',
    accentTint: '#1D2748',
    accentFill: '#2F5BFF',
    banner: '#1535B8',
    bannerInset: '#0E2689',
    onFill: '#FFFFFF',
    onFillSecondary: '#D5DEFF',
    dangerFill: '#C62828',
    successFill: '#15803D',
    controlInactive: '#6B7384',
    shadow: '#00000066',
    dialogBackdrop: '#000000A6',
    sheetBackdrop: '#00000099',
    tones: {
      info: { foreground: '#9DB3FF', background: '#1A2442' },
      success: { foreground: '#6EE7A0', background: '#12291C' },
      warning: { foreground: '#FBBF5A', background: '#2E2310' },
      danger: { foreground: '#FCA5A5', background: '#331A1C' },
      neutral: { foreground: '#C3C9D4', background: '#282C37' },
    },
  },
};
