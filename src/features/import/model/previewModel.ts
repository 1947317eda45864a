import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import { sortOldestFirst, type CsvTrip } from '../../../domain/csv/csvTrip';
import type { ImportGroup, ImportPlan } from '../../../domain/csv/importPlan';
import type { CsvContents, SkippedRow } from '../../../domain/csv/readTrips';
import { quoteCell } from '../../../domain/csv/textCell';
import { formatCount } from '../../../domain/formatCount';
import {
  getDurationMinutes,
  getTripTimeZone,
} from '../../../domain/records/trip';
import {
  formatClockTime,
  formatDuration,
  formatLocalDate,
  formatLocalTime,
  type TimeSettings,
} from '../../../domain/time/format';
import { formatWeekdays } from '../../../domain/time/formatWeekdays';
import { toLocalDateTime } from '../../../domain/time/timeZone';

const SAMPLE_TRIP_COUNT = 3;

interface PreviewRow {
  title: string;
  description: string;
}

export interface PreviewModel {
  tripCount: number;
  duplicateCount: number;
  /** Empty when `tripCount` is 0. */
  dateRange: string;
  destinationRows: (PreviewRow & { isNew: boolean })[];
  latestTripRows: PreviewRow[];
  columnSummary: string;
  skippedRows: SkippedRow[];
}

function formatTripDate(trip: CsvTrip, pattern: string): string {
  const { date } = toLocalDateTime(trip.departAt, getTripTimeZone(trip));
  return formatLocalDate(date, pattern);
}

function createDestinationRow(
  { destinationId, name, targetArrival, weekdays, trips }: ImportGroup,
  { firstWeekday, uses24HourClock }: TimeSettings,
) {
  const isNew = destinationId === null;
  const count = formatCount(trips.length, 'trip');
  const target = formatLocalTime(targetArrival, uses24HourClock);
  const description = isNew
    ? `${count} · arrive by ${target}\n${formatWeekdays(weekdays, firstWeekday)}`
    : count;
  return { title: name || 'New destination', description, isNew };
}

function createTripRow(trip: CsvTrip, { uses24HourClock }: TimeSettings) {
  const settings = { timeZone: getTripTimeZone(trip), uses24HourClock };
  const departure = formatClockTime(trip.departAt, settings);
  const arrival = formatClockTime(trip.arriveAt, settings);
  return {
    title: formatTripDate(trip, 'EEE d MMM yyyy'),
    description: `${departure} to ${arrival} · ${formatDuration(getDurationMinutes(trip))}`,
  };
}

function describeColumns({ usedTitles, unusedTitles }: CsvContents): string {
  const used = `Columns read: ${usedTitles.map(quoteCell).join(', ')}.`;
  return unusedTitles.length > 0
    ? `${used} Left out: ${unusedTitles.map(quoteCell).join(', ')}.`
    : used;
}

export function createPreviewModel(
  contents: CsvContents,
  { groups, tripCount, duplicateCount }: ImportPlan,
  timeSettings: TimeSettings,
): PreviewModel {
  const [earliestTrip] = sortOldestFirst(
    groups.flatMap(({ trips }) => trips.slice(0, 1)),
  );
  const latestTrips = sortOldestFirst(
    groups.flatMap(({ trips }) => trips.slice(-SAMPLE_TRIP_COUNT)),
  )
    .slice(-SAMPLE_TRIP_COUNT)
    .reverse();
  const rangeDates = compact([earliestTrip, latestTrips[0]]).map(trip =>
    formatTripDate(trip, 'd MMM yyyy'),
  );
  return {
    tripCount,
    duplicateCount,
    dateRange: uniq(rangeDates).join(' to '),
    destinationRows: groups.map(group =>
      createDestinationRow(group, timeSettings),
    ),
    latestTripRows: latestTrips.map(trip => createTripRow(trip, timeSettings)),
    columnSummary: describeColumns(contents),
    skippedRows: contents.skippedRows,
  };
}
