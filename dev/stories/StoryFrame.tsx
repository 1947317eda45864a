import type { PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import { Screen } from '../../src/components/layout/Screen';
import { UiProvider } from '../../src/components/UiProvider';
import type { Appearance } from '../../src/theme/ThemeProvider';
import { browserPickers } from '../standIns/browser/browserPickers';
import { Viewport } from '../workbench/Viewport';

const MAX_WIDTH = 390;

export function StoryFrame({
  children,
  ...appearance
}: PropsWithChildren<Appearance>) {
  const window = useWindowDimensions();
  const width = Math.min(window.width, MAX_WIDTH);
  return (
    <main>
      <Viewport width={width} height={window.height}>
        <UiProvider
          pickers={browserPickers}
          appearance={{ ...appearance, width }}
        >
          <Screen>{children}</Screen>
        </UiProvider>
      </Viewport>
    </main>
  );
}
