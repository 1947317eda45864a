import type { TravelMode } from '../domain/records/destination';
import type { Coordinate } from '../domain/records/pin';

export interface RouteEstimator {
  /** Travel time in minutes. Rejects when offline or when no route exists. */
  estimate(
    origin: Coordinate,
    destination: Coordinate,
    travelMode: TravelMode,
  ): Promise<number>;
}
