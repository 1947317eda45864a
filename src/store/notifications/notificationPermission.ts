import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { Store } from '../store';
import type { NotificationStatus } from './notificationStatus';

export function patchNotificationStatus(
  store: Store,
  patch: Partial<NotificationStatus>,
): void {
  const previous = store.getState().notificationStatus;
  const notificationStatus = { ...previous, ...patch };
  if (!isEqual(notificationStatus, previous)) {
    store.setState({ notificationStatus });
  }
}

export async function refreshNotificationStatus(store: Store): Promise<void> {
  const { notifier } = store.services;
  const [permission, exactAlarmPermission] = await Promise.all([
    notifier.permission(),
    notifier.getExactAlarmPermission(),
  ]);
  patchNotificationStatus(store, { permission, exactAlarmPermission });
}

/** Call when a reminder is turned on. Updates `notificationStatus`. */
export async function requestReminderPermissions(store: Store): Promise<void> {
  const { notifier } = store.services;
  const permission = await notifier.requestPermission();
  const exactAlarmPermission = await notifier.getExactAlarmPermission();
  patchNotificationStatus(store, { permission, exactAlarmPermission });
}
