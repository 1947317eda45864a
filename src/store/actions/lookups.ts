import {
  findDigest,
  type DestinationDigest,
} from '../../domain/records/digest';
import type { Trip } from '../../domain/records/trip';
import type { Transaction } from '../transaction';
import { ValidationError } from './validationError';

export function requireDigest(
  transaction: Transaction,
  destinationId: string,
): DestinationDigest {
  const digest = findDigest(transaction.state.digests, destinationId);
  if (!digest) {
    throw new ValidationError('This destination has been deleted.');
  }
  return digest;
}

export async function requireTrip(
  transaction: Transaction,
  tripId: string,
): Promise<Trip> {
  const trip = (await transaction.readTrips([tripId])).get(tripId);
  if (!trip || trip.deleted) {
    throw new ValidationError('This trip has been deleted.');
  }
  return trip;
}
