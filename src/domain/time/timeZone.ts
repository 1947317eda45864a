import type { LocalDate, LocalTime } from './calendar';
import { DAY_MS, MINUTE_MS, type Instant } from './units';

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
  const offsetMs = timeZone.getOffsetMinutes(instant) * MINUTE_MS;
  const isoString = new Date(instant + offsetMs).toISOString();
  return { date: isoString.slice(0, 10), time: isoString.slice(11, 16) };
}

/**
 * A time in a skipped hour moves forward by the gap. A time in a repeated hour
 * resolves to its first occurrence.
 */
export function toInstant(
  { date, time }: LocalDateTime,
  timeZone: TimeZone,
): Instant {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const offsetBefore = timeZone.getOffsetMinutes(wallClockMs - DAY_MS);
  const offsetAfter = timeZone.getOffsetMinutes(wallClockMs + DAY_MS);
  const validOffset = [offsetBefore, offsetAfter].find(
    offset =>
      timeZone.getOffsetMinutes(wallClockMs - offset * MINUTE_MS) === offset,
  );
  return wallClockMs - (validOffset ?? offsetBefore) * MINUTE_MS;
}
