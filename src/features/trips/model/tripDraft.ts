import { getTripDate } from '../../../domain/advice/countedTrips';
import { getTarget, isCommuteDay } from '../../../domain/advice/schedule';
import { getTypicalMinutes } from '../../../domain/advice/summary';
import type { DestinationDigest } from '../../../domain/records/digest';
import { resolveTripTimeZone, type Trip } from '../../../domain/records/trip';
import { addDays } from '../../../domain/time/calendar';
import {
  toInstant,
  toLocalDateTime,
  type TimeZone,
} from '../../../domain/time/timeZone';
import {
  floorToMinute,
  MINUTE_MS,
  type Instant,
} from '../../../domain/time/units';
import type { TripFields } from '../../../store/actions/tripActions';

const MISSED_COMMUTE_SEARCH_DAYS = 7;

/** The starting point of Trip edit. */
export interface TripDraft {
  /** Null for a new trip. */
  trip: Trip | null;
  fields: TripFields;
  /** The zone in which the times are shown and entered. */
  timeZone: TimeZone;
}

function getTypicalDurationMs(digest: DestinationDigest): number {
  return getTypicalMinutes(digest) * MINUTE_MS;
}

/** The latest past target of the last week for which no trip is recorded. */
function findMissedTarget(
  { destination, recentTrips }: DestinationDigest,
  now: Instant,
  timeZone: TimeZone,
): Instant | undefined {
  const today = toLocalDateTime(now, timeZone).date;
  const recordedDates = recentTrips.map(trip => getTripDate(destination, trip));
  return Array.from({ length: MISSED_COMMUTE_SEARCH_DAYS }, (_, daysAgo) =>
    addDays(today, -daysAgo),
  )
    .filter(
      date => isCommuteDay(destination, date) && !recordedDates.includes(date),
    )
    .map(date =>
      toInstant({ date, time: getTarget(destination, date) }, timeZone),
    )
    .find(targetAt => targetAt <= now);
}

export function createPastTripDraft(
  digest: DestinationDigest,
  knownArriveAt: Instant | undefined,
  now: Instant,
  timeZone: TimeZone,
): TripDraft {
  const arriveAt =
    knownArriveAt ??
    findMissedTarget(digest, now, timeZone) ??
    floorToMinute(now);
  const fields = {
    destinationId: digest.destination.id,
    departAt: floorToMinute(arriveAt - getTypicalDurationMs(digest)),
    arriveAt,
    note: '',
    excluded: false,
  };
  return { trip: null, fields, timeZone };
}

function suggestArrival(
  digest: DestinationDigest,
  departAt: Instant,
  now: Instant,
): Instant {
  const expectedAt = Math.min(departAt + getTypicalDurationMs(digest), now);
  return floorToMinute(Math.max(expectedAt, departAt + MINUTE_MS));
}

export function createEditDraft(
  digest: DestinationDigest,
  trip: Trip,
  now: Instant,
  currentZone: TimeZone,
): TripDraft {
  const fields = {
    destinationId: trip.destinationId,
    departAt: trip.departAt,
    arriveAt: trip.arriveAt ?? suggestArrival(digest, trip.departAt, now),
    note: trip.note,
    // A trip under review was excluded by the app, not by the user.
    excluded: trip.excluded && trip.reviewReason === null,
  };
  return { trip, fields, timeZone: resolveTripTimeZone(trip, currentZone) };
}
