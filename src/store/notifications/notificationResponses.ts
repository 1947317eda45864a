import type { NotificationResponse } from '../../domain/notifications/plannedNotification';
import { applyDetectionResponse } from '../location/detectionPrompts';
import type { Store } from '../store';

export async function applyNotificationResponse(
  store: Store,
  response: NotificationResponse,
): Promise<void> {
  await store.transact(transaction =>
    applyDetectionResponse(transaction, response),
  );
}
