import type { NotificationContent } from '../domain/notifications/plannedNotification';
import type { Instant } from '../domain/time/units';

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

/** Only Android 12 and later can withhold exact alarms. */
export type ExactAlarmPermission = 'granted' | 'denied' | 'notApplicable';

/**
 * Local notifications. The entry point passes action presses to
 * `Runtime.handleNotificationResponse`, since they can arrive with no UI.
 */
export interface Notifier {
  /** Replaces any notification with `id`. A past `fireAt` delivers it now. */
  schedule(
    id: string,
    fireAt: Instant,
    content: NotificationContent,
  ): Promise<'scheduled' | 'denied'>;
  /** Removes the notification, whether pending or delivered. */
  cancel(id: string): Promise<void>;
  /** Ids that are scheduled with the system and have not fired. */
  listPendingIds(): Promise<string[]>;
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openNotificationSettings(): Promise<void>;
  getExactAlarmPermission(): Promise<ExactAlarmPermission>;
  openExactAlarmSettings(): Promise<void>;
}
