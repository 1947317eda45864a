import type { Instant } from '../time/units';
import {
  CANDIDATE_EXPIRY_MS,
  findCandidateRegion,
  findLatestCandidate,
  MAX_TRIP_MS,
  type DetectionCandidate,
  type DetectionContext,
} from './candidate';
import {
  findPairedDeparture,
  isEntryRecorded,
  isExitRecorded,
} from './tripMatching';

function isPending(
  context: DetectionContext,
  candidate: DetectionCandidate,
  now: Instant,
): boolean {
  const { kind, state, at, hasReturned } = candidate;
  const region = findCandidateRegion(context, candidate);
  if (!region || state !== 'pending' || now - at >= CANDIDATE_EXPIRY_MS) {
    return false;
  }
  if (kind === 'arrive') {
    return !isEntryRecorded(context, region, at);
  }
  const isLatestExit = findLatestCandidate(context, region, kind) === candidate;
  return isLatestExit && !hasReturned && !isExitRecorded(context, candidate);
}

/** The candidates that the user can still save, oldest first. */
export function listPendingCandidates(
  context: DetectionContext,
  now: Instant,
): DetectionCandidate[] {
  return context.candidates.filter(candidate =>
    isPending(context, candidate, now),
  );
}

/** A departure lasts as long as its unanswered arrivals, or else for 5 hours. */
function shouldRetain(
  context: DetectionContext,
  candidate: DetectionCandidate,
  now: Instant,
): boolean {
  if (!findCandidateRegion(context, candidate)) {
    return false;
  }
  if (candidate.kind === 'arrive') {
    return now - candidate.at < CANDIDATE_EXPIRY_MS;
  }
  const pairedArrivals = context.candidates.filter(
    ({ kind, state, destinationId, at }) =>
      kind === 'arrive' &&
      state === 'pending' &&
      findPairedDeparture(context, destinationId, at) === candidate,
  );
  return pairedArrivals.length > 0
    ? pairedArrivals.some(arrival => isPending(context, arrival, now))
    : now - candidate.at <= MAX_TRIP_MS;
}

/** Expires stale prompts and drops the candidates that no rule reads again. */
export function pruneCandidates(
  context: DetectionContext,
  now: Instant,
): DetectionCandidate[] {
  return context.candidates
    .filter(candidate => shouldRetain(context, candidate, now))
    .map(candidate =>
      candidate.state === 'pending' && !isPending(context, candidate, now)
        ? { ...candidate, state: 'expired' }
        : candidate,
    );
}
