import { countBy } from 'es-toolkit/array/countBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { findNearestTarget } from '../advice/schedule';
import { getPercentileRank } from '../advice/statistics';
import { getTripTimeZone } from '../records/trip';
import {
  getWeekday,
  WEEKDAYS,
  type LocalTime,
  type Weekday,
} from '../time/calendar';
import { toLocalDateTime } from '../time/timeZone';
import { MINUTE_MS } from '../time/units';
import type { CsvTrip } from './csvTrip';

const RECENT_TRIP_COUNT = 60;
const FALLBACK_TARGET = '09:00';
const TARGET_STEP_MS = 15 * MINUTE_MS;
/** Fewer trips cannot show that a working day is unused. */
const MIN_TRIPS_FOR_PATTERN = 10;
const LAST_WORKING_WEEKDAY = 5;
/** Of the busiest weekday's trips. A rarer weekday is an exception. */
const MIN_WEEKDAY_SHARE = 0.25;

/**
 * The median recent arrival, rounded up. Only the first trip of a day counts,
 * since a log often holds the way back too. `trips` is oldest first.
 */
export function suggestTargetArrival(trips: CsvTrip[]): LocalTime {
  const firstTrips = uniqBy(
    trips.slice(-RECENT_TRIP_COUNT),
    trip => toLocalDateTime(trip.departAt, getTripTimeZone(trip)).date,
  );
  const times = firstTrips
    .map(trip => {
      const roundedAt =
        Math.ceil(trip.arriveAt / TARGET_STEP_MS) * TARGET_STEP_MS;
      return toLocalDateTime(roundedAt, getTripTimeZone(trip)).time;
    })
    .sort();
  return times[getPercentileRank(times.length, 50) - 1] ?? FALLBACK_TARGET;
}

/** The weekdays on which recent trips are usual. `trips` is oldest first. */
export function suggestWeekdays(
  trips: CsvTrip[],
  targetArrival: LocalTime,
): Weekday[] {
  const tripCounts: Partial<Record<Weekday, number>> = countBy(
    trips.slice(-RECENT_TRIP_COUNT),
    trip => getWeekday(findNearestTarget(trip, () => targetArrival).date),
  );
  const minCount = Math.max(...Object.values(tripCounts)) * MIN_WEEKDAY_SHARE;
  return WEEKDAYS.filter(
    weekday =>
      (tripCounts[weekday] ?? 0) >= minCount ||
      (trips.length < MIN_TRIPS_FOR_PATTERN && weekday <= LAST_WORKING_WEEKDAY),
  );
}
