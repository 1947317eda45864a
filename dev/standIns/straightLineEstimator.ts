import type { StoreApi } from 'zustand/vanilla';
import { getDistanceMeters } from '../../src/domain/location/distance';
import type { TravelMode } from '../../src/domain/records/destination';
import type { RouteEstimator } from '../../src/services/routeEstimator';
import type { Conditions } from './conditions';

const ASSUMED_SPEEDS_KMH: Record<TravelMode, number> = {
  drive: 25,
  walk: 4.5,
  transit: 18,
};

export function createStraightLineEstimator(
  conditions: StoreApi<Conditions>,
): RouteEstimator {
  return {
    async estimate(origin, destination, travelMode) {
      if (conditions.getState().isOffline) {
        throw new Error('Routing is unavailable offline');
      }
      const distanceKm = getDistanceMeters(origin, destination) / 1000;
      return (60 * distanceKm) / ASSUMED_SPEEDS_KMH[travelMode];
    },
  };
}
