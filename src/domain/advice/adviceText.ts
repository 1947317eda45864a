import { formatCount } from '../formatCount';
import type { ConfidenceLevel } from '../records/destination';
import { getDurationMinutes } from '../records/trip';
import type { LocalDate } from '../time/calendar';
import {
  formatDuration,
  formatTimeAndDay,
  type TimeSettings,
} from '../time/format';
import { countClockMinutes, type Instant } from '../time/units';
import type { Commute } from './commute';
import type { Estimate } from './estimate';

export const NO_SUGGESTION_TEXT = 'Record a trip to get a suggestion';

export function formatEstimateSource(estimate: Estimate): string {
  switch (estimate.source) {
    case 'trips':
      return `From your ${formatCount(estimate.trips.length, 'trip')}`;
    case 'map':
      return 'Map estimate';
    case 'manual':
      return 'Your estimate';
  }
}

export const CONFIDENCE_ODDS: Record<ConfidenceLevel, string> = {
  80: '4 in 5',
  90: '9 in 10',
  95: '19 in 20',
};

export function formatMapEstimateAge(
  fetchedAt: Instant,
  today: LocalDate,
  settings: TimeSettings,
): string {
  return `estimate from ${formatTimeAndDay(fetchedAt, today, settings)}`;
}

export function formatCountdown(leaveAt: Instant, now: Instant): string {
  const remainingMinutes = countClockMinutes(now, leaveAt);
  if (remainingMinutes === 0) {
    return 'Leave now';
  }
  return remainingMinutes > 0
    ? `Leave in ${formatDuration(remainingMinutes)}`
    : `Late by ${formatDuration(-remainingMinutes)}`;
}

/** Null unless `now` is between the leave time and the target. */
export function formatLateOutlook(
  { estimate, leaveAt, targetAt }: Commute,
  now: Instant,
): string | null {
  if (estimate?.source !== 'trips' || leaveAt === null) {
    return null;
  }
  const availableMinutes = countClockMinutes(now, targetAt);
  if (countClockMinutes(leaveAt, now) <= 0 || availableMinutes <= 0) {
    return null;
  }
  const onTimeCount = estimate.trips.filter(
    trip => getDurationMinutes(trip) <= availableMinutes,
  ).length;
  const subject = onTimeCount === 0 ? 'None' : onTimeCount;
  return `${subject} of your last ${estimate.trips.length} trips would still make it`;
}
