import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../theme/theme';
import { RootStack } from './routes';

const Navigation = createStaticNavigation(RootStack);

export function RootNavigator() {
  const { colorScheme, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.page },
    };
  }, [colorScheme, colors]);
  return (
    <Navigation theme={navigationTheme} documentTitle={{ enabled: false }} />
  );
}
