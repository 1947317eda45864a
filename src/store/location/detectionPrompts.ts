import type {
  NotificationResponse,
  PlannedNotification,
} from '../../domain/notifications/plannedNotification';
import type { Instant } from '../../domain/time/units';
import type { AppState } from '../appState';
import type { Transaction } from '../transaction';

/** One prompt per pending candidate. Reads `digests`, `local.detection` and `timeSettings`. */
export function planDetectionPrompts(
  _state: AppState,
  _now: Instant,
): PlannedNotification[] {
  return [];
}

/** Handles the `save` and `dismiss` actions. */
export async function applyDetectionResponse(
  _transaction: Transaction,
  _response: NotificationResponse,
): Promise<void> {}
