import { MINUTE_MS, SECOND_MS } from '../../domain/time/units';

const INITIAL_BACKOFF_MS = 5 * SECOND_MS;
const MAX_BACKOFF_MS = 5 * MINUTE_MS;

export interface RetryTimer {
  /** True until the delay that the store required has elapsed. */
  isThrottled(): boolean;
  /** A null `retryAfterMs` selects exponential backoff. */
  scheduleRetry(retryAfterMs: number | null): void;
  /** Also resets the backoff. */
  cancelRetry(): void;
}

export function createRetryTimer(onRetry: () => void): RetryTimer {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let backoffMs = INITIAL_BACKOFF_MS;
  let isThrottled = false;

  function clearTimer(): void {
    if (timeoutId !== undefined) {
      clearTimeout(timeoutId);
    }
    isThrottled = false;
  }

  return {
    isThrottled: () => isThrottled,
    scheduleRetry(retryAfterMs) {
      clearTimer();
      isThrottled = retryAfterMs !== null;
      timeoutId = setTimeout(() => {
        isThrottled = false;
        onRetry();
      }, retryAfterMs ?? backoffMs);
      backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
    },
    cancelRetry() {
      clearTimer();
      backoffMs = INITIAL_BACKOFF_MS;
    },
  };
}
