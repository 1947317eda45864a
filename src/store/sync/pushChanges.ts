import { chunk } from 'es-toolkit/array/chunk';
import type { Destination } from '../../domain/records/destination';
import {
  encodeDestination,
  encodeTrip,
  type SyncRecord,
} from '../../domain/sync/syncRecord';
import type { SyncState } from '../local/syncState';
import type { Transaction } from '../transaction';
import { listStoredDestinations, partitionDestinations } from './mergeRecords';
import { getSyncState, type SyncContext } from './syncContext';

/** The approximate number of records in one transaction and one push. */
const BATCH_SIZE = 400;
/** A page holds about three days of trips. */
const PAGES_PER_READ = 16;

interface OutboxBatch {
  destinations: Destination[];
  tripIds: Set<string>;
  endSequence: number;
}

async function pushRecords(
  { syncStore, accountId }: SyncContext,
  records: SyncRecord[],
): Promise<void> {
  if (records.length > 0) {
    await syncStore.push(records, accountId);
  }
}

/**
 * Reads whole entries until they name `BATCH_SIZE` records, or every entry once
 * one names a deleted destination, whose tombstone must follow the trips.
 */
async function readOutboxBatch(transaction: Transaction): Promise<OutboxBatch> {
  const { outboxStart, outboxEnd } = transaction.getLocal('sync');
  const destinationIds = new Set<string>();
  const tripIds = new Set<string>();
  let sequence = outboxStart;
  let idCount = 0;
  const hasTombstone = () =>
    transaction.state.deletedDigests.some(({ destination }) =>
      destinationIds.has(destination.id),
    );
  while (sequence < outboxEnd && (idCount < BATCH_SIZE || hasTombstone())) {
    for (const entry of await transaction.readOutboxEntries([sequence])) {
      entry.destinationIds.forEach(id => destinationIds.add(id));
      entry.tripIds.forEach(id => tripIds.add(id));
      idCount += entry.destinationIds.length + entry.tripIds.length;
    }
    sequence += 1;
  }
  const destinations = listStoredDestinations(transaction.state).filter(
    ({ id }) => destinationIds.has(id),
  );
  return { destinations, tripIds, endSequence: sequence };
}

/** An edit made during the push is in a later entry, so it is not truncated. */
async function pushOutboxBatch(context: SyncContext): Promise<void> {
  const { store } = context;
  const batch = await store.transact(readOutboxBatch);
  const [liveDestinations, tombstones] = partitionDestinations(
    batch.destinations,
  );
  await pushRecords(context, liveDestinations.map(encodeDestination));
  for (const tripIds of chunk([...batch.tripIds], BATCH_SIZE)) {
    const trips = await store.transact(transaction =>
      transaction.readTrips(tripIds),
    );
    await pushRecords(context, [...trips.values()].map(encodeTrip));
  }
  await pushRecords(context, tombstones.map(encodeDestination));
  await store.transact(transaction => {
    // Recovery resets a corrupt sync state, and its sequence numbers with it.
    const { outboxEnd } = transaction.getLocal('sync');
    transaction.truncateOutbox(Math.min(batch.endSequence, outboxEnd));
  });
}

async function pushOutbox(context: SyncContext): Promise<void> {
  const { store } = context;
  while (getSyncState(store).outboxStart < getSyncState(store).outboxEnd) {
    await pushOutboxBatch(context);
  }
}

/** A null cursor means that recovery restarted the upload in the meantime. */
function saveUploadProgress(
  { store }: SyncContext,
  progress: Partial<SyncState>,
): Promise<void> {
  return store.transact(transaction => {
    if (transaction.getLocal('sync').cursor !== null) {
      transaction.patchLocal('sync', progress);
    }
  });
}

/** Resumes after `lastUploadedPageId`. Later changes are in the outbox. */
async function pushAllRecords(context: SyncContext): Promise<void> {
  const { store } = context;
  const { lastUploadedPageId } = getSyncState(store);
  const pageIds = await store.transact(transaction =>
    transaction.listPageIds(),
  );
  const remainingPageIds = pageIds.filter(
    pageId => lastUploadedPageId === null || pageId > lastUploadedPageId,
  );
  const [liveDestinations, tombstones] = partitionDestinations(
    listStoredDestinations(store.getState()),
  );
  let batch = liveDestinations.map(encodeDestination);
  for (const pageIdGroup of chunk(remainingPageIds, PAGES_PER_READ)) {
    const trips = await store.transact(transaction =>
      transaction.readPages(pageIdGroup),
    );
    batch = [...batch, ...trips.map(encodeTrip)];
    if (batch.length >= BATCH_SIZE) {
      await pushRecords(context, batch);
      await saveUploadProgress(context, {
        lastUploadedPageId: pageIdGroup.at(-1),
      });
      batch = [];
    }
  }
  await pushRecords(context, batch);
  // The outbox holds the changes to pages that an earlier attempt uploaded.
  await pushOutbox(context);
  await pushRecords(context, tombstones.map(encodeDestination));
  await saveUploadProgress(context, { needsFullUpload: false });
}

export async function pushChanges(context: SyncContext): Promise<void> {
  if (getSyncState(context.store).needsFullUpload) {
    await pushAllRecords(context);
  }
  await pushOutbox(context);
}
