import type {
  DestinationFields,
  PinFields,
} from '../../../domain/records/destination';
import { listWeekdaysFrom, type Weekday } from '../../../domain/time/calendar';
import {
  formatLocalTime,
  formatWeekday,
  type TimeSettings,
} from '../../../domain/time/format';

const MIN_RANGE_LENGTH = 3;

export function sortWeekdays(
  weekdays: Weekday[],
  firstWeekday: Weekday,
): Weekday[] {
  return listWeekdaysFrom(firstWeekday).filter(weekday =>
    weekdays.includes(weekday),
  );
}

/** "Every day", "Mon–Fri" or "Tue, Thu". */
export function formatWeekdays(
  weekdays: Weekday[],
  firstWeekday: Weekday,
): string {
  const week = listWeekdaysFrom(firstWeekday);
  const names = sortWeekdays(weekdays, firstWeekday).map(weekday =>
    formatWeekday(weekday, 'short'),
  );
  if (names.length === week.length) {
    return 'Every day';
  }
  const indexes = weekdays.map(weekday => week.indexOf(weekday));
  const spanLength = Math.max(...indexes) - Math.min(...indexes) + 1;
  return spanLength === names.length && spanLength >= MIN_RANGE_LENGTH
    ? `${names[0]}–${names.at(-1)}`
    : names.join(', ');
}

/** One "Fri 10:00" per active weekday whose target differs from the main one. */
export function listTargetExceptions(
  fields: Pick<
    DestinationFields,
    'targetArrival' | 'weekdays' | 'weekdayTargets'
  >,
  { firstWeekday, uses24HourClock }: TimeSettings,
): string[] {
  return sortWeekdays(fields.weekdays, firstWeekday).flatMap(weekday => {
    const time = fields.weekdayTargets[weekday] ?? fields.targetArrival;
    return time === fields.targetArrival
      ? []
      : `${formatWeekday(weekday, 'short')} ${formatLocalTime(time, uses24HourClock)}`;
  });
}

export function describePins(
  { originPin, destPin }: PinFields,
  hasRouteEstimator: boolean,
): string {
  if (originPin && destPin) {
    return `${originPin.label || 'Origin'} to ${destPin.label || 'destination'}`;
  }
  if (originPin || destPin) {
    return `The ${originPin ? 'destination' : 'origin'} pin is not placed yet`;
  }
  return hasRouteEstimator
    ? 'For a map estimate and arrival detection'
    : 'For arrival detection';
}
