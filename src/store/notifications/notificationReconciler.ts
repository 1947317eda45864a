import type {
  CallResult,
  PendingListing,
  PlanItem,
} from '../../domain/notifications/notificationLedger';
import type { AppState } from '../appState';
import type { Reconciler } from '../runtime/reconciler';
import type { Store } from '../store';
import { confirmNotifierCalls, prepareNotifierCalls } from './ledgerActions';
import {
  patchNotificationStatus,
  refreshNotificationStatus,
  requestReminderPermissions,
} from './notificationPermission';
import { selectPlanInputs } from './notificationPlan';

/** True when sync or a backup turned a reminder on, so that no screen has asked. */
function needsPermissionRequest(state: AppState): boolean {
  return (
    state.isForeground &&
    state.notificationStatus.permission === 'undetermined' &&
    state.local.settings.remindersOn &&
    state.digests.some(digest => digest.destination.reminderOn)
  );
}

export function createNotificationReconciler(store: Store): Reconciler {
  const { notifier, clock } = store.services;
  let isRefreshPending = false;
  let hasRequestedPermission = false;
  /** Kept across a failed run, so that the retry repeats no completed call. */
  let unstoredResults: CallResult[] = [];

  async function requestMissingPermission(): Promise<void> {
    if (!hasRequestedPermission && needsPermissionRequest(store.getState())) {
      hasRequestedPermission = true;
      await requestReminderPermissions(store);
    }
  }

  async function readPendingListing(): Promise<PendingListing> {
    const ids = new Set(await notifier.listPendingIds());
    return { ids, listedAt: clock.now() };
  }

  async function scheduleItem({
    id,
    fireAt,
    content,
  }: PlanItem): Promise<CallResult> {
    if ((await notifier.schedule(id, fireAt, content)) === 'scheduled') {
      return { id, outcome: 'scheduled', fireAt };
    }
    // A refused call leaves any earlier version pending, with its outdated time.
    await notifier.cancel(id);
    patchNotificationStatus(store, { permission: 'denied' });
    return { id, outcome: 'denied' };
  }

  async function storeCallResults(): Promise<void> {
    if (unstoredResults.length > 0) {
      await store.transact(transaction =>
        confirmNotifierCalls(transaction, unstoredResults),
      );
      unstoredResults = [];
    }
  }

  async function applyPlan(listing: PendingListing | null): Promise<void> {
    await storeCallResults();
    const { idsToCancel, itemsToSchedule } = await store.transact(transaction =>
      prepareNotifierCalls(transaction, listing),
    );
    // Canceling first keeps the pending count within the limit of iOS.
    for (const id of idsToCancel) {
      await notifier.cancel(id);
      unstoredResults.push({ id, outcome: 'canceled' });
    }
    for (const item of itemsToSchedule) {
      unstoredResults.push(await scheduleItem(item));
    }
    await storeCallResults();
  }

  return {
    name: 'notifications',
    selectInputs: selectPlanInputs,
    // The reads happen in `reconcile`, where no `schedule` can overlap them.
    async ingest() {
      isRefreshPending = true;
    },
    async reconcile() {
      if (!isRefreshPending) {
        return applyPlan(null);
      }
      isRefreshPending = false;
      try {
        await refreshNotificationStatus(store);
      } catch (error) {
        // Planning with an unread permission would cancel every reminder.
        isRefreshPending = true;
        throw error;
      }
      await requestMissingPermission();
      return applyPlan(await readPendingListing());
    },
  };
}
