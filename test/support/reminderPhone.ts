import { createRecordBuilders, OFFICE_ID } from '../../dev/recordBuilders';
import { toLocalDateTime } from '../../src/domain/time/timeZone';
import { updateDestination } from '../../src/store/actions/destinationActions';
import { createTestPhone } from './testPhone';

/** Monday 08:00. Office suggests 08:20, and its reminder is due at 08:15. */
export async function openReminderPhone({
  office = {},
  otherDestinations = [],
  otherTrips = [],
  permission = 'granted',
  ...options
} = {}) {
  const { buildDestination, buildHistory } = createRecordBuilders(
    options.timeZoneId,
  );
  const phone = createTestPhone({ services: { syncStore: null }, ...options });
  phone.notifier.state.setState({ permission });
  await phone.openApp();
  await phone.putRecords({
    destinations: [
      buildDestination({ reminderOn: true, isDefault: true, ...office }),
      ...otherDestinations,
    ],
    trips: [...buildHistory([30, 35, 40]), ...otherTrips],
  });
  return phone;
}

export function updateOffice(phone, patch) {
  return phone.runAction(transaction =>
    updateDestination(transaction, OFFICE_ID, patch),
  );
}

export function setMasterToggle(phone, remindersOn) {
  return phone.runAction(transaction =>
    transaction.patchLocal('settings', { remindersOn }),
  );
}

/** Every delivery so far, including notifications removed since. */
export function listDeliveries(phone, category = 'reminder') {
  return phone.notifier.deliveryLog.filter(
    ({ content }) => content.category === category,
  );
}

/** `YYYY-MM-DDTHH:MM` in the phone's current zone. */
export function listDeliveryTimes(phone, category = 'reminder') {
  const { timeZone } = phone.clock.getTimeSettings();
  return listDeliveries(phone, category).map(({ fireAt }) => {
    const { date, time } = toLocalDateTime(fireAt, timeZone);
    return `${date}T${time}`;
  });
}

export function listTrayTitles(phone) {
  const { delivered } = phone.notifier.state.getState();
  return delivered.map(({ content }) => content.title);
}

/** Presses `action` on the newest notification in the tray. */
export function pressTrayAction(phone, action) {
  const { id } = phone.notifier.state.getState().delivered.at(-1);
  return phone.pressNotificationAction(id, action);
}
