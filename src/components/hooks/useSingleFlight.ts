import { useRef } from 'react';

/**
 * Returns a function that runs `task` unless an earlier one is still running.
 * It uses a ref, so a second tap within the same frame is ignored too.
 */
export function useSingleFlight() {
  const isRunning = useRef(false);
  return async function runExclusive(
    task: () => Promise<unknown>,
  ): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    try {
      await task();
    } finally {
      isRunning.current = false;
    }
  };
}
