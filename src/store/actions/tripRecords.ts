import { reviseRecord } from '../../domain/records/revision';
import type { OpenTrip, Trip, TripSource } from '../../domain/records/trip';
import type { Instant } from '../../domain/time/units';
import { findTripTimeError } from '../../domain/trips/tripValidation';
import type { Transaction } from '../transaction';
import { ValidationError } from './validationError';

export interface DepartureInput {
  destinationId: string;
  departAt: Instant;
  source: TripSource;
}

/** Builds a trip without staging it. */
export function createOpenTrip(
  transaction: Transaction,
  { destinationId, departAt, source }: DepartureInput,
): OpenTrip {
  return {
    id: transaction.createId(departAt),
    destinationId,
    departAt,
    arriveAt: null,
    utcOffsetMin: transaction.timeZone.getOffsetMinutes(departAt),
    status: 'open',
    source,
    excluded: false,
    confirmed: false,
    reviewReason: null,
    note: '',
    importedAt: null,
    deviceId: transaction.getDeviceId(),
    updatedAt: transaction.now,
    deleted: false,
  };
}

/** Stages `trip`, a modified copy of a record, as this device's revision. */
export function putTripRevision<T extends Trip>(
  transaction: Transaction,
  trip: T,
): T {
  const attributedTrip = { ...trip, deviceId: transaction.getDeviceId() };
  const revision = reviseRecord(attributedTrip, {}, transaction.now);
  transaction.putTrip(revision);
  return revision;
}

export function assertValidTimes(
  transaction: Transaction,
  times: Pick<Trip, 'departAt' | 'arriveAt'>,
): void {
  const error = findTripTimeError(times, transaction.now);
  if (error) {
    throw new ValidationError(error.message);
  }
}

export function toTombstone<T extends Trip>(trip: T): T {
  return { ...trip, deleted: true, note: '', reviewReason: null };
}
