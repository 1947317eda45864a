import { findDigest } from '../../domain/records/digest';
import { isClosedTrip } from '../../domain/records/trip';
import { formatClockTime, formatDate } from '../../domain/time/format';
import { toLocalDateTime } from '../../domain/time/timeZone';
import { MINUTE_MS, SECOND_MS, type Instant } from '../../domain/time/units';
import {
  findActiveTrip,
  includesArrival,
  listRecentTrips,
} from '../../domain/trips/tripState';
import type { WidgetRequest } from '../../domain/widget/widgetRequest';
import { logActivity } from '../actions/activityLog';
import { closeTrip, recordDeparture } from '../actions/recordingActions';
import { discardOpenTrip } from '../actions/tripActions';
import { putTripRevision } from '../actions/tripRecords';
import type { Transaction } from '../transaction';

/** The system can correct its clock between the tap and this transaction. */
const CLOCK_TOLERANCE_MS = MINUTE_MS;
/** Arrive turns into Leave at once, so a double tap queues one of each. */
const DOUBLE_TAP_WINDOW_MS = 3 * SECOND_MS;

const DROP_REASONS = {
  futureTime: 'its time is in the future',
  deletedDestination: 'its destination has been deleted',
  alreadyOpen: 'that trip was already open',
  doubleTap: 'it came straight after Arrive',
  noOpenTrip: 'no trip was open',
  tooShort: 'it came under a minute after Leave, so no trip was saved',
  tooLong: 'it came over 5 h after Leave. Enter the arrival time on Today',
};
type DropReason = keyof typeof DROP_REASONS;

function applyDeparture(
  transaction: Transaction,
  destinationId: string,
  departAt: Instant,
): DropReason | null {
  const digest = findDigest(transaction.state.digests, destinationId);
  if (!digest) {
    return 'deletedDestination';
  }
  const isDoubleTap = digest.recentTrips
    .filter(isClosedTrip)
    .some(trip => Math.abs(departAt - trip.arriveAt) <= DOUBLE_TAP_WINDOW_MS);
  if (isDoubleTap) {
    return 'doubleTap';
  }
  const { outcome } = recordDeparture(transaction, {
    destinationId,
    departAt,
    source: 'widget',
  });
  return outcome === 'duplicate' ? 'alreadyOpen' : null;
}

function offerToAddDeparture(
  transaction: Transaction,
  destinationId: string,
  arriveAt: Instant,
): void {
  const { digests } = transaction.state;
  const isAlreadyRecorded = listRecentTrips(digests)
    .filter(isClosedTrip)
    .some(trip => includesArrival(trip, arriveAt));
  if (!isAlreadyRecorded && findDigest(digests, destinationId)) {
    transaction.patchLocal('widget', {
      unmatchedArrival: { destinationId, arriveAt },
    });
  }
}

function applyArrival(
  transaction: Transaction,
  destinationId: string,
  arriveAt: Instant,
): DropReason | null {
  const trip = findActiveTrip(transaction.state.digests);
  if (!trip || trip.departAt > arriveAt) {
    offerToAddDeparture(transaction, destinationId, arriveAt);
    return 'noOpenTrip';
  }
  const { outcome } = closeTrip(transaction, trip, arriveAt);
  if (outcome === 'tooShort') {
    discardOpenTrip(transaction, trip.id);
  } else if (outcome === 'tooLong') {
    putTripRevision(transaction, { ...trip, reviewReason: 'missingArrival' });
  }
  return outcome === 'closed' ? null : outcome;
}

function logDroppedRequest(
  transaction: Transaction,
  { kind, requestedAt }: WidgetRequest,
  reason: DropReason,
): void {
  const { now, timeZone, state } = transaction;
  const label = kind === 'depart' ? 'Leave' : 'Arrive';
  const time = formatClockTime(requestedAt, state.timeSettings);
  // The log is read on later days, so the date is not relative.
  const date = formatDate(
    toLocalDateTime(requestedAt, timeZone).date,
    toLocalDateTime(now, timeZone).date,
  );
  logActivity(
    transaction,
    `Widget ${label} at ${time} on ${date} was dropped: ${DROP_REASONS[reason]}.`,
  );
}

/** Records the tap or logs why not. `request` is undefined when it is malformed. */
export function applyWidgetRequest(
  transaction: Transaction,
  request: WidgetRequest | undefined,
): void {
  if (!request) {
    logActivity(transaction, 'A widget tap was dropped: it could not be read.');
    return;
  }
  if (request.requestedAt > transaction.now + CLOCK_TOLERANCE_MS) {
    logDroppedRequest(transaction, request, 'futureTime');
    return;
  }
  const applyTap = request.kind === 'depart' ? applyDeparture : applyArrival;
  const dropReason = applyTap(
    transaction,
    request.destinationId,
    Math.min(request.requestedAt, transaction.now),
  );
  if (dropReason) {
    logDroppedRequest(transaction, request, dropReason);
  }
}
