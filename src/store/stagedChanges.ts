import { range } from 'es-toolkit/math/range';
import type { Destination } from '../domain/records/destination';
import type { Trip } from '../domain/records/trip';
import {
  localStateSchema,
  SLICE_NAMES,
  type LocalState,
} from './local/localState';
import type { Journal, OutboxEntry } from './storage/documents';
import { getDestinationKey, getOutboxKey, getSliceKey } from './storage/keys';

export interface StagedChanges {
  destinations: Map<string, Destination>;
  trips: Map<string, Trip>;
  outboxEntry: OutboxEntry;
  local: LocalState;
}

export function createStagedChanges(local: LocalState): StagedChanges {
  return {
    destinations: new Map(),
    trips: new Map(),
    outboxEntry: { destinationIds: [], tripIds: [] },
    local,
  };
}

/** Returns null when `changes` holds nothing to write. */
export function prepareCommit(
  changes: StagedChanges,
  previousLocal: LocalState,
): { journal: Journal; local: LocalState } | null {
  const documents: Journal['documents'] = {};
  const { destinationIds, tripIds } = changes.outboxEntry;
  const { sync } = changes.local;
  let { local } = changes;

  changes.destinations.forEach((destination, id) => {
    documents[getDestinationKey(id)] = destination;
  });
  for (const sequence of range(
    previousLocal.sync.outboxStart,
    sync.outboxStart,
  )) {
    documents[getOutboxKey(sequence)] = null;
  }
  if (sync.accountId !== null && destinationIds.length + tripIds.length > 0) {
    documents[getOutboxKey(sync.outboxEnd)] = changes.outboxEntry;
    local = { ...local, sync: { ...sync, outboxEnd: sync.outboxEnd + 1 } };
  }
  for (const name of SLICE_NAMES) {
    if (local[name] !== previousLocal[name]) {
      documents[getSliceKey(name)] = localStateSchema.shape[name].parse(
        local[name],
      );
    }
  }

  const trips = [...changes.trips.values()];
  const isEmpty = trips.length === 0 && Object.keys(documents).length === 0;
  return isEmpty ? null : { journal: { trips, documents }, local };
}
