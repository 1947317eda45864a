import type { ConfidenceLevel } from '../records/destination';
import type { DestinationDigest } from '../records/digest';
import { getDurationMinutes, type ClosedTrip } from '../records/trip';
import { listCountedTrips } from './countedTrips';
import { getPercentileRank, getValueAtRank } from './statistics';

export const MIN_TRIPS_FOR_ESTIMATE = 3;
export const DEFAULT_WINDOW_SIZE = 10;
export const EXTENDED_WINDOW_SIZE = 20;

export type Estimate =
  | { source: 'trips'; minutes: number; trips: ClosedTrip[] }
  | { source: 'map' | 'manual'; minutes: number };

function getWindowSize(level: ConfidenceLevel): number {
  return level === 80 ? DEFAULT_WINDOW_SIZE : EXTENDED_WINDOW_SIZE;
}

/** The smallest n with ceil((n + 1) × p) ≤ n: 9 for 90% and 19 for 95%. */
export function getRequiredTripCount(level: ConfidenceLevel): number {
  return level === 80 ? MIN_TRIPS_FOR_ESTIMATE : level / (100 - level);
}

/** `durations` is newest first. Returns null with fewer than three. */
export function estimateMinutes(
  durations: readonly number[],
  level: ConfidenceLevel,
): number | null {
  if (durations.length < MIN_TRIPS_FOR_ESTIMATE) {
    return null;
  }
  const defaultWindow = durations.slice(0, DEFAULT_WINDOW_SIZE);
  const defaultMinutes = getValueAtRank(
    defaultWindow,
    getPercentileRank(defaultWindow.length, 80),
  );
  if (level === 80) {
    return defaultMinutes;
  }
  const extendedWindow = durations.slice(0, EXTENDED_WINDOW_SIZE);
  const extendedMinutes = getValueAtRank(
    extendedWindow,
    getPercentileRank(extendedWindow.length + 1, level),
  );
  // The windows differ; the floor keeps a higher level from leaving later.
  return Math.max(defaultMinutes, extendedMinutes);
}

export function getEstimate(digest: DestinationDigest): Estimate | null {
  const { confidenceLevel, mapEtaMin, manualEstimateMin } = digest.destination;
  const trips = listCountedTrips(digest).slice(
    0,
    getWindowSize(confidenceLevel),
  );
  const minutes = estimateMinutes(
    trips.map(getDurationMinutes),
    confidenceLevel,
  );
  if (minutes !== null) {
    return { source: 'trips', minutes, trips };
  }
  if (mapEtaMin !== null) {
    return { source: 'map', minutes: mapEtaMin };
  }
  if (manualEstimateMin !== null) {
    return { source: 'manual', minutes: manualEstimateMin };
  }
  return null;
}
