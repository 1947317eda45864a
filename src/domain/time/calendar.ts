import QuickLRU from 'quick-lru';
import { getOrCompute } from '../getOrCompute';
import { DAY_MS } from './units';

/** A calendar date without a zone, `YYYY-MM-DD`. Sorts as a string. */
export type LocalDate = string;

/** A wall-clock time without a zone, `HH:MM`. */
export type LocalTime = string;

/** ISO weekdays: 1 is Monday, 7 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** Planning converts the same few dates thousands of times. */
const CACHE_OPTIONS = { maxSize: 256 };
const epochDaysByDate = new QuickLRU<LocalDate, number>(CACHE_OPTIONS);
const datesByEpochDay = new QuickLRU<number, LocalDate>(CACHE_OPTIONS);

/** Days since 1970-01-01. */
export function toEpochDay(date: LocalDate): number {
  return getOrCompute(epochDaysByDate, date, () => Date.parse(date) / DAY_MS);
}

export function fromEpochDay(epochDay: number): LocalDate {
  return getOrCompute(datesByEpochDay, epochDay, () =>
    new Date(epochDay * DAY_MS).toISOString().slice(0, 10),
  );
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

export function countDays(start: LocalDate, end: LocalDate): number {
  return toEpochDay(end) - toEpochDay(start);
}

export function getWeekday(date: LocalDate): Weekday {
  // Epoch day 4 is a Monday. `at` resolves the negative remainder before it.
  return WEEKDAYS.at((toEpochDay(date) - 4) % 7) ?? 1;
}

export function listWeekdaysFrom(firstWeekday: Weekday): Weekday[] {
  return [
    ...WEEKDAYS.slice(firstWeekday - 1),
    ...WEEKDAYS.slice(0, firstWeekday - 1),
  ];
}

export function sortWeekdays(
  weekdays: Weekday[],
  firstWeekday: Weekday,
): Weekday[] {
  return listWeekdaysFrom(firstWeekday).filter(weekday =>
    weekdays.includes(weekday),
  );
}
