import type { DestinationDigest } from '../records/digest';
import { floorToMinute, HOUR_MS, MINUTE_MS, type Instant } from '../time/units';
import { listRecentTrips } from './tripState';

const MAX_ADJUSTMENT_MS = 3 * HOUR_MS;

/**
 * The earliest whole minute to which a tap can be backdated: within 3 hours,
 * at least 60 s after an open trip's departure, and not before the last arrival.
 */
export function getEarliestAdjustedTime(
  digests: readonly DestinationDigest[],
  now: Instant,
): Instant {
  const [latestTrip] = listRecentTrips(digests);
  const tripBound = latestTrip
    ? (latestTrip.arriveAt ?? latestTrip.departAt + 2 * MINUTE_MS - 1)
    : -Infinity;
  return floorToMinute(
    Math.min(now, Math.max(now - MAX_ADJUSTMENT_MS, tripBound)),
  );
}
