import { OFFICE_ID } from '../../dev/recordBuilders';
import { deleteDestination } from '../../src/store/actions/destinationActions';
import { openDetectionPhone } from '../support/detectionPhone';
import { OFFICE_PIN } from '../support/pinnedDestinations';
import {
  listDeliveries,
  listDeliveryTimes,
  listTrayTitles,
  openReminderPhone,
  setMasterToggle,
  updateOffice,
} from '../support/reminderPhone';

describe('switches and permission', () => {
  test.each([
    ['the master toggle', phone => setMasterToggle(phone, false)],
    ['its own toggle', phone => updateOffice(phone, { reminderOn: false })],
    [
      'deleting the destination',
      phone =>
        phone.runAction(transaction =>
          deleteDestination(transaction, OFFICE_ID),
        ),
    ],
  ])('%s removes every reminder', async (_, turnOff) => {
    const phone = await openReminderPhone();
    await turnOff(phone);
    expect(await phone.notifier.listPendingIds()).toEqual([]);
  });

  test('reminders start once notifications are allowed in system settings', async () => {
    const phone = await openReminderPhone({ permission: 'denied' });
    await phone.notifier.openNotificationSettings();
    await phone.restartApp();
    await phone.closeApp();
    await phone.setTime('08:15');
    expect(listDeliveryTimes(phone)).toEqual(['2027-01-11T08:15']);
  });

  test('a reminder that came from a backup asks for permission at launch', async () => {
    const phone = await openReminderPhone({ permission: 'undetermined' });
    await phone.restartApp();
    expect(phone.getState().notificationStatus.permission).toBe('granted');
  });

  test('launch asks for no permission while no reminder is on', async () => {
    const phone = await openReminderPhone({
      permission: 'undetermined',
      office: { reminderOn: false },
    });
    await phone.restartApp();
    expect(await phone.notifier.permission()).toBe('undetermined');
  });
});

describe('a detection prompt', () => {
  test('is delivered with the master toggle off', async () => {
    const phone = await openDetectionPhone();
    await setMasterToggle(phone, false);
    await phone.enterRegion(OFFICE_PIN, '08:47');
    expect(listTrayTitles(phone)).toEqual(['Arrived at Office? 08:47']);
  });

  test('is not delivered again after a restart', async () => {
    const phone = await openDetectionPhone();
    await phone.enterRegion(OFFICE_PIN, '08:47');
    await phone.setTime('08:50');
    await phone.restartApp();
    expect(listDeliveries(phone, 'detection')).toHaveLength(1);
  });
});
