import { Mutex } from 'es-toolkit/promise/mutex';
import { parseJson } from '../../../src/domain/parseJson';
import type { Instant } from '../../../src/domain/time/units';
import { resolveWidgetDisplay } from '../../../src/domain/widget/widgetDisplay';
import { widgetRequestSchema } from '../../../src/domain/widget/widgetRequest';
import type { WidgetSnapshot } from '../../../src/domain/widget/widgetSnapshot';
import type { Clock } from '../../../src/services/clock';
import type { KeyValueStorage } from '../../../src/services/keyValueStorage';
import type {
  QueuedWidgetRequest,
  WidgetHost,
} from '../../../src/services/widgetHost';
import {
  buildWidgetContent,
  findNextRedraw,
  type WidgetContent,
} from './widgetContent';

const SNAPSHOT_KEY = 'snapshot';
const REQUEST_KEY_PREFIX = 'request/';

export interface AndroidWidgetHost extends WidgetHost {
  /** Rejects unless `clickActionData` is a `WidgetRequest`. */
  enqueueRequest(clickActionData: unknown): Promise<void>;
  /** Draws the stored snapshot with the queued requests overlaid. */
  redrawWidgets(): Promise<void>;
}

interface WidgetHostOptions {
  storage: KeyValueStorage;
  clock: Clock;
  renderWidgets(
    content: WidgetContent,
    redrawAt: Instant | null,
  ): Promise<void>;
}

export function createAndroidWidgetHost({
  storage,
  clock,
  renderWidgets,
}: WidgetHostOptions): AndroidWidgetHost {
  // Concurrent tasks could otherwise draw an older state last.
  const redrawMutex = new Mutex();

  async function readRequests(): Promise<QueuedWidgetRequest[]> {
    const keys = await storage.getAllKeys();
    const payloadsByKey = await storage.getMany(
      keys.filter(key => key.startsWith(REQUEST_KEY_PREFIX)),
    );
    return Object.entries(payloadsByKey).flatMap(([key, payload]) =>
      payload === null ? [] : { key, payload },
    );
  }

  async function renderStoredState(): Promise<void> {
    const requests = (await readRequests()).flatMap(
      ({ payload }) => parseJson(payload, widgetRequestSchema) ?? [],
    );
    const snapshotJson = (await storage.getMany([SNAPSHOT_KEY]))[SNAPSHOT_KEY];
    if (!snapshotJson) {
      return;
    }
    const snapshot: WidgetSnapshot = JSON.parse(snapshotJson);
    const now = clock.now();
    const display = resolveWidgetDisplay(snapshot, requests, now);
    await renderWidgets(
      buildWidgetContent(display, clock.getTimeSettings()),
      findNextRedraw(snapshot, display, now),
    );
  }

  async function redrawWidgets(): Promise<void> {
    await redrawMutex.acquire();
    try {
      await renderStoredState();
    } finally {
      redrawMutex.release();
    }
  }

  return {
    readRequests,
    redrawWidgets,
    async enqueueRequest(clickActionData) {
      const request = widgetRequestSchema.parse(clickActionData);
      await storage.setMany({
        [REQUEST_KEY_PREFIX + request.id]: JSON.stringify(request),
      });
    },
    async publishSnapshot(snapshot) {
      await storage.setMany({ [SNAPSHOT_KEY]: JSON.stringify(snapshot) });
      await redrawWidgets();
    },
    async removeRequests(keys) {
      await storage.removeMany(keys);
      await redrawWidgets();
    },
    // The task that enqueues a request refreshes the runtime itself.
    subscribe: () => () => {},
  };
}
