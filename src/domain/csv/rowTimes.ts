import type { ClosedTrip } from '../records/trip';
import { addDays, type LocalDate } from '../time/calendar';
import {
  createFixedTimeZone,
  toInstant,
  toLocalDateTime,
  type TimeZone,
} from '../time/timeZone';
import { DAY_MS, HOUR_MS, MINUTE_MS, type Instant } from '../time/units';
import type { Column } from './columns';
import type { CsvRow } from './csvRows';
import type { DateOrder } from './dateCell';
import { parseDateTimeCell, type DateTimeCell } from './dateTimeCell';
import { parseDurationMinutes } from './durationCell';
import type { Layout } from './layout';
import { InvalidRowError, parseCell } from './rowCells';
import { parseUtcOffset } from './utcOffsetCell';

export interface RowContext {
  layout: Layout;
  dateOrder: DateOrder;
  /** Applies to times that state no offset. */
  timeZone: TimeZone;
  now: Instant;
}

/** A departure or arrival as the row states it. */
interface Endpoint {
  date: LocalDate | null;
  timeMs: number;
  offset: DateTimeCell['offset'];
}

const UTC = createFixedTimeZone(0);
const HALF_DAY_MS = 12 * HOUR_MS;
const DATE_ORDER_LABELS = { dayFirst: 'day', monthFirst: 'month' };

/** Returns null when the row has no time in `timeColumn`. */
function readEndpoint(
  row: CsvRow,
  dateColumn: Column | undefined,
  timeColumn: Column | undefined,
  dateOrder: DateOrder,
): Endpoint | null {
  const expectedKind = 'a time that Leeway can read';
  const cell = parseCell(row, timeColumn, parseDateTimeCell, expectedKind);
  if (cell === null || cell.timeMs === null) {
    return null;
  }
  const readings =
    cell.date ??
    parseCell(
      row,
      dateColumn,
      text => parseDateTimeCell(text)?.date ?? null,
      'a date with a day, month and year',
    );
  if (readings?.[dateOrder] === null) {
    throw new InvalidRowError(
      `The date does not have the ${DATE_ORDER_LABELS[dateOrder]} first`,
    );
  }
  const date = readings?.[dateOrder] ?? null;
  return { date, timeMs: cell.timeMs, offset: cell.offset };
}

function resolveZone(offset: Endpoint['offset'], fallback: TimeZone): TimeZone {
  if (offset === null) {
    return fallback;
  }
  return offset === 'utc' ? UTC : createFixedTimeZone(offset);
}

function resolveInstant(
  date: LocalDate,
  timeMs: number,
  timeZone: TimeZone,
): Instant {
  const wallClock = toLocalDateTime(Date.parse(date) + timeMs, UTC);
  return toInstant(wallClock, timeZone) + (timeMs % MINUTE_MS);
}

/** The start of the half day that `cell` names, in milliseconds since midnight. */
function parseMeridiemMs(cell: string): number | null {
  if (/^a\.?m?\.?$/i.test(cell)) {
    return 0;
  }
  return /^p\.?m?\.?$/i.test(cell) ? HALF_DAY_MS : null;
}

/** The first reading of a 12-hour `timeMs` that is not before `earliestMs`. */
function resolveTwelveHourTime(timeMs: number, earliestMs: number): number {
  const halfDayCount = Math.ceil((earliestMs - timeMs) / HALF_DAY_MS);
  return timeMs + halfDayCount * HALF_DAY_MS;
}

function readDurationMs(row: CsvRow, layout: Layout): number {
  const minutes = parseCell(
    row,
    layout.columns.duration,
    cell => parseDurationMinutes(cell, layout.durationUnits),
    'a duration',
  );
  if (minutes === null) {
    throw new InvalidRowError('No arrival time or duration');
  }
  return minutes * MINUTE_MS;
}

/** The duration column is used only where the row has no arrival time. */
export function readRowTimes(
  row: CsvRow,
  { layout, dateOrder, timeZone }: RowContext,
): Pick<ClosedTrip, 'departAt' | 'arriveAt' | 'utcOffsetMin'> {
  const { columns } = layout;
  const start = readEndpoint(row, columns.date, columns.departure, dateOrder);
  if (!start?.date) {
    throw new InvalidRowError(start ? 'No date' : 'No departure time');
  }
  const rowZone = resolveZone(
    parseCell(row, columns.utcOffset, parseUtcOffset, 'a UTC offset'),
    timeZone,
  );
  const startZone = resolveZone(start.offset, rowZone);
  const meridiemMs = parseCell(
    row,
    columns.meridiem,
    parseMeridiemMs,
    'AM or PM',
  );
  const startTimeMs =
    meridiemMs === null
      ? start.timeMs
      : resolveTwelveHourTime(start.timeMs, meridiemMs);
  const departAt = resolveInstant(start.date, startTimeMs, startZone);
  const localZone = start.offset === 'utc' ? rowZone : startZone;
  const utcOffsetMin = localZone.getOffsetMinutes(departAt);

  const end = readEndpoint(
    row,
    columns.arrivalDate,
    columns.arrival,
    dateOrder,
  );
  if (!end) {
    const arriveAt = departAt + readDurationMs(row, layout);
    return { departAt, arriveAt, utcOffsetMin };
  }
  const endTimeMs =
    meridiemMs === null
      ? end.timeMs
      : resolveTwelveHourTime(end.timeMs, startTimeMs) % DAY_MS;
  const crossesMidnight = endTimeMs < startTimeMs;
  const arriveAt = resolveInstant(
    end.date ?? (crossesMidnight ? addDays(start.date, 1) : start.date),
    endTimeMs,
    resolveZone(end.offset, startZone),
  );
  return { departAt, arriveAt, utcOffsetMin };
}
