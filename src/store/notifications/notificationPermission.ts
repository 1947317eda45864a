import type { Store } from '../store';

/** Call when a reminder is turned on. Updates `notificationStatus`. */
export async function requestReminderPermissions(store: Store): Promise<void> {
  const { notifier } = store.services;
  const permission = await notifier.requestPermission();
  const exactAlarmPermission = await notifier.getExactAlarmPermission();
  store.setState({ notificationStatus: { permission, exactAlarmPermission } });
}
