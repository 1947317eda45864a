import type { SyncPhase } from '../../domain/sync/syncPhase';
import type { Instant } from '../../domain/time/units';

export interface SyncStatus {
  phase: SyncPhase;
  /** The signed-in account, while the user is asked to approve an upload to it. */
  unapprovedAccountId: string | null;
  /** The end of this process's last complete exchange, even an empty one. */
  syncedAt: Instant | null;
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  phase: 'syncing',
  unapprovedAccountId: null,
  syncedAt: null,
};
