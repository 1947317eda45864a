import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';
import {
  addDays,
  countDays,
  type LocalDate,
  type LocalTime,
  type Weekday,
} from './calendar';
import { toLocalDateTime, type TimeZone } from './timeZone';
import type { Instant } from './units';

/** The phone's time settings. */
export interface TimeSettings {
  timeZone: TimeZone;
  uses24HourClock: boolean;
  firstWeekday: Weekday;
}

const REFERENCE_SUNDAY: LocalDate = '2023-01-01';

/** `pattern` is a date-fns format string. */
export function formatLocalDate(date: LocalDate, pattern: string): string {
  return format(new UTCDateMini(Date.parse(date)), pattern);
}

export function formatLocalTime(
  time: LocalTime,
  uses24HourClock: boolean,
): string {
  if (uses24HourClock) {
    return time;
  }
  const wallClockMs = Date.parse(`${REFERENCE_SUNDAY}T${time}:00Z`);
  return format(new UTCDateMini(wallClockMs), 'h:mm a');
}

export function formatClockTime(
  instant: Instant,
  settings: Pick<TimeSettings, 'timeZone' | 'uses24HourClock'>,
): string {
  const { time } = toLocalDateTime(instant, settings.timeZone);
  return formatLocalTime(time, settings.uses24HourClock);
}

export function formatWeekday(
  weekday: Weekday,
  width: 'short' | 'long',
): string {
  const date = addDays(REFERENCE_SUNDAY, weekday);
  return formatLocalDate(date, width === 'short' ? 'EEE' : 'EEEE');
}

/** "Mon 4 Jan", with the year when it differs from the year of `today`. */
export function formatDate(date: LocalDate, today: LocalDate): string {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return formatLocalDate(date, isSameYear ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

/** "Yesterday", "Today", "Tomorrow", a weekday of the coming week, or a date. */
function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const dayOffset = countDays(today, date);
  if (dayOffset === -1) {
    return 'Yesterday';
  }
  if (dayOffset === 0) {
    return 'Today';
  }
  if (dayOffset === 1) {
    return 'Tomorrow';
  }
  if (dayOffset > 1 && dayOffset < 7) {
    return formatLocalDate(date, 'EEEE');
  }
  return formatDate(date, today);
}

/** `formatRelativeDate` for use inside a sentence: "today" or "on Monday". */
export function formatDatePhrase(date: LocalDate, today: LocalDate): string {
  const label = formatRelativeDate(date, today);
  return Math.abs(countDays(today, date)) <= 1
    ? label.toLowerCase()
    : `on ${label}`;
}

/** "08:10" on `today`; otherwise with the day: "08:10 yesterday". */
export function formatTimeAndDay(
  instant: Instant,
  today: LocalDate,
  settings: Pick<TimeSettings, 'timeZone' | 'uses24HourClock'>,
): string {
  const time = formatClockTime(instant, settings);
  const { date } = toLocalDateTime(instant, settings.timeZone);
  return date === today ? time : `${time} ${formatDatePhrase(date, today)}`;
}

/** "35 min", "2 h" or "1 h 5 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
