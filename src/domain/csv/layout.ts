import { maxBy } from 'es-toolkit/array/maxBy';
import { partition } from 'es-toolkit/array/partition';
import { InvalidFileError } from '../invalidFileError';
import { findColumnAmbiguity } from './ambiguousColumns';
import { assignColumnRoles, listColumns, type Columns } from './columns';
import { parseSampleRows, type CsvRow } from './csvRows';
import { parseDateTimeCell } from './dateTimeCell';
import { detectDurationUnits, type DurationUnits } from './durationCell';
import { EXPORT_TITLES } from './writeTrips';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_COUNT = 30;
const EXAMPLE_HINT =
  'Leeway looks for headings like Date, Start and Stop, above values like 31/03/2026 and 08:10.';

export interface Layout {
  delimiter: string;
  /** Non-blank rows up to and including the one that names the columns. */
  headerRowCount: number;
  headerCellCount: number;
  columns: Columns;
  durationUnits: DurationUnits | undefined;
  /** Titles of the columns with and without a role. */
  usedTitles: string[];
  unusedTitles: string[];
  ambiguityMessage: string | null;
  /** True for the app's own export, whose text is read verbatim. */
  isOwnExport: boolean;
}

function listCandidateLayouts(rows: CsvRow[], delimiter: string): Layout[] {
  return rows.slice(0, MAX_HEADER_ROW_COUNT).map((headerRow, rowIndex) => {
    const allColumns = listColumns(headerRow, rows.slice(rowIndex + 1));
    const columns = assignColumnRoles(allColumns);
    const [usedColumns, unusedColumns] = partition(allColumns, column =>
      Object.values(columns).includes(column),
    );
    const { duration } = columns;
    return {
      delimiter,
      headerRowCount: rowIndex + 1,
      headerCellCount: headerRow.cells.length,
      columns,
      durationUnits:
        duration && detectDurationUnits(duration.header, duration.samples),
      usedTitles: usedColumns.map(column => column.title),
      unusedTitles: unusedColumns.map(column => column.title),
      ambiguityMessage: findColumnAmbiguity(columns, unusedColumns),
      isOwnExport: EXPORT_TITLES.every(
        (title, index) => headerRow.cells[index]?.trimEnd() === title,
      ),
    };
  });
}

/** The user-facing name of a required column that `columns` lacks, or null. */
function findMissingColumn(columns: Columns): string | null {
  const { date, departure, arrival, duration } = columns;
  if (!departure) {
    return 'departure times';
  }
  if (!arrival && !duration) {
    return 'arrival times or durations';
  }
  const hasDates =
    date !== undefined ||
    departure.samples.length === 0 ||
    departure.samples.some(sample => parseDateTimeCell(sample)?.date);
  return hasDates ? null : 'dates';
}

function selectBestLayout(layouts: Layout[]): Layout | undefined {
  return maxBy(layouts, ({ columns }) => Object.keys(columns).length);
}

function describeFailure(text: string, layouts: Layout[]): string {
  // Workbooks and UTF-16 text contain NUL characters when decoded as UTF-8.
  if (text.includes('\0')) {
    return 'This is not a plain CSV file. In your spreadsheet, save it as “CSV UTF-8” and try again.';
  }
  const closestLayout = selectBestLayout(layouts);
  return closestLayout
    ? `No column of ${findMissingColumn(closestLayout.columns)} was found. ${EXAMPLE_HINT}`
    : 'This file is empty.';
}

/**
 * Selects the delimiter and header row that identify the most columns. Title
 * rows and decimal commas defeat the delimiter detection of papaparse.
 */
export function detectLayout(text: string): Layout {
  const layouts = DELIMITERS.flatMap(delimiter =>
    listCandidateLayouts(parseSampleRows(text, delimiter), delimiter),
  );
  const layout = selectBestLayout(
    layouts.filter(({ columns }) => findMissingColumn(columns) === null),
  );
  if (!layout) {
    throw new InvalidFileError(describeFailure(text, layouts));
  }
  if (layout.ambiguityMessage !== null) {
    throw new InvalidFileError(layout.ambiguityMessage);
  }
  return layout;
}
