import { memoize } from 'es-toolkit/function/memoize';
import { InvalidFileError } from '../invalidFileError';
import { getDurationMinutes } from '../records/trip';
import { mapSlices, type ProgressListener } from '../slices';
import { floorToMinute, type Instant } from '../time/units';
import { sortOldestFirst, type CsvTrip } from './csvTrip';
import { getNameKey } from './textCell';

const MAX_DESTINATION_NAME_COUNT = 100;

/**
 * The destination ids of stored trips by departure minute. Seconds are ignored
 * because a spreadsheet drops them when it saves a file again.
 */
export type DepartureIndex = Map<Instant, string[]>;

/** The part of an import that no choice affects. Lists are oldest first. */
export interface ImportAnalysis {
  /** Valid rows, duplicates included. */
  rowCount: number;
  /** Trips that are not stored yet, by the name in their row. */
  namedTrips: Map<string, CsvTrip[]>;
  unnamedTrips: CsvTrip[];
  /** The members of `unnamedTrips` that each destination id already has. */
  storedUnnamedTrips: Map<string, Set<CsvTrip>>;
}

/**
 * A row that names a destination is compared with the trips of every
 * destination, since the user may have renamed it or moved the trip.
 */
export async function analyzeImport(
  trips: CsvTrip[],
  departureIndex: DepartureIndex,
  onProgress?: ProgressListener,
): Promise<ImportAnalysis> {
  const namedTrips: ImportAnalysis['namedTrips'] = new Map();
  const unnamedTrips: CsvTrip[] = [];
  const storedUnnamedTrips: ImportAnalysis['storedUnnamedTrips'] = new Map();
  const rowKeys = new Set<string>();
  const getCachedNameKey = memoize(getNameKey);

  function addTrip(trip: CsvTrip): void {
    const name = trip.destinationName;
    const minute = floorToMinute(trip.departAt);
    const rowKey = `${minute}/${getDurationMinutes(trip)}/${getCachedNameKey(name ?? '')}`;
    if (rowKeys.has(rowKey)) {
      return;
    }
    rowKeys.add(rowKey);
    if (name === null) {
      unnamedTrips.push(trip);
      for (const id of departureIndex.get(minute) ?? []) {
        const storedTrips = storedUnnamedTrips.get(id) ?? new Set();
        storedUnnamedTrips.set(id, storedTrips.add(trip));
      }
    } else if (!departureIndex.has(minute)) {
      const group = namedTrips.get(name) ?? [];
      group.push(trip);
      namedTrips.set(name, group);
    }
  }

  await mapSlices(
    sortOldestFirst(trips),
    slice => slice.forEach(addTrip),
    onProgress,
  );
  if (namedTrips.size > MAX_DESTINATION_NAME_COUNT) {
    throw new InvalidFileError(
      `This file names over ${MAX_DESTINATION_NAME_COUNT} destinations. Check its destination column, or remove it to put every trip in one place.`,
    );
  }
  const rowCount = trips.length;
  return { rowCount, namedTrips, unnamedTrips, storedUnnamedTrips };
}
