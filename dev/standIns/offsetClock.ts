import { tzOffset } from '@date-fns/tz/tzOffset';
import { memoize } from 'es-toolkit/function/memoize';
import QuickLRU from 'quick-lru';
import { createStore } from 'zustand/vanilla';
import { getOrCompute } from '../../src/domain/getOrCompute';
import type { Weekday } from '../../src/domain/time/calendar';
import type { TimeZone } from '../../src/domain/time/timeZone';
import { MINUTE_MS, type Instant } from '../../src/domain/time/units';
import type { Clock } from '../../src/services/clock';

interface ClockState {
  offsetMs: number;
  /** Null follows the zone of the host. */
  timeZoneId: string | null;
  uses24HourClock: boolean;
  firstWeekday: Weekday;
}

/** Offsets change on quarter hours, and `Intl` is slow enough to cache them. */
const OFFSET_INTERVAL_MS = 15 * MINUTE_MS;

export const createIanaTimeZone = memoize((id: string): TimeZone => {
  const offsets = new QuickLRU<number, number>({ maxSize: 4096 });
  return {
    id,
    getOffsetMinutes: instant =>
      getOrCompute(offsets, Math.floor(instant / OFFSET_INTERVAL_MS), () =>
        tzOffset(id, new Date(instant)),
      ),
  };
});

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
