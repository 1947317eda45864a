import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 600;

/** Arrive becomes Leave within milliseconds, so a double tap would act twice. */
export function useDoubleTapLock() {
  const [isLocked, setIsLocked] = useState(false);
  useEffect(() => {
    if (!isLocked) {
      return;
    }
    const timeoutId = setTimeout(
      () => setIsLocked(false),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isLocked]);
  return { isLocked, lockTaps: () => setIsLocked(true) };
}
