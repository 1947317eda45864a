import { Linking, Platform } from 'react-native';
import {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
  type ModuleWithStatics as NotifyKit,
} from 'react-native-notify-kit';
import type {
  NotificationCategory,
  PlannedNotification,
} from '../../src/domain/notifications/plannedNotification';
import { SECOND_MS } from '../../src/domain/time/units';
import type { Clock } from '../../src/services/clock';
import type {
  NotificationPermission,
  Notifier,
} from '../../src/services/notifier';
import {
  listAndroidChannels,
  listIosCategories,
  toAndroidNotification,
  toIosNotification,
  toPlannedNotification,
} from './notificationMapping';

const EXACT_ALARM_PERMISSION_API_LEVEL = 31;
/** iOS truncates a trigger to seconds and never fires one that has passed. */
const MIN_TRIGGER_DELAY_MS = 2 * SECOND_MS;

const PERMISSIONS_BY_STATUS = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
} as const;

export function createNotifier(notifyKit: NotifyKit, clock: Clock): Notifier {
  const toNotification =
    Platform.OS === 'ios' ? toIosNotification : toAndroidNotification;
  let hasRegisteredCategories = false;
  let hasRestoredAlarms = false;

  async function registerCategories(): Promise<void> {
    if (!hasRegisteredCategories) {
      await notifyKit.createChannels(listAndroidChannels());
      await notifyKit.setNotificationCategories(listIosCategories());
      hasRegisteredCategories = true;
    }
  }

  async function getPermission(
    category: NotificationCategory,
  ): Promise<NotificationPermission> {
    // Blocking any other channel is a preference that needs no warning.
    if (
      category === 'reminder' &&
      (await notifyKit.isChannelBlocked(category))
    ) {
      return 'denied';
    }
    const { authorizationStatus } = await notifyKit.getNotificationSettings();
    return PERMISSIONS_BY_STATUS[authorizationStatus];
  }

  /** notify-kit falls back to an inexact alarm without the permission. */
  async function createTrigger({
    id,
    fireAt,
    content,
  }: PlannedNotification): Promise<void> {
    await notifyKit.createTriggerNotification(toNotification(id, content), {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(fireAt, clock.now() + MIN_TRIGGER_DELAY_MS),
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    });
  }

  /**
   * A force stop or a revoked exact-alarm permission ends the process and
   * deletes its alarms, while notify-kit still lists them as pending.
   */
  async function restoreAndroidAlarms(): Promise<void> {
    const storedTriggers = await notifyKit.getTriggerNotifications();
    await Promise.all(
      storedTriggers
        .map(toPlannedNotification)
        .filter(({ fireAt }) => fireAt > clock.now() + MIN_TRIGGER_DELAY_MS)
        .map(createTrigger),
    );
  }

  return {
    async schedule(id, fireAt, content) {
      await registerCategories();
      if ((await getPermission(content.category)) !== 'granted') {
        return 'denied';
      }
      if (fireAt <= clock.now()) {
        await notifyKit.cancelTriggerNotification(id);
        await notifyKit.displayNotification(toNotification(id, content));
      } else {
        await notifyKit.cancelDisplayedNotification(id);
        await createTrigger({ id, fireAt, content });
      }
      return 'scheduled';
    },
    cancel: id => notifyKit.cancelNotification(id),
    async listPendingIds() {
      if (Platform.OS === 'android' && !hasRestoredAlarms) {
        hasRestoredAlarms = true;
        await restoreAndroidAlarms();
      }
      return notifyKit.getTriggerNotificationIds();
    },
    permission: () => getPermission('reminder'),
    async requestPermission() {
      await registerCategories();
      await notifyKit.requestPermission({ badge: false, carPlay: false });
      return getPermission('reminder');
    },
    openNotificationSettings: () =>
      Platform.OS === 'ios'
        ? Linking.openSettings()
        : notifyKit.openNotificationSettings(),
    async getExactAlarmPermission() {
      if (
        Platform.OS !== 'android' ||
        Platform.Version < EXACT_ALARM_PERMISSION_API_LEVEL
      ) {
        return 'notApplicable';
      }
      const { android } = await notifyKit.getNotificationSettings();
      return android.alarm === AndroidNotificationSetting.ENABLED
        ? 'granted'
        : 'denied';
    },
    openExactAlarmSettings: () => notifyKit.openAlarmPermissionSettings(),
  };
}
