import { useLayoutEffect } from 'react';
import { useOverlays } from './overlayState';

/**
 * Blocks taps briefly when the caller mounts and unmounts, so that the second
 * tap of a double tap cannot press a control that has just appeared under it.
 */
export function useTapThroughGuard(): void {
  const { blockTaps } = useOverlays();
  useLayoutEffect(() => {
    blockTaps();
    return blockTaps;
  }, [blockTaps]);
}
