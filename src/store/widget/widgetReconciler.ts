import { NIL as NIL_UUID, v5 as createUuidV5 } from 'uuid';
import { buildWidgetSnapshot } from '../../domain/widget/snapshotBuilder';
import type { WidgetSnapshot } from '../../domain/widget/widgetSnapshot';
import { selectToday, type AppState } from '../appState';
import type { Reconciler } from '../runtime/reconciler';
import type { Store } from '../store';
import { applyQueueItem, parseQueue } from './requestQueue';

function selectSnapshot(state: AppState): WidgetSnapshot {
  const { digests, timeSettings, local } = state;
  const followsNextCommute = local.settings.widgetFollowsNextCommute;
  return buildWidgetSnapshot(
    { digests, timeSettings, followsNextCommute },
    selectToday(state),
  );
}

/** A version 5 UUID is a SHA-1 hash of its input. */
function hashSnapshot(snapshot: WidgetSnapshot): string {
  return createUuidV5(JSON.stringify(snapshot), NIL_UUID);
}

export function createWidgetReconciler(store: Store): Reconciler {
  const { widgetHost } = store.services;
  /** Requests whose result is stored and that are still in the queue. */
  const appliedKeys = new Set<string>();
  /** Differs from the stored hash after a failed write. */
  let lastPublishedHash: string | undefined;

  async function applyQueuedRequests(): Promise<void> {
    const items = parseQueue(await widgetHost.readRequests());
    const queuedIds = new Set(items.map(item => item.id));
    // A failed write ends the loop, so that the retry keeps the order.
    for (const item of items) {
      await store.transact(transaction =>
        applyQueueItem(transaction, item, queuedIds),
      );
      appliedKeys.add(item.key);
    }
  }

  async function updateWidget(): Promise<void> {
    const state = store.getState();
    const keys = [...appliedKeys];
    const snapshot = selectSnapshot(state);
    const hash = hashSnapshot(snapshot);
    const storedHash = state.local.widget.publishedSnapshotHash;
    // The widget overlays queued requests on its snapshot. Removing them before
    // publishing would make it revert to the state before the taps.
    if (hash !== (lastPublishedHash ?? storedHash) || keys.length > 0) {
      await widgetHost.publishSnapshot(snapshot);
      lastPublishedHash = hash;
    }
    if (keys.length > 0) {
      await widgetHost.removeRequests(keys);
      keys.forEach(key => appliedKeys.delete(key));
    }
    if (hash !== storedHash) {
      await store.transact(transaction =>
        transaction.patchLocal('widget', { publishedSnapshotHash: hash }),
      );
    }
  }

  return {
    name: 'widget',
    ingest: applyQueuedRequests,
    selectInputs: state => [
      state.digests,
      state.timeSettings,
      state.local.settings.widgetFollowsNextCommute,
      selectToday(state),
    ],
    reconcile: updateWidget,
    subscribe: ({ requestRefresh }) => widgetHost.subscribe(requestRefresh),
  };
}
