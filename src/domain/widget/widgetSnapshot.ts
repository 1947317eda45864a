import type { Instant } from '../time/units';

/** Preformatted widget content for one interval in which no trip is open. */
export interface WidgetEntry {
  /** The entry applies until the `startsAt` of the next one. */
  startsAt: Instant;
  /** `outdated` ends the timeline and asks the user to open the app. */
  kind: 'suggestion' | 'noSuggestion' | 'noDestination' | 'outdated';
  /** Target of the Leave button. Null hides the button. */
  destinationId: string | null;
  /** The destination name, or the app name without a destination. */
  title: string;
  /** Small line above the headline: "Leave tomorrow at". May be empty. */
  caption: string;
  /** A clock time for `suggestion`; a short sentence for the other kinds. */
  headline: string;
  /** Extra lines for the medium size: "Arrive by 09:00", "From your 3 trips". */
  details: string[];
  /** Notifications to cancel when Leave is tapped during this entry. */
  notificationIds: string[];
  /** A trip that departs during this entry advances the timeline to here. */
  resumesAt: Instant;
}

export interface WidgetTrip {
  destinationId: string;
  title: string;
  departAt: Instant;
  /** Notifications to cancel when Arrive is tapped. */
  notificationIds: string[];
}

/** Everything a widget needs to render while the app is not running. */
export interface WidgetSnapshot {
  version: 1;
  /** Ascending by `startsAt`. The first also covers all earlier instants. */
  entries: [WidgetEntry, ...WidgetEntry[]];
  activeTrip: WidgetTrip | null;
  /** Time after departure at which the button reverts to Leave. */
  tripTimeoutMs: number;
}
