import {
  getTripDate,
  getUncountedReason,
} from '../../../domain/advice/countedTrips';
import type { Destination } from '../../../domain/records/destination';
import {
  getDurationMinutes,
  resolveTripTimeZone,
  type Trip,
  type TripSource,
} from '../../../domain/records/trip';
import { getWeekday, type LocalDate } from '../../../domain/time/calendar';
import {
  formatClockTime,
  formatDate,
  formatDuration,
  formatWeekday,
  type TimeSettings,
} from '../../../domain/time/format';
import { toLocalDateTime } from '../../../domain/time/timeZone';
import type { BadgeContent } from '../components/BadgeList.view';

const SOURCE_BADGES: Record<TripSource, BadgeContent | null> = {
  manual: null,
  widget: { label: 'Widget', tone: 'info' },
  detected: { label: 'Detected', tone: 'info' },
  edited: { label: 'Edited', tone: 'info' },
};

export interface HistoryRow {
  dateText: string;
  timesText: string;
  /** Null for an open trip. */
  durationText: string | null;
  note: string;
  isCounted: boolean;
  badges: BadgeContent[];
}

/** Null when `trip` counts towards the estimate. */
function getUncountedBadge(
  destination: Destination,
  trip: Trip,
): BadgeContent | null {
  switch (getUncountedReason(destination, trip)) {
    case 'open':
      return { label: 'Still open', tone: 'success' };
    case 'excluded':
      return trip.reviewReason === null
        ? { label: 'Excluded from stats', tone: 'neutral' }
        : { label: 'Does not count until you check it', tone: 'warning' };
    case 'beforeReset':
      return { label: 'Does not count: before fresh start', tone: 'neutral' };
    case 'inactiveWeekday': {
      const weekday = getWeekday(getTripDate(destination, trip));
      const label = `Does not count: ${formatWeekday(weekday, 'long')}s are off`;
      return { label, tone: 'neutral' };
    }
    case null:
      return null;
  }
}

export function createHistoryRow(
  trip: Trip,
  destination: Destination,
  today: LocalDate,
  settings: TimeSettings,
): HistoryRow {
  const timeZone = resolveTripTimeZone(trip, settings.timeZone);
  const tripSettings = { ...settings, timeZone };
  const departureText = formatClockTime(trip.departAt, tripSettings);
  const uncountedBadge = getUncountedBadge(destination, trip);
  const isOpen = trip.status === 'open';
  return {
    dateText: formatDate(toLocalDateTime(trip.departAt, timeZone).date, today),
    timesText: isOpen
      ? `Left at ${departureText}`
      : `${departureText} – ${formatClockTime(trip.arriveAt, tripSettings)}`,
    durationText: isOpen ? null : formatDuration(getDurationMinutes(trip)),
    note: trip.note.trim(),
    isCounted: uncountedBadge === null,
    badges: [uncountedBadge, SOURCE_BADGES[trip.source]].filter(
      badge => badge !== null,
    ),
  };
}
