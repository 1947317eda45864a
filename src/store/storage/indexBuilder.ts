import { groupBy } from 'es-toolkit/array/groupBy';
import { getOrCompute } from '../../domain/getOrCompute';
import type { Destination } from '../../domain/records/destination';
import type { Trip } from '../../domain/records/trip';
import { selectRecentTrips } from '../../domain/trips/recentTrips';
import type { WriteBatch } from './documentReader';
import type { RangeIndex } from './documents';
import { getRootKey, getSegmentId, getSegmentKey } from './keys';
import { measurePage, mergeRanges, setRange } from './tripRanges';

/** Bounds memory during a rebuild without selecting after every page. */
const MAX_CANDIDATE_TRIP_COUNT = 1000;

interface PartialIndex {
  pageIndexes: Record<string, RangeIndex>;
  candidateTrips: Trip[];
}

/** Rebuilds every index document from the pages passed to `addPage`. */
export function createIndexBuilder(destinations: Map<string, Destination>) {
  const indexes = new Map<string, PartialIndex>();

  function getIndex(destinationId: string): PartialIndex {
    return getOrCompute(indexes, destinationId, () => ({
      pageIndexes: {},
      candidateTrips: [],
    }));
  }

  function addPage(pageId: string, page: Trip[]): void {
    const tripsByDestination = groupBy(page, trip => trip.destinationId);
    for (const [destinationId, trips] of Object.entries(tripsByDestination)) {
      const index = getIndex(destinationId);
      const pageIndex = (index.pageIndexes[getSegmentId(pageId)] ??= {});
      setRange(pageIndex, pageId, measurePage(trips, destinationId));
      index.candidateTrips = index.candidateTrips.concat(trips);
      if (index.candidateTrips.length > MAX_CANDIDATE_TRIP_COUNT) {
        index.candidateTrips = selectRecentTrips(
          destinations.get(destinationId),
          index.candidateTrips,
        );
      }
    }
  }

  function writeIndexes(batch: WriteBatch): void {
    for (const destinationId of new Set([
      ...destinations.keys(),
      ...indexes.keys(),
    ])) {
      const { pageIndexes, candidateTrips } = getIndex(destinationId);
      const segments: RangeIndex = {};
      for (const [segmentId, pageIndex] of Object.entries(pageIndexes)) {
        const range = mergeRanges(Object.values(pageIndex));
        setRange(segments, segmentId, range);
        batch.set(
          getSegmentKey(destinationId, segmentId),
          range ? pageIndex : null,
        );
      }
      const destination = destinations.get(destinationId);
      const recentTrips = selectRecentTrips(destination, candidateTrips);
      batch.set(getRootKey(destinationId), { segments, recentTrips });
    }
  }

  return { addPage, writeIndexes };
}
