import type { CsvTrip } from '../../domain/csv/csvTrip';
import type { DateOrder } from '../../domain/csv/dateCell';
import {
  analyzeImport,
  type DepartureIndex,
  type ImportAnalysis,
} from '../../domain/csv/importAnalysis';
import {
  readTripsCsv,
  type AmbiguousDates,
  type CsvContents,
} from '../../domain/csv/readTrips';
import type { Destination } from '../../domain/records/destination';
import {
  mapSlices,
  scaleProgress,
  type ProgressListener,
} from '../../domain/slices';
import { floorToMinute } from '../../domain/time/units';
import type { Store } from '../store';
import { listLiveDestinations, readVisibleTrips } from './storedRecords';

export interface ImportPreview extends CsvContents {
  analysis: ImportAnalysis;
  /** The destinations that existed when the file was read. */
  destinations: Destination[];
}

export async function compareWithStoredTrips(
  store: Store,
  trips: CsvTrip[],
  onProgress: ProgressListener,
): Promise<ImportAnalysis> {
  const storedTrips = await readVisibleTrips(
    store,
    scaleProgress(onProgress, 0, 0.7),
  );
  const index: DepartureIndex = new Map();
  await mapSlices(storedTrips, slice => {
    for (const { departAt, destinationId } of slice) {
      const minute = floorToMinute(departAt);
      index.set(minute, [...(index.get(minute) ?? []), destinationId]);
    }
  });
  return analyzeImport(trips, index, scaleProgress(onProgress, 0.7, 1));
}

/** Writes nothing. Rejects with `InvalidFileError`. */
export async function previewImport(
  store: Store,
  text: string,
  dateOrder: DateOrder | null,
  onProgress?: ProgressListener,
): Promise<ImportPreview | AmbiguousDates> {
  const { timeZone } = store.getState().timeSettings;
  const contents = await readTripsCsv(
    text,
    { dateOrder, timeZone, now: store.services.clock.now() },
    scaleProgress(onProgress, 0, 0.7),
  );
  if (contents.status !== 'read') {
    return contents;
  }
  const analysis = await compareWithStoredTrips(
    store,
    contents.trips,
    scaleProgress(onProgress, 0.7, 1),
  );
  return { ...contents, analysis, destinations: listLiveDestinations(store) };
}
