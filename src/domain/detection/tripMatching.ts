import { findPinRegion, type PinRegion } from '../location/regionPlan';
import { isClosedTrip, type OpenTrip, type Trip } from '../records/trip';
import { MINUTE_MS, type Instant } from '../time/units';
import { listOpenTrips, listRecentTrips } from '../trips/tripState';
import { classifyTappedInterval } from '../trips/tripValidation';
import {
  findCandidateRegion,
  findLatestCandidate,
  MAX_TRIP_MS,
  type DetectionCandidate,
  type DetectionContext,
} from './candidate';

/** How long after an Arrive tap the system may report that trip's crossings. */
const MAX_REPORT_DELAY_MS = 30 * MINUTE_MS;

/** False only when the origin of `trip` is known to be another region. */
function canStartInRegion(
  { regions }: DetectionContext,
  trip: Trip,
  region: PinRegion | undefined,
): boolean {
  const origin = findPinRegion(regions, trip.destinationId, 'originPin');
  return !origin || !region || origin === region;
}

/** True when a trip from the same origin spans `departure`, or any follows it. */
export function isExitRecorded(
  context: DetectionContext,
  departure: DetectionCandidate,
): boolean {
  const region = findCandidateRegion(context, departure);
  return listRecentTrips(context.digests).some(trip => {
    const delayMs =
      trip.destinationId === departure.destinationId ? MAX_REPORT_DELAY_MS : 0;
    const endAt = isClosedTrip(trip)
      ? trip.arriveAt + delayMs
      : trip.departAt + MAX_TRIP_MS;
    return (
      trip.departAt >= departure.at ||
      (endAt >= departure.at && canStartInRegion(context, trip, region))
    );
  });
}

export function isEntryRecorded(
  { digests }: DetectionContext,
  region: PinRegion,
  enterAt: Instant,
): boolean {
  return listRecentTrips(digests)
    .filter(isClosedTrip)
    .some(
      trip =>
        region.destinationIds.destPin.includes(trip.destinationId) &&
        trip.departAt <= enterAt &&
        enterAt <= trip.arriveAt + MAX_REPORT_DELAY_MS,
    );
}

/**
 * The open trip that an arrival closes. It may name another destination with
 * the same origin, since a departure prompt assumes the commute due next.
 */
export function findTripToClose(
  context: DetectionContext,
  destinationId: string,
  arriveAt: Instant,
): OpenTrip | undefined {
  const origin = findPinRegion(context.regions, destinationId, 'originPin');
  return listOpenTrips(context.digests).find(
    trip =>
      trip.departAt <= arriveAt &&
      classifyTappedInterval({ ...trip, arriveAt }) !== 'tooLong' &&
      canStartInRegion(context, trip, origin),
  );
}

/** The origin exit that supplies the departure time of an arrival. */
export function findPairedDeparture(
  context: DetectionContext,
  destinationId: string,
  arriveAt: Instant,
): DetectionCandidate | undefined {
  const origin = findPinRegion(context.regions, destinationId, 'originPin');
  const candidates = context.candidates.filter(({ at }) => at <= arriveAt);
  const departure =
    origin && findLatestCandidate({ ...context, candidates }, origin, 'depart');
  if (!departure || departure.hasReturned || departure.state === 'dismissed') {
    return undefined;
  }
  const hasValidDuration =
    classifyTappedInterval({ departAt: departure.at, arriveAt }) === 'valid';
  const overlapsTrip = listRecentTrips(context.digests).some(
    trip =>
      trip.departAt < arriveAt &&
      (trip.arriveAt ?? trip.departAt) > departure.at,
  );
  return hasValidDuration && !overlapsTrip ? departure : undefined;
}
