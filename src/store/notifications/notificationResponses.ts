import {
  getTripInProgressId,
  listTripNotificationIds,
} from '../../domain/notifications/notificationIds';
import type {
  NotificationAction,
  NotificationResponse,
} from '../../domain/notifications/plannedNotification';
import {
  findRemindedCommute,
  SNOOZE_MS,
} from '../../domain/notifications/reminderPlan';
import {
  createRetryNotification,
  resolveRetryResponse,
} from '../../domain/notifications/retryNotification';
import { DAY_MS } from '../../domain/time/units';
import { findActiveTrip } from '../../domain/trips/tripState';
import { closeTrip, recordDeparture } from '../actions/recordingActions';
import { putTripRevision } from '../actions/tripRecords';
import { applyDetectionResponse } from '../location/detectionPrompts';
import type { Store } from '../store';
import type { Transaction } from '../transaction';
import { allowRedelivery } from './ledgerActions';

type ResponseHandler = (
  transaction: Transaction,
  response: NotificationResponse,
) => unknown;

function findCommute(
  { state, timeZone }: Transaction,
  { notificationId, respondedAt }: NotificationResponse,
) {
  return findRemindedCommute(
    state.digests,
    notificationId,
    respondedAt,
    timeZone,
  );
}

function applyLeave(
  transaction: Transaction,
  response: NotificationResponse,
): void {
  const commute = findCommute(transaction, response);
  if (commute) {
    recordDeparture(transaction, {
      destinationId: commute.destination.id,
      departAt: response.respondedAt,
      source: 'manual',
    });
  }
}

function applySnooze(
  transaction: Transaction,
  response: NotificationResponse,
): void {
  if (!findCommute(transaction, response)) {
    return;
  }
  const { notificationId, respondedAt } = response;
  const recentSnoozes = Object.entries(
    transaction.getLocal('notifications').snoozes,
  ).filter(([, endsAt]) => endsAt > transaction.now - DAY_MS);
  transaction.patchLocal('notifications', {
    snoozes: {
      ...Object.fromEntries(recentSnoozes),
      [notificationId]: respondedAt + SNOOZE_MS,
    },
  });
  allowRedelivery(transaction, notificationId);
}

function applyArrive(
  transaction: Transaction,
  { notificationId, respondedAt }: NotificationResponse,
): void {
  const trip = findActiveTrip(transaction.state.digests);
  if (!trip || !listTripNotificationIds(trip.id).includes(notificationId)) {
    return;
  }
  const { outcome } = closeTrip(transaction, trip, respondedAt);
  if (outcome === 'tooShort') {
    // The trip continues, and the press has removed its Arrive button.
    allowRedelivery(transaction, getTripInProgressId(trip.id));
  } else if (outcome === 'tooLong') {
    putTripRevision(transaction, { ...trip, reviewReason: 'missingArrival' });
  }
}

const RESPONSE_HANDLERS: Record<NotificationAction, ResponseHandler> = {
  leave: applyLeave,
  snooze: applySnooze,
  arrive: applyArrive,
  save: applyDetectionResponse,
  dismiss: applyDetectionResponse,
};

/** No screen may be open, so a failure is reported in a notification. */
export async function applyNotificationResponse(
  store: Store,
  receivedResponse: NotificationResponse,
): Promise<void> {
  const response = resolveRetryResponse(receivedResponse);
  try {
    await store.transact(transaction =>
      RESPONSE_HANDLERS[response.action](transaction, {
        ...response,
        // The system can correct its clock between the press and this transaction.
        respondedAt: Math.min(response.respondedAt, transaction.now),
      }),
    );
  } catch (error) {
    const { id, fireAt, content } = createRetryNotification(
      response,
      store.getState().timeSettings,
    );
    await store.services.notifier.schedule(id, fireAt, content);
    throw error;
  }
}
