import { MAX_TRIP_MINUTES } from '../records/trip';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/units';
import { normalizeCell } from './textCell';

/** The units of the values that do not state their own. */
export interface DurationUnits {
  /** Of a bare number, such as 25. */
  numberMs: number;
  /** Of the first part of a pair, such as 1:05. */
  pairMs: number;
  /** True under a title such as "h.mm", where 1.05 is a pair. */
  hasDecimalPairs?: boolean;
}

const NUMBER_PATTERN = /^-?\d*\.?\d+(?:e[+-]?\d+)?$/;
const PAIR_PATTERN = /^(\d+):([0-5]\d)$/;
const DECIMAL_PAIR_PATTERN = /^\d{1,2}\.\d{1,2}$/;
const TRIPLE_PATTERN = /^(\d+):([0-5]\d):([0-5]\d(?:\.\d+)?)$/;
/** "1h05", "25min", "1hr5mins30s" and ISO 8601's "pt25m", without spaces. */
const LABELED_PATTERN =
  /^(?:pt)?(?=\d)(?:([\d.]+)h(?:ou)?r?s?)?(?:([\d.]+)(?:m|mins?\.?|minutes?|$))?(?:([\d.]+)s(?:ecs?|econds?)?)?$/;
const MAX_CELL_LENGTH = 40;

/** `header` is normalized to lowercase words. */
export function detectDurationUnits(
  header: string,
  samples: string[],
): DurationUnits {
  let numberMs = MINUTE_MS;
  if (/\b(h|hrs?|hours?)\b/.test(header)) {
    numberMs = HOUR_MS;
  } else if (/\b(s|secs?|seconds?)\b/.test(header) && !/\bmin/.test(header)) {
    numberMs = SECOND_MS;
  }
  // 25:30 is too long for hours, so its column holds minutes and seconds.
  const pairs = samples.filter(sample => PAIR_PATTERN.test(sample));
  const longPairs = pairs.filter(
    pair => parseInt(pair, 10) * 60 > MAX_TRIP_MINUTES,
  );
  const isMinutesAndSeconds =
    /\b(mm ss|min sec)\b/.test(header.replace(/\bh+ mm/, '')) ||
    longPairs.length > pairs.length / 2;
  return {
    numberMs,
    pairMs: isMinutesAndSeconds ? MINUTE_MS : HOUR_MS,
    hasDecimalPairs: /\bh+ mm\b/.test(header),
  };
}

function parseDurationMs(text: string, units: DurationUnits): number {
  if (units.hasDecimalPairs && DECIMAL_PAIR_PATTERN.test(text)) {
    // A spreadsheet saves 1.30 as 1.3.
    return parseDurationMs(Number(text).toFixed(2).replace('.', ':'), units);
  }
  if (NUMBER_PATTERN.test(text)) {
    return Number(text) * units.numberMs;
  }
  const pair = PAIR_PATTERN.exec(text);
  if (pair) {
    return (Number(pair[1]) + Number(pair[2]) / 60) * units.pairMs;
  }
  const parts = TRIPLE_PATTERN.exec(text) ?? LABELED_PATTERN.exec(text);
  if (!parts) {
    return NaN;
  }
  const [, hours = 0, minutes = 0, seconds = 0] = parts;
  return (
    Number(hours) * HOUR_MS +
    Number(minutes) * MINUTE_MS +
    Number(seconds) * SECOND_MS
  );
}

/** Rounded to the nearest minute, or null when `cell` is not a duration. */
export function parseDurationMinutes(
  cell: string,
  units: DurationUnits = { numberMs: MINUTE_MS, pairMs: HOUR_MS },
): number | null {
  if (cell.length > MAX_CELL_LENGTH) {
    return null;
  }
  const text = normalizeCell(cell)
    .replace(/ ?([a-z]+) ?/g, '$1')
    .replace(',', '.');
  const durationMs = parseDurationMs(text, units);
  return Number.isFinite(durationMs)
    ? Math.round(durationMs / MINUTE_MS)
    : null;
}
