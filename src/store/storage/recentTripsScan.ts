import { listCountedTrips } from '../../domain/advice/countedTrips';
import type { Destination } from '../../domain/records/destination';
import type { Trip } from '../../domain/records/trip';
import {
  RETAINED_COUNTED_TRIP_COUNT,
  selectRecentTrips,
} from '../../domain/trips/recentTrips';
import type { DocumentReader } from './documentReader';
import { readTripHistory } from './tripHistory';
import { upsertTrips } from './tripPages';

const SCAN_BATCH_SIZE = 64;

/**
 * Reads history backwards until the counted window is full. `attentionTrips`
 * seeds the result, because open and reviewed trips can be arbitrarily old.
 */
export async function scanRecentTrips(
  reader: DocumentReader,
  destination: Destination,
  attentionTrips: Trip[],
): Promise<Trip[]> {
  let recentTrips = attentionTrips;
  let oldestTrip: Trip | undefined;
  while (true) {
    const trips = await readTripHistory(reader, {
      destinationId: destination.id,
      limit: SCAN_BATCH_SIZE,
      after: oldestTrip,
    });
    recentTrips = selectRecentTrips(
      destination,
      upsertTrips(recentTrips, trips),
    );
    oldestTrip = trips[SCAN_BATCH_SIZE - 1];
    const countedTrips = listCountedTrips({ destination, recentTrips });
    if (
      oldestTrip === undefined ||
      oldestTrip.departAt < (destination.estimateResetAt ?? -Infinity) ||
      countedTrips.length >= RETAINED_COUNTED_TRIP_COUNT
    ) {
      return recentTrips;
    }
  }
}
