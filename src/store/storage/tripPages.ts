import { groupBy } from 'es-toolkit/array/groupBy';
import { uniq } from 'es-toolkit/array/uniq';
import type { Trip } from '../../domain/records/trip';
import type { DocumentReader } from './documentReader';
import { pageSchema } from './documents';
import { getPageId, getPageKey } from './keys';

export function upsertTrips(
  existingTrips: Trip[],
  changedTrips: Trip[],
): Trip[] {
  const changedIds = new Set(changedTrips.map(trip => trip.id));
  return [
    ...existingTrips.filter(trip => !changedIds.has(trip.id)),
    ...changedTrips,
  ];
}

export function groupTripsByPage(trips: Trip[]): Map<string, Trip[]> {
  return new Map(Object.entries(groupBy(trips, trip => getPageId(trip.id))));
}

/** Includes tombstones. */
export async function readPages(
  reader: DocumentReader,
  pageIds: string[],
): Promise<Trip[]> {
  const pageKeys = pageIds.map(getPageKey);
  const pages = await reader.readMany(pageKeys, pageSchema);
  return pageKeys.flatMap(key => pages.get(key) ?? []);
}

/** Includes tombstones. Unknown ids are omitted. */
export async function readTripsById(
  reader: DocumentReader,
  tripIds: string[],
): Promise<Map<string, Trip>> {
  const requestedIds = new Set(tripIds);
  const trips = await readPages(reader, uniq(tripIds.map(getPageId)));
  return new Map(
    trips
      .filter(trip => requestedIds.has(trip.id))
      .map(trip => [trip.id, trip]),
  );
}
