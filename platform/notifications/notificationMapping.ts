import { escape as escapeHtml } from 'es-toolkit/string/escape';
import {
  AndroidDefaults,
  AndroidStyle,
  EventType,
  type AndroidChannel,
  type Event,
  type IOSNotificationCategory,
  type Notification,
  type NotificationIOS,
  type TriggerNotification,
} from 'react-native-notify-kit';
import { z } from 'zod';
import {
  NOTIFICATION_ACTION_LABELS,
  NOTIFICATION_CATEGORY_ACTIONS,
  type NotificationCategory,
  type NotificationContent,
  type NotificationResponse,
  type PlannedNotification,
} from '../../src/domain/notifications/plannedNotification';
import type { Instant } from '../../src/domain/time/units';
import { PALETTES } from '../../src/theme/palette';
import { NOTIFICATION_ICON_NAME } from '../android/nativeNames';
import { CHANNELS_BY_CATEGORY } from './notificationChannels';

const IOS_OPTIONS_BY_CATEGORY: Record<NotificationCategory, NotificationIOS> = {
  reminder: { sound: 'default', interruptionLevel: 'timeSensitive' },
  tripInProgress: {
    interruptionLevel: 'passive',
    foregroundPresentationOptions: { banner: false, list: true, sound: false },
  },
  tripOverdue: { sound: 'default' },
  detection: { sound: 'default' },
};

const storedTriggerSchema = z.object({
  notification: z.object({
    id: z.string(),
    data: z.object({
      category: z.enum(
        Object.keys(CHANNELS_BY_CATEGORY) as NotificationCategory[],
      ),
      title: z.string(),
      body: z.string(),
    }),
  }),
  trigger: z.object({ timestamp: z.number() }),
});

export function listAndroidChannels(): AndroidChannel[] {
  return Object.entries(CHANNELS_BY_CATEGORY).map(([id, channel]) => ({
    id,
    ...channel,
  }));
}

/** Actions without `foreground` run without opening the app. */
export function listIosCategories(): IOSNotificationCategory[] {
  return Object.entries(NOTIFICATION_CATEGORY_ACTIONS).map(([id, actions]) => ({
    id,
    actions: actions.map(action => ({
      id: action,
      title: NOTIFICATION_ACTION_LABELS[action],
    })),
  }));
}

export function toIosNotification(
  id: string,
  { category, title, body }: NotificationContent,
): Notification {
  return {
    id,
    title,
    body,
    ios: { categoryId: category, ...IOS_OPTIONS_BY_CATEGORY[category] },
  };
}

export function toAndroidNotification(
  id: string,
  { category, title, body }: NotificationContent,
): Notification {
  const isSilent = category === 'tripInProgress';
  return {
    id,
    // notify-kit parses both as HTML, and both can hold a destination name.
    title: escapeHtml(title),
    body: escapeHtml(body),
    data: { category, title, body },
    android: {
      channelId: category,
      smallIcon: NOTIFICATION_ICON_NAME,
      color: PALETTES.light.accent,
      // The default template truncates a long body even when expanded.
      style: { type: AndroidStyle.BIGTEXT, text: escapeHtml(body) },
      autoCancel: !isSilent,
      pressAction: { id: 'default', launchActivity: 'default' },
      // Actions without `launchActivity` run without opening the app.
      actions: NOTIFICATION_CATEGORY_ACTIONS[category].map(action => ({
        title: NOTIFICATION_ACTION_LABELS[action],
        pressAction: { id: action },
      })),
      // Android 7 has no channels and reads these from the notification.
      importance: CHANNELS_BY_CATEGORY[category].importance,
      defaults: [isSilent ? AndroidDefaults.LIGHTS : AndroidDefaults.ALL],
    },
  };
}

/** The inverse of `toAndroidNotification`, for a trigger that notify-kit stores. */
export function toPlannedNotification(
  storedTrigger: TriggerNotification,
): PlannedNotification {
  const { notification, trigger } = storedTriggerSchema.parse(storedTrigger);
  return {
    id: notification.id,
    fireAt: trigger.timestamp,
    content: notification.data,
  };
}

/** Returns null unless `event` is a press on one of our action buttons. */
export function toNotificationResponse(
  { type, detail }: Event,
  respondedAt: Instant,
): NotificationResponse | null {
  const notificationId = detail.notification?.id;
  const action = Object.values(NOTIFICATION_CATEGORY_ACTIONS)
    .flat()
    .find(candidate => candidate === detail.pressAction?.id);
  return type === EventType.ACTION_PRESS && notificationId && action
    ? { notificationId, action, respondedAt }
    : null;
}
