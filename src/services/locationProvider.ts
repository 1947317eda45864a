import type { Coordinate } from '../domain/records/pin';

/** `always` implies precise location, which region monitoring requires. */
export type LocationPermission =
  'undetermined' | 'denied' | 'whenInUse' | 'always';

export interface LocationProvider {
  getPermission(): Promise<LocationPermission>;
  /** Resolves with the level held after the system prompts close. */
  requestPermission(level: 'whenInUse' | 'always'): Promise<LocationPermission>;
  openLocationSettings(): Promise<void>;
  /** One fix, for pin placement. Rejects on timeout or without permission. */
  getCurrentPosition(): Promise<Coordinate>;
}
