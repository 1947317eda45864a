import { z } from 'zod';
import { parseJson } from '../../domain/parseJson';
import {
  createDefaultFields,
  createDestinationRecord,
  type Destination,
} from '../../domain/records/destination';
import { tripSchema, type Trip } from '../../domain/records/trip';

/** The trips of a corrupt page that are still valid individually. */
export function salvageTrips(pageText: string): Trip[] {
  const elements = parseJson(pageText, z.array(z.unknown())) ?? [];
  return elements.flatMap(element => tripSchema.safeParse(element).data ?? []);
}

/**
 * Keeps the trips of a corrupt destination reachable. Its `updatedAt` is 0, so
 * any synced or backed-up version replaces it.
 */
export function createRecoveredDestination(id: string): Destination {
  const fields = createDefaultFields('1970-01-01');
  return createDestinationRecord(
    id,
    { ...fields, name: 'Recovered destination' },
    0,
  );
}
