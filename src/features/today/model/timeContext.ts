import type { LocalDate } from '../../../domain/time/calendar';
import type { TimeSettings } from '../../../domain/time/format';
import { toLocalDateTime } from '../../../domain/time/timeZone';
import type { Instant } from '../../../domain/time/units';

/** The time that Today's texts are relative to. */
export interface TimeContext extends TimeSettings {
  now: Instant;
  today: LocalDate;
}

export function createTimeContext(
  now: Instant,
  settings: TimeSettings,
): TimeContext {
  return {
    ...settings,
    now,
    today: toLocalDateTime(now, settings.timeZone).date,
  };
}
