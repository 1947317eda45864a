import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { SECOND_MS, type Instant } from '../../../domain/time/units';
import { useAppState, useStore } from '../../../store/storeContext';
import { ElapsedTimerView } from './ElapsedTimer.view';

/** Owns the per-second state, so that a tick renders nothing else. */
export function ElapsedTimer({ departAt }: { departAt: Instant }) {
  const { clock } = useStore().services;
  const isForeground = useAppState(state => state.isForeground);
  const currentMinute = useAppState(state => state.currentMinute);
  const isVisible = useIsFocused() && isForeground;
  const [now, setNow] = useState(() => clock.now());

  // `currentMinute` restarts the effect, so a clock change shows immediately.
  useEffect(() => {
    if (!isVisible) {
      return;
    }
    setNow(clock.now());
    const intervalId = setInterval(() => setNow(clock.now()), SECOND_MS);
    return () => clearInterval(intervalId);
  }, [clock, isVisible, currentMinute]);

  return (
    <ElapsedTimerView
      elapsedSeconds={Math.max(0, Math.floor((now - departAt) / SECOND_MS))}
    />
  );
}
