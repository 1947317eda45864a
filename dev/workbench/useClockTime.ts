import { useEffect, useState } from 'react';
import { SECOND_MS } from '../../src/domain/time/units';
import type { Clock } from '../../src/services/clock';

/** The time and time settings of `clock`, updated every second. */
export function useClockTime(clock: Clock) {
  const [time, setTime] = useState(() => ({
    now: clock.now(),
    ...clock.getTimeSettings(),
  }));
  useEffect(() => {
    const updateTime = () =>
      setTime({ now: clock.now(), ...clock.getTimeSettings() });
    const intervalId = setInterval(updateTime, SECOND_MS);
    const unsubscribe = clock.subscribe(updateTime);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [clock]);
  return time;
}
