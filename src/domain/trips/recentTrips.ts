import { getUncountedReason } from '../advice/countedTrips';
import { EXTENDED_WINDOW_SIZE } from '../advice/estimate';
import { TRACK_RECORD_TRIP_COUNT } from '../advice/summary';
import type { Destination } from '../records/destination';
import { compareNewestFirst, type Trip } from '../records/trip';

/** The track record estimates each of its trips from a full earlier window. */
export const RETAINED_COUNTED_TRIP_COUNT =
  TRACK_RECORD_TRIP_COUNT + EXTENDED_WINDOW_SIZE;

/** Enough to tell which of the current commutes are complete. */
const RETAINED_LATEST_TRIP_COUNT = 6;

export function needsAttention(trip: Trip): boolean {
  return trip.status === 'open' || trip.reviewReason !== null;
}

/**
 * Keeps, newest first, every trip that is open or under review, the latest
 * trips, and the latest counted trips. `destination` is undefined when sync
 * delivered the trips first; no trip counts then.
 */
export function selectRecentTrips(
  destination: Destination | undefined,
  trips: readonly Trip[],
): Trip[] {
  const liveTrips = trips
    .filter(trip => !trip.deleted)
    .sort(compareNewestFirst);
  const selectedTrips: Trip[] = [];
  let countedTripCount = 0;
  liveTrips.forEach((trip, index) => {
    const isInCountedWindow =
      destination !== undefined &&
      countedTripCount < RETAINED_COUNTED_TRIP_COUNT &&
      getUncountedReason(destination, trip) === null;
    if (isInCountedWindow) {
      countedTripCount += 1;
    }
    if (
      isInCountedWindow ||
      index < RETAINED_LATEST_TRIP_COUNT ||
      needsAttention(trip)
    ) {
      selectedTrips.push(trip);
    }
  });
  return selectedTrips;
}
