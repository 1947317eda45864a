import { createStore } from 'zustand/vanilla';
import { parseJson } from '../../src/domain/parseJson';
import {
  createRecordId,
  ID_RANDOM_BYTE_COUNT,
} from '../../src/domain/records/recordId';
import {
  resolveWidgetDisplay,
  type WidgetDisplay,
} from '../../src/domain/widget/widgetDisplay';
import {
  widgetRequestSchema,
  type WidgetRequest,
} from '../../src/domain/widget/widgetRequest';
import type { WidgetSnapshot } from '../../src/domain/widget/widgetSnapshot';
import type { Services } from '../../src/services/services';
import type {
  QueuedWidgetRequest,
  WidgetHost,
} from '../../src/services/widgetHost';
import type { ListNotifier } from './listNotifier';

interface WidgetHostState {
  snapshot: WidgetSnapshot | null;
  requests: QueuedWidgetRequest[];
}

/** Behaves like the iOS extension: a tap runs no app code. */
export function createMemoryWidgetHost(
  { clock, getRandomBytes }: Pick<Services, 'clock' | 'getRandomBytes'>,
  notifier: ListNotifier,
) {
  const state = createStore<WidgetHostState>(() => ({
    snapshot: null,
    requests: [],
  }));

  function getDisplay(): WidgetDisplay | null {
    const { snapshot, requests } = state.getState();
    const validRequests = requests.flatMap(
      ({ payload }) => parseJson(payload, widgetRequestSchema) ?? [],
    );
    return (
      snapshot && resolveWidgetDisplay(snapshot, validRequests, clock.now())
    );
  }

  function enqueueRequest(
    kind: WidgetRequest['kind'],
    destinationId: string,
    requestedAt = clock.now(),
  ): void {
    const id = createRecordId(
      requestedAt,
      getRandomBytes(ID_RANDOM_BYTE_COUNT),
    );
    const request: WidgetRequest = {
      id,
      kind,
      destinationId,
      requestedAt,
      applied: false,
    };
    state.setState(({ requests }) => ({
      requests: [...requests, { key: id, payload: JSON.stringify(request) }],
    }));
  }

  function pressButton(): void {
    const display = getDisplay();
    if (display?.mode === 'travelling') {
      display.trip.notificationIds.forEach(notifier.removeNotification);
      enqueueRequest('arrive', display.trip.destinationId);
    } else if (display?.entry.destinationId) {
      display.entry.notificationIds.forEach(notifier.removeNotification);
      enqueueRequest('depart', display.entry.destinationId);
    }
  }

  const widgetHost: WidgetHost = {
    publishSnapshot: async snapshot => state.setState({ snapshot }),
    readRequests: async () => state.getState().requests,
    removeRequests: async keys =>
      state.setState(({ requests }) => ({
        requests: requests.filter(({ key }) => !keys.includes(key)),
      })),
    subscribe: listener =>
      state.subscribe((current, previous) => {
        if (current.requests.length > previous.requests.length) {
          listener();
        }
      }),
  };
  return { ...widgetHost, state, getDisplay, enqueueRequest, pressButton };
}
