import { travelMinutesSchema, type Destination } from '../records/destination';
import type { Pin } from '../records/pin';
import { HOUR_MS, MINUTE_MS, type Instant } from '../time/units';

const REFRESH_INTERVAL_MS = 6 * HOUR_MS;
const INITIAL_RETRY_DELAY_MS = MINUTE_MS;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;

export type RoutableDestination = Destination & {
  originPin: Pin;
  destPin: Pin;
};

export function hasBothPins(
  destination: Destination,
): destination is RoutableDestination {
  return destination.originPin !== null && destination.destPin !== null;
}

export function isMapEstimateStale(
  { mapEtaFetchedAt }: Destination,
  now: Instant,
): boolean {
  // `mapEtaFetchedAt` is in the future after the clock is set back.
  return (
    mapEtaFetchedAt === null ||
    Math.abs(now - mapEtaFetchedAt) >= REFRESH_INTERVAL_MS
  );
}

/** Rounds up. Returns null unless the result is a valid trip duration. */
export function parseMapMinutes(minutes: number): number | null {
  return travelMinutesSchema.safeParse(Math.ceil(minutes)).data ?? null;
}

export function getRetryDelayMs(attemptCount: number): number {
  return Math.min(
    INITIAL_RETRY_DELAY_MS * 2 ** (attemptCount - 1),
    MAX_RETRY_DELAY_MS,
  );
}
