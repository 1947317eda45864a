import { MAX_NAME_LENGTH } from '../records/destination';
import { MAX_NOTE_LENGTH } from '../records/trip';
import { findTripTimeError } from '../trips/tripValidation';
import type { CsvRow } from './csvRows';
import type { CsvTrip } from './csvTrip';
import type { Layout } from './layout';
import { getCell, InvalidRowError, parseCell } from './rowCells';
import { readRowTimes, type RowContext } from './rowTimes';
import { normalizeCell, unescapeFormula } from './textCell';

/** A UTF-8 decoder substitutes it for the bytes of another encoding. */
const REPLACEMENT_CHARACTER = '\uFFFD';

function parseFlag(cell: string): boolean | null {
  const text = normalizeCell(cell);
  if (/^(yes|y|true|1|x|excluded)\.?$/.test(text)) {
    return true;
  }
  return /^(no|n|false|0|-)\.?$/.test(text) ? false : null;
}

/** Rejoins a final note that was typed with an unquoted delimiter in it. */
function getNoteCell(row: CsvRow, layout: Layout): string {
  const { columns, headerCellCount, delimiter } = layout;
  if (row.cells.slice(headerCellCount).every(cell => cell.trim() === '')) {
    return getCell(row, columns.note);
  }
  if (columns.note?.index !== headerCellCount - 1) {
    throw new InvalidRowError('More values than there are columns');
  }
  return row.cells.slice(columns.note.index).join(delimiter);
}

function readText(
  cell: string,
  label: string,
  maxLength: number,
  { isOwnExport }: Layout,
): string {
  if (!isOwnExport && cell.includes(REPLACEMENT_CHARACTER)) {
    throw new InvalidRowError(
      `The ${label} has unreadable letters. Save the file as “CSV UTF-8”`,
    );
  }
  const text = unescapeFormula(isOwnExport ? cell : cell.trim());
  if (text.length > maxLength && [...text].length > maxLength) {
    throw new InvalidRowError(`The ${label} is over ${maxLength} characters`);
  }
  return text;
}

/** Throws `InvalidRowError` unless `row` is a valid trip. */
export function readTripRow(row: CsvRow, context: RowContext): CsvTrip {
  const { layout, now } = context;
  const { destination, excluded } = layout.columns;
  const times = readRowTimes(row, context);
  const timeError = findTripTimeError(times, now);
  if (timeError) {
    throw new InvalidRowError(timeError.message);
  }
  const nameCell = getCell(row, destination).trim();
  return {
    ...times,
    destinationName:
      readText(nameCell, 'destination', MAX_NAME_LENGTH, layout) || null,
    note: readText(getNoteCell(row, layout), 'note', MAX_NOTE_LENGTH, layout),
    excluded: parseCell(row, excluded, parseFlag, 'yes or no') ?? false,
  };
}
