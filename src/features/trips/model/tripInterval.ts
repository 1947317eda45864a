import { sortBy } from 'es-toolkit/array/sortBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import {
  getDurationMinutes,
  hasValidDuration,
  type TripInterval,
} from '../../../domain/records/trip';
import {
  createFixedTimeZone,
  toInstant,
  toLocalDateTime,
  type LocalDateTime,
  type TimeZone,
} from '../../../domain/time/timeZone';
import { DAY_MS, type Instant } from '../../../domain/time/units';

export interface LocalInterval {
  departure: LocalDateTime;
  arrival: LocalDateTime;
}

/** `initialInstant` when `local` is unchanged; two instants in a repeated hour. */
function listCandidateInstants(
  local: LocalDateTime,
  initialInstant: Instant,
  timeZone: TimeZone,
): Instant[] {
  const matchesLocal = (instant: Instant) =>
    isEqual(toLocalDateTime(instant, timeZone), local);
  if (matchesLocal(initialInstant)) {
    return [initialInstant];
  }
  const firstInstant = toInstant(local, timeZone);
  const laterOffset = timeZone.getOffsetMinutes(firstInstant + DAY_MS);
  const secondInstant = toInstant(local, createFixedTimeZone(laterOffset));
  return secondInstant !== firstInstant && matchesLocal(secondInstant)
    ? [firstInstant, secondInstant]
    : [firstInstant];
}

/**
 * An unchanged time keeps its exact instant. A changed time in a repeated hour
 * resolves to the valid interval that is most similar to `initial`.
 */
export function resolveInterval(
  { departure, arrival }: LocalInterval,
  initial: TripInterval,
  timeZone: TimeZone,
): TripInterval {
  const departures = listCandidateInstants(
    departure,
    initial.departAt,
    timeZone,
  );
  const arrivals = listCandidateInstants(arrival, initial.arriveAt, timeZone);
  const candidates = departures.flatMap(departAt =>
    arrivals.map(arriveAt => ({ departAt, arriveAt })),
  );
  const [bestCandidate = initial] = sortBy(candidates, [
    interval => (hasValidDuration(interval) ? 0 : 1),
    interval =>
      Math.abs(getDurationMinutes(interval) - getDurationMinutes(initial)),
    interval => Math.abs(interval.departAt - initial.departAt),
  ]);
  return bestCandidate;
}
