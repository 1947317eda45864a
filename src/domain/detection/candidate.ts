import { z } from 'zod';
import { findPinRegion, type PinRegion } from '../location/regionPlan';
import type { DestinationDigest } from '../records/digest';
import { idSchema, instantSchema } from '../records/fields';
import { MAX_TRIP_MINUTES } from '../records/trip';
import type { TimeZone } from '../time/timeZone';
import { HOUR_MS, MINUTE_MS } from '../time/units';

export const CANDIDATE_EXPIRY_MS = 2 * HOUR_MS;
export const MAX_TRIP_MS = MAX_TRIP_MINUTES * MINUTE_MS;

export const candidateSchema = z.object({
  id: idSchema,
  kind: z.enum(['depart', 'arrive']),
  destinationId: idSchema,
  at: instantSchema,
  /** An `expired` departure has no prompt but still pairs with an arrival. */
  state: z.enum(['pending', 'saved', 'dismissed', 'expired']),
  /** True for a departure that was followed by an entry into the same region. */
  hasReturned: z.boolean(),
});

export type DetectionCandidate = z.infer<typeof candidateSchema>;

/** The input of the detection rules. */
export interface DetectionContext {
  /** Oldest first. */
  candidates: readonly DetectionCandidate[];
  digests: readonly DestinationDigest[];
  regions: readonly PinRegion[];
  timeZone: TimeZone;
}

/** Undefined once the destination or its pin has been removed. */
export function findCandidateRegion(
  { regions }: DetectionContext,
  { kind, destinationId }: DetectionCandidate,
): PinRegion | undefined {
  const field = kind === 'depart' ? 'originPin' : 'destPin';
  return findPinRegion(regions, destinationId, field);
}

export function findLatestCandidate(
  context: DetectionContext,
  region: PinRegion,
  kind: DetectionCandidate['kind'],
): DetectionCandidate | undefined {
  return context.candidates
    .filter(candidate => candidate.kind === kind)
    .filter(candidate => findCandidateRegion(context, candidate) === region)
    .at(-1);
}
