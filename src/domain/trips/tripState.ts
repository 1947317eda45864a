import type { DestinationDigest } from '../records/digest';
import {
  compareNewestFirst,
  isClosedTrip,
  isOpenTrip,
  type ClosedTrip,
  type OpenTrip,
  type Trip,
} from '../records/trip';
import { HOUR_MS, MINUTE_MS, type Instant } from '../time/units';

const FORGOTTEN_TRIP_AGE_MS = 6 * HOUR_MS;
/** An Arrive this soon after a recorded arrival repeats it. */
const REPEATED_ARRIVAL_WINDOW_MS = 10 * MINUTE_MS;

/** The recent trips of all destinations, newest first. */
export function listRecentTrips(digests: readonly DestinationDigest[]): Trip[] {
  return digests.flatMap(digest => digest.recentTrips).sort(compareNewestFirst);
}

/** Newest first. The widget and sync can produce more than one. */
export function listOpenTrips(
  digests: readonly DestinationDigest[],
): OpenTrip[] {
  return listRecentTrips(digests).filter(isOpenTrip);
}

export function findOpenTrip(
  digests: readonly DestinationDigest[],
  tripId: string,
): OpenTrip | undefined {
  return listOpenTrips(digests).find(trip => trip.id === tripId);
}

/**
 * The trip that Arrive closes: the newest open trip, unless a later trip was
 * closed after it was opened. Every other open trip is for review. Deriving
 * this lets two phones agree without writing a flag.
 */
export function findActiveTrip(
  digests: readonly DestinationDigest[],
): OpenTrip | undefined {
  const trips = listRecentTrips(digests);
  const openTrip = trips.find(isOpenTrip);
  if (!openTrip || openTrip.reviewReason !== null) {
    return undefined;
  }
  const isSuperseded = trips.some(
    trip =>
      isClosedTrip(trip) &&
      trip.departAt >= openTrip.departAt &&
      trip.updatedAt > openTrip.updatedAt,
  );
  return isSuperseded ? undefined : openTrip;
}

export function listClosedTripsForReview(
  digests: readonly DestinationDigest[],
): ClosedTrip[] {
  return listRecentTrips(digests)
    .filter(isClosedTrip)
    .filter(trip => trip.reviewReason !== null);
}

export function isForgottenTrip(trip: OpenTrip, now: Instant): boolean {
  return now - trip.departAt > FORGOTTEN_TRIP_AGE_MS;
}

/** True when `trip` already accounts for an Arrive tap at `arriveAt`. */
export function includesArrival(trip: ClosedTrip, arriveAt: Instant): boolean {
  return (
    trip.departAt <= arriveAt &&
    arriveAt <= trip.arriveAt + REPEATED_ARRIVAL_WINDOW_MS
  );
}
