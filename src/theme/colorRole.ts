import type { Palette, Tone } from './palette';

/** A foreground color for text and icons. */
export type ColorRole =
  | 'text'
  | 'textSecondary'
  | 'textLabel'
  | 'accent'
  | 'onFill'
  | 'onFillSecondary'
  | Tone;

function isTone(palette: Palette, role: ColorRole): role is Tone {
  return role in palette.tones;
}

export function resolveColor(palette: Palette, role: ColorRole): string {
  return isTone(palette, role) ? palette.tones[role].foreground : palette[role];
}
