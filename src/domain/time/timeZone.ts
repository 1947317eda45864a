import {
  fromEpochDay,
  toEpochDay,
  type LocalDate,
  type LocalTime,
} from './calendar';
import { DAY_MS, HOUR_MS, MINUTE_MS, type Instant } from './units';

/**
 * Offsets come from the host because Hermes caches the zone that `Date` uses.
 * No code in `src/` may call the local-time methods of `Date`.
 */
export interface TimeZone {
  id: string;
  /** Minutes east of UTC at `instant`. */
  getOffsetMinutes(instant: Instant): number;
}

export interface LocalDateTime {
  date: LocalDate;
  time: LocalTime;
}

export function createFixedTimeZone(offsetMinutes: number): TimeZone {
  return {
    id: `fixed:${offsetMinutes}`,
    getOffsetMinutes: () => offsetMinutes,
  };
}

export function toLocalDateTime(
  instant: Instant,
  timeZone: TimeZone,
): LocalDateTime {
  const wallClockMs = instant + timeZone.getOffsetMinutes(instant) * MINUTE_MS;
  const epochDay = Math.floor(wallClockMs / DAY_MS);
  const timeOfDayMs = wallClockMs - epochDay * DAY_MS;
  const hours = `${Math.floor(timeOfDayMs / HOUR_MS)}`.padStart(2, '0');
  const minutes = `${Math.floor(timeOfDayMs / MINUTE_MS) % 60}`.padStart(
    2,
    '0',
  );
  return { date: fromEpochDay(epochDay), time: `${hours}:${minutes}` };
}

/**
 * A time in a skipped hour moves forward by the gap. A time in a repeated hour
 * resolves to its first occurrence.
 */
export function toInstant(
  { date, time }: LocalDateTime,
  timeZone: TimeZone,
): Instant {
  const wallClockMs =
    toEpochDay(date) * DAY_MS +
    Number(time.slice(0, 2)) * HOUR_MS +
    Number(time.slice(3)) * MINUTE_MS;
  const offsetBefore = timeZone.getOffsetMinutes(wallClockMs - DAY_MS);
  const offsetAfter = timeZone.getOffsetMinutes(wallClockMs + DAY_MS);
  if (offsetBefore === offsetAfter) {
    return wallClockMs - offsetBefore * MINUTE_MS;
  }
  const validOffset = [offsetBefore, offsetAfter].find(
    offset =>
      timeZone.getOffsetMinutes(wallClockMs - offset * MINUTE_MS) === offset,
  );
  return wallClockMs - (validOffset ?? offsetBefore) * MINUTE_MS;
}
