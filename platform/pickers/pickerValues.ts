import type { LocalDate, LocalTime } from '../../src/domain/time/calendar';
import {
  createFixedTimeZone,
  toInstant,
  toLocalDateTime,
  type TimeZone,
} from '../../src/domain/time/timeZone';

// The native pickers exchange instants. These functions convert them with
// explicit offsets, because Hermes caches the zone that `Date` uses.

/** Times are picked in UTC, which has no skipped or repeated hour. */
export const TIME_PICKER_ZONE: TimeZone = {
  ...createFixedTimeZone(0),
  id: 'UTC',
};
const TIME_PICKER_DATE: LocalDate = '2024-01-01';

export function encodeTime(time: LocalTime): Date {
  return new Date(
    toInstant({ date: TIME_PICKER_DATE, time }, TIME_PICKER_ZONE),
  );
}

export function decodeTime(value: Date): LocalTime {
  return toLocalDateTime(value.getTime(), TIME_PICKER_ZONE).time;
}

/** Pass the system zone: Android reads date bounds in it whatever is set. */
export function encodeDate(date: LocalDate, timeZone: TimeZone): Date {
  return new Date(toInstant({ date, time: '12:00' }, timeZone));
}

export function decodeDate(value: Date, timeZone: TimeZone): LocalDate {
  return toLocalDateTime(value.getTime(), timeZone).date;
}
