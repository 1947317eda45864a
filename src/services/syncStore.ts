import type { SyncRecord } from '../domain/sync/syncRecord';
import type { Unsubscribe } from './subscription';

export type SyncStoreStatus =
  | { state: 'synced'; accountId: string }
  | { state: 'offline' }
  | { state: 'signedOut' };

export interface SyncPage {
  /** At most 400. May be empty although `hasMore` is true. */
  records: SyncRecord[];
  /** Opaque position in the change log of the store. */
  cursor: string;
  hasMore: boolean;
}

/**
 * The storage of the user's platform account. Expected failures reject with a
 * `SyncError`. No request reads or writes an account other than `accountId`.
 */
export interface SyncStore {
  status(): Promise<SyncStoreStatus>;
  /**
   * Stores each record that is newer than the stored version, so a repeat is
   * harmless. Requires an earlier `pull`. A rejection may leave some stored.
   */
  push(records: SyncRecord[], accountId: string): Promise<void>;
  /** A null `since` starts from the beginning and creates a missing store. */
  pull(since: string | null, accountId: string): Promise<SyncPage>;
  /** Fires when reachability, the account or the records may have changed. */
  subscribe(listener: () => void): Unsubscribe;
}
