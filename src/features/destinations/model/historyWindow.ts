import type { Trip } from '../../../domain/records/trip';
import type { Transaction } from '../../../store/transaction';

/** The newest trips of one destination, as far as the user has scrolled. */
export interface HistoryWindow {
  trips: Trip[];
  hasMore: boolean;
  tripRevision: number;
}

/** Reads only the trips after `previous`, unless stored trips have changed. */
export async function readHistoryWindow(
  transaction: Transaction,
  destinationId: string,
  limit: number,
  previous: HistoryWindow | undefined,
): Promise<HistoryWindow> {
  const { tripRevision } = transaction.state;
  const isCurrent = previous?.tripRevision === tripRevision;
  if (isCurrent && (!previous.hasMore || previous.trips.length >= limit)) {
    return previous;
  }
  const loadedTrips = isCurrent ? previous.trips : [];
  const olderTrips = await transaction.readHistory({
    destinationId,
    after: loadedTrips.at(-1),
    limit: limit - loadedTrips.length,
  });
  const trips = [...loadedTrips, ...olderTrips];
  return { trips, hasMore: trips.length === limit, tripRevision };
}
