/** Milliseconds since the Unix epoch. */
export type Instant = number;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function floorToMinute(instant: Instant): Instant {
  return Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

/** Difference of the displayed clock minutes: 08:10:50 to 08:45:05 is 35. */
export function countClockMinutes(start: Instant, end: Instant): number {
  return (floorToMinute(end) - floorToMinute(start)) / MINUTE_MS;
}
