import type {
  DetectionCandidate,
  DetectionContext,
} from '../../domain/detection/candidate';
import { listPendingCandidates } from '../../domain/detection/expiry';
import {
  groupPinsIntoRegions,
  planRegions,
  type RegionPlan,
} from '../../domain/location/regionPlan';
import type { Instant } from '../../domain/time/units';
import { findActiveTrip } from '../../domain/trips/tripState';
import type { AppState } from '../appState';

export function selectDetectionContext(state: AppState): DetectionContext {
  return {
    candidates: state.local.detection.candidates,
    digests: state.digests,
    regions: groupPinsIntoRegions(state.digests),
    timeZone: state.timeSettings.timeZone,
  };
}

export function selectPendingCandidates(
  state: AppState,
  now: Instant,
): DetectionCandidate[] {
  return state.local.detection.candidates.length === 0
    ? []
    : listPendingCandidates(selectDetectionContext(state), now);
}

export function selectRegionPlan(
  state: AppState,
  maxRegionCount: number,
): RegionPlan {
  const { digests, local, currentMinute: now, timeSettings } = state;
  if (!local.detection.detectionOn) {
    return { regions: [], omittedDestinations: [] };
  }
  const priorityIds = [
    findActiveTrip(digests),
    ...selectPendingCandidates(state, now),
  ].flatMap(record => record?.destinationId ?? []);
  const { timeZone } = timeSettings;
  return planRegions(digests, { maxRegionCount, priorityIds, now, timeZone });
}
