import { omit } from 'es-toolkit/object/omit';
import { deburr } from 'es-toolkit/string/deburr';
import type { CsvRow } from './csvRows';
import { parseDateTimeCell } from './dateTimeCell';
import { parseDurationMinutes } from './durationCell';

type ColumnRole =
  | 'date'
  | 'departure'
  | 'arrivalDate'
  | 'arrival'
  | 'duration'
  | 'meridiem'
  | 'destination'
  | 'note'
  | 'excluded'
  | 'utcOffset';

export interface Column {
  index: number;
  title: string;
  /** `title` as lowercase words without accents or punctuation. */
  header: string;
  /** The first non-blank values. */
  samples: string[];
}

export type Columns = Partial<Record<ColumnRole, Column>>;

type ColumnRule = [
  role: ColumnRole,
  headerPattern: RegExp,
  acceptsValue: (cell: string) => boolean,
];

const MAX_COLUMN_COUNT = 100;

const hasTime = (cell: string) =>
  typeof parseDateTimeCell(cell)?.timeMs === 'number';
const hasTimeAfterMidnight = (cell: string) =>
  (parseDateTimeCell(cell)?.timeMs ?? 0) > 0;
const hasDate = (cell: string) => Boolean(parseDateTimeCell(cell)?.date);
const isDuration = (cell: string) => parseDurationMinutes(cell) !== null;
const isDurationOnly = (cell: string) => isDuration(cell) && !hasTime(cell);
const isName = (cell: string) => !isDuration(cell) && !parseDateTimeCell(cell);
const isAnyValue = () => true;

const START_PATTERN =
  /\b(start\w*|begin\w*|began|depart\w*|dep|leav\w+|left|set (off|out)|abfahrt\w*|vertrek\w*|partenza|debut|salida|inicio)\b|^(time )?(from|out|von)( time)?$/;
const END_PATTERN =
  /\b(stop(ped|time)?|end(e|ed|ing|time|date|zeit)?|finish\w*|arriv\w+|arr|reached|got|ankunft\w*|aankomst\w*|fin|llegada)\b|^(time )?(to|in|until|bis)( time)?$/;
/** Plans and other measurements, which can resemble a trip's own columns. */
const IGNORED_PATTERN =
  /\b(planned|scheduled|target|expected|estimated?|predicted|average|avg|delay|late|wait(ing)?|id|km|miles?|mileage|odometer|distance|got up|(shift|work|class|meeting) (start|end|begin)s?|(start|end) (hour|minute))\b/;
/** One part of a trip, or the time at which a form added the row. */
const SECONDARY_PATTERN =
  /\b(walk(ing)?|train|bus|tram|station|platform|moving|stopped (duration|min\w*)|min\w* stopped)\b|^timestamp$/;

/** In order of precedence. A role takes one column, and a column one role. */
const COLUMN_RULES: ColumnRule[] = [
  ['utcOffset', /\b(utc|gmt|zone) offset\b/, isAnyValue],
  ['excluded', /^excluded?\b/, isAnyValue],
  ['meridiem', /\bam (or )?pm$/, isAnyValue],
  ['departure', START_PATTERN, hasTime],
  ['arrival', END_PATTERN, hasTime],
  ['arrivalDate', END_PATTERN, hasDate],
  [
    'duration',
    /\b(duration|elapsed|dauer|fahrzeit|duree|duracion)\b/,
    isDuration,
  ],
  [
    'duration',
    /\b(travel|trip|journey|commute|drive|driving|ride|total) ?(time|min)/,
    isDuration,
  ],
  ['duration', /\b(mins?|minut\w+|took|taken|time to|spent)\b/, isDuration],
  ['departure', /time|\b(when|zeit|uhrzeit|heure|hora)\b/, hasTime],
  ['departure', /date|datum|fecha/, hasTimeAfterMidnight],
  ['date', START_PATTERN, hasDate],
  ['date', /date|\b(day|when|timestamp|datum|tag|jour|data|fecha)\b/, hasDate],
  ['duration', /\b(length|total|hours|hrs|seconds|secs)\b/, isDuration],
  ['duration', /\b(time|commute)\b/, isDurationOnly],
  ['duration', /^(time|commute)$/, isDuration],
  ['destination', /\b(destinations?|dest|ziel|destino)\b/, isAnyValue],
  [
    'destination',
    /^((going |where )?to|where|direction|(end |arrival |to )?(place|location))$/,
    isName,
  ],
  [
    'note',
    /\b(notes?|comments?|remarks?|memo|description|notiz|notas?)\b/,
    isAnyValue,
  ],
];

function normalizeHeader(title: string): string {
  return deburr(title.normalize('NFKC'))
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z]+/g, ' ')
    .trim();
}

/** The titled columns of `headerRow`. */
export function listColumns(headerRow: CsvRow, dataRows: CsvRow[]): Column[] {
  return headerRow.cells
    .map((cell, index) => ({ index, title: cell.trim() }))
    .filter(({ title }) => title !== '')
    .slice(0, MAX_COLUMN_COUNT)
    .map(({ index, title }) => ({
      index,
      title,
      header: normalizeHeader(title),
      samples: dataRows
        .map(row => row.cells[index]?.trim() ?? '')
        .filter(cell => cell !== ''),
    }));
}

/** Uses values as well as titles, since "To" can hold times or places. */
function matchColumnRules(allColumns: Column[]): Columns {
  const columns: Columns = {};
  let candidates = allColumns.filter(
    ({ header }) => !IGNORED_PATTERN.test(header),
  );
  // A column without samples is matched last, by its title alone.
  for (const allowsBlank of [false, true]) {
    for (const [role, headerPattern, acceptsValue] of COLUMN_RULES) {
      if (columns[role]) {
        continue;
      }
      const column = candidates.find(
        ({ header, samples }) =>
          headerPattern.test(header) &&
          (allowsBlank ? samples.length === 0 : samples.some(acceptsValue)),
      );
      if (column) {
        columns[role] = column;
        candidates = candidates.filter(candidate => candidate !== column);
      }
    }
  }
  return columns;
}

function hasTripTimes({
  date,
  departure,
  arrival,
  duration,
}: Columns): boolean {
  const hasValues = (column?: Column) => Boolean(column?.samples.length);
  const hasDates = hasValues(date) || Boolean(departure?.samples.some(hasDate));
  return (
    hasDates &&
    hasValues(departure) &&
    (hasValues(arrival) || hasValues(duration))
  );
}

export function isSecondaryColumn({ header, samples }: Column): boolean {
  return SECONDARY_PATTERN.test(header) && !samples.every(isName);
}

/** True for "Left home, Minutes, Left work, Arrived home". */
function isArrivalOfNextTrip(
  { departure, duration, arrival }: Columns,
  allColumns: Column[],
): boolean {
  if (!departure || !duration || !arrival || duration.index < departure.index) {
    return false;
  }
  return allColumns
    .filter(({ index }) => index > duration.index && index < arrival.index)
    .some(
      ({ header, samples }) =>
        START_PATTERN.test(header) && samples.some(hasTime),
    );
}

/** Secondary columns are used only when the others do not describe a trip. */
export function assignColumnRoles(allColumns: Column[]): Columns {
  const primaryColumns = matchColumnRules(
    allColumns.filter(column => !isSecondaryColumn(column)),
  );
  const columns = hasTripTimes(primaryColumns)
    ? primaryColumns
    : matchColumnRules(allColumns);
  return isArrivalOfNextTrip(columns, allColumns)
    ? omit(columns, ['arrival'])
    : columns;
}
