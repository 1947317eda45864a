import type { TimeSettings } from '../domain/time/format';
import type { Instant } from '../domain/time/units';
import type { Unsubscribe } from './subscription';

export interface Clock {
  now(): Instant;
  getTimeSettings(): TimeSettings;
  /** Fires when the time is set or the time settings change. */
  subscribe(listener: () => void): Unsubscribe;
}
