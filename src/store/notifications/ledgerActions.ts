import { isEqual } from 'es-toolkit/predicate/isEqual';
import {
  advanceLedger,
  auditLedger,
  diffLedger,
  recordCallResults,
  recordScheduleIntents,
  resetEntry,
  type CallResult,
  type Ledger,
  type LedgerDiff,
  type PendingListing,
} from '../../domain/notifications/notificationLedger';
import type { Transaction } from '../transaction';
import { planNotifications } from './notificationPlan';

function putLedger(transaction: Transaction, ledger: Ledger): void {
  if (!isEqual(ledger, transaction.getLocal('notifications').ledger)) {
    transaction.patchLocal('notifications', { ledger });
  }
}

/** Returns the calls that the plan needs, and stores the intent to make them. */
export function prepareNotifierCalls(
  transaction: Transaction,
  listing: PendingListing | null,
): LedgerDiff {
  const { state, now } = transaction;
  const storedLedger = state.local.notifications.ledger;
  const ledger = advanceLedger(
    listing ? auditLedger(storedLedger, listing) : storedLedger,
    now,
  );
  const diff = diffLedger(ledger, planNotifications(state, now), {
    now,
    hasPermission: state.notificationStatus.permission === 'granted',
  });
  putLedger(
    transaction,
    recordScheduleIntents(ledger, diff.itemsToSchedule, now),
  );
  // The system holds unknown ids after recovery resets a corrupt ledger.
  const unknownIds = [...(listing?.ids ?? [])].filter(id => !(id in ledger));
  const scheduledIds = diff.itemsToSchedule.map(item => item.id);
  return {
    ...diff,
    idsToCancel: [
      ...diff.idsToCancel,
      ...unknownIds.filter(id => !scheduledIds.includes(id)),
    ],
  };
}

export function confirmNotifierCalls(
  transaction: Transaction,
  results: readonly CallResult[],
): void {
  const { ledger } = transaction.getLocal('notifications');
  putLedger(
    transaction,
    advanceLedger(recordCallResults(ledger, results), transaction.now),
  );
}

/** Lets a delivered notification be delivered once more. */
export function allowRedelivery(transaction: Transaction, id: string): void {
  const { ledger } = transaction.getLocal('notifications');
  const entry = ledger[id];
  if (entry) {
    putLedger(transaction, { ...ledger, [id]: resetEntry(entry) });
  }
}
