import { getOrCompute } from '../getOrCompute';
import type { Destination } from '../records/destination';
import type { DestinationDigest } from '../records/digest';
import type { ClosedTrip, Trip } from '../records/trip';
import type { LocalDate } from '../time/calendar';
import {
  findNearestTarget,
  getWeeklyTarget,
  isActiveWeekday,
  type Departure,
} from './schedule';

type UncountedReason = 'open' | 'excluded' | 'beforeReset' | 'inactiveWeekday';

/** Records are immutable, so a save computes only the changed trip's date. */
const tripDatesByDestination = new WeakMap<
  Destination,
  WeakMap<Departure, LocalDate>
>();

/** Ignores one-day overrides, so that pruning them never alters statistics. */
export function getTripDate(
  destination: Destination,
  departure: Departure,
): LocalDate {
  const dates = getOrCompute(
    tripDatesByDestination,
    destination,
    () => new WeakMap<Departure, LocalDate>(),
  );
  return getOrCompute(
    dates,
    departure,
    () =>
      findNearestTarget(departure, date => getWeeklyTarget(destination, date))
        .date,
  );
}

/** Null when `trip` counts towards the estimate. */
export function getUncountedReason(
  destination: Destination,
  trip: Trip,
): UncountedReason | null {
  if (trip.status === 'open') {
    return 'open';
  }
  if (trip.excluded) {
    return 'excluded';
  }
  if (trip.departAt < (destination.estimateResetAt ?? -Infinity)) {
    return 'beforeReset';
  }
  if (!isActiveWeekday(destination, getTripDate(destination, trip))) {
    return 'inactiveWeekday';
  }
  return null;
}

type TripWindow = Pick<DestinationDigest, 'destination' | 'recentTrips'>;

/** Digests are immutable, and every planner asks for the same ones. */
const countedTripsByDigest = new WeakMap<TripWindow, readonly ClosedTrip[]>();

/** Newest first. */
export function listCountedTrips(digest: TripWindow): readonly ClosedTrip[] {
  return getOrCompute(countedTripsByDigest, digest, () =>
    digest.recentTrips.filter(
      (trip): trip is ClosedTrip =>
        getUncountedReason(digest.destination, trip) === null,
    ),
  );
}

/** Changes whenever `getUncountedReason` could change for an unchanged trip. */
export function getCountingFingerprint(destination: Destination): string {
  return JSON.stringify([
    destination.weekdays,
    destination.targetArrival,
    destination.weekdayTargets,
    destination.estimateResetAt,
  ]);
}
