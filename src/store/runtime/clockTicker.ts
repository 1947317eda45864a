import { floorToMinute, SECOND_MS } from '../../domain/time/units';
import type { Store } from '../store';

export function updateCurrentMinute(store: Store): void {
  const currentMinute = floorToMinute(store.services.clock.now());
  if (currentMinute !== store.getState().currentMinute) {
    store.setState({ currentMinute });
  }
}

export function updateTimeSettings(store: Store): void {
  const previous = store.getState().timeSettings;
  const timeSettings = store.services.clock.getTimeSettings();
  if (
    timeSettings.timeZone.id !== previous.timeZone.id ||
    timeSettings.uses24HourClock !== previous.uses24HourClock ||
    timeSettings.firstWeekday !== previous.firstWeekday
  ) {
    store.setState({ timeSettings });
  }
}

/** Keeps `currentMinute` within one second of the clock while enabled. */
export function createClockTicker(store: Store) {
  let intervalId: ReturnType<typeof setInterval> | undefined;
  return {
    setEnabled(isEnabled: boolean): void {
      if (intervalId !== undefined) {
        clearInterval(intervalId);
      }
      intervalId = isEnabled
        ? setInterval(() => updateCurrentMinute(store), SECOND_MS)
        : undefined;
    },
  };
}
