import type { WidgetSnapshot } from '../domain/widget/widgetSnapshot';
import type { Unsubscribe } from './subscription';

export interface QueuedWidgetRequest {
  /** File name or storage key of the request. */
  key: string;
  /** JSON of a `WidgetRequest`. Untrusted until validated. */
  payload: string;
}

/** The storage shared with the home-screen widgets. */
export interface WidgetHost {
  publishSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  readRequests(): Promise<QueuedWidgetRequest[]>;
  removeRequests(keys: string[]): Promise<void>;
  /** Fires when a request is queued while the app is running. */
  subscribe(listener: () => void): Unsubscribe;
}
