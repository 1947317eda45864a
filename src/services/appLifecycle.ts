import type { Unsubscribe } from './subscription';

export interface AppLifecycle {
  isForeground(): boolean;
  /** Fires when the result of `isForeground` may have changed. */
  subscribe(listener: () => void): Unsubscribe;
}
