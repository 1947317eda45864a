import { z } from 'zod';
import { InvalidFileError } from '../invalidFileError';
import { parseJson } from '../parseJson';
import { destinationSchema, type Destination } from '../records/destination';
import { instantSchema } from '../records/fields';
import { tripSchema, type Trip } from '../records/trip';
import { mapSlices, type ProgressListener } from '../slices';
import type { Instant } from '../time/units';

/** Holds 100,000 trips whose notes all have the maximum encoded length. */
export const MAX_BACKUP_MEGABYTES = 200;

const BACKUP_FORMAT = 'leeway-backup';
const BACKUP_VERSION = 1;

/** The end of the first line, and the last line, of a file as it is written. */
const TRIPS_OPENING = '"trips":[';
const TRIPS_CLOSING = ']}';

const WRONG_FILE_MESSAGE =
  'This is not a Leeway backup. For a CSV file, use “Import trips”.';
const NEWER_VERSION_MESSAGE =
  'This backup was made by a newer version of Leeway. Update the app, then try again.';
const DAMAGED_MESSAGE =
  'This backup is damaged or incomplete, so nothing was restored. Try another copy.';

/** Includes tombstones. */
export interface Backup {
  createdAt: Instant;
  destinations: Destination[];
  trips: Trip[];
}

const envelopeSchema = z.looseObject({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
});

const contentSchema = z.object({
  createdAt: instantSchema,
  destinations: z.array(destinationSchema),
  tripCount: z.int(),
  trips: z.array(z.unknown()),
});

const tripListSchema = z.array(tripSchema);

/** One JSON document with a trip on each line, so that it parses in slices. */
export async function serializeBackup(
  { createdAt, destinations, trips }: Backup,
  onProgress?: ProgressListener,
): Promise<string> {
  const firstLine = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    destinations,
    tripCount: trips.length,
    trips: [],
  }).slice(0, -TRIPS_CLOSING.length);
  const blocks = await mapSlices(
    trips,
    slice => slice.map(trip => `\n${JSON.stringify(trip)}`).join(','),
    onProgress,
  );
  return `${firstLine}${blocks.join(',')}\n${TRIPS_CLOSING}\n`;
}

/** A file that was reformatted has no trip lines and is parsed in one piece. */
function splitTripLines(text: string): { json: string; tripLines: string[] } {
  const lines = text.split('\n');
  const firstLine = lines[0]?.trimEnd() ?? '';
  return firstLine.endsWith(TRIPS_OPENING) && lines.at(-1) === TRIPS_CLOSING
    ? { json: firstLine + TRIPS_CLOSING, tripLines: lines.slice(1, -1) }
    : { json: text, tripLines: [] };
}

function requireIntact<T>(value: T | undefined): T {
  if (value === undefined) {
    throw new InvalidFileError(DAMAGED_MESSAGE);
  }
  return value;
}

function parseTripLines(lines: string[]): Trip[] {
  const json = `[${lines.join('').trimEnd().replace(/,$/, '')}]`;
  return requireIntact(parseJson(json, tripListSchema));
}

function parseTripValues(values: unknown[]): Trip[] {
  return requireIntact(tripListSchema.safeParse(values).data);
}

/** Validates every record. Rejects with `InvalidFileError`. */
export async function parseBackup(
  text: string,
  onProgress?: ProgressListener,
): Promise<Backup> {
  const { json, tripLines } = splitTripLines(text.trim());
  const envelope = parseJson(json, envelopeSchema);
  if (!envelope) {
    const isBackup = json.includes(`"${BACKUP_FORMAT}"`);
    throw new InvalidFileError(isBackup ? DAMAGED_MESSAGE : WRONG_FILE_MESSAGE);
  }
  if (envelope.version > BACKUP_VERSION) {
    throw new InvalidFileError(NEWER_VERSION_MESSAGE);
  }
  const content = requireIntact(contentSchema.safeParse(envelope).data);
  const slices =
    tripLines.length > 0
      ? await mapSlices(tripLines, parseTripLines, onProgress)
      : await mapSlices(content.trips, parseTripValues, onProgress);
  const trips = slices.flat();
  if (trips.length !== content.tripCount) {
    throw new InvalidFileError(DAMAGED_MESSAGE);
  }
  const { createdAt, destinations } = content;
  return { createdAt, destinations, trips };
}
