import type { ClosedTrip } from '../records/trip';

/** The part of a trip that a CSV row holds. */
export interface CsvTrip extends Pick<
  ClosedTrip,
  'departAt' | 'arriveAt' | 'utcOffsetMin' | 'note' | 'excluded'
> {
  /** Null when the row names no destination. */
  destinationName: string | null;
}

/** A stable sort that leaves `trips` unchanged. */
export function sortOldestFirst<T extends Pick<ClosedTrip, 'departAt'>>(
  trips: readonly T[],
): T[] {
  return [...trips].sort((left, right) => left.departAt - right.departAt);
}
