import type { Transaction } from '../transaction';

const MAX_ENTRY_COUNT = 20;

/** Adds a user-facing `message` to the sync status area of Settings. */
export function logActivity(transaction: Transaction, message: string): void {
  const entries = [
    { at: transaction.now, message },
    ...transaction.getLocal('activity').entries,
  ];
  transaction.patchLocal('activity', {
    entries: entries.slice(0, MAX_ENTRY_COUNT),
  });
}
