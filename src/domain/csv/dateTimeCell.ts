import { addDays } from '../time/calendar';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/units';
import { createFixedReadings, parseDate, type DateReadings } from './dateCell';
import { normalizeCell } from './textCell';
import { parseUtcOffset } from './utcOffsetCell';

/** A date, a time or both. An absent part is null. */
export interface DateTimeCell {
  date: DateReadings | null;
  /** Milliseconds since midnight. */
  timeMs: number | null;
  /** Minutes east of UTC. 'utc' fixes the instant but not the local offset. */
  offset: number | 'utc' | null;
}

const MAX_CELL_LENGTH = 80;

/** Spreadsheets count days from this date. */
const SERIAL_EPOCH = '1899-12-30';
/** The dates that spreadsheets attach to a time that has none. */
const PLACEHOLDER_DATES = [SERIAL_EPOCH, '1899-12-31', '1900-01-01'];
const SERIAL_PATTERN = /^([2-6]\d{4})(?:[.,](\d+))?$/;
const SERIAL_DIGITS_FOR_SECONDS = 5;

const COMPACT_TIME_PATTERN = /^(\d{1,2})(\d{2})$/;
const TIME_PATTERN =
  /^(\d{1,2})(?:[:.h]([0-5]\d)(?:[:.]([0-5]\d(?:\.\d+)?))?)? ?(?:([ap])\.? ?m?\.?|h|hrs|uhr)?$/;
/** Captures the date, the time and the zone, each of which is parsed further. */
const DATE_TIME_PATTERN =
  /^(.{6,}?)(?:t|,? at |,? )(\d{1,2}(?:[:.h][\d:.]+)?(?: ?[ap]\.? ?m\.?)?) ?(z|utc|gmt|(?:utc|gmt)?[+-][\d:]+)?$/;

function parseSerialNumber(text: string): DateTimeCell | null {
  const [, days, fraction = ''] = SERIAL_PATTERN.exec(text) ?? [];
  if (days === undefined) {
    return null;
  }
  const precisionMs =
    fraction.length >= SERIAL_DIGITS_FOR_SECONDS ? SECOND_MS : MINUTE_MS;
  const exactMs = Number(`0.${fraction}`) * DAY_MS;
  return {
    date: createFixedReadings(addDays(SERIAL_EPOCH, Number(days))),
    timeMs: fraction ? Math.round(exactMs / precisionMs) * precisionMs : null,
    offset: null,
  };
}

function parseTimeMs(text: string): number | null {
  const [, hourText, minutes, seconds = '0', meridiem] =
    TIME_PATTERN.exec(text.replace(COMPACT_TIME_PATTERN, '$1:$2')) ?? [];
  const writtenHour = Number(hourText);
  if (!(minutes || meridiem) || writtenHour > (meridiem === 'a' ? 12 : 23)) {
    return null;
  }
  const hour = meridiem
    ? (writtenHour % 12) + (meridiem === 'p' ? 12 : 0)
    : writtenHour;
  return (
    hour * HOUR_MS +
    Number(minutes ?? 0) * MINUTE_MS +
    Math.floor(Number(seconds)) * SECOND_MS
  );
}

function parseDateWithTime(text: string): DateTimeCell | null {
  const [, dateText = '', timeText = '', zone] =
    DATE_TIME_PATTERN.exec(text) ?? [];
  const date = parseDate(dateText);
  const timeMs = parseTimeMs(timeText);
  if (date === null || timeMs === null) {
    return null;
  }
  if (
    zone === undefined &&
    PLACEHOLDER_DATES.includes(date.dayFirst ?? date.monthFirst ?? '')
  ) {
    return { date: null, timeMs, offset: null };
  }
  if (zone === undefined) {
    return { date, timeMs, offset: null };
  }
  const offset = /\d/.test(zone) ? parseUtcOffset(zone) : 'utc';
  return offset === null ? null : { date, timeMs, offset };
}

export function parseDateTimeCell(cell: string): DateTimeCell | null {
  const text = normalizeCell(cell);
  if (text.length > MAX_CELL_LENGTH) {
    return null;
  }
  // A date takes precedence, since 14.08.15 is also a valid time.
  const date = parseDate(text);
  if (date !== null) {
    return { date, timeMs: null, offset: null };
  }
  const timeMs = parseTimeMs(text);
  if (timeMs !== null) {
    return { date: null, timeMs, offset: null };
  }
  return parseSerialNumber(text) ?? parseDateWithTime(text);
}
