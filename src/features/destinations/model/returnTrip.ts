import {
  createDefaultFields,
  type DestinationFields,
} from '../../../domain/records/destination';
import {
  WEEKDAYS,
  type LocalDate,
  type Weekday,
} from '../../../domain/time/calendar';
import {
  createFixedTimeZone,
  toInstant,
  toLocalDateTime,
} from '../../../domain/time/timeZone';
import { HOUR_MS } from '../../../domain/time/units';

const RETURN_TARGET_DELAY_MS = 9 * HOUR_MS;
const UTC = createFixedTimeZone(0);

function listFollowingWeekdays(weekdays: Weekday[]): Weekday[] {
  return WEEKDAYS.filter(candidate =>
    weekdays.some(weekday => (weekday % 7) + 1 === candidate),
  );
}

export function createReturnFields(
  outbound: DestinationFields,
  today: LocalDate,
): DestinationFields {
  const outboundAt = toInstant(
    { date: today, time: outbound.targetArrival },
    UTC,
  );
  const target = toLocalDateTime(outboundAt + RETURN_TARGET_DELAY_MS, UTC);
  return {
    ...createDefaultFields(today),
    name: outbound.originPin?.label.trim() || 'Home',
    targetArrival: target.time,
    // Weekdays name the day of arrival, which is the next one after midnight.
    weekdays:
      target.date === today
        ? outbound.weekdays
        : listFollowingWeekdays(outbound.weekdays),
    originPin: outbound.destPin,
    destPin: outbound.originPin,
    geofenceRadiusM: outbound.geofenceRadiusM,
    travelMode: outbound.travelMode,
    manualEstimateMin: outbound.manualEstimateMin,
    reminderLeadMin: outbound.reminderLeadMin,
  };
}
