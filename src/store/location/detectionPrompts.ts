import { formatPrompt } from '../../domain/detection/promptText';
import type {
  NotificationResponse,
  PlannedNotification,
} from '../../domain/notifications/plannedNotification';
import type { Instant } from '../../domain/time/units';
import { logActivity } from '../actions/activityLog';
import type { AppState } from '../appState';
import type { Transaction } from '../transaction';
import {
  dismissCandidate,
  saveCandidate,
  SHORT_ARRIVAL_MESSAGE,
} from './candidateActions';
import { selectPendingCandidates } from './detectionSelectors';

const NOTIFICATION_ID_PREFIX = 'detection:';

/** One prompt per pending candidate. Reads `digests`, `local.detection` and `timeSettings`. */
export function planDetectionPrompts(
  state: AppState,
  now: Instant,
): PlannedNotification[] {
  return selectPendingCandidates(state, now).map(candidate => ({
    id: `${NOTIFICATION_ID_PREFIX}${candidate.id}`,
    fireAt: candidate.at,
    content: {
      category: 'detection',
      ...formatPrompt(candidate, state.digests, state.timeSettings),
    },
  }));
}

/** Handles the `save` and `dismiss` actions. */
export async function applyDetectionResponse(
  transaction: Transaction,
  { notificationId, action }: NotificationResponse,
): Promise<void> {
  const candidateId = notificationId.slice(NOTIFICATION_ID_PREFIX.length);
  if (action === 'dismiss') {
    dismissCandidate(transaction, candidateId);
  } else if (action === 'save') {
    const result = saveCandidate(transaction, candidateId);
    if (result?.outcome === 'tooShort') {
      logActivity(transaction, SHORT_ARRIVAL_MESSAGE);
    }
  }
}
