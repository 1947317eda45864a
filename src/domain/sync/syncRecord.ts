import { stringify } from 'safe-stable-stringify';
import type { z } from 'zod';
import { parseJson } from '../parseJson';
import { destinationSchema, type Destination } from '../records/destination';
import type { VersionedRecord } from '../records/revision';
import { tripSchema, type Trip } from '../records/trip';
import type { Instant } from '../time/units';

/** A destination or trip as the sync store holds it. */
export interface SyncRecord {
  /** `destination` or `trip`. A newer app version may write other types. */
  type: string;
  id: string;
  updatedAt: Instant;
  /** The whole record as JSON with sorted keys. Untrusted until validated. */
  payload: string;
}

export interface RecordSet {
  destinations: Destination[];
  trips: Trip[];
}

function encodeRecord<T extends VersionedRecord>(
  type: string,
  record: T,
): SyncRecord {
  const { id, updatedAt } = record;
  return { type, id, updatedAt, payload: stringify(record) };
}

/** The map estimate is a cache of one phone, so it is not part of a version. */
export function encodeDestination(destination: Destination): SyncRecord {
  return encodeRecord('destination', {
    ...destination,
    mapEtaMin: null,
    mapEtaFetchedAt: null,
  });
}

export function encodeTrip(trip: Trip): SyncRecord {
  return encodeRecord('trip', trip);
}

function decodeRecordsOfType<T extends VersionedRecord>(
  records: SyncRecord[],
  type: string,
  schema: z.ZodType<T>,
): T[] {
  return records
    .filter(record => record.type === type)
    .flatMap(({ id, updatedAt, payload }) => {
      const decoded = parseJson(payload, schema);
      return decoded?.id === id && decoded.updatedAt === updatedAt
        ? [decoded]
        : [];
    });
}

/** Omits records of an unknown type and those with an invalid `payload`. */
export function decodeRecords(records: SyncRecord[]): RecordSet {
  return {
    destinations: decodeRecordsOfType(
      records,
      'destination',
      destinationSchema,
    ),
    trips: decodeRecordsOfType(records, 'trip', tripSchema),
  };
}

/**
 * Last writer wins. A tie on `updatedAt` goes to the greater `payload`, which
 * depends on content alone, so every phone and the store choose the same one.
 */
export function isNewerVersion(
  candidate: SyncRecord,
  current: SyncRecord,
): boolean {
  return candidate.updatedAt === current.updatedAt
    ? candidate.payload > current.payload
    : candidate.updatedAt > current.updatedAt;
}
