import {
  parseMapMinutes,
  type RoutableDestination,
} from '../../domain/location/mapEstimate';
import { findDigest } from '../../domain/records/digest';
import { SECOND_MS } from '../../domain/time/units';
import type { RouteEstimator } from '../../services/routeEstimator';
import { hasSameRoute } from '../actions/destinationActions';
import type { Transaction } from '../transaction';

/** Well within the 25 s for which a background launch runs on iOS. */
export const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;

/**
 * Resolves with null on a timeout, a rejection or an invalid value. These are
 * expected offline and a rejection can quote a coordinate, so none is logged.
 */
export function fetchMapMinutes(
  routeEstimator: RouteEstimator,
  { originPin, destPin, travelMode }: RoutableDestination,
): Promise<number | null> {
  return new Promise(resolve => {
    const timeoutId = setTimeout(() => resolve(null), REQUEST_TIMEOUT_MS);
    routeEstimator
      .estimate(
        { lat: originPin.lat, lng: originPin.lng },
        { lat: destPin.lat, lng: destPin.lng },
        travelMode,
      )
      .then(parseMapMinutes, () => null)
      .then(minutes => {
        clearTimeout(timeoutId);
        resolve(minutes);
      });
  });
}

/**
 * Does nothing when the route has changed since `requested` was read. The value
 * is a cache, so `updatedAt` and the outbox stay unchanged.
 */
export function storeMapEstimate(
  transaction: Transaction,
  requested: RoutableDestination,
  mapEtaMin: number,
): void {
  const { state, now } = transaction;
  const current = findDigest(state.digests, requested.id)?.destination;
  if (current && hasSameRoute(current, requested)) {
    transaction.putDestination(
      { ...current, mapEtaMin, mapEtaFetchedAt: now },
      { skipOutbox: true },
    );
  }
}
