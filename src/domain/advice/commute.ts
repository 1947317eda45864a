import type { Destination } from '../records/destination';
import type { DestinationDigest } from '../records/digest';
import { getTripTimeZone } from '../records/trip';
import { addDays, type LocalDate } from '../time/calendar';
import { toInstant, toLocalDateTime, type TimeZone } from '../time/timeZone';
import { DAY_MS, HOUR_MS, MINUTE_MS, type Instant } from '../time/units';
import { getEstimate, type Estimate } from './estimate';
import {
  findCommuteDay,
  findNearestTarget,
  getTarget,
  isCommuteDay,
  type Departure,
} from './schedule';

/** A commute without a trip stays current for this long after its target. */
export const COMMUTE_EXPIRY_MS = HOUR_MS;
export const DUE_SOON_MS = 30 * MINUTE_MS;
const MAX_OVERNIGHT_LEAD_MS = 6 * HOUR_MS;

export interface Commute {
  destination: Destination;
  /** The day of arrival. */
  date: LocalDate;
  targetAt: Instant;
  /** Null exactly when `estimate` is null. */
  leaveAt: Instant | null;
  estimate: Estimate | null;
}

/**
 * The date of the commute that `departure` completes. A trip at 22:00 is
 * nearest to the next day's 09:00 target but does not complete that commute.
 */
export function getCompletedDate(
  destination: Destination,
  departure: Departure,
): LocalDate | null {
  const { date, targetAt } = findNearestTarget(departure, candidateDate =>
    getTarget(destination, candidateDate),
  );
  const departureDate = toLocalDateTime(
    departure.departAt,
    getTripTimeZone(departure),
  ).date;
  const isUnrelated =
    departureDate < date &&
    targetAt - departure.departAt > MAX_OVERNIGHT_LEAD_MS;
  return isUnrelated ? null : date;
}

export function createCommute(
  destination: Destination,
  estimate: Estimate | null,
  date: LocalDate,
  timeZone: TimeZone,
): Commute {
  const time = getTarget(destination, date);
  const targetAt = toInstant({ date, time }, timeZone);
  const leaveAt = estimate
    ? targetAt - (estimate.minutes + destination.arriveEarlyMin) * MINUTE_MS
    : null;
  return { destination, date, targetAt, leaveAt, estimate };
}

/**
 * Yields the upcoming commutes in order, without end. Today, reminders and the
 * widget all read this sequence, which keeps them in agreement.
 */
export function* iterateCommutes(
  digest: DestinationDigest,
  now: Instant,
  timeZone: TimeZone,
): Generator<Commute, never> {
  const { destination, recentTrips } = digest;
  const estimate = getEstimate(digest);
  const completedDates = recentTrips
    .filter(trip => trip.departAt > now - 2 * DAY_MS)
    .map(trip => getCompletedDate(destination, trip));
  // Yesterday's 23:30 target is still current at 00:10.
  let startDate = addDays(toLocalDateTime(now, timeZone).date, -1);
  while (true) {
    const date = findCommuteDay(destination, startDate);
    const commute = createCommute(destination, estimate, date, timeZone);
    const hasExpired = now >= commute.targetAt + COMMUTE_EXPIRY_MS;
    if (!hasExpired && !completedDates.includes(date)) {
      yield commute;
    }
    startDate = addDays(date, 1);
  }
}

export function getNextCommute(
  digest: DestinationDigest,
  now: Instant,
  timeZone: TimeZone,
): Commute {
  return iterateCommutes(digest, now, timeZone).next().value;
}

export function getDueAt(commute: Commute): Instant {
  return commute.leaveAt ?? commute.targetAt;
}

/**
 * The next commute of each destination, most urgent first. A commute past its
 * target ranks after one that is due within 30 minutes.
 */
export function rankNextCommutes(
  digests: readonly DestinationDigest[],
  now: Instant,
  timeZone: TimeZone,
): Commute[] {
  const commutes = digests
    .map(digest => getNextCommute(digest, now, timeZone))
    .sort((left, right) => getDueAt(left) - getDueAt(right));
  const overdue = commutes.filter(commute => commute.targetAt <= now);
  const pending = commutes.filter(commute => commute.targetAt > now);
  const isDueSoon = (commute: Commute) =>
    getDueAt(commute) - now <= DUE_SOON_MS;
  return [
    ...pending.filter(isDueSoon),
    ...overdue.reverse(),
    ...pending.filter(commute => !isDueSoon(commute)),
  ];
}

/** Another destination's commute that is due within 30 minutes of `arriveAt`. */
export function findConnectingCommute(
  digests: readonly DestinationDigest[],
  arrivedDestinationId: string,
  arriveAt: Instant,
  timeZone: TimeZone,
): Commute | undefined {
  return rankNextCommutes(digests, arriveAt, timeZone).find(
    commute =>
      commute.destination.id !== arrivedDestinationId &&
      Math.abs(getDueAt(commute) - arriveAt) <= DUE_SOON_MS,
  );
}

/** The departure date of `commute`: the day before for a 00:15 target. */
export function getDueDate(commute: Commute, timeZone: TimeZone): LocalDate {
  return toLocalDateTime(getDueAt(commute), timeZone).date;
}

/** The commute that "Going today" would add, if none is scheduled. */
export function findUnscheduledCommute(
  digest: DestinationDigest,
  today: LocalDate,
  timeZone: TimeZone,
): Commute | undefined {
  const estimate = getEstimate(digest);
  return [today, addDays(today, 1)]
    .filter(date => !isCommuteDay(digest.destination, date))
    .map(date => createCommute(digest.destination, estimate, date, timeZone))
    .find(commute => getDueDate(commute, timeZone) === today);
}
