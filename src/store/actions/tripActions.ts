import {
  resolveTripTimeZone,
  type ClosedTrip,
  type Trip,
  type TripInterval,
} from '../../domain/records/trip';
import {
  floorToMinute,
  HOUR_MS,
  MINUTE_MS,
  type Instant,
} from '../../domain/time/units';
import { findOpenTrip } from '../../domain/trips/tripState';
import type { Transaction } from '../transaction';
import { requireDigest, requireTrip } from './lookups';
import {
  assertValidTimes,
  createOpenTrip,
  putTripRevision,
  toTombstone,
} from './tripRecords';

/** Trips read per destination when looking for an overlap. */
const OVERLAP_SEARCH_LIMIT = 8;

export interface TripFields {
  destinationId: string;
  departAt: Instant;
  arriveAt: Instant;
  note: string;
  excluded: boolean;
}

/** Withdraws Today's offer to add a departure once `trip` supplies it. */
function clearUnmatchedArrival(
  transaction: Transaction,
  trip: ClosedTrip,
): void {
  const { unmatchedArrival } = transaction.getLocal('widget');
  if (
    unmatchedArrival &&
    Math.abs(unmatchedArrival.arriveAt - trip.arriveAt) <= HOUR_MS
  ) {
    transaction.patchLocal('widget', { unmatchedArrival: null });
  }
}

export function addPastTrip(
  transaction: Transaction,
  fields: TripFields,
): ClosedTrip {
  requireDigest(transaction, fields.destinationId);
  assertValidTimes(transaction, fields);
  const trip: ClosedTrip = {
    ...createOpenTrip(transaction, { ...fields, source: 'manual' }),
    ...fields,
    status: 'closed',
    confirmed: true,
  };
  transaction.putTrip(trip);
  clearUnmatchedArrival(transaction, trip);
  return trip;
}

/** Also closes an open trip and resolves a pending review. */
export async function updateTrip(
  transaction: Transaction,
  tripId: string,
  fields: TripFields,
): Promise<ClosedTrip> {
  const previous = await requireTrip(transaction, tripId);
  requireDigest(transaction, fields.destinationId);
  const hasNewTimes =
    fields.departAt !== previous.departAt ||
    fields.arriveAt !== previous.arriveAt;
  if (hasNewTimes) {
    assertValidTimes(transaction, fields);
  }
  const timeZone = resolveTripTimeZone(previous, transaction.timeZone);
  return putTripRevision(transaction, {
    ...previous,
    ...fields,
    utcOffsetMin: timeZone.getOffsetMinutes(fields.departAt),
    status: 'closed',
    source: hasNewTimes ? 'edited' : previous.source,
    confirmed: true,
    reviewReason: null,
  });
}

export async function resolveTripReview(
  transaction: Transaction,
  tripId: string,
  resolution: 'count' | 'exclude',
): Promise<void> {
  putTripRevision(transaction, {
    ...(await requireTrip(transaction, tripId)),
    excluded: resolution === 'exclude',
    confirmed: true,
    reviewReason: null,
  });
}

/** Does nothing when the trip is already deleted. */
export async function deleteTrip(
  transaction: Transaction,
  tripId: string,
): Promise<void> {
  const trip = (await transaction.readTrips([tripId])).get(tripId);
  if (trip && !trip.deleted) {
    putTripRevision(transaction, toTombstone(trip));
  }
}

/** Does nothing when another source has closed the trip in the meantime. */
export function discardOpenTrip(
  transaction: Transaction,
  tripId: string,
): void {
  const trip = findOpenTrip(transaction.state.digests, tripId);
  if (trip) {
    putTripRevision(transaction, toTombstone(trip));
  }
}

/** A trip to any destination that shares a clock minute with `interval`. */
export async function findOverlappingTrip(
  transaction: Transaction,
  interval: TripInterval,
  ignoredTripId?: string,
): Promise<Trip | undefined> {
  for (const { destination } of transaction.state.digests) {
    const earlierTrips = await transaction.readHistory({
      destinationId: destination.id,
      after: { departAt: floorToMinute(interval.arriveAt), id: '' },
      limit: OVERLAP_SEARCH_LIMIT,
    });
    const overlappingTrip = earlierTrips.find(
      trip =>
        trip.id !== ignoredTripId &&
        floorToMinute(trip.arriveAt ?? trip.departAt + MINUTE_MS) >
          floorToMinute(interval.departAt),
    );
    if (overlappingTrip) {
      return overlappingTrip;
    }
  }
  return undefined;
}
