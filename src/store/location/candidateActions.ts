import { getTypicalMinutes } from '../../domain/advice/summary';
import type { DetectionCandidate } from '../../domain/detection/candidate';
import {
  findPairedDeparture,
  findTripToClose,
} from '../../domain/detection/tripMatching';
import { MINUTE_MS } from '../../domain/time/units';
import { requireDigest } from '../actions/lookups';
import {
  closeTrip,
  recordDeparture,
  type ArrivalResult,
  type DepartureResult,
} from '../actions/recordingActions';
import { createOpenTrip, putTripRevision } from '../actions/tripRecords';
import type { Transaction } from '../transaction';
import {
  selectDetectionContext,
  selectPendingCandidates,
} from './detectionSelectors';

export const SHORT_ARRIVAL_MESSAGE =
  'A detected arrival was not saved: it came under a minute after you left.';

/** Returns undefined, and stages nothing, unless the candidate is pending. */
function resolveCandidate(
  transaction: Transaction,
  candidateId: string,
  state: 'saved' | 'dismissed',
): DetectionCandidate | undefined {
  const candidate = selectPendingCandidates(
    transaction.state,
    transaction.now,
  ).find(({ id }) => id === candidateId);
  if (candidate) {
    const { candidates } = transaction.getLocal('detection');
    transaction.patchLocal('detection', {
      candidates: candidates.map(other =>
        other.id === candidateId ? { ...other, state } : other,
      ),
    });
  }
  return candidate;
}

function saveGuessedTrip(
  transaction: Transaction,
  { destinationId, at }: DetectionCandidate,
): ArrivalResult {
  const digest = requireDigest(transaction, destinationId);
  const minutes = getTypicalMinutes(digest);
  const openTrip = createOpenTrip(transaction, {
    destinationId,
    departAt: at - minutes * MINUTE_MS,
    source: 'detected',
  });
  const result = closeTrip(transaction, { ...openTrip, excluded: true }, at);
  if (result.outcome !== 'closed') {
    return result;
  }
  const trip = putTripRevision(transaction, {
    ...result.trip,
    reviewReason: 'guessedDeparture',
  });
  return { ...result, trip };
}

function saveArrival(
  transaction: Transaction,
  arrival: DetectionCandidate,
): ArrivalResult {
  const { destinationId, at } = arrival;
  const context = selectDetectionContext(transaction.state);
  const openTrip = findTripToClose(context, destinationId, at);
  if (openTrip) {
    return closeTrip(transaction, { ...openTrip, destinationId }, at);
  }
  const departure = findPairedDeparture(context, destinationId, at);
  if (!departure) {
    return saveGuessedTrip(transaction, arrival);
  }
  const pairedTrip = createOpenTrip(transaction, {
    destinationId,
    departAt: departure.at,
    source: 'detected',
  });
  return closeTrip(transaction, pairedTrip, at);
}

/** The only path from detection to a trip. Null unless the candidate is pending. */
export function saveCandidate(
  transaction: Transaction,
  candidateId: string,
): DepartureResult | ArrivalResult | null {
  const candidate = resolveCandidate(transaction, candidateId, 'saved');
  if (!candidate) {
    return null;
  }
  return candidate.kind === 'arrive'
    ? saveArrival(transaction, candidate)
    : recordDeparture(transaction, {
        destinationId: candidate.destinationId,
        departAt: candidate.at,
        source: 'detected',
      });
}

export function dismissCandidate(
  transaction: Transaction,
  candidateId: string,
): void {
  resolveCandidate(transaction, candidateId, 'dismissed');
}
