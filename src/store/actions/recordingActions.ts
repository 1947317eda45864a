import type { ClosedTrip, OpenTrip } from '../../domain/records/trip';
import type { Instant } from '../../domain/time/units';
import { findOutliers } from '../../domain/trips/outliers';
import {
  findActiveTrip,
  includesArrival,
  listRecentTrips,
} from '../../domain/trips/tripState';
import { classifyTappedInterval } from '../../domain/trips/tripValidation';
import type { Transaction } from '../transaction';
import { requireDigest, requireTrip } from './lookups';
import {
  assertValidTimes,
  createOpenTrip,
  putTripRevision,
  type DepartureInput,
} from './tripRecords';
import { ValidationError } from './validationError';

export interface DepartureResult {
  /** For `duplicate`, nothing is written and `trip` is the active trip. */
  outcome: 'opened' | 'duplicate';
  trip: OpenTrip;
}

export interface Arrival {
  trip: ClosedTrip;
  /** Trips that this arrival excluded for review; may include `trip`. */
  outlierIds: string[];
}

/** Only `closed` writes anything. */
export type ArrivalResult =
  | ({ outcome: 'closed' } & Arrival)
  | { outcome: 'tooShort' | 'tooLong'; trip: OpenTrip }
  | { outcome: 'noOpenTrip' };

/** Any other open trip stays open and becomes a trip for review. */
export function recordDeparture(
  transaction: Transaction,
  input: DepartureInput,
): DepartureResult {
  requireDigest(transaction, input.destinationId);
  assertValidTimes(transaction, { departAt: input.departAt, arriveAt: null });
  const activeTrip = findActiveTrip(transaction.state.digests);
  if (activeTrip?.destinationId === input.destinationId) {
    const interval = {
      departAt: activeTrip.departAt,
      arriveAt: input.departAt,
    };
    if (classifyTappedInterval(interval) !== 'tooLong') {
      return { outcome: 'duplicate', trip: activeTrip };
    }
  }
  // Newer than every known trip, so that it is active even if the clock is behind.
  const updatedAt = Math.max(
    transaction.now,
    ...listRecentTrips(transaction.state.digests).map(
      trip => trip.updatedAt + 1,
    ),
  );
  const trip = { ...createOpenTrip(transaction, input), updatedAt };
  transaction.putTrip(trip);
  return { outcome: 'opened', trip };
}

/**
 * Closes `openTrip`, which need not be stored yet, and excludes the outliers
 * of the resulting window.
 */
export function closeTrip(
  transaction: Transaction,
  openTrip: OpenTrip,
  arriveAt: Instant,
): ArrivalResult {
  const closedTrip: ClosedTrip = {
    ...openTrip,
    status: 'closed',
    arriveAt,
    reviewReason: null,
  };
  const classification = classifyTappedInterval(closedTrip);
  if (classification !== 'valid') {
    return { outcome: classification, trip: openTrip };
  }
  assertValidTimes(transaction, closedTrip);
  const { unmatchedArrival } = transaction.getLocal('widget');
  if (
    unmatchedArrival &&
    includesArrival(closedTrip, unmatchedArrival.arriveAt)
  ) {
    transaction.patchLocal('widget', { unmatchedArrival: null });
  }
  let trip = putTripRevision(transaction, closedTrip);
  const outliers = findOutliers(
    requireDigest(transaction, trip.destinationId),
    trip,
  );
  for (const outlier of outliers) {
    const excludedTrip = putTripRevision(transaction, {
      ...outlier.trip,
      excluded: true,
      reviewReason: outlier.reason,
    });
    if (excludedTrip.id === trip.id) {
      trip = excludedTrip;
    }
  }
  const outlierIds = outliers.map(outlier => outlier.trip.id);
  return { outcome: 'closed', trip, outlierIds };
}

export function recordArrival(
  transaction: Transaction,
  arriveAt: Instant,
): ArrivalResult {
  const activeTrip = findActiveTrip(transaction.state.digests);
  return activeTrip
    ? closeTrip(transaction, activeTrip, arriveAt)
    : { outcome: 'noOpenTrip' };
}

/** Reopens the trip and restores the trips that `arrival` excluded. */
export async function undoArrival(
  transaction: Transaction,
  arrival: Arrival,
): Promise<void> {
  let trip = await requireTrip(transaction, arrival.trip.id);
  if (trip.status === 'open') {
    return;
  }
  if (findActiveTrip(transaction.state.digests)) {
    throw new ValidationError('Another trip has started since.');
  }
  for (const outlier of (
    await transaction.readTrips(arrival.outlierIds)
  ).values()) {
    if (outlier.reviewReason === null) {
      continue;
    }
    const restoredTrip = { ...outlier, excluded: false, reviewReason: null };
    if (outlier.id === trip.id) {
      trip = restoredTrip;
    } else {
      putTripRevision(transaction, restoredTrip);
    }
  }
  putTripRevision(transaction, { ...trip, status: 'open', arriveAt: null });
}
