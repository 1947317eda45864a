import { DAY_MS } from './units';

/** A calendar date without a zone, `YYYY-MM-DD`. Sorts as a string. */
export type LocalDate = string;

/** A wall-clock time without a zone, `HH:MM`. */
export type LocalTime = string;

/** ISO weekdays: 1 is Monday, 7 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

export function countDays(start: LocalDate, end: LocalDate): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}

export function getWeekday(date: LocalDate): Weekday {
  const sundayBasedIndex = new Date(date).getUTCDay();
  return WEEKDAYS[sundayBasedIndex - 1] ?? 7;
}

export function listWeekdaysFrom(firstWeekday: Weekday): Weekday[] {
  return [
    ...WEEKDAYS.slice(firstWeekday - 1),
    ...WEEKDAYS.slice(0, firstWeekday - 1),
  ];
}
