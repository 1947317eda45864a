import { SyncError } from '../../../src/domain/sync/syncError';

/**
 * Loses requests and replies, and repeats old ones. `onTransit` runs while a
 * request or its reply is on the network.
 */
export function createUnreliableSyncStore(
  syncStore,
  { shouldInjectFault, pickElement, onTransit },
) {
  const pushedBatches = [];
  const pulledBatches = [];

  async function transmitMessage() {
    await onTransit();
    if (shouldInjectFault(0.04)) {
      throw new SyncError('offline');
    }
  }

  async function sendRequest(request) {
    await transmitMessage();
    const reply = await request();
    await transmitMessage();
    return reply;
  }

  return {
    ...syncStore,
    push: (records, accountId) =>
      sendRequest(async () => {
        pushedBatches.push(records);
        await syncStore.push(records, accountId);
        if (shouldInjectFault(0.2)) {
          await syncStore.push(pickElement(pushedBatches), accountId);
        }
      }),
    pull: (since, accountId) =>
      sendRequest(async () => {
        const page = await syncStore.pull(since, accountId);
        pulledBatches.push(page.records);
        const repeatedRecords = shouldInjectFault(0.2)
          ? pickElement(pulledBatches)
          : [];
        return { ...page, records: [...page.records, ...repeatedRecords] };
      }),
  };
}
