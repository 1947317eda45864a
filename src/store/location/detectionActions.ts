import { sortBy } from 'es-toolkit/array/sortBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { applyCrossing } from '../../domain/detection/crossings';
import { pruneCandidates } from '../../domain/detection/expiry';
import type { RegionCrossing } from '../../domain/location/region';
import { hasAnyPin } from '../../domain/location/regionPlan';
import type {
  DetectionOffReason,
  DetectionState,
} from '../local/detectionState';
import type { Transaction } from '../transaction';
import { selectDetectionContext } from './detectionSelectors';

/** Stages no write when `patch` changes nothing. */
function patchDetection(
  transaction: Transaction,
  patch: Partial<DetectionState>,
): void {
  const detection = transaction.getLocal('detection');
  if (!isEqual(detection, { ...detection, ...patch })) {
    transaction.patchLocal('detection', patch);
  }
}

export function enableDetection(transaction: Transaction): void {
  patchDetection(transaction, { detectionOn: true, offReason: null });
}

export function disableDetection(
  transaction: Transaction,
  offReason: DetectionOffReason | null = null,
): void {
  patchDetection(transaction, {
    detectionOn: false,
    offReason,
    candidates: [],
  });
}

/** Reverts the toggle if a requirement is unmet, and clears `reason` if met. */
export function enforceRequirement(
  transaction: Transaction,
  reason: DetectionOffReason,
  isMet: boolean,
): void {
  const { detectionOn, offReason } = transaction.getLocal('detection');
  if (detectionOn && !isMet) {
    disableDetection(transaction, reason);
  } else if (offReason === reason && isMet) {
    patchDetection(transaction, { offReason: null });
  }
}

/** `crossings` is the region monitor's whole queue. */
export function ingestCrossings(
  transaction: Transaction,
  crossings: RegionCrossing[],
): void {
  const { state, now } = transaction;
  const { detectionOn, appliedCrossingIds } = state.local.detection;
  if (!detectionOn) {
    return;
  }
  const context = selectDetectionContext(state);
  // A candidate is in the future after the clock is set back.
  let candidates = context.candidates.filter(({ at }) => at <= now);
  for (const crossing of sortBy(crossings, ['at'])) {
    if (!appliedCrossingIds.includes(crossing.id)) {
      const at = Math.min(Math.floor(crossing.at), now);
      candidates = pruneCandidates({ ...context, candidates }, at);
      candidates = applyCrossing(
        { ...context, candidates },
        { ...crossing, at },
        transaction.createId(at),
      );
    }
  }
  patchDetection(transaction, {
    candidates: pruneCandidates({ ...context, candidates }, now),
    appliedCrossingIds: crossings.map(({ id }) => id),
  });
}

/** Updates the detection state for the current time, trips and pins. */
export function pruneDetectionState(transaction: Transaction): void {
  const { state, now } = transaction;
  patchDetection(transaction, {
    candidates: pruneCandidates(selectDetectionContext(state), now),
  });
  enforceRequirement(transaction, 'noPins', state.digests.some(hasAnyPin));
}
