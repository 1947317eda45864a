import { sortBy } from 'es-toolkit/array/sortBy';
import { getTripDate } from '../../../domain/advice/countedTrips';
import { getEstimate } from '../../../domain/advice/estimate';
import {
  listTrendTrips,
  listWeekdayDurations,
} from '../../../domain/advice/summary';
import type { DestinationDigest } from '../../../domain/records/digest';
import { getDurationMinutes } from '../../../domain/records/trip';
import {
  listWeekdaysFrom,
  type LocalDate,
  type Weekday,
} from '../../../domain/time/calendar';
import {
  formatDate,
  formatDuration,
  formatWeekday,
} from '../../../domain/time/format';

export interface Chart {
  title: string;
  bars: { key: string; minutes: number; label?: string }[];
  /** A horizontal reference line. */
  marker: { minutes: number; label: string } | null;
  spokenSummary: string;
}

/** Null without a counted trip. */
export function createTrendChart(
  digest: DestinationDigest,
  today: LocalDate,
): Chart | null {
  const trips = listTrendTrips(digest);
  const [oldestTrip] = trips;
  if (!oldestTrip) {
    return null;
  }
  const estimate = getEstimate(digest);
  const marker = estimate && {
    minutes: estimate.minutes,
    label: `Estimate ${formatDuration(estimate.minutes)}`,
  };
  const startDate = getTripDate(digest.destination, oldestTrip);
  const title = `Minutes per trip since ${formatDate(startDate, today)}`;
  const durationsText = trips.map(getDurationMinutes).join(', ');
  const markerText = marker ? ` ${marker.label}.` : '';
  return {
    title,
    bars: trips.map(trip => ({
      key: trip.id,
      minutes: getDurationMinutes(trip),
    })),
    marker,
    spokenSummary: `${title}, oldest first: ${durationsText}.${markerText}`,
  };
}

/** Null until there are two weekdays to compare. */
export function createWeekdayChart(
  digest: DestinationDigest,
  firstWeekday: Weekday,
): Chart | null {
  const week = listWeekdaysFrom(firstWeekday);
  const durations = sortBy(listWeekdayDurations(digest), [
    ({ weekday }) => week.indexOf(weekday),
  ]);
  if (durations.length < 2) {
    return null;
  }
  const title = 'Typical minutes by weekday';
  const descriptions = durations.map(
    ({ weekday, medianMinutes }) =>
      `${formatWeekday(weekday, 'long')} ${medianMinutes}`,
  );
  return {
    title,
    bars: durations.map(({ weekday, medianMinutes }) => ({
      key: String(weekday),
      minutes: medianMinutes,
      label: formatWeekday(weekday, 'short'),
    })),
    marker: null,
    spokenSummary: `${title}: ${descriptions.join(', ')}.`,
  };
}
