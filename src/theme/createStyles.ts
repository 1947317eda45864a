import { StyleSheet } from 'react-native';
import { getOrCompute } from '../domain/getOrCompute';
import { useTheme, type Theme } from './theme';

/** Returns a hook that builds the style sheet once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    return getOrCompute(stylesByTheme, theme, () =>
      StyleSheet.create(buildStyles(theme)),
    );
  };
}
