import type { DestinationDigest } from '../records/digest';
import type { OpenTrip } from '../records/trip';
import type { TimeZone } from '../time/timeZone';
import { countClockMinutes, MINUTE_MS, type Instant } from '../time/units';
import {
  COMMUTE_EXPIRY_MS,
  createCommute,
  getCompletedDate,
  type Commute,
} from './commute';
import { getEstimate } from './estimate';
import { isCommuteDay } from './schedule';

export interface ArrivalOutlook {
  /** Null for a trip that is not on the way to a scheduled target. */
  commute: Commute | null;
  /** Null without an estimate, and once the trip has exceeded it. */
  expectedAt: Instant | null;
  /** Minutes from the earliest expected arrival to the target. */
  spareMinutes: number | null;
}

export function getArrivalOutlook(
  digest: DestinationDigest,
  trip: OpenTrip,
  now: Instant,
  timeZone: TimeZone,
): ArrivalOutlook {
  const { destination } = digest;
  const estimate = getEstimate(digest);
  const date = getCompletedDate(destination, trip);
  const candidate =
    date !== null && isCommuteDay(destination, date)
      ? createCommute(destination, estimate, date, timeZone)
      : null;
  const commute =
    candidate && trip.departAt < candidate.targetAt + COMMUTE_EXPIRY_MS
      ? candidate
      : null;
  const estimatedAt = estimate && trip.departAt + estimate.minutes * MINUTE_MS;
  const expectedAt =
    estimatedAt !== null && countClockMinutes(now, estimatedAt) >= 0
      ? estimatedAt
      : null;
  const spareMinutes =
    commute && countClockMinutes(expectedAt ?? now, commute.targetAt);
  return { commute, expectedAt, spareMinutes };
}
