import type {
  ExactAlarmPermission,
  NotificationPermission,
} from '../../services/notifier';

export interface NotificationStatus {
  permission: NotificationPermission;
  exactAlarmPermission: ExactAlarmPermission;
}

export const INITIAL_NOTIFICATION_STATUS: NotificationStatus = {
  permission: 'undetermined',
  exactAlarmPermission: 'notApplicable',
};
