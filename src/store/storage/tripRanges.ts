import { sumBy } from 'es-toolkit/math/sumBy';
import { isClosedTrip, type Trip } from '../../domain/records/trip';
import type { RangeIndex, TripRange } from './documents';

/** Null when `page` has no live trip to `destinationId`. */
export function measurePage(
  page: Trip[],
  destinationId: string,
): TripRange | null {
  const trips = page.filter(
    trip => trip.destinationId === destinationId && !trip.deleted,
  );
  return mergeRanges(
    trips.map(trip => [
      isClosedTrip(trip) ? 1 : 0,
      trip.departAt,
      trip.departAt,
    ]),
  );
}

export function mergeRanges(ranges: TripRange[]): TripRange | null {
  if (ranges.length === 0) {
    return null;
  }
  return ranges.reduce(
    ([totalCount, minDepartAt, maxDepartAt], [count, earliest, latest]) => [
      totalCount + count,
      Math.min(minDepartAt, earliest),
      Math.max(maxDepartAt, latest),
    ],
  );
}

export function countTrips(index: RangeIndex): number {
  return sumBy(Object.values(index), ([count]) => count);
}

/** Mutates `index`. A null `range` removes the entry. */
export function setRange(
  index: RangeIndex,
  id: string,
  range: TripRange | null,
): void {
  if (range === null) {
    delete index[id];
  } else {
    index[id] = range;
  }
}
