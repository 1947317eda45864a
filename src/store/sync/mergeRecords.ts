import { partition } from 'es-toolkit/array/partition';
import type { Destination } from '../../domain/records/destination';
import type { VersionedRecord } from '../../domain/records/revision';
import {
  encodeDestination,
  encodeTrip,
  isNewerVersion,
  type RecordSet,
  type SyncRecord,
} from '../../domain/sync/syncRecord';
import { hasSameRoute } from '../actions/destinationActions';
import type { AppState } from '../appState';
import type { PutOptions, Transaction } from '../transaction';

/** The numbers of records that were new or replaced a stored version. */
interface MergeResult {
  destinationCount: number;
  tripCount: number;
}

/** Includes tombstones. */
export function listStoredDestinations(state: AppState): Destination[] {
  return [...state.digests, ...state.deletedDigests].map(
    digest => digest.destination,
  );
}

/**
 * Returns [live destinations, tombstones]. A tombstone must be sent after the
 * trips, or its cascade also deletes the trips that were moved elsewhere.
 */
export function partitionDestinations(
  destinations: Destination[],
): [Destination[], Destination[]] {
  return partition(destinations, destination => !destination.deleted);
}

/** `candidates` may hold several versions of one record. */
function selectWinners<T extends VersionedRecord>(
  candidates: T[],
  storedRecords: Map<string, T>,
  encode: (record: T) => SyncRecord,
): T[] {
  const winners = new Map<string, T>();
  for (const candidate of candidates) {
    const current =
      winners.get(candidate.id) ?? storedRecords.get(candidate.id);
    if (!current || isNewerVersion(encode(candidate), encode(current))) {
      winners.set(candidate.id, candidate);
    }
  }
  return [...winners.values()];
}

function keepLatestMapEstimate(
  winner: Destination,
  stored: Destination | undefined,
): Destination {
  if (!stored || stored.mapEtaMin === null || !hasSameRoute(stored, winner)) {
    return winner;
  }
  const { mapEtaMin, mapEtaFetchedAt } = stored;
  const isWinnerLatest =
    winner.mapEtaMin !== null &&
    (winner.mapEtaFetchedAt ?? -Infinity) > (mapEtaFetchedAt ?? -Infinity);
  return isWinnerLatest ? winner : { ...winner, mapEtaMin, mapEtaFetchedAt };
}

/**
 * Stages each of the validated records that is newer than its stored version.
 * Call it once per transaction, since reads do not see staged records.
 */
export async function mergeRecords(
  transaction: Transaction,
  { destinations, trips }: RecordSet,
  options?: PutOptions,
): Promise<MergeResult> {
  const storedDestinations = new Map(
    listStoredDestinations(transaction.state).map(stored => [
      stored.id,
      stored,
    ]),
  );
  const winningDestinations = selectWinners(
    destinations,
    storedDestinations,
    encodeDestination,
  );
  for (const winner of winningDestinations) {
    transaction.putDestination(
      keepLatestMapEstimate(winner, storedDestinations.get(winner.id)),
      options,
    );
  }

  const storedTrips = await transaction.readTrips(trips.map(trip => trip.id));
  const winningTrips = selectWinners(trips, storedTrips, encodeTrip);
  for (const winner of winningTrips) {
    transaction.putTrip(winner, options);
  }

  return {
    destinationCount: winningDestinations.length,
    tripCount: winningTrips.length,
  };
}
