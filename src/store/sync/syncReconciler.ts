import { SyncError } from '../../domain/sync/syncError';
import type { Reconciler } from '../runtime/reconciler';
import type { Store } from '../store';
import { createRetryTimer, type RetryTimer } from './retryTimer';
import { runSync } from './runSync';

/** Syncs after a local change, a refresh, a store event and a retry delay. */
export function createSyncReconciler(store: Store): Reconciler {
  const { syncStore } = store.services;
  /** Null once the runtime has stopped, so that a last run starts no timer. */
  let retryTimer: RetryTimer | null = null;

  return {
    name: 'sync',
    selectInputs: ({ local: { sync } }) => [
      sync.accountId,
      sync.isErasedByUser,
      sync.needsFullUpload,
      sync.outboxEnd,
    ],
    async reconcile() {
      if (!syncStore || retryTimer?.isThrottled()) {
        return;
      }
      try {
        await runSync(store, syncStore);
        retryTimer?.cancelRetry();
      } catch (error) {
        const isExpected = error instanceof SyncError;
        retryTimer?.scheduleRetry(isExpected ? error.retryAfterMs : null);
        if (!isExpected) {
          throw error;
        }
      }
    },
    subscribe({ requestReconcile }) {
      retryTimer = createRetryTimer(requestReconcile);
      const unsubscribe = syncStore?.subscribe(requestReconcile);
      return () => {
        unsubscribe?.();
        retryTimer?.cancelRetry();
        retryTimer = null;
      };
    },
  };
}
