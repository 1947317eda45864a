import type { Destination } from '../../domain/records/destination';
import type { Trip } from '../../domain/records/trip';
import { mapSlices, type ProgressListener } from '../../domain/slices';
import type { Store } from '../store';

const PAGES_PER_TRANSACTION = 64;

export function listLiveDestinations(store: Store): Destination[] {
  return store.getState().digests.map(digest => digest.destination);
}

/** Includes tombstones. Other actions can run between its transactions. */
export async function readAllTrips(
  store: Store,
  onProgress?: ProgressListener,
): Promise<Trip[]> {
  const slices = await mapSlices(
    await store.transact(transaction => transaction.listPageIds()),
    pageIds => store.transact(transaction => transaction.readPages(pageIds)),
    onProgress,
    PAGES_PER_TRANSACTION,
  );
  return slices.flat();
}

/** Omits tombstones, and trips whose destination is deleted or unknown. */
export async function readVisibleTrips(
  store: Store,
  onProgress?: ProgressListener,
): Promise<Trip[]> {
  const trips = await readAllTrips(store, onProgress);
  const destinationIds = new Set(
    listLiveDestinations(store).map(({ id }) => id),
  );
  return trips.filter(
    trip => !trip.deleted && destinationIds.has(trip.destinationId),
  );
}
