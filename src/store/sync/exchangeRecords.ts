import { isSyncError } from '../../domain/sync/syncError';
import { resetSyncProgress } from './accountActions';
import { pullChanges, pullPage } from './pullChanges';
import { pushChanges } from './pushChanges';
import { getSyncState, type SyncContext } from './syncContext';

/** Pushes before it pulls, so that a full upload does not return pulled records. */
async function pushAndPull(context: SyncContext): Promise<void> {
  // Only a cursor from before a push reveals that the store later lost it.
  if (getSyncState(context.store).cursor === null) {
    await pullPage(context);
  }
  try {
    await pushChanges(context);
  } catch (error) {
    if (isSyncError(error, 'quotaExceeded')) {
      await pullChanges(context);
    }
    throw error;
  }
  await pullChanges(context);
}

/** Resolves once the store has every local change and the phone every remote one. */
export async function exchangeRecords(context: SyncContext): Promise<void> {
  const { store } = context;
  const { skippedByAppVersion } = getSyncState(store);
  if (
    skippedByAppVersion !== null &&
    skippedByAppVersion !== store.services.appVersion
  ) {
    await store.transact(resetSyncProgress);
  }
  try {
    await pushAndPull(context);
  } catch (error) {
    if (!isSyncError(error, 'cursorExpired')) {
      throw error;
    }
    await store.transact(resetSyncProgress);
  }
  // The cursor expired, or storage recovery cleared it during the exchange.
  if (getSyncState(store).cursor === null) {
    await pushAndPull(context);
  }
}
