export type SyncStatus = { state: 'idle' };

export const INITIAL_SYNC_STATUS: SyncStatus = { state: 'idle' };
