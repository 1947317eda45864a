import type { PlanItem } from '../../domain/notifications/notificationLedger';
import { planReminders } from '../../domain/notifications/reminderPlan';
import { planTripNotifications } from '../../domain/notifications/tripNotificationPlan';
import type { Instant } from '../../domain/time/units';
import type { AppState } from '../appState';
import { planDetectionPrompts } from '../location/detectionPrompts';

/** Every notification that should be pending or on display at `now`. */
export function planNotifications(state: AppState, now: Instant): PlanItem[] {
  const { digests, timeSettings, local, notificationStatus } = state;
  // `denied` still plans: Android can block the reminder channel alone.
  if (notificationStatus.permission === 'undetermined') {
    return [];
  }
  const { snoozes } = local.notifications;
  const reminders = local.settings.remindersOn
    ? planReminders({ digests, snoozes, timeSettings }, now)
    : [];
  const prompts = planDetectionPrompts(state, now).map(prompt => ({
    ...prompt,
    fireAt: now,
  }));
  return [
    ...prompts,
    ...planTripNotifications(digests, timeSettings, now),
    ...reminders,
  ];
}

export function selectPlanInputs(state: AppState): unknown[] {
  return [
    state.digests,
    state.timeSettings,
    state.currentMinute,
    state.notificationStatus.permission,
    state.local.settings.remindersOn,
    state.local.notifications.snoozes,
    state.local.detection,
  ];
}
