import { useActionRunner } from '../../../components/hooks/useActionRunner';
import type { NoticeProps } from '../../../components/Notice';
import { useAppState, useStore } from '../../../store/storeContext';

/** The first obstacle to delivering a reminder, with its fix. */
export function useReminderNotice(): NoticeProps | null {
  const { notifier } = useStore().services;
  const runAction = useActionRunner();
  const status = useAppState(state => state.notificationStatus);
  const remindersOn = useAppState(state => state.local.settings.remindersOn);

  if (status.permission === 'denied') {
    const onPress = () => notifier.openNotificationSettings();
    return {
      tone: 'warning',
      title: 'Notifications off in system settings',
      actions: [{ label: 'Open system settings', onPress }],
    };
  }
  if (!remindersOn) {
    const onPress = () =>
      runAction(transaction =>
        transaction.patchLocal('settings', { remindersOn: true }),
      );
    return {
      tone: 'warning',
      title: 'All reminders are off in Settings',
      actions: [{ label: 'Turn them on', onPress }],
    };
  }
  if (status.exactAlarmPermission === 'denied') {
    const onPress = () => notifier.openExactAlarmSettings();
    return {
      tone: 'warning',
      title: 'Reminders may come late',
      message: 'Leeway needs exact alarms to remind you on the minute.',
      actions: [{ label: 'Allow exact alarms', onPress }],
    };
  }
  return null;
}
