import type { SyncStore } from '../../services/syncStore';
import type { SyncState } from '../local/syncState';
import type { Store } from '../store';

/** What an exchange with one approved account needs. */
export interface SyncContext {
  store: Store;
  syncStore: SyncStore;
  accountId: string;
}

export function getSyncState(store: Store): SyncState {
  return store.getState().local.sync;
}
