import type { NotificationResponse } from '../../domain/notifications/plannedNotification';
import type { Services } from '../../services/services';
import { createDetectionReconciler } from '../location/detectionReconciler';
import { createMapEstimateReconciler } from '../location/mapEstimateReconciler';
import { createNotificationReconciler } from '../notifications/notificationReconciler';
import { applyNotificationResponse } from '../notifications/notificationResponses';
import { createStore, type Store } from '../store';
import { createSyncReconciler } from '../sync/syncReconciler';
import { createWidgetReconciler } from '../widget/widgetReconciler';
import { createCascadeReconciler } from './cascadeReconciler';
import {
  createClockTicker,
  updateCurrentMinute,
  updateTimeSettings,
} from './clockTicker';
import { createReconcilerRunner } from './reconcilerRunner';

/** The app without its UI. No method rejects; failures are logged. */
export interface Runtime {
  store: Store;
  /** Loads if needed, applies queued input and starts every reconciler. */
  refresh(): Promise<void>;
  /** Refreshes first, so that earlier widget taps are applied earlier. */
  handleNotificationResponse(response: NotificationResponse): Promise<void>;
  /** A background task awaits this before it reports completion. */
  waitUntilIdle(): Promise<void>;
  stop(): Promise<void>;
}

/** Start one runtime per process: two would overwrite each other's writes. */
export function startRuntime(services: Services): Runtime {
  const store = createStore(services);
  const ticker = createClockTicker(store);
  let refreshQueue = Promise.resolve();
  let pendingRefreshCount = 0;
  let isStopped = false;

  const isReady = () => !isStopped && store.getState().loadStatus === 'ready';
  const canReconcile = () => isReady() && pendingRefreshCount === 0;

  // Ingest order: widget taps precede crossings, which are matched to trips.
  const workers = [
    createWidgetReconciler(store),
    createDetectionReconciler(store),
    createNotificationReconciler(store),
    createMapEstimateReconciler(store),
    createSyncReconciler(store),
    createCascadeReconciler(store),
  ].map(reconciler => ({
    reconciler,
    runner: createReconcilerRunner(store, reconciler, canReconcile),
  }));

  function runStaleReconcilers(): void {
    workers.forEach(({ runner }) => runner.runIfStale());
  }

  async function ingestInput(response?: NotificationResponse): Promise<void> {
    updateTimeSettings(store);
    updateCurrentMinute(store);
    await store.load();
    for (const { reconciler } of workers) {
      if (isReady()) {
        await reconciler
          .ingest?.()
          .catch(error =>
            services.logError(`${reconciler.name}.ingest`, error),
          );
      }
    }
    // Also after a failed load, so that the user is told that it was not saved.
    if (response) {
      await applyNotificationResponse(store, response);
    }
  }

  function enqueueRefresh(response?: NotificationResponse): Promise<void> {
    pendingRefreshCount += 1;
    refreshQueue = refreshQueue
      .then(() => ingestInput(response))
      .catch(error => services.logError('runtime.refresh', error))
      .then(() => {
        pendingRefreshCount -= 1;
        workers.forEach(({ runner }) => runner.invalidate());
        runStaleReconcilers();
      });
    return refreshQueue;
  }

  const refresh = () => enqueueRefresh();

  async function waitUntilIdle(): Promise<void> {
    const listActiveRuns = () =>
      workers.flatMap(({ runner }) => runner.getActiveRun() ?? []);
    do {
      await Promise.all([refreshQueue, ...listActiveRuns()]);
      await store.flush();
    } while (pendingRefreshCount > 0 || listActiveRuns().length > 0);
  }

  function handleLifecycleChange(): void {
    const isForeground = services.lifecycle.isForeground();
    store.setState({ isForeground });
    ticker.setEnabled(isForeground);
    if (isForeground) {
      refresh();
    }
  }

  const subscriptions = [
    store.subscribe(runStaleReconcilers),
    services.lifecycle.subscribe(handleLifecycleChange),
    services.clock.subscribe(refresh),
    ...workers.map(({ reconciler, runner }) =>
      reconciler.subscribe?.({
        requestRefresh: refresh,
        requestReconcile() {
          runner.invalidate();
          runner.runIfStale();
        },
      }),
    ),
  ];
  ticker.setEnabled(store.getState().isForeground);
  refresh();

  return {
    store,
    refresh,
    handleNotificationResponse: enqueueRefresh,
    waitUntilIdle,
    async stop() {
      isStopped = true;
      ticker.setEnabled(false);
      subscriptions.forEach(unsubscribe => unsubscribe?.());
      await waitUntilIdle();
      await store.close();
    },
  };
}
