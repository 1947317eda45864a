/**
 * Text that a spreadsheet could evaluate. Leading apostrophes match too, so
 * that prefixing one more is reversible.
 */
export const FORMULA_PATTERN = /^(?:['\s]*[=+\-@＝＋－＠]|'*[\t\r\n])/;

const MAX_QUOTED_LENGTH = 30;

/** Removes the apostrophe that the export puts before a formula. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell)
    ? cell.slice(1)
    : cell;
}

/** Removes differences of letter case, character width and spacing. */
export function normalizeCell(cell: string): string {
  return cell.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Equal for spellings of one destination name. */
export function getNameKey(name: string): string {
  return normalizeCell(name).replace(/(.)\.$/, '$1');
}

/** `cell` as a user-facing message cites it. */
export function quoteCell(cell: string): string {
  const text = cell.trim().replace(/\s+/g, ' ');
  return text.length > MAX_QUOTED_LENGTH
    ? `“${text.slice(0, MAX_QUOTED_LENGTH)}…”`
    : `“${text}”`;
}
