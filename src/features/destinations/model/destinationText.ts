import type {
  DestinationFields,
  PinFields,
} from '../../../domain/records/destination';
import { sortWeekdays } from '../../../domain/time/calendar';
import {
  formatLocalTime,
  formatWeekday,
  type TimeSettings,
} from '../../../domain/time/format';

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
