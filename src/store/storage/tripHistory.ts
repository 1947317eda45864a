import {
  compareNewestFirst,
  type Trip,
  type TripCursor,
} from '../../domain/records/trip';
import {
  readAllRequired,
  readOptional,
  readRequired,
  type DocumentReader,
} from './documentReader';
import {
  indexRootSchema,
  pageSchema,
  rangeIndexSchema,
  type RangeIndex,
} from './documents';
import { getPageKey, getRootKey, getSegmentKey } from './keys';

export interface HistoryQuery {
  destinationId: string;
  limit: number;
  /** Returns only trips that sort after this cursor, that is, older ones. */
  after?: TripCursor;
}

interface IndexEntry {
  id: string;
  tripCount: number;
  latestDepartAt: number;
}

function listEntriesNewestFirst(
  index: RangeIndex,
  cursor: TripCursor | undefined,
): IndexEntry[] {
  return Object.entries(index)
    .filter(([, [, earliest]]) => !cursor || earliest <= cursor.departAt)
    .map(([id, [tripCount, , latestDepartAt]]) => ({
      id,
      tripCount,
      latestDepartAt,
    }))
    .sort((left, right) => right.latestDepartAt - left.latestDepartAt);
}

/** Groups `pages` so that one storage read yields about `tripCount` trips. */
function batchPages(pages: IndexEntry[], tripCount: number): IndexEntry[][] {
  const batches: IndexEntry[][] = [];
  let batch: IndexEntry[] = [];
  let batchTripCount = 0;
  for (const page of pages) {
    batch.push(page);
    batchTripCount += page.tripCount;
    if (batchTripCount >= tripCount) {
      batches.push(batch);
      batch = [];
      batchTripCount = 0;
    }
  }
  return [...batches, batch];
}

/**
 * Live trips, newest first. Editing a departure does not move a trip between
 * pages, so page ranges can overlap and are merged by their upper bounds.
 */
export async function readTripHistory(
  reader: DocumentReader,
  { destinationId, limit, after }: HistoryQuery,
): Promise<Trip[]> {
  const root = await readOptional(
    reader,
    getRootKey(destinationId),
    indexRootSchema,
  );
  let trips: Trip[] = [];
  const canContribute = (entry: IndexEntry) =>
    entry.latestDepartAt >= (trips[limit - 1]?.departAt ?? -Infinity);
  const matchesQuery = (trip: Trip) =>
    trip.destinationId === destinationId &&
    !trip.deleted &&
    (!after || compareNewestFirst(after, trip) < 0);

  for (const segment of listEntriesNewestFirst(root?.segments ?? {}, after)) {
    if (!canContribute(segment)) {
      break;
    }
    const segmentKey = getSegmentKey(destinationId, segment.id);
    const pageIndex = await readRequired(reader, segmentKey, rangeIndexSchema);
    for (const batch of batchPages(
      listEntriesNewestFirst(pageIndex, after),
      limit,
    )) {
      const pageKeys = batch
        .filter(canContribute)
        .map(({ id }) => getPageKey(id));
      if (pageKeys.length === 0) {
        break;
      }
      const pages = await readAllRequired(reader, pageKeys, pageSchema);
      trips = [...trips, ...pages.flat().filter(matchesQuery)]
        .sort(compareNewestFirst)
        .slice(0, limit);
    }
  }
  return trips;
}
