import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Pickers } from '../services/pickers';
import { ThemeProvider, type Appearance } from '../theme/ThemeProvider';
import { PickersContext } from './fields/pickersContext';
import { OverlayProvider } from './overlays/OverlayProvider';

interface UiProviderProps {
  pickers: Pickers;
  appearance?: Appearance;
}

/** Everything that a view needs except the safe-area contexts. */
export function UiProvider({
  pickers,
  appearance,
  children,
}: PropsWithChildren<UiProviderProps>) {
  return (
    <GestureHandlerRootView>
      <ThemeProvider {...appearance}>
        <PickersContext value={pickers}>
          <OverlayProvider>{children}</OverlayProvider>
        </PickersContext>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
