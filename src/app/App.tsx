import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import type { Runtime } from '../store/runtime/runtime';
import { AppContent } from './AppContent';

export function App({ runtime }: { runtime: Runtime }) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <AppContent runtime={runtime} />
    </SafeAreaProvider>
  );
}
