import { sumBy } from 'es-toolkit/math/sumBy';
import { serializeBackup, type Backup } from '../../domain/backup/backupFile';
import {
  mapSlices,
  scaleProgress,
  type ProgressListener,
} from '../../domain/slices';
import type { OutgoingFile } from '../../services/fileExchange';
import type { Store } from '../store';
import { listStoredDestinations, mergeRecords } from '../sync/mergeRecords';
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

/**
 * Merges by the sync rule, so an interrupted restore can be repeated. Resolves
 * with the number of records that changed.
 */
export async function restoreBackup(
  store: Store,
  { destinations, trips }: Backup,
  onProgress?: ProgressListener,
): Promise<number> {
  const { destinationCount } = await store.transact(transaction =>
    mergeRecords(transaction, { destinations, trips: [] }),
  );
  const results = await mapSlices(
    trips,
    batch =>
      store.transact(transaction =>
        mergeRecords(transaction, { destinations: [], trips: batch }),
      ),
    onProgress,
  );
  return destinationCount + sumBy(results, result => result.tripCount);
}
