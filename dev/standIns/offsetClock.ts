import { tzOffset } from '@date-fns/tz/tzOffset';
import { createStore } from 'zustand/vanilla';
import type { Weekday } from '../../src/domain/time/calendar';
import type { TimeZone } from '../../src/domain/time/timeZone';
import type { Instant } from '../../src/domain/time/units';
import type { Clock } from '../../src/services/clock';

interface ClockState {
  offsetMs: number;
  /** Null follows the zone of the host. */
  timeZoneId: string | null;
  uses24HourClock: boolean;
  firstWeekday: Weekday;
}

export function createIanaTimeZone(id: string): TimeZone {
  return { id, getOffsetMinutes: instant => tzOffset(id, new Date(instant)) };
}

export function getHostTimeZoneId(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** `getBaseTime` plus an adjustable offset. A constant base freezes the clock. */
export function createOffsetClock(getBaseTime: () => Instant) {
  const state = createStore<ClockState>(() => ({
    offsetMs: 0,
    timeZoneId: null,
    uses24HourClock: true,
    firstWeekday: 1,
  }));
  const clock: Clock = {
    now: () => getBaseTime() + state.getState().offsetMs,
    getTimeSettings() {
      const { timeZoneId, uses24HourClock, firstWeekday } = state.getState();
      const timeZone = createIanaTimeZone(timeZoneId ?? getHostTimeZoneId());
      return { timeZone, uses24HourClock, firstWeekday };
    },
    subscribe: listener => state.subscribe(() => listener()),
  };
  return {
    ...clock,
    state,
    setTime: (instant: Instant) =>
      state.setState({ offsetMs: instant - getBaseTime() }),
  };
}

export type OffsetClock = ReturnType<typeof createOffsetClock>;
