import { minBy } from 'es-toolkit/array/minBy';
import type { Destination } from '../records/destination';
import { getTripTimeZone, type Trip } from '../records/trip';
import {
  addDays,
  getWeekday,
  type LocalDate,
  type LocalTime,
} from '../time/calendar';
import { toInstant, toLocalDateTime } from '../time/timeZone';
import type { Instant } from '../time/units';

export type Departure = Pick<Trip, 'departAt' | 'utcOffsetMin'>;

/** The target of the weekly schedule, ignoring one-day overrides. */
export function getWeeklyTarget(
  destination: Destination,
  date: LocalDate,
): LocalTime {
  return (
    destination.weekdayTargets[getWeekday(date)] ?? destination.targetArrival
  );
}

export function getTarget(
  destination: Destination,
  date: LocalDate,
): LocalTime {
  return (
    destination.dayOverrides[date]?.targetArrival ??
    getWeeklyTarget(destination, date)
  );
}

export function isPaused(destination: Destination, date: LocalDate): boolean {
  return destination.pausedUntil !== null && date < destination.pausedUntil;
}

export function isActiveWeekday(
  destination: Destination,
  date: LocalDate,
): boolean {
  return destination.weekdays.includes(getWeekday(date));
}

/** A one-day override takes precedence over a pause and the weekly schedule. */
export function isCommuteDay(
  destination: Destination,
  date: LocalDate,
): boolean {
  return (
    destination.dayOverrides[date]?.going ??
    (isActiveWeekday(destination, date) && !isPaused(destination, date))
  );
}

/** The first commute day on or after `startDate`. */
export function findCommuteDay(
  destination: Destination,
  startDate: LocalDate,
): LocalDate {
  const { pausedUntil, dayOverrides } = destination;
  let regularDate =
    pausedUntil !== null && pausedUntil > startDate ? pausedUntil : startDate;
  while (!isCommuteDay(destination, regularDate)) {
    regularDate = addDays(regularDate, 1);
  }
  const dateDuringPause = Object.keys(dayOverrides)
    .sort()
    .find(
      date =>
        date >= startDate && date < regularDate && dayOverrides[date]?.going,
    );
  return dateDuringPause ?? regularDate;
}

/** A trip belongs to the day whose target is nearest to its departure. */
export function findNearestTarget(
  departure: Departure,
  getTargetTime: (date: LocalDate) => LocalTime,
): { date: LocalDate; targetAt: Instant } {
  const timeZone = getTripTimeZone(departure);
  const departureDate = toLocalDateTime(departure.departAt, timeZone).date;
  const createCandidate = (dayOffset: number) => {
    const date = addDays(departureDate, dayOffset);
    const time = getTargetTime(date);
    return { date, targetAt: toInstant({ date, time }, timeZone) };
  };
  return minBy(
    [createCandidate(0), createCandidate(-1), createCandidate(1)],
    ({ targetAt }) => Math.abs(targetAt - departure.departAt),
  );
}
