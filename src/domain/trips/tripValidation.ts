import { MIN_INSTANT } from '../records/fields';
import {
  getDurationMinutes,
  hasValidDuration,
  MAX_TRIP_MINUTES,
  type TripInterval,
} from '../records/trip';
import { MINUTE_MS, type Instant } from '../time/units';

export const DURATION_RANGE_MESSAGE =
  'Arrival must be 1 min–5 h after departure';

interface TripTimeError {
  field: 'departure' | 'arrival';
  /** User-facing. */
  message: string;
}

/** A null `arriveAt` validates an open trip. */
export function findTripTimeError(
  { departAt, arriveAt }: { departAt: Instant; arriveAt: Instant | null },
  now: Instant,
): TripTimeError | null {
  if (departAt > now) {
    return {
      field: 'departure',
      message: 'Departure may not be in the future',
    };
  }
  if (departAt < MIN_INSTANT) {
    return { field: 'departure', message: 'Check the year of the departure' };
  }
  if (arriveAt === null) {
    return null;
  }
  if (!hasValidDuration({ departAt, arriveAt })) {
    return { field: 'arrival', message: DURATION_RANGE_MESSAGE };
  }
  if (arriveAt > now) {
    return { field: 'arrival', message: 'Arrival may not be in the future' };
  }
  return null;
}

/** Stricter than `hasValidDuration`: taps must be a full 60 seconds apart. */
export function classifyTappedInterval(
  interval: TripInterval,
): 'valid' | 'tooShort' | 'tooLong' {
  if (interval.arriveAt - interval.departAt < MINUTE_MS) {
    return 'tooShort';
  }
  return getDurationMinutes(interval) > MAX_TRIP_MINUTES ? 'tooLong' : 'valid';
}
