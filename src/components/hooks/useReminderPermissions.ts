import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { requestReminderPermissions } from '../../store/notifications/notificationPermission';
import { useStore } from '../../store/storeContext';
import { useOverlays, type DialogOptions } from '../overlays/overlayState';

const EXACT_ALARM_DIALOG: DialogOptions<'allow'> = {
  tone: 'info',
  icon: faClock,
  title: 'Remind you on the minute?',
  message:
    'Allow “Alarms & reminders” on the next screen. Without it, Android can deliver a reminder up to an hour late.',
  choices: [{ value: 'allow', label: 'Continue' }],
  cancelLabel: 'Not now',
};

/** Asks for notifications, then for exact alarms where withheld. Never rejects. */
export function useReminderPermissions() {
  const store = useStore();
  const { showDialog } = useOverlays();

  async function requestPermissions(): Promise<void> {
    await requestReminderPermissions(store);
    const { permission, exactAlarmPermission } =
      store.getState().notificationStatus;
    if (
      permission === 'granted' &&
      exactAlarmPermission === 'denied' &&
      (await showDialog(EXACT_ALARM_DIALOG))
    ) {
      await store.services.notifier.openExactAlarmSettings();
    }
  }

  return () =>
    requestPermissions().catch(error =>
      store.services.logError('notifications.requestPermissions', error),
    );
}
