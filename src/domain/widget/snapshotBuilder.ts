import { isEqual } from 'es-toolkit/predicate/isEqual';
import { listCountedTrips } from '../advice/countedTrips';
import {
  getReminderId,
  listTripNotificationIds,
} from '../notifications/notificationIds';
import {
  findDefaultDigest,
  findDigest,
  type DestinationDigest,
} from '../records/digest';
import { MAX_TRIP_MINUTES } from '../records/trip';
import type { LocalDate } from '../time/calendar';
import type { TimeSettings } from '../time/format';
import { toLocalDateTime } from '../time/timeZone';
import { MINUTE_MS, type Instant } from '../time/units';
import { findActiveTrip } from '../trips/tripState';
import type { WidgetEntry, WidgetSnapshot, WidgetTrip } from './widgetSnapshot';
import {
  describeCommute,
  NO_DESTINATION_TEXT,
  OUTDATED_TEXT,
  type WidgetText,
} from './widgetText';
import { buildTimeline, type Timeline } from './widgetTimeline';

/** From here on, Arrive would be refused and Leave is no longer a repeat. */
const TRIP_TIMEOUT_MS = (MAX_TRIP_MINUTES + 1) * MINUTE_MS;
/** As `resumesAt`, it leaves the timeline where it is. */
const EPOCH: Instant = 0;

interface SnapshotInputs {
  digests: readonly DestinationDigest[];
  followsNextCommute: boolean;
  timeSettings: TimeSettings;
}

function createMessageEntry(text: WidgetText, startsAt: Instant): WidgetEntry {
  return {
    ...text,
    startsAt,
    destinationId: null,
    notificationIds: [],
    resumesAt: EPOCH,
  };
}

function listCommuteEntries(
  { intervals, endsAt }: Timeline,
  { digests, timeSettings }: SnapshotInputs,
): WidgetEntry[] {
  const countedTripCounts = new Map(
    digests.map(digest => [
      digest.destination.id,
      listCountedTrips(digest).length,
    ]),
  );
  return intervals.map(({ startsAt, commute, canStartCommute }) => {
    const destinationId = commute.destination.id;
    const reminderId = getReminderId(commute);
    const nextCommuteInterval = intervals.find(
      other =>
        other.startsAt > startsAt &&
        getReminderId(other.commute) !== reminderId,
    );
    return {
      ...describeCommute(
        commute,
        countedTripCounts.get(destinationId) ?? 0,
        toLocalDateTime(startsAt, timeSettings.timeZone).date,
        timeSettings,
      ),
      startsAt,
      destinationId,
      notificationIds: canStartCommute ? [reminderId] : [],
      resumesAt: canStartCommute
        ? (nextCommuteInterval?.startsAt ?? endsAt)
        : EPOCH,
    };
  });
}

function mergeEqualEntries(entries: WidgetEntry[]): WidgetEntry[] {
  return entries.filter(
    (entry, index) =>
      !isEqual(entry, { ...entries[index - 1], startsAt: entry.startsAt }),
  );
}

function findWidgetTrip(
  digests: readonly DestinationDigest[],
): WidgetTrip | null {
  const trip = findActiveTrip(digests);
  const digest = findDigest(digests, trip?.destinationId);
  if (!trip || !digest) {
    return null;
  }
  return {
    destinationId: trip.destinationId,
    title: digest.destination.name,
    departAt: trip.departAt,
    notificationIds: listTripNotificationIds(trip.id),
  };
}

/** Takes a date, not an instant, so that it is the same all day. */
export function buildWidgetSnapshot(
  inputs: SnapshotInputs,
  today: LocalDate,
): WidgetSnapshot {
  const defaultDigest = findDefaultDigest(inputs.digests);
  const digests = inputs.digests.filter(
    digest => inputs.followsNextCommute || digest === defaultDigest,
  );
  const timeline = buildTimeline(digests, today, inputs.timeSettings.timeZone);
  const [firstEntry, ...laterEntries] = timeline
    ? mergeEqualEntries([
        ...listCommuteEntries(timeline, { ...inputs, digests }),
        createMessageEntry(OUTDATED_TEXT, timeline.endsAt),
      ])
    : [];
  return {
    version: 1,
    entries: [
      firstEntry ?? createMessageEntry(NO_DESTINATION_TEXT, EPOCH),
      ...laterEntries,
    ],
    activeTrip: findWidgetTrip(inputs.digests),
    tripTimeoutMs: TRIP_TIMEOUT_MS,
  };
}
