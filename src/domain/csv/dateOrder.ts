import { compact } from 'es-toolkit/array/compact';
import { mapSlices, type ProgressListener } from '../slices';
import type { Columns } from './columns';
import type { CsvRow } from './csvRows';
import type { DateOrder, DateReadings } from './dateCell';
import { parseDateTimeCell } from './dateTimeCell';

/** A cell whose meaning depends on the date order. */
export interface DateExample {
  line: number;
  cell: string;
  readings: DateReadings;
}

/** A year-first date or a bare time, which need not be parsed here. */
const ORDER_FREE_PATTERN = /^(\d{4}|\d{1,2}:)/;

/**
 * Returns the order that the whole file implies. Returns an example to ask
 * about when the dates fit both orders, or when each order excludes some.
 */
export async function detectDateOrder(
  rows: CsvRow[],
  { date, departure, arrivalDate, arrival }: Columns,
  onProgress?: ProgressListener,
): Promise<DateOrder | DateExample> {
  const dateColumns = compact([date, departure, arrivalDate, arrival]);
  const examples: Partial<Record<DateOrder | 'either', DateExample>> = {};

  function inspectRow({ line, cells }: CsvRow): void {
    for (const { index } of dateColumns) {
      const cell = cells[index]?.trim() ?? '';
      const readings = ORDER_FREE_PATTERN.test(cell)
        ? null
        : parseDateTimeCell(cell)?.date;
      if (!readings || readings.dayFirst === readings.monthFirst) {
        continue;
      }
      const example = { line, cell, readings };
      if (readings.monthFirst === null) {
        examples.dayFirst ??= example;
      } else if (readings.dayFirst === null) {
        examples.monthFirst ??= example;
      } else {
        examples.either ??= example;
      }
    }
  }

  await mapSlices(rows, slice => slice.forEach(inspectRow), onProgress);
  const { dayFirst, monthFirst, either } = examples;
  if (dayFirst && monthFirst) {
    return either ?? dayFirst;
  }
  if (monthFirst) {
    return 'monthFirst';
  }
  return either && !dayFirst ? either : 'dayFirst';
}
