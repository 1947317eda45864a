import {
  destinationSchema,
  type Destination,
} from '../domain/records/destination';
import {
  createRecordId,
  ID_RANDOM_BYTE_COUNT,
} from '../domain/records/recordId';
import { tripSchema, type Trip } from '../domain/records/trip';
import type { TimeZone } from '../domain/time/timeZone';
import type { Instant } from '../domain/time/units';
import type { Services } from '../services/services';
import type { AppState } from './appState';
import type { LocalState, SliceName } from './local/localState';
import type { Database } from './storage/database';
import { outboxEntrySchema, type OutboxEntry } from './storage/documents';
import { getOutboxKey } from './storage/keys';
import { readTripHistory, type HistoryQuery } from './storage/tripHistory';
import { readPages, readTripsById } from './storage/tripPages';
import type { StagedChanges } from './stagedChanges';

export interface PutOptions {
  /** Set for records that came from the sync store or carry only a cache. */
  skipOutbox?: boolean;
}

/** Writes are staged and commit atomically. Reads do not see staged records. */
export interface Transaction {
  /** The state at the start of the transaction. */
  readonly state: AppState;
  readonly now: Instant;
  readonly timeZone: TimeZone;
  /** For a trip, pass its departure. */
  createId(instant: Instant): string;
  getDeviceId(): string;
  /** Includes tombstones. Unknown ids are omitted. */
  readTrips(tripIds: string[]): Promise<Map<string, Trip>>;
  readHistory(query: HistoryQuery): Promise<Trip[]>;
  /** In approximately chronological order. Cost grows with the history. */
  listPageIds(): Promise<string[]>;
  /** Includes tombstones. */
  readPages(pageIds: string[]): Promise<Trip[]>;
  /** Entries that recovery discarded are omitted. */
  readOutboxEntries(sequences: number[]): Promise<OutboxEntry[]>;
  /** Removes the outbox entries numbered below `endSequence`. */
  truncateOutbox(endSequence: number): void;
  putDestination(destination: Destination, options?: PutOptions): void;
  putTrip(trip: Trip, options?: PutOptions): void;
  /** Includes the patches staged by this transaction. */
  getLocal<Name extends SliceName>(name: Name): LocalState[Name];
  patchLocal<Name extends SliceName>(
    name: Name,
    patch: Partial<LocalState[Name]>,
  ): void;
}

export function createTransaction(
  services: Services,
  database: Database,
  state: AppState,
  changes: StagedChanges,
): Transaction {
  const { reader } = database;
  const transaction: Transaction = {
    state,
    now: services.clock.now(),
    timeZone: state.timeSettings.timeZone,
    createId: instant =>
      createRecordId(instant, services.getRandomBytes(ID_RANDOM_BYTE_COUNT)),
    getDeviceId() {
      const storedId = changes.local.installation.deviceId;
      if (storedId !== null) {
        return storedId;
      }
      const deviceId = transaction.createId(transaction.now);
      transaction.patchLocal('installation', { deviceId });
      return deviceId;
    },
    readTrips: tripIds => readTripsById(reader, tripIds),
    readHistory: query => readTripHistory(reader, query),
    listPageIds: database.listPageIds,
    readPages: pageIds => readPages(reader, pageIds),
    async readOutboxEntries(sequences) {
      const keys = sequences.map(getOutboxKey);
      return [...(await reader.readMany(keys, outboxEntrySchema)).values()];
    },
    truncateOutbox(endSequence) {
      const outboxStart = Math.max(changes.local.sync.outboxStart, endSequence);
      transaction.patchLocal('sync', { outboxStart });
    },
    // Validating on write guarantees that the record is readable later.
    putDestination(destination, options) {
      changes.destinations.set(
        destination.id,
        destinationSchema.parse(destination),
      );
      if (!options?.skipOutbox) {
        changes.outboxEntry.destinationIds.push(destination.id);
      }
    },
    putTrip(trip, options) {
      changes.trips.set(trip.id, tripSchema.parse(trip));
      if (!options?.skipOutbox) {
        changes.outboxEntry.tripIds.push(trip.id);
      }
    },
    getLocal: name => changes.local[name],
    patchLocal(name, patch) {
      const slice = { ...changes.local[name], ...patch };
      changes.local = { ...changes.local, [name]: slice };
    },
  };
  return transaction;
}
