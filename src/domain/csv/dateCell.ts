import type { LocalDate } from '../time/calendar';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** The date that a cell denotes in each order; null where there is none. */
export type DateReadings = Record<DateOrder, LocalDate | null>;

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
const MIN_MONTH_NAME_LENGTH = 3;
/** Two-digit years from this one on are in the 1900s, as in POSIX. */
const CENTURY_PIVOT = 69;

const WEEKDAY_PATTERN = /\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL_PATTERN = /(\d)(?:st|nd|rd|th)(?: of)?\b/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const SEPARATOR_PATTERN = /[\s,./()-]+/;

function parseYear(token: string): number {
  if (token.length === 2) {
    return Number(token) + (Number(token) < CENTURY_PIVOT ? 2000 : 1900);
  }
  return token.length === 4 ? Number(token) : NaN;
}

function parseMonth(token: string): number {
  return token.length >= MIN_MONTH_NAME_LENGTH
    ? MONTH_NAMES.findIndex(name => name.startsWith(token)) + 1
    : Number(token);
}

function createDate(
  yearToken: string,
  monthToken: string,
  dayToken: string,
): LocalDate | null {
  const year = parseYear(yearToken);
  const monthIndex = parseMonth(monthToken) - 1;
  const date = new Date(Date.UTC(year, monthIndex, Number(dayToken)));
  const isValid =
    date.getUTCFullYear() === year && date.getUTCMonth() === monthIndex;
  return isValid ? date.toISOString().slice(0, 10) : null;
}

export function createFixedReadings(date: LocalDate): DateReadings {
  return { dayFirst: date, monthFirst: date };
}

/** `text` is lowercase. Returns null unless it is a date in at least one order. */
export function parseDate(text: string): DateReadings | null {
  const [first, second, third, ...surplusTokens] = text
    .replace(COMPACT_DATE_PATTERN, '$1-$2-$3')
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_PATTERN, '$1')
    .split(SEPARATOR_PATTERN)
    .filter(token => token !== '');
  if (!first || !second || !third || surplusTokens.length > 0) {
    return null;
  }
  if (/^\d{4}$/.test(first)) {
    const date = createDate(first, second, third);
    return date === null ? null : createFixedReadings(date);
  }
  const dayFirst = createDate(third, second, first);
  const monthFirst = createDate(third, first, second);
  const date = dayFirst ?? monthFirst;
  if (date === null) {
    return null;
  }
  const hasMonthName = /[a-z]/.test(first + second);
  return hasMonthName ? createFixedReadings(date) : { dayFirst, monthFirst };
}
