import type { Instant } from '../time/units';
import type { WidgetRequest } from './widgetRequest';
import type { WidgetEntry, WidgetSnapshot, WidgetTrip } from './widgetSnapshot';

export type WidgetDisplay =
  | { mode: 'idle'; entry: WidgetEntry }
  | { mode: 'travelling'; trip: WidgetTrip };

function findEntry(snapshot: WidgetSnapshot, instant: Instant): WidgetEntry {
  const started = snapshot.entries.filter(entry => entry.startsAt <= instant);
  return started[started.length - 1] ?? snapshot.entries[0];
}

/**
 * Overlays unapplied taps on `snapshot` so that the button toggles immediately.
 * The iOS extension cannot run JavaScript and mirrors this function in Swift.
 */
export function resolveWidgetDisplay(
  snapshot: WidgetSnapshot,
  queuedRequests: readonly WidgetRequest[],
  now: Instant,
): WidgetDisplay {
  let trip = snapshot.activeTrip;
  let timelineInstant = now;
  const orderedRequests = [...queuedRequests].sort(
    (left, right) => left.requestedAt - right.requestedAt,
  );
  let resumesAt = -Infinity;
  for (const request of orderedRequests) {
    if (request.kind === 'arrive') {
      trip = null;
      continue;
    }
    const entry = findEntry(snapshot, Math.max(request.requestedAt, resumesAt));
    resumesAt = entry.resumesAt;
    timelineInstant = Math.max(timelineInstant, resumesAt);
    trip = {
      destinationId: request.destinationId,
      title: entry.title,
      departAt: request.requestedAt,
      notificationIds: [],
    };
  }
  if (trip && now < trip.departAt + snapshot.tripTimeoutMs) {
    return { mode: 'travelling', trip };
  }
  return { mode: 'idle', entry: findEntry(snapshot, timelineInstant) };
}
