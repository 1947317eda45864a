import { isSecondaryColumn, type Column, type Columns } from './columns';
import { parseDurationMinutes } from './durationCell';

/** "0.34" is 00:34 with a dot, or 08:10 as a spreadsheet's fraction of a day. */
const DAY_FRACTION_PATTERN = /^0\.\d\d?$/;

function hasOnlyDayFractions({ samples }: Column): boolean {
  return (
    samples.length > 0 &&
    samples.every(sample => DAY_FRACTION_PATTERN.test(sample))
  );
}

function isLegDuration(column: Column): boolean {
  return (
    isSecondaryColumn(column) &&
    column.samples.some(sample => parseDurationMinutes(sample) !== null)
  );
}

/** A user-facing reason why `columns` has more than one reading, or null. */
export function findColumnAmbiguity(
  { departure, arrival, duration }: Columns,
  unusedColumns: Column[],
): string | null {
  if (departure && hasOnlyDayFractions(departure)) {
    return `“${departure.title}” holds numbers like ${departure.samples[0]}. Format that column as times, like 08:10, and try again.`;
  }
  const otherLeg = unusedColumns.find(isLegDuration);
  if (!arrival && duration && isLegDuration(duration) && otherLeg) {
    return `“${duration.title}” and “${otherLeg.title}” look like parts of a trip. Add a “Total minutes” column and try again.`;
  }
  return null;
}
