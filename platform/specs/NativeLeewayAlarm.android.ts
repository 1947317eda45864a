import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** One alarm that starts the refresh task. It does not wake the phone. */
export interface Spec extends TurboModule {
  /** Replaces the previous alarm. */
  scheduleRefresh(epochMs: number): void;
  cancelRefresh(): void;
}

export default TurboModuleRegistry.get<Spec>('LeewayAlarm');
