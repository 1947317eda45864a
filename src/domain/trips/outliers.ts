import { median } from 'es-toolkit/math/median';
import { listCountedTrips } from '../advice/countedTrips';
import {
  DEFAULT_WINDOW_SIZE,
  MIN_TRIPS_FOR_ESTIMATE,
} from '../advice/estimate';
import type { DestinationDigest } from '../records/digest';
import {
  compareNewestFirst,
  getDurationMinutes,
  type ClosedTrip,
} from '../records/trip';

const MIN_EXCESS_MINUTES = 30;

interface Outlier {
  trip: ClosedTrip;
  reason: 'tooLong' | 'tooShort';
}

/** The shortest duration over twice `medianMinutes` and 30 minutes above it. */
export function getOutlierThresholdMinutes(medianMinutes: number): number {
  return Math.max(
    Math.floor(2 * medianMinutes) + 1,
    Math.ceil(medianMinutes + MIN_EXCESS_MINUTES),
  );
}

/** The unconfirmed outliers of the window that includes `closedTrip`. */
export function findOutliers(
  { destination, recentTrips }: DestinationDigest,
  closedTrip: ClosedTrip,
): Outlier[] {
  const otherTrips = recentTrips.filter(trip => trip.id !== closedTrip.id);
  const window = listCountedTrips({
    destination,
    recentTrips: [closedTrip, ...otherTrips].sort(compareNewestFirst),
  }).slice(0, DEFAULT_WINDOW_SIZE);
  if (window.length < MIN_TRIPS_FOR_ESTIMATE) {
    return [];
  }
  const medianMinutes = median(window.map(getDurationMinutes));
  return window
    .filter(trip => !trip.confirmed)
    .flatMap((trip): Outlier[] => {
      const minutes = getDurationMinutes(trip);
      if (minutes >= getOutlierThresholdMinutes(medianMinutes)) {
        return [{ trip, reason: 'tooLong' }];
      }
      // The system can report a region exit many minutes late.
      if (trip.source === 'detected' && minutes < medianMinutes / 2) {
        return [{ trip, reason: 'tooShort' }];
      }
      return [];
    });
}
