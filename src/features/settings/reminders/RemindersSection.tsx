import { useActionRunner } from '../../../components/hooks/useActionRunner';
import { useReminderPermissions } from '../../../components/hooks/useReminderPermissions';
import { getEstimate } from '../../../domain/advice/estimate';
import { useAppState, useStore } from '../../../store/storeContext';
import { RemindersSectionView } from './RemindersSection.view';

export function RemindersSection() {
  const { notifier, logError } = useStore().services;
  const runAction = useActionRunner();
  const requestPermissions = useReminderPermissions();
  const isOn = useAppState(state => state.local.settings.remindersOn);
  const status = useAppState(state => state.notificationStatus);
  const remindedDigests = useAppState(state => state.digests).filter(
    digest => digest.destination.reminderOn,
  );

  async function toggleReminders(remindersOn: boolean): Promise<void> {
    const { isSaved } = await runAction(transaction =>
      transaction.patchLocal('settings', { remindersOn }),
    );
    if (isSaved && remindersOn) {
      await requestPermissions();
    }
  }

  const logSettingsError = (error: unknown) =>
    logError('notifications.openSettings', error);

  return (
    <RemindersSectionView
      {...status}
      isOn={isOn}
      destinationCount={remindedDigests.length}
      namesWithoutSuggestion={remindedDigests
        .filter(digest => getEstimate(digest) === null)
        .map(digest => digest.destination.name)}
      onToggle={toggleReminders}
      onRequestPermission={requestPermissions}
      onOpenNotificationSettings={() =>
        notifier.openNotificationSettings().catch(logSettingsError)
      }
      onOpenExactAlarmSettings={() =>
        notifier.openExactAlarmSettings().catch(logSettingsError)
      }
    />
  );
}
