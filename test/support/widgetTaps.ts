import {
  buildId,
  createRecordBuilders,
  OFFICE_ID,
} from '../../dev/recordBuilders';
import { openReminderPhone } from './reminderPhone';

const { buildDestination, parseTime } = createRecordBuilders();
export const gym = buildDestination({ id: buildId(0), name: 'Gym' });

export async function createClosedPhone(options = {}) {
  const phone = await openReminderPhone({
    time: '07:00',
    otherDestinations: [gym],
    ...options,
  });
  await phone.closeApp();
  return phone;
}

/** Each tap is `[kind, time, destinationId]`. */
export function enqueueTaps(phone, taps) {
  for (const [kind, time, destinationId = OFFICE_ID] of taps) {
    const requestedAt = typeof time === 'string' ? parseTime(time) : time;
    phone.widgetHost.enqueueRequest(kind, destinationId, requestedAt);
  }
}

export async function launchWithTaps(taps, launchTime = '20:00') {
  const phone = await createClosedPhone();
  enqueueTaps(phone, taps);
  await phone.setTime(launchTime);
  await phone.openApp();
  return phone;
}

export async function pressWidgetAt(phone, time) {
  await phone.setTime(time);
  phone.widgetHost.pressButton();
  await phone.waitUntilIdle();
}

/** Omits the three trips of the history. */
export const listNewTrips = async phone => (await phone.listTrips()).slice(3);

export const listLogMessages = phone =>
  phone.getState().local.activity.entries.map(entry => entry.message);

export async function getQueueResult(phone) {
  const trips = (await listNewTrips(phone)).map(trip => [
    trip.destinationId,
    trip.departAt,
    trip.arriveAt,
    trip.reviewReason,
  ]);
  const queue = await phone.widgetHost.readRequests();
  return { trips, queue, log: listLogMessages(phone) };
}
