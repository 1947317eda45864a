import { sortOldestFirst, type CsvTrip } from '../../domain/csv/csvTrip';
import {
  planImport,
  type DestinationChoice,
  type ImportGroup,
} from '../../domain/csv/importPlan';
import {
  createDefaultFields,
  type Destination,
} from '../../domain/records/destination';
import {
  mapSlices,
  scaleProgress,
  type ProgressListener,
} from '../../domain/slices';
import { toLocalDateTime } from '../../domain/time/timeZone';
import type { Instant } from '../../domain/time/units';
import { addDestination } from '../actions/destinationActions';
import { requireDigest } from '../actions/lookups';
import { createOpenTrip } from '../actions/tripRecords';
import type { ImportEntry } from '../local/importsState';
import type { Store } from '../store';
import type { Transaction } from '../transaction';
import { putImportEntry } from './importHistory';
import { compareWithStoredTrips } from './importPreview';
import { listLiveDestinations } from './storedRecords';

export interface ImportRequest {
  fileName: string;
  trips: CsvTrip[];
  choice?: DestinationChoice;
}

interface AssignedTrip {
  row: CsvTrip;
  departAt: Instant;
  destinationId: string;
}

/** Unique among this phone's imports, also when the clock is behind. */
function createImportTimestamp(store: Store): Instant {
  const latestEntry = store.getState().local.imports.history.at(-1);
  return Math.max(
    store.services.clock.now(),
    (latestEntry?.importedAt ?? -Infinity) + 1,
  );
}

function addGroupDestination(
  transaction: Transaction,
  { name, targetArrival, weekdays }: ImportGroup,
): Destination {
  const today = toLocalDateTime(transaction.now, transaction.timeZone).date;
  const fields = createDefaultFields(today);
  return addDestination(transaction, {
    ...fields,
    name,
    targetArrival,
    weekdays,
  });
}

function putImportedTrip(
  transaction: Transaction,
  { row, departAt, destinationId }: AssignedTrip,
  importedAt: Instant,
): void {
  requireDigest(transaction, destinationId);
  transaction.putTrip({
    ...createOpenTrip(transaction, {
      destinationId,
      departAt,
      source: 'manual',
    }),
    status: 'closed',
    arriveAt: row.arriveAt,
    utcOffsetMin: row.utcOffsetMin,
    note: row.note,
    excluded: row.excluded,
    confirmed: true,
    importedAt,
    // Undo recognizes an unedited trip by this equality.
    updatedAt: importedAt,
  });
}

/**
 * Resolves with the number of trips added. Each transaction also updates the
 * history entry, so an interrupted import can be undone or repeated.
 */
export async function importTrips(
  store: Store,
  { fileName, trips, choice }: ImportRequest,
  onProgress?: ProgressListener,
): Promise<number> {
  // Sync can have added trips since the preview.
  const analysis = await compareWithStoredTrips(
    store,
    trips,
    scaleProgress(onProgress, 0, 0.15),
  );
  const plan = planImport(analysis, listLiveDestinations(store), choice);
  let entry: ImportEntry = {
    importedAt: createImportTimestamp(store),
    fileName,
    tripCount: 0,
    plannedTripCount: plan.tripCount,
    createdDestinations: [],
  };

  async function createDestination(group: ImportGroup): Promise<string> {
    const result = await store.transact(transaction => {
      const { id, updatedAt } = addGroupDestination(transaction, group);
      const updatedEntry = putImportEntry(transaction, {
        ...entry,
        createdDestinations: [...entry.createdDestinations, { id, updatedAt }],
      });
      return { id, updatedEntry };
    });
    entry = result.updatedEntry;
    return result.id;
  }

  async function writeBatch(batch: AssignedTrip[]): Promise<void> {
    entry = await store.transact(transaction => {
      for (const trip of batch) {
        putImportedTrip(transaction, trip, entry.importedAt);
      }
      const tripCount = entry.tripCount + batch.length;
      return putImportEntry(transaction, { ...entry, tripCount });
    });
  }

  const assignedTrips: AssignedTrip[] = [];
  for (const group of plan.groups) {
    const destinationId =
      group.destinationId ?? (await createDestination(group));
    for (const row of group.trips) {
      assignedTrips.push({ row, departAt: row.departAt, destinationId });
    }
  }
  // In time order, each batch touches few storage pages.
  await mapSlices(
    sortOldestFirst(assignedTrips),
    writeBatch,
    scaleProgress(onProgress, 0.15, 1),
  );
  return entry.tripCount;
}
