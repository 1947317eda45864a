import { sum } from 'es-toolkit/math/sum';
import { serializeBackup, type Backup } from '../../domain/backup/backupFile';
import {
  mapSlices,
  scaleProgress,
  type ProgressListener,
} from '../../domain/slices';
import type { RecordSet } from '../../domain/sync/syncRecord';
import type { OutgoingFile } from '../../services/fileExchange';
import type { Store } from '../store';
import {
  listStoredDestinations,
  mergeRecords,
  partitionDestinations,
} from '../sync/mergeRecords';
import { createFileName } from './fileName';
import { readAllTrips } from './storedRecords';

export async function createBackup(
  store: Store,
  onProgress?: ProgressListener,
): Promise<OutgoingFile> {
  // Trips are read first, so that the destination of each one is included.
  const trips = await readAllTrips(store, scaleProgress(onProgress, 0, 0.7));
  const destinations = listStoredDestinations(store.getState());
  const text = await serializeBackup(
    { createdAt: store.services.clock.now(), destinations, trips },
    scaleProgress(onProgress, 0.7, 1),
  );
  const name = createFileName(store, 'backup', 'json');
  return { name, mimeType: 'application/json', text };
}

async function restoreRecords(
  store: Store,
  records: RecordSet,
): Promise<number> {
  const { destinationCount, tripCount } = await store.transact(transaction =>
    mergeRecords(transaction, records),
  );
  return destinationCount + tripCount;
}

/**
 * Merges by the sync rule, so an interrupted restore can be repeated. Resolves
 * with the number of records that changed.
 */
export async function restoreBackup(
  store: Store,
  { destinations, trips }: Backup,
  onProgress?: ProgressListener,
): Promise<number> {
  const [liveDestinations, tombstones] = partitionDestinations(destinations);
  const liveCount = await restoreRecords(store, {
    destinations: liveDestinations,
    trips: [],
  });
  const tripCounts = await mapSlices(
    trips,
    batch => restoreRecords(store, { destinations: [], trips: batch }),
    onProgress,
  );
  const tombstoneCount = await restoreRecords(store, {
    destinations: tombstones,
    trips: [],
  });
  return liveCount + sum(tripCounts) + tombstoneCount;
}
