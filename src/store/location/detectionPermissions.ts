import { hasAnyPin } from '../../domain/location/regionPlan';
import type { DetectionOffReason } from '../local/detectionState';
import { requestReminderPermissions } from '../notifications/notificationPermission';
import type { Store } from '../store';

/**
 * Resolves with the reason why detection must stay off, or null. Refused
 * notifications are no such reason, since Today shows the prompts too.
 */
export async function requestDetectionPermissions(
  store: Store,
): Promise<DetectionOffReason | null> {
  const { location } = store.services;
  // iOS shows its Always prompt only once, so it is deferred until a pin exists.
  if (!store.getState().digests.some(hasAnyPin)) {
    return 'noPins';
  }
  if ((await location.requestPermission('always')) !== 'always') {
    return 'noPermission';
  }
  await requestReminderPermissions(store);
  return null;
}
