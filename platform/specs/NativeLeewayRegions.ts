import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** `regionsJson` is an array of `{ id, lat, lng, radiusM }`. */
  setRegions(regionsJson: string): Promise<void>;
  /** Resolves with a JSON array of `{ id, regionId, transition, at }`. */
  readCrossings(): Promise<string>;
  removeCrossings(ids: string[]): Promise<void>;
  /** The payload is the id of the stored crossing. */
  readonly onCrossingStored: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LeewayRegions');
