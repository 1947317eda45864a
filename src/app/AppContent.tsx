import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { UiProvider } from '../components/UiProvider';
import { CrashScreen } from '../features/settings/screens/CrashScreen';
import { LaunchScreenView } from '../features/launch/screens/LaunchScreen.view';
import { RootNavigator } from '../navigation/RootNavigator';
import type { Runtime } from '../store/runtime/runtime';
import { StoreContext, useAppState } from '../store/storeContext';
import { useTheme } from '../theme/theme';
import type { Appearance } from '../theme/ThemeProvider';

interface AppContentProps {
  runtime: Runtime;
  appearance?: Appearance;
}

function Screens({ runtime }: { runtime: Runtime }) {
  const { colorScheme } = useTheme();
  const loadStatus = useAppState(state => state.loadStatus);
  return (
    <>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {loadStatus === 'ready' ? (
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <RootNavigator />
        </ErrorBoundary>
      ) : (
        <LaunchScreenView loadStatus={loadStatus} onRetry={runtime.refresh} />
      )}
    </>
  );
}

/** The app below the safe-area contexts, which the host provides. */
export function AppContent({ runtime, appearance }: AppContentProps) {
  return (
    <StoreContext value={runtime.store}>
      <UiProvider
        pickers={runtime.store.services.pickers}
        appearance={appearance}
      >
        <Screens runtime={runtime} />
      </UiProvider>
    </StoreContext>
  );
}
