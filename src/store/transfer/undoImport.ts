import { sum } from 'es-toolkit/math/sum';
import { findDigest } from '../../domain/records/digest';
import type { VersionedRecord } from '../../domain/records/revision';
import {
  mapSlices,
  scaleProgress,
  type ProgressListener,
} from '../../domain/slices';
import type { Instant } from '../../domain/time/units';
import { deleteDestination } from '../actions/destinationActions';
import { putTripRevision, toTombstone } from '../actions/tripRecords';
import type { Store } from '../store';
import type { Transaction } from '../transaction';
import { removeImportEntry } from './importHistory';
import { readVisibleTrips } from './storedRecords';

async function deleteUneditedTrips(
  transaction: Transaction,
  tripIds: string[],
): Promise<number> {
  const deviceId = transaction.getDeviceId();
  const trips = [...(await transaction.readTrips(tripIds)).values()].filter(
    trip => trip.updatedAt === trip.importedAt && trip.deviceId === deviceId,
  );
  for (const trip of trips) {
    putTripRevision(transaction, toTombstone(trip));
  }
  return trips.length;
}

function deleteUnusedDestination(
  transaction: Transaction,
  { id, updatedAt }: Pick<VersionedRecord, 'id' | 'updatedAt'>,
): void {
  const digest = findDigest(transaction.state.digests, id);
  if (
    digest?.destination.updatedAt === updatedAt &&
    digest.tripCount === 0 &&
    digest.recentTrips.length === 0
  ) {
    deleteDestination(transaction, id, { deletedAsUnused: true });
  }
}

/**
 * Deletes what the import wrote, except what the user has since edited or
 * used. Resolves with the number of trips deleted. The history entry is removed
 * last, so an interrupted undo can be repeated.
 */
export async function undoImport(
  store: Store,
  importedAt: Instant,
  onProgress?: ProgressListener,
): Promise<number> {
  const trips = await readVisibleTrips(
    store,
    scaleProgress(onProgress, 0, 0.2),
  );
  const deletedCounts = await mapSlices(
    trips.filter(trip => trip.importedAt === importedAt).map(trip => trip.id),
    tripIds =>
      store.transact(transaction => deleteUneditedTrips(transaction, tripIds)),
    scaleProgress(onProgress, 0.2, 1),
  );
  const { history } = store.getState().local.imports;
  const destinations =
    history.find(entry => entry.importedAt === importedAt)
      ?.createdDestinations ?? [];
  // Newest first, because deleting the default revises its successor.
  for (const created of [...destinations].reverse()) {
    await store.transact(transaction =>
      deleteUnusedDestination(transaction, created),
    );
  }
  await store.transact(transaction =>
    removeImportEntry(transaction, importedAt),
  );
  return sum(deletedCounts);
}
