import { listCountedTrips } from '../../../domain/advice/countedTrips';
import { getDistanceMeters } from '../../../domain/location/distance';
import type { PinFields } from '../../../domain/records/destination';
import type { DestinationDigest } from '../../../domain/records/digest';

/** About six minutes on foot: enough to make earlier durations misleading. */
const FAR_MOVE_DISTANCE_M = 500;
const PIN_NAMES = ['originPin', 'destPin'] as const;

export function shouldOfferFreshStart(
  digest: DestinationDigest,
  patch: Partial<PinFields>,
): boolean {
  const hasMovedFar = PIN_NAMES.some(name => {
    const previousPin = digest.destination[name];
    const nextPin = patch[name];
    return (
      previousPin &&
      nextPin &&
      getDistanceMeters(previousPin, nextPin) > FAR_MOVE_DISTANCE_M
    );
  });
  return hasMovedFar && listCountedTrips(digest).length > 0;
}
