export type SyncErrorReason =
  | 'offline'
  | 'signedOut'
  | 'quotaExceeded'
  /** The store is throttling requests or is temporarily unavailable. */
  | 'busy'
  /** The signed-in account is not the one that the request named. */
  | 'accountChanged'
  /** The cursor is too old, or the store has lost its records. */
  | 'cursorExpired'
  /** The user deleted the app's data from the account. */
  | 'erasedByUser';

/** An expected failure of the sync store: a status rather than a defect. */
export class SyncError extends Error {
  readonly reason: SyncErrorReason;
  /** The delay that the store requires before the next request. */
  readonly retryAfterMs: number | null;

  constructor(reason: SyncErrorReason, retryAfterMs: number | null = null) {
    super(
      `Sync request failed: reason=${reason}, retryAfterMs=${retryAfterMs}`,
    );
    this.reason = reason;
    this.retryAfterMs = retryAfterMs;
  }
}

export function isSyncError(error: unknown, reason: SyncErrorReason): boolean {
  return error instanceof SyncError && error.reason === reason;
}
