import { maxBy } from 'es-toolkit/array/maxBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { DUE_SOON_MS, getDueAt, rankNextCommutes } from '../advice/commute';
import type { RegionCrossing } from '../location/region';
import type { PinField, PinRegion } from '../location/regionPlan';
import type { Destination } from '../records/destination';
import { MINUTE_MS, type Instant } from '../time/units';
import {
  findCandidateRegion,
  findLatestCandidate,
  type DetectionCandidate,
  type DetectionContext,
} from './candidate';
import {
  findPairedDeparture,
  findTripToClose,
  isEntryRecorded,
} from './tripMatching';

const DEBOUNCE_MS = 10 * MINUTE_MS;

type CandidateFields = Pick<
  DetectionCandidate,
  'kind' | 'destinationId' | 'state'
>;

function hasRecentCandidate(
  context: DetectionContext,
  region: PinRegion,
  kind: DetectionCandidate['kind'],
  at: Instant,
): boolean {
  const latest = findLatestCandidate(context, region, kind);
  return !!latest && !latest.hasReturned && at - latest.at <= DEBOUNCE_MS;
}

function rankRegionCommutes(
  { digests, timeZone }: DetectionContext,
  region: PinRegion,
  field: PinField,
  at: Instant,
) {
  const regionDigests = digests.filter(({ destination }) =>
    region.destinationIds[field].includes(destination.id),
  );
  return rankNextCommutes(regionDigests, at, timeZone);
}

function detectDeparture(
  context: DetectionContext,
  region: PinRegion,
  at: Instant,
): CandidateFields | undefined {
  const [commute] = rankRegionCommutes(context, region, 'originPin', at);
  if (!commute || hasRecentCandidate(context, region, 'depart', at)) {
    return undefined;
  }
  // An exit just after an arrival is position noise, unless a commute connects.
  const isNoise =
    hasRecentCandidate(context, region, 'arrive', at) &&
    getDueAt(commute) - at > DUE_SOON_MS;
  return {
    kind: 'depart',
    destinationId: commute.destination.id,
    state: isNoise ? 'expired' : 'pending',
  };
}

/** The exit from `region`, when no other crossing has been seen since. */
function findRoundTripDeparture(
  context: DetectionContext,
  region: PinRegion,
): DetectionCandidate | undefined {
  const latest = context.candidates.at(-1);
  return latest?.kind === 'depart' &&
    findCandidateRegion(context, latest) === region
    ? latest
    : undefined;
}

/** Prefers an open trip, then the latest origin exit, then the schedule. */
function findArrivalDestination(
  context: DetectionContext,
  region: PinRegion,
  at: Instant,
): Destination | undefined {
  const options = rankRegionCommutes(context, region, 'destPin', at).map(
    ({ destination }) => ({
      destination,
      openTrip: findTripToClose(context, destination.id, at),
      departure: findPairedDeparture(context, destination.id, at),
    }),
  );
  const startedOption =
    options.find(
      ({ destination, openTrip }) => openTrip?.destinationId === destination.id,
    ) ??
    options.find(({ openTrip }) => openTrip) ??
    maxBy(
      options.filter(({ departure }) => departure),
      ({ departure }) => departure?.at ?? -Infinity,
    );
  if (startedOption || findRoundTripDeparture(context, region)) {
    return startedOption?.destination;
  }
  return options[0]?.destination;
}

/** True while an arrival awaits an answer and no other origin has been left. */
function hasUnansweredArrival(
  context: DetectionContext,
  region: PinRegion,
): boolean {
  const arrival = findLatestCandidate(context, region, 'arrive');
  return (
    arrival?.state === 'pending' &&
    !context.candidates.some(
      candidate =>
        candidate.kind === 'depart' &&
        candidate.at > arrival.at &&
        findCandidateRegion(context, candidate) !== region,
    )
  );
}

function detectArrival(
  context: DetectionContext,
  region: PinRegion,
  at: Instant,
): CandidateFields | undefined {
  if (
    hasRecentCandidate(context, region, 'arrive', at) ||
    hasUnansweredArrival(context, region) ||
    isEntryRecorded(context, region, at)
  ) {
    return undefined;
  }
  const destination = findArrivalDestination(context, region, at);
  return (
    destination && {
      kind: 'arrive',
      destinationId: destination.id,
      state: 'pending',
    }
  );
}

/** Returns the candidates after `crossing`. A new one takes `candidateId`. */
export function applyCrossing(
  context: DetectionContext,
  { regionId, transition, at }: RegionCrossing,
  candidateId: string,
): DetectionCandidate[] {
  const region = context.regions.find(({ id }) => id === regionId);
  if (!region) {
    return [...context.candidates];
  }
  const isEntry = transition === 'enter';
  const abandonedDeparture = isEntry && findRoundTripDeparture(context, region);
  const candidates = context.candidates.map(candidate =>
    candidate === abandonedDeparture
      ? { ...candidate, hasReturned: true }
      : candidate,
  );
  const fields = isEntry
    ? detectArrival(context, region, at)
    : detectDeparture(context, region, at);
  if (fields) {
    candidates.push({ id: candidateId, ...fields, at, hasReturned: false });
  }
  // The system can report crossings out of order.
  return sortBy(candidates, ['at']);
}
