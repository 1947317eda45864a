import { formatCount } from '../../domain/formatCount';
import { SyncError } from '../../domain/sync/syncError';
import { decodeRecords } from '../../domain/sync/syncRecord';
import type { SyncPage } from '../../services/syncStore';
import { logActivity } from '../actions/activityLog';
import type { Transaction } from '../transaction';
import { mergeRecords } from './mergeRecords';
import { getSyncState, type SyncContext } from './syncContext';

function logSkippedRecords(
  transaction: Transaction,
  skippedCount: number,
  appVersion: string,
): void {
  const records = formatCount(skippedCount, 'synced record');
  logActivity(
    transaction,
    `Skipped ${records} that this version of Leeway cannot read.`,
  );
  transaction.patchLocal('sync', { skippedByAppVersion: appVersion });
}

function advanceCursor(
  transaction: Transaction,
  since: string | null,
  { cursor, hasMore }: SyncPage,
): void {
  const sync = transaction.getLocal('sync');
  // Recovery clears the cursor to pull lost records again, and that must stand.
  if (sync.cursor !== since) {
    return;
  }
  if (cursor !== since || hasMore !== sync.isPullIncomplete) {
    transaction.patchLocal('sync', { cursor, isPullIncomplete: hasMore });
  }
  if (since === null) {
    transaction.patchLocal('sync', { lastUploadedPageId: null });
  }
}

/** Commits one page together with its cursor. */
export async function pullPage({
  store,
  syncStore,
  accountId,
}: SyncContext): Promise<void> {
  const since = getSyncState(store).cursor;
  const page = await syncStore.pull(since, accountId);
  const records = decodeRecords(page.records);
  const skippedCount =
    page.records.length - records.destinations.length - records.trips.length;
  await store.transact(async transaction => {
    if (transaction.getLocal('sync').accountId !== accountId) {
      throw new SyncError('accountChanged');
    }
    await mergeRecords(transaction, records, { skipOutbox: true });
    if (skippedCount > 0) {
      logSkippedRecords(transaction, skippedCount, store.services.appVersion);
    }
    advanceCursor(transaction, since, page);
  });
}

export async function pullChanges(context: SyncContext): Promise<void> {
  do {
    await pullPage(context);
  } while (getSyncState(context.store).isPullIncomplete);
}
