import { useMemo, type PropsWithChildren } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import type { ColorScheme } from './palette';
import { createTheme, ThemeContext } from './theme';

/** For a host that embeds the app. Each value defaults to the system's. */
export interface Appearance {
  colorScheme?: ColorScheme;
  textScale?: number;
  width?: number;
}

export function ThemeProvider({
  children,
  ...appearance
}: PropsWithChildren<Appearance>) {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const window = useWindowDimensions();
  const {
    colorScheme = systemColorScheme,
    textScale = 1,
    width = window.width,
  } = appearance;
  const theme = useMemo(
    () =>
      createTheme({
        colorScheme,
        width,
        systemTextScale: window.fontScale,
        hostTextScale: textScale,
      }),
    [colorScheme, width, window.fontScale, textScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
