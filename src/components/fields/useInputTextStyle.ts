import { useTheme } from '../../theme/theme';

/** Omits `lineHeight`, which misaligns a single-line `TextInput` on iOS. */
export function useInputTextStyle() {
  const theme = useTheme();
  const { fontFamily, fontSize } = theme.getTextStyle('body');
  return { color: theme.colors.text, fontFamily, fontSize };
}
