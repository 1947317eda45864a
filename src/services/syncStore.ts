import type { SyncRecord } from '../domain/sync/syncRecord';
import type { Unsubscribe } from './subscription';

export type SyncStoreStatus =
  | { state: 'synced'; accountId: string }
  | { state: 'offline' }
  | { state: 'signedOut' };

export interface SyncPage {
  records: SyncRecord[];
  /** Opaque position in the change log of the store. */
  cursor: string;
  hasMore: boolean;
}

/** The storage of the user's platform account. */
export interface SyncStore {
  status(): Promise<SyncStoreStatus>;
  push(records: SyncRecord[]): Promise<void>;
  /** A null `since` starts from the beginning. */
  pull(since: string | null): Promise<SyncPage>;
  /** Fires when reachability, the account or the remote records change. */
  subscribe(listener: () => void): Unsubscribe;
}
