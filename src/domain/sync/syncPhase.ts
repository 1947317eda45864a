/** The phases in which sync is paused until the user approves an upload. */
export type ApprovalPhase = 'otherAccount' | 'erasedByUser';

export type SyncPhase =
  | 'syncing'
  | 'synced'
  | 'offline'
  | 'signedOut'
  | 'quotaExceeded'
  | 'retrying'
  | ApprovalPhase;
