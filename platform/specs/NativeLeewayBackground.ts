import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Postpones suspension of the app by up to 25 seconds. */
  requestTime(): void;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('LeewayBackground');
