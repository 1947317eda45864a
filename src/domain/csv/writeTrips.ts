import Papa from 'papaparse';
import type { Destination } from '../records/destination';
import { getDurationMinutes, type ClosedTrip } from '../records/trip';
import { mapSlices, type ProgressListener } from '../slices';
import { MINUTE_MS, type Instant } from '../time/units';
import { FORMULA_PATTERN } from './textCell';
import { formatUtcOffset } from './utcOffsetCell';

export const EXPORT_TITLES = [
  'Destination',
  'Departed',
  'Arrived',
  'Minutes',
  'Note',
  'Excluded',
  'UTC offset',
];

/** Excel assumes a legacy encoding without it. */
const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';

/** Spreadsheets recognize a date-time only without the "T" and the offset. */
function formatWallClock(instant: Instant, offsetMin: number): string {
  const isoString = new Date(instant + offsetMin * MINUTE_MS).toISOString();
  return `${isoString.slice(0, 10)} ${isoString.slice(11, 19)}`;
}

function formatCells(
  trip: ClosedTrip,
  namesById: Map<string, string>,
): string[] {
  const offsetMin = Math.round(trip.utcOffsetMin);
  return [
    namesById.get(trip.destinationId) ?? '',
    formatWallClock(trip.departAt, offsetMin),
    formatWallClock(trip.arriveAt, offsetMin),
    String(getDurationMinutes(trip)),
    trip.note,
    trip.excluded ? 'yes' : 'no',
    formatUtcOffset(offsetMin),
  ];
}

function formatRows(rows: string[][]): string {
  const config = { newline: NEWLINE, escapeFormulae: FORMULA_PATTERN };
  return Papa.unparse(rows, config) + NEWLINE;
}

export async function writeTripsCsv(
  trips: ClosedTrip[],
  destinations: Destination[],
  onProgress?: ProgressListener,
): Promise<string> {
  const namesById = new Map(destinations.map(({ id, name }) => [id, name]));
  const blocks = await mapSlices(
    trips,
    slice => formatRows(slice.map(trip => formatCells(trip, namesById))),
    onProgress,
  );
  return [BYTE_ORDER_MARK, formatRows([EXPORT_TITLES]), ...blocks].join('');
}
