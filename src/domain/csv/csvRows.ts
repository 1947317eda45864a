import { sumBy } from 'es-toolkit/math/sumBy';
import Papa, { type Parser, type ParseResult } from 'papaparse';
import { formatCount } from '../formatCount';
import { InvalidFileError } from '../invalidFileError';
import type { ProgressListener } from '../slices';

export const MAX_ROW_COUNT = 100_000;
const CHUNK_LENGTH = 128 * 1024;
const SAMPLE_ROW_COUNT = 200;

export interface CsvRow {
  /** 1-based number of the file line on which the row starts. */
  line: number;
  cells: string[];
}

/** Splitting on LF also covers CRLF and a mixture of the two. */
function detectNewline(text: string): '\n' | '\r' {
  return /\r*\n|\r/.exec(text)?.[0] === '\r' ? '\r' : '\n';
}

/** Numbers consecutive records and drops the blank ones. */
function createRowCollector(newline: string) {
  const rows: CsvRow[] = [];
  let nextLine = 1;
  return {
    rows,
    getNextLine: () => nextLine,
    addRecords(records: string[][]): void {
      for (const cells of records) {
        if (cells.some(cell => cell.trim() !== '')) {
          rows.push({ line: nextLine, cells });
        }
        nextLine += 1 + sumBy(cells, cell => cell.split(newline).length - 1);
      }
    },
  };
}

/** The first rows of `text`, without checks. */
export function parseSampleRows(text: string, delimiter: string): CsvRow[] {
  const sample = text.slice(0, CHUNK_LENGTH);
  const newline = detectNewline(sample);
  const collector = createRowCollector(newline);
  const config = { delimiter, newline, preview: SAMPLE_ROW_COUNT };
  collector.addRecords(Papa.parse<string[]>(sample, config).data);
  return collector.rows;
}

/** The index of the first record whose quoting swallows the records after it. */
function findMalformedIndex({
  data,
  errors,
}: ParseResult<string[]>): number | undefined {
  // An error past `data` belongs to a partial record that is parsed again.
  return data.length === 0
    ? 0
    : errors.find(({ row = 0 }) => row < data.length)?.row;
}

/** The rows after the first `headerRowCount`. Yields between chunks. */
export function parseDataRows(
  text: string,
  { delimiter, headerRowCount }: { delimiter: string; headerRowCount: number },
  onProgress?: ProgressListener,
): Promise<CsvRow[]> {
  const newline = detectNewline(text);
  const { rows, addRecords, getNextLine } = createRowCollector(newline);
  return new Promise((resolve, reject) => {
    function handleChunk(result: ParseResult<string[]>, parser: Parser): void {
      const malformedIndex = findMalformedIndex(result);
      addRecords(result.data.slice(0, malformedIndex));
      if (malformedIndex !== undefined) {
        reject(
          new InvalidFileError(
            `Line ${getNextLine()} has a quotation mark that is out of place or never closed. Correct it and try again.`,
          ),
        );
        parser.abort();
      } else if (rows.length - headerRowCount > MAX_ROW_COUNT) {
        reject(
          new InvalidFileError(
            `This file has over ${formatCount(MAX_ROW_COUNT, 'row')}. Split it and import each part.`,
          ),
        );
        parser.abort();
      } else if (text.length > CHUNK_LENGTH) {
        onProgress?.(result.meta.cursor / text.length);
        parser.pause();
        setTimeout(() => parser.resume(), 0);
      }
    }

    const config = {
      delimiter,
      newline,
      chunkSize: CHUNK_LENGTH,
      chunk: handleChunk,
      complete: () => resolve(rows.slice(headerRowCount)),
    };
    Papa.parse<string[]>(text, config);
  });
}
