import { formatClockTime, type TimeSettings } from '../time/format';
import {
  NOTIFICATION_ACTION_LABELS,
  type NotificationAction,
  type NotificationCategory,
  type NotificationResponse,
  type PlannedNotification,
} from './plannedNotification';

const RETRY_ID_PREFIX = 'retry';

/** An alerting category that offers the action again. */
const RETRY_CATEGORIES: Record<NotificationAction, NotificationCategory> = {
  leave: 'reminder',
  snooze: 'reminder',
  arrive: 'tripOverdue',
  save: 'detection',
  dismiss: 'detection',
};

/** Storage has failed, so the id carries `response` until it is retried. */
export function createRetryNotification(
  { action, respondedAt, notificationId }: NotificationResponse,
  timeSettings: TimeSettings,
): PlannedNotification {
  return {
    id: [RETRY_ID_PREFIX, action, respondedAt, notificationId].join('/'),
    fireAt: respondedAt,
    content: {
      category: RETRY_CATEGORIES[action],
      title: `Your tap at ${formatClockTime(respondedAt, timeSettings)} was not saved`,
      body: `Leeway could not write to this phone. Free up some storage, then tap ${NOTIFICATION_ACTION_LABELS[action]} again.`,
    },
  };
}

/** Maps a retry to its original notification. Leave and Arrive keep their time. */
export function resolveRetryResponse(
  response: NotificationResponse,
): NotificationResponse {
  const [prefix, failedAction, failedAt, ...idParts] =
    response.notificationId.split('/');
  if (prefix !== RETRY_ID_PREFIX) {
    return response;
  }
  const { action } = response;
  const keepsTime = action === failedAction && action !== 'snooze';
  return {
    notificationId: idParts.join('/'),
    action,
    respondedAt: keepsTime ? Number(failedAt) : response.respondedAt,
  };
}
