import type { Region, RegionCrossing } from '../domain/location/region';
import type { Unsubscribe } from './subscription';

/** Enter and exit monitoring. Crossings are stored natively until removed. */
export interface RegionMonitor {
  /** The platform limit: 20 on iOS, 100 on Android. */
  maxRegionCount: number;
  /** Replaces the monitored set. Registering inside a region reports nothing. */
  setRegions(regions: Region[]): Promise<void>;
  readCrossings(): Promise<RegionCrossing[]>;
  removeCrossings(ids: string[]): Promise<void>;
  /** Fires when a crossing is stored while JavaScript is running. */
  subscribe(listener: () => void): Unsubscribe;
}
