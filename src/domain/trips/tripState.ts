import type { DestinationDigest } from '../records/digest';
import {
  compareNewestFirst,
  isClosedTrip,
  isOpenTrip,
  type ClosedTrip,
  type OpenTrip,
  type Trip,
} from '../records/trip';
import { HOUR_MS, type Instant } from '../time/units';

const FORGOTTEN_TRIP_AGE_MS = 6 * HOUR_MS;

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

/**
 * The trip that Arrive closes: the newest trip, if it is open. Deriving this
 * lets two phones agree without writing a flag.
 */
export function findActiveTrip(
  digests: readonly DestinationDigest[],
): OpenTrip | undefined {
  const [newestTrip] = listRecentTrips(digests);
  return newestTrip?.status === 'open' && newestTrip.reviewReason === null
    ? newestTrip
    : undefined;
}

/** Open trips that a later trip superseded or whose arrival was rejected. */
export function listOpenTripsForReview(
  digests: readonly DestinationDigest[],
): OpenTrip[] {
  const activeTrip = findActiveTrip(digests);
  return listOpenTrips(digests).filter(trip => trip !== activeTrip);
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
