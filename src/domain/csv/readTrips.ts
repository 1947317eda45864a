import { assertFileSize, InvalidFileError } from '../invalidFileError';
import { mapSlices, scaleProgress, type ProgressListener } from '../slices';
import { parseDataRows, type CsvRow } from './csvRows';
import type { CsvTrip } from './csvTrip';
import type { DateOrder } from './dateCell';
import { detectDateOrder, type DateExample } from './dateOrder';
import { detectLayout, type Layout } from './layout';
import { InvalidRowError } from './rowCells';
import type { RowContext } from './rowTimes';
import { readTripRow } from './tripRow';

export const MAX_CSV_MEGABYTES = 20;

interface ReadOptions extends Pick<RowContext, 'timeZone' | 'now'> {
  /** Null derives the order from the file. */
  dateOrder: DateOrder | null;
}

export interface SkippedRow {
  line: number;
  /** User-facing. */
  reason: string;
}

export interface CsvContents extends Pick<
  Layout,
  'usedTitles' | 'unusedTitles'
> {
  status: 'read';
  /** In file order. */
  trips: CsvTrip[];
  skippedRows: SkippedRow[];
}

export interface AmbiguousDates {
  status: 'ambiguousDates';
  example: DateExample;
}

async function readRows(
  rows: CsvRow[],
  context: RowContext,
  onProgress: ProgressListener,
): Promise<Pick<CsvContents, 'trips' | 'skippedRows'>> {
  const trips: CsvTrip[] = [];
  const skippedRows: SkippedRow[] = [];
  function readRow(row: CsvRow): void {
    try {
      trips.push(readTripRow(row, context));
    } catch (error) {
      if (!(error instanceof InvalidRowError)) {
        throw error;
      }
      skippedRows.push({ line: row.line, reason: error.message });
    }
  }
  await mapSlices(rows, slice => slice.forEach(readRow), onProgress);
  return { trips, skippedRows };
}

/** Reads an export or a spreadsheet. Rejects with `InvalidFileError`. */
export async function readTripsCsv(
  text: string,
  options: ReadOptions,
  onProgress?: ProgressListener,
): Promise<CsvContents | AmbiguousDates> {
  assertFileSize(text.length, MAX_CSV_MEGABYTES);
  const layout = detectLayout(text);
  const { columns, usedTitles, unusedTitles } = layout;
  const rows = await parseDataRows(
    text,
    layout,
    scaleProgress(onProgress, 0, 0.2),
  );
  if (rows.length === 0) {
    throw new InvalidFileError('This file has column names but no trips.');
  }
  const dateOrder =
    options.dateOrder ??
    (await detectDateOrder(rows, columns, scaleProgress(onProgress, 0.2, 0.4)));
  if (typeof dateOrder !== 'string') {
    return { status: 'ambiguousDates', example: dateOrder };
  }
  const { trips, skippedRows } = await readRows(
    rows,
    { ...options, layout, dateOrder },
    scaleProgress(onProgress, 0.4, 1),
  );
  return { status: 'read', trips, skippedRows, usedTitles, unusedTitles };
}
