import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** `travelMode` is `drive`, `walk` or `transit`. */
  getTravelSeconds(
    originLat: number,
    originLng: number,
    destinationLat: number,
    destinationLng: number,
    travelMode: string,
  ): Promise<number>;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('LeewayRouting');
