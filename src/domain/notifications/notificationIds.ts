import type { Commute } from '../advice/commute';

/** Independent of the time, so that a moved reminder replaces the earlier one. */
export function getReminderId({ destination, date }: Commute): string {
  return `reminder/${destination.id}/${date}`;
}

export function getTripInProgressId(tripId: string): string {
  return `tripInProgress/${tripId}`;
}

export function getTripOverdueId(tripId: string): string {
  return `tripOverdue/${tripId}`;
}

export function listTripNotificationIds(tripId: string): string[] {
  return [getTripInProgressId(tripId), getTripOverdueId(tripId)];
}
