import type { Coordinate } from '../records/pin';
import type { Instant } from '../time/units';

export interface Region extends Coordinate {
  /** At most 100 characters (the Android limit), with no coordinate in it. */
  id: string;
  radiusM: number;
}

export interface RegionCrossing {
  id: string;
  regionId: string;
  transition: 'enter' | 'exit';
  at: Instant;
}
