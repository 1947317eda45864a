import { useMemo } from 'react';
import { useAppState } from '../../../store/storeContext';
import { createTimeContext, type TimeContext } from '../model/timeContext';

export function useTimeContext(): TimeContext {
  const currentMinute = useAppState(state => state.currentMinute);
  const timeSettings = useAppState(state => state.timeSettings);
  return useMemo(
    () => createTimeContext(currentMinute, timeSettings),
    [currentMinute, timeSettings],
  );
}
