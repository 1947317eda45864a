import type { Destination } from './destination';
import type { Trip } from './trip';

/** A destination with the bounded subset of its history that rules read. */
export interface DestinationDigest {
  destination: Destination;
  /** Closed, non-deleted trips in the whole history. */
  tripCount: number;
  /** Newest first. See `selectRecentTrips` for what is included. */
  recentTrips: Trip[];
}

export function findDigest(
  digests: readonly DestinationDigest[],
  destinationId: string | null | undefined,
): DestinationDigest | undefined {
  return digests.find(digest => digest.destination.id === destinationId);
}

/**
 * Sync can leave zero or several `isDefault` flags. `digests` is ordered by
 * creation, so every phone resolves to the same destination.
 */
export function findDefaultDigest(
  digests: readonly DestinationDigest[],
): DestinationDigest | undefined {
  return digests.find(digest => digest.destination.isDefault) ?? digests[0];
}
