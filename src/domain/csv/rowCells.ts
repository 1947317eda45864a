import type { Column } from './columns';
import type { CsvRow } from './csvRows';
import { quoteCell } from './textCell';

/** One row was rejected. `message` is user-facing. */
export class InvalidRowError extends Error {}

/** Empty when the file or the row lacks `column`. */
export function getCell(row: CsvRow, column: Column | undefined): string {
  return (column && row.cells[column.index]) ?? '';
}

/**
 * Returns null for a blank cell. Throws when `parseValue` returns null;
 * `expectedKind` completes the message, as in "a date".
 */
export function parseCell<Value>(
  row: CsvRow,
  column: Column | undefined,
  parseValue: (cell: string) => Value | null,
  expectedKind: string,
): Value | null {
  const cell = getCell(row, column).trim();
  if (cell === '') {
    return null;
  }
  const value = parseValue(cell);
  if (value === null) {
    throw new InvalidRowError(`${quoteCell(cell)} is not ${expectedKind}`);
  }
  return value;
}
