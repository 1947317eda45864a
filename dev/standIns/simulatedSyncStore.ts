import type { StoreApi } from 'zustand/vanilla';
import { SyncError } from '../../src/domain/sync/syncError';
import type { SyncRecord } from '../../src/domain/sync/syncRecord';
import type { Unsubscribe } from '../../src/services/subscription';
import type {
  SyncPage,
  SyncStore,
  SyncStoreStatus,
} from '../../src/services/syncStore';
import type { Conditions } from './conditions';

/** The account storage that several phones share. */
export interface Cloud {
  saveRecords(records: SyncRecord[], accountId: string): void | Promise<void>;
  readPage(
    since: string | null,
    accountId: string,
  ): SyncPage | Promise<SyncPage>;
  subscribe(listener: () => void): Unsubscribe;
}

/** One phone's connection to `cloud`. */
export function createSimulatedSyncStore(
  cloud: Cloud,
  conditions: StoreApi<Conditions>,
): SyncStore {
  function getStatus(): SyncStoreStatus {
    const { accountId, isOffline } = conditions.getState();
    if (accountId === null) {
      return { state: 'signedOut' };
    }
    return isOffline ? { state: 'offline' } : { state: 'synced', accountId };
  }

  function assertConnected(accountId: string): void {
    const status = getStatus();
    if (status.state !== 'synced') {
      throw new SyncError(status.state);
    }
    if (status.accountId !== accountId) {
      throw new SyncError('accountChanged');
    }
  }

  return {
    status: async () => getStatus(),
    async push(records, accountId) {
      assertConnected(accountId);
      await cloud.saveRecords(records, accountId);
    },
    async pull(since, accountId) {
      assertConnected(accountId);
      return cloud.readPage(since, accountId);
    },
    subscribe(listener) {
      const subscriptions = [
        cloud.subscribe(() => listener()),
        conditions.subscribe(() => listener()),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
