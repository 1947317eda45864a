import {
  getRetryDelayMs,
  hasBothPins,
  isMapEstimateStale,
  type RoutableDestination,
} from '../../domain/location/mapEstimate';
import type { Instant } from '../../domain/time/units';
import type { RouteEstimator } from '../../services/routeEstimator';
import { hasSameRoute } from '../actions/destinationActions';
import type { Reconciler } from '../runtime/reconciler';
import type { Store } from '../store';
import { fetchMapMinutes, storeMapEstimate } from './mapEstimateRequest';

/** The latest request for a route. It is deleted when it succeeds. */
interface Attempt {
  destination: RoutableDestination;
  startedAt: Instant;
  attemptCount: number;
}

/** Settles with `promise`, or resolves as soon as the destinations change. */
function waitUnlessDigestsChange(
  store: Store,
  promise: Promise<unknown>,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const unsubscribe = store.subscribe((state, previous) => {
      if (state.digests !== previous.digests) {
        resolve();
      }
    });
    promise.then(() => resolve(), reject).finally(unsubscribe);
  });
}

export function createMapEstimateReconciler(store: Store): Reconciler {
  const { clock, routeEstimator } = store.services;
  const attemptsById = new Map<string, Attempt>();
  const activeRequests = new Set<Promise<void>>();

  function findAttempt(destination: RoutableDestination): Attempt | undefined {
    const attempt = attemptsById.get(destination.id);
    return attempt && hasSameRoute(attempt.destination, destination)
      ? attempt
      : undefined;
  }

  function isRequestDue(destination: RoutableDestination): boolean {
    const now = clock.now();
    const attempt = findAttempt(destination);
    const isBackingOff =
      attempt !== undefined &&
      Math.abs(now - attempt.startedAt) < getRetryDelayMs(attempt.attemptCount);
    return isMapEstimateStale(destination, now) && !isBackingOff;
  }

  async function refreshEstimate(
    estimator: RouteEstimator,
    destination: RoutableDestination,
  ): Promise<void> {
    attemptsById.set(destination.id, {
      destination,
      startedAt: clock.now(),
      attemptCount: (findAttempt(destination)?.attemptCount ?? 0) + 1,
    });
    const minutes = await fetchMapMinutes(estimator, destination);
    if (minutes === null) {
      return;
    }
    await store.transact(transaction =>
      storeMapEstimate(transaction, destination, minutes),
    );
    // After a pin has moved, the entry belongs to the newer request.
    if (findAttempt(destination)) {
      attemptsById.delete(destination.id);
    }
  }

  return {
    name: 'mapEstimate',
    selectInputs: state =>
      routeEstimator ? [state.digests, state.currentMinute] : [],
    async reconcile() {
      if (!routeEstimator) {
        return;
      }
      const dueDestinations = store
        .getState()
        .digests.map(digest => digest.destination)
        .filter(hasBothPins)
        .filter(isRequestDue);
      for (const destination of dueDestinations) {
        const request: Promise<void> = refreshEstimate(
          routeEstimator,
          destination,
        ).finally(() => activeRequests.delete(request));
        activeRequests.add(request);
      }
      // A moved pin must not wait for a slow request. The run that its change
      // triggers awaits the requests that are still active.
      await waitUnlessDigestsChange(store, Promise.all([...activeRequests]));
    },
  };
}
