import { sortBy } from 'es-toolkit/array/sortBy';
import { parseJson } from '../../domain/parseJson';
import {
  widgetRequestSchema,
  type WidgetRequest,
} from '../../domain/widget/widgetRequest';
import type { QueuedWidgetRequest } from '../../services/widgetHost';
import type { Transaction } from '../transaction';
import { applyWidgetRequest } from './requestActions';

/** Ids kept after removal, since the system can redeliver an interrupted tap. */
const RETAINED_ID_COUNT = 20;

interface QueueItem {
  key: string;
  id: string;
  /** Undefined when the payload is malformed. */
  request: WidgetRequest | undefined;
}

/** In `requestedAt` order. */
export function parseQueue(queue: readonly QueuedWidgetRequest[]): QueueItem[] {
  const items = queue.map(({ key, payload }) => {
    const request = parseJson(payload, widgetRequestSchema);
    return { key, id: request?.id ?? key, request };
  });
  return sortBy(items, [item => item.request?.requestedAt ?? 0]);
}

/** Stores the id with the result, so that applying `item` again does nothing. */
export function applyQueueItem(
  transaction: Transaction,
  { id, request }: QueueItem,
  queuedIds: ReadonlySet<string>,
): void {
  const { appliedRequestIds } = transaction.getLocal('widget');
  if (request?.applied || appliedRequestIds.includes(id)) {
    return;
  }
  applyWidgetRequest(transaction, request);
  const retainedIds = appliedRequestIds.filter(
    (appliedId, index) => index < RETAINED_ID_COUNT || queuedIds.has(appliedId),
  );
  transaction.patchLocal('widget', { appliedRequestIds: [id, ...retainedIds] });
}
