import { readFile, stat } from 'node:fs/promises';
import {
  createIanaTimeZone,
  getHostTimeZoneId,
} from '../../dev/standIns/offsetClock';
import type { CsvTrip } from '../../src/domain/csv/csvTrip';
import type { DateOrder } from '../../src/domain/csv/dateCell';
import {
  MAX_CSV_MEGABYTES,
  readTripsCsv,
} from '../../src/domain/csv/readTrips';
import { assertFileSize } from '../../src/domain/invalidFileError';
import {
  getDurationMinutes,
  getTripTimeZone,
} from '../../src/domain/records/trip';
import { toLocalDateTime } from '../../src/domain/time/timeZone';

export const DATE_ORDER_OPTION = { 'date-order': { type: 'string' } } as const;
export const DATE_ORDER_USAGE = '--date-order day-first|month-first';

function parseDateOrder(option: string | undefined): DateOrder | null {
  switch (option) {
    case undefined:
      return null;
    case 'day-first':
      return 'dayFirst';
    case 'month-first':
      return 'monthFirst';
    default:
      throw new Error(`Expected ${DATE_ORDER_USAGE}, received "${option}"`);
  }
}

/** Reads `filePath` in the host's zone and reports omissions on stderr. */
export async function readTripsFile(
  filePath: string,
  dateOrderOption: string | undefined,
): Promise<CsvTrip[]> {
  assertFileSize((await stat(filePath)).size, MAX_CSV_MEGABYTES);
  const result = await readTripsCsv(await readFile(filePath, 'utf8'), {
    timeZone: createIanaTimeZone(getHostTimeZoneId()),
    now: Date.now(),
    dateOrder: parseDateOrder(dateOrderOption),
  });
  if (result.status === 'ambiguousDates') {
    const { line, cell } = result.example;
    throw new Error(
      `Line ${line}: the date order of "${cell}" is ambiguous in this file. Pass ${DATE_ORDER_USAGE}.`,
    );
  }
  if (result.unusedTitles.length > 0) {
    console.error(`Unused columns: ${result.unusedTitles.join(', ')}`);
  }
  for (const { line, reason } of result.skippedRows) {
    console.error(`Line ${line} skipped: ${reason}`);
  }
  if (result.trips.length === 0) {
    throw new Error(`No valid trips in ${filePath}`);
  }
  return result.trips;
}

/** The local departure as YYYY-MM-DDTHH:MM, a tab, and the minutes. */
export function formatTripLine(trip: CsvTrip): string {
  const { date, time } = toLocalDateTime(trip.departAt, getTripTimeZone(trip));
  return `${date}T${time}\t${getDurationMinutes(trip)}`;
}

/** Prints the lines that `command` returns, or its error without a stack. */
export async function runCommand(
  command: () => Promise<string[]>,
): Promise<void> {
  try {
    console.log((await command()).join('\n'));
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
