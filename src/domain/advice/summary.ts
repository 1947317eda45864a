import { median } from 'es-toolkit/math/median';
import type { DestinationDigest } from '../records/digest';
import { getDurationMinutes, type ClosedTrip } from '../records/trip';
import { getWeekday, WEEKDAYS, type Weekday } from '../time/calendar';
import { replayEstimates } from './backtest';
import { getTripDate, listCountedTrips } from './countedTrips';
import { DEFAULT_WINDOW_SIZE, getEstimate } from './estimate';
import { getPercentileRank, getValueAtRank } from './statistics';

const FALLBACK_DURATION_MINUTES = 30;
const TREND_TRIP_COUNT = 14;
export const TRACK_RECORD_TRIP_COUNT = 20;

export interface TripSummary {
  /** Size of the window: at most the last 10 counted trips. */
  tripCount: number;
  medianMinutes: number;
  percentile80Minutes: number;
  slowestMinutes: number;
}

export interface TrackRecord {
  tripCount: number;
  onTimeCount: number;
}

interface WeekdayDuration {
  weekday: Weekday;
  tripCount: number;
  medianMinutes: number;
}

function getMedianMinutes(trips: ClosedTrip[]): number {
  return Math.round(median(trips.map(getDurationMinutes)));
}

export function summarizeTrips(digest: DestinationDigest): TripSummary | null {
  const trips = listCountedTrips(digest).slice(0, DEFAULT_WINDOW_SIZE);
  if (trips.length === 0) {
    return null;
  }
  const durations = trips.map(getDurationMinutes);
  return {
    tripCount: trips.length,
    medianMinutes: getMedianMinutes(trips),
    percentile80Minutes: getValueAtRank(
      durations,
      getPercentileRank(durations.length, 80),
    ),
    slowestMinutes: Math.max(...durations),
  };
}

/** The duration to assume for a trip with one unknown end. */
export function getTypicalMinutes(digest: DestinationDigest): number {
  return (
    summarizeTrips(digest)?.medianMinutes ??
    getEstimate(digest)?.minutes ??
    FALLBACK_DURATION_MINUTES
  );
}

/** The last 14 counted trips, oldest first. */
export function listTrendTrips(digest: DestinationDigest): ClosedTrip[] {
  return listCountedTrips(digest).slice(0, TREND_TRIP_COUNT).reverse();
}

/** How often leaving at the suggested time would have met the target. */
export function getTrackRecord(digest: DestinationDigest): TrackRecord | null {
  const { confidenceLevel, arriveEarlyMin } = digest.destination;
  const predictions = replayEstimates(
    listCountedTrips(digest).map(getDurationMinutes),
    confidenceLevel,
  ).slice(0, TRACK_RECORD_TRIP_COUNT);
  if (predictions.length === 0) {
    return null;
  }
  const onTimePredictions = predictions.filter(
    ({ actualMinutes, estimatedMinutes }) =>
      actualMinutes <= estimatedMinutes + arriveEarlyMin,
  );
  return {
    tripCount: predictions.length,
    onTimeCount: onTimePredictions.length,
  };
}

/** Weekdays without a counted trip are omitted. */
export function listWeekdayDurations(
  digest: DestinationDigest,
): WeekdayDuration[] {
  const countedTrips = listCountedTrips(digest);
  return WEEKDAYS.flatMap(weekday => {
    const trips = countedTrips.filter(
      trip => getWeekday(getTripDate(digest.destination, trip)) === weekday,
    );
    if (trips.length === 0) {
      return [];
    }
    const medianMinutes = getMedianMinutes(trips);
    return [{ weekday, tripCount: trips.length, medianMinutes }];
  });
}
