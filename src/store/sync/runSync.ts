import { isSyncError, SyncError } from '../../domain/sync/syncError';
import type { SyncPhase } from '../../domain/sync/syncPhase';
import type { SyncStore } from '../../services/syncStore';
import { hasPendingUploads } from '../local/syncState';
import type { Store } from '../store';
import { approveAccountIfImplied } from './accountActions';
import { exchangeRecords } from './exchangeRecords';
import { getSyncState, type SyncContext } from './syncContext';
import type { SyncStatus } from './syncStatus';

function publishStatus(
  store: Store,
  phase: SyncPhase,
  details: Partial<SyncStatus> = {},
): void {
  store.setState(({ syncStatus }) => ({
    syncStatus: { ...syncStatus, phase, unapprovedAccountId: null, ...details },
  }));
}

function getFailurePhase(error: unknown): SyncPhase {
  const reason = error instanceof SyncError ? error.reason : null;
  return reason === 'offline' ||
    reason === 'signedOut' ||
    reason === 'quotaExceeded'
    ? reason
    : 'retrying';
}

async function syncApprovedAccount(context: SyncContext): Promise<void> {
  const { store } = context;
  const previous = getSyncState(store);
  if (previous.cursor === null || hasPendingUploads(previous)) {
    publishStatus(store, 'syncing');
  }
  await exchangeRecords(context);
  const syncedAt = store.services.clock.now();
  if (getSyncState(store) !== previous) {
    await store.transact(transaction =>
      transaction.patchLocal('sync', { lastSyncAt: syncedAt }),
    );
  }
  publishStatus(store, 'synced', { syncedAt });
}

/** Nothing is pulled from an unapproved account either, or two would be mixed. */
async function syncAccount(context: SyncContext): Promise<void> {
  const { store, accountId } = context;
  await store.transact(transaction =>
    approveAccountIfImplied(transaction, accountId),
  );
  if (getSyncState(store).accountId !== accountId) {
    publishStatus(store, 'otherAccount', { unapprovedAccountId: accountId });
    return;
  }
  if (getSyncState(store).isErasedByUser) {
    publishStatus(store, 'erasedByUser', { unapprovedAccountId: accountId });
    return;
  }
  try {
    await syncApprovedAccount(context);
  } catch (error) {
    if (!isSyncError(error, 'erasedByUser')) {
      throw error;
    }
    // This change starts another run, which asks for approval.
    await store.transact(transaction =>
      transaction.patchLocal('sync', { isErasedByUser: true }),
    );
  }
}

/** Publishes the outcome as `syncStatus`. Rejects when a retry is needed. */
export async function runSync(
  store: Store,
  syncStore: SyncStore,
): Promise<void> {
  try {
    const status = await syncStore.status();
    if (status.state !== 'synced') {
      throw new SyncError(status.state);
    }
    await syncAccount({ store, syncStore, accountId: status.accountId });
  } catch (error) {
    publishStatus(store, getFailurePhase(error));
    throw error;
  }
}
