import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import type { ColorScheme } from '../../src/theme/palette';
import type { Workbench } from './createWorkbench';

export function useColorSchemeOption({ options }: Workbench): ColorScheme {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = useStore(options, state => state.colorScheme);
  return colorScheme === 'system' ? systemColorScheme : colorScheme;
}
