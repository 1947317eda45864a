import { median } from 'es-toolkit/math/median';
import { getEstimate } from '../advice/estimate';
import { findDigest, type DestinationDigest } from '../records/digest';
import { getDurationMinutes, MAX_TRIP_MINUTES } from '../records/trip';
import {
  formatClockTime,
  formatDuration,
  type TimeSettings,
} from '../time/format';
import { floorToMinute, MINUTE_MS, type Instant } from '../time/units';
import { getOutlierThresholdMinutes } from '../trips/outliers';
import { findActiveTrip, isForgottenTrip } from '../trips/tripState';
import { getTripInProgressId, getTripOverdueId } from './notificationIds';
import type { PlannedNotification } from './plannedNotification';

function getUsualMinutes(digest: DestinationDigest): number | undefined {
  const estimate = getEstimate(digest);
  return estimate?.source === 'trips'
    ? median(estimate.trips.map(getDurationMinutes))
    : estimate?.minutes;
}

/** A silent Arrive button for the active trip, and one alert if it is overdue. */
export function planTripNotifications(
  digests: readonly DestinationDigest[],
  timeSettings: TimeSettings,
  now: Instant,
): PlannedNotification[] {
  const trip = findActiveTrip(digests);
  const digest = findDigest(digests, trip?.destinationId);
  if (!trip || !digest || isForgottenTrip(trip, now)) {
    return [];
  }
  const { name } = digest.destination;
  const departureText = `You left at ${formatClockTime(trip.departAt, timeSettings)}`;
  const inProgress: PlannedNotification = {
    id: getTripInProgressId(trip.id),
    fireAt: now,
    content: {
      category: 'tripInProgress',
      title: `On the way to ${name}`,
      body: `${departureText}.`,
    },
  };
  const usualMinutes = getUsualMinutes(digest);
  if (usualMinutes === undefined) {
    return [inProgress];
  }
  const overdueMinutes = Math.min(
    getOutlierThresholdMinutes(usualMinutes),
    MAX_TRIP_MINUTES,
  );
  const overdue: PlannedNotification = {
    id: getTripOverdueId(trip.id),
    fireAt: floorToMinute(trip.departAt) + overdueMinutes * MINUTE_MS,
    content: {
      category: 'tripOverdue',
      title: `Still on the way to ${name}?`,
      body: `${departureText}, and it usually takes ${formatDuration(Math.round(usualMinutes))}.`,
    },
  };
  return [inProgress, overdue];
}
