import type { Transaction } from '../transaction';
import { listStoredDestinations } from './mergeRecords';

async function hasRecords(transaction: Transaction): Promise<boolean> {
  return (
    listStoredDestinations(transaction.state).length > 0 ||
    (await transaction.listPageIds()).length > 0
  );
}

/** Makes the next exchange pull and upload every record. */
export async function resetSyncProgress(
  transaction: Transaction,
): Promise<void> {
  transaction.patchLocal('sync', {
    cursor: null,
    needsFullUpload: await hasRecords(transaction),
    skippedByAppVersion: null,
  });
}

/** Allows this phone's records to be uploaded to `accountId`, and to no other. */
export async function approveAccount(
  transaction: Transaction,
  accountId: string,
): Promise<void> {
  transaction.patchLocal('sync', { accountId, isErasedByUser: false });
  transaction.patchLocal('settings', { approvedAccountId: accountId });
  await resetSyncProgress(transaction);
}

/** The user is not asked about the first account, or with nothing to upload. */
export async function approveAccountIfImplied(
  transaction: Transaction,
  accountId: string,
): Promise<void> {
  if (transaction.getLocal('sync').accountId === accountId) {
    return;
  }
  // Recovery can reset either slice.
  const approvedAccountId =
    transaction.getLocal('settings').approvedAccountId ??
    transaction.getLocal('sync').accountId;
  if (
    approvedAccountId === null ||
    approvedAccountId === accountId ||
    !(await hasRecords(transaction))
  ) {
    await approveAccount(transaction, accountId);
  }
}
