import { sortOldestFirst } from '../../domain/csv/csvTrip';
import { writeTripsCsv } from '../../domain/csv/writeTrips';
import { isClosedTrip } from '../../domain/records/trip';
import { scaleProgress, type ProgressListener } from '../../domain/slices';
import type { OutgoingFile } from '../../services/fileExchange';
import type { Store } from '../store';
import { createFileName } from './fileName';
import { listLiveDestinations, readVisibleTrips } from './storedRecords';

/** Every closed trip, oldest first. */
export async function exportCsv(
  store: Store,
  onProgress?: ProgressListener,
): Promise<OutgoingFile> {
  const trips = await readVisibleTrips(
    store,
    scaleProgress(onProgress, 0, 0.6),
  );
  const text = await writeTripsCsv(
    sortOldestFirst(trips.filter(isClosedTrip)),
    listLiveDestinations(store),
    scaleProgress(onProgress, 0.6, 1),
  );
  const name = createFileName(store, 'trips', 'csv');
  return { name, mimeType: 'text/csv', text };
}
