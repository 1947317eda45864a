import type { Instant } from '../time/units';

export const NOTIFICATION_ACTION_LABELS = {
  leave: 'Leave',
  snooze: 'Snooze 5 min',
  arrive: 'Arrive',
  save: 'Save',
  dismiss: 'Dismiss',
} as const;
export type NotificationAction = keyof typeof NOTIFICATION_ACTION_LABELS;

/** The action buttons of each notification category. */
export const NOTIFICATION_CATEGORY_ACTIONS = {
  reminder: ['leave', 'snooze'],
  tripInProgress: ['arrive'],
  tripOverdue: ['arrive'],
  detection: ['save', 'dismiss'],
} as const satisfies Record<string, readonly NotificationAction[]>;
export type NotificationCategory = keyof typeof NOTIFICATION_CATEGORY_ACTIONS;

export interface NotificationContent {
  /** `tripInProgress` is silent; the other categories alert. */
  category: NotificationCategory;
  title: string;
  body: string;
}

export interface PlannedNotification {
  id: string;
  fireAt: Instant;
  content: NotificationContent;
}

export interface NotificationResponse {
  notificationId: string;
  action: NotificationAction;
  respondedAt: Instant;
}
