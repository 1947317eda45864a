import { createRecordBuilders } from '../../dev/recordBuilders';
import { undoArrival } from '../../src/store/actions/recordingActions';
import {
  listDeliveries,
  listDeliveryTimes,
  listTrayTitles,
  openReminderPhone,
  pressTrayAction,
  updateOffice,
} from '../support/reminderPhone';
import { arriveAt, leaveAt } from '../support/tripTaps';

const { parseTime } = createRecordBuilders();

/** Omits the three trips of the history. */
const listNewTrips = async phone => {
  await phone.openApp();
  return (await phone.listTrips()).slice(3);
};

async function createClosedPhone(options = {}) {
  const phone = await openReminderPhone(options);
  await phone.closeApp();
  return phone;
}

async function pressActionAt(phone, time, action) {
  await phone.setTime(time);
  await pressTrayAction(phone, action);
}

test('Leave and Arrive record a whole trip with the app closed', async () => {
  const phone = await createClosedPhone();
  await pressActionAt(phone, '08:17', 'leave');
  expect(listTrayTitles(phone)).toEqual(['On the way to Office']);
  await pressActionAt(phone, '08:52', 'arrive');

  expect(listTrayTitles(phone)).toEqual([]);
  expect(await listNewTrips(phone)).toMatchObject([
    { departAt: parseTime('08:17'), arriveAt: parseTime('08:52') },
  ]);
});

test('Leave is saved when the system clock is corrected backwards after the press', async () => {
  const phone = await openReminderPhone();
  await phone.setTime('08:17:00');
  await phone.getRuntime().handleNotificationResponse({
    notificationId: listDeliveries(phone)[0].id,
    action: 'leave',
    respondedAt: parseTime('08:17:02'),
  });
  expect(await listNewTrips(phone)).toMatchObject([
    { departAt: parseTime('08:17:00') },
  ]);
});

test('a 23:30 reminder answered at 00:02 belongs to the same commute', async () => {
  const phone = await createClosedPhone({ office: { targetArrival: '00:15' } });
  await pressActionAt(phone, '2027-01-12T00:02', 'leave');
  await phone.setTime('2027-01-12T23:45');

  expect(listDeliveryTimes(phone)).toEqual([
    '2027-01-11T23:30',
    '2027-01-12T23:30',
  ]);
  expect(await listNewTrips(phone)).toMatchObject([
    { departAt: parseTime('2027-01-12T00:02') },
  ]);
});

describe('Snooze', () => {
  test('repeats the reminder 5 minutes after each press', async () => {
    const phone = await createClosedPhone();
    await pressActionAt(phone, '08:16', 'snooze');
    await pressActionAt(phone, '08:23', 'snooze');
    await phone.openApp();
    await phone.setTime('2027-01-12T09:00');

    expect(listDeliveryTimes(phone)).toEqual([
      '2027-01-11T08:15',
      '2027-01-11T08:21',
      '2027-01-11T08:28',
      '2027-01-12T08:15',
    ]);
  });

  test('follows a target that moves later', async () => {
    const phone = await openReminderPhone();
    await pressActionAt(phone, '08:16', 'snooze');
    await updateOffice(phone, { targetArrival: '11:00' });
    await phone.setTime('10:30');
    expect(listDeliveryTimes(phone)).toEqual([
      '2027-01-11T08:15',
      '2027-01-11T10:15',
    ]);
  });

  test('is canceled by Leave on the widget', async () => {
    const phone = await createClosedPhone();
    await pressActionAt(phone, '08:16', 'snooze');
    phone.widgetHost.pressButton();
    await phone.setTime('08:30');
    expect(listDeliveries(phone)).toHaveLength(1);
  });
});

describe('a stale notification', () => {
  test.each(['leave', 'snooze'])(
    "ignores %s on yesterday's reminder",
    async action => {
      const phone = await createClosedPhone();
      await pressActionAt(phone, '2027-01-12T07:00', action);
      await phone.setTime('2027-01-12T08:00');

      expect(listDeliveries(phone)).toHaveLength(1);
      expect(await listNewTrips(phone)).toEqual([]);
    },
  );

  test('ignores Leave once the commute is done', async () => {
    const phone = await openReminderPhone();
    await leaveAt(phone, '08:16');
    await arriveAt(phone, '08:50');
    await phone.pressNotificationAction(listDeliveries(phone)[0].id, 'leave');
    expect(await listNewTrips(phone)).toMatchObject([{ status: 'closed' }]);
  });

  test('does not close a later trip', async () => {
    const phone = await openReminderPhone();
    await leaveAt(phone, '08:10');
    await arriveAt(phone, '08:45');
    await leaveAt(phone, '12:00');
    await phone.setTime('12:30');
    const [{ id }] = listDeliveries(phone, 'tripInProgress');
    await phone.pressNotificationAction(id, 'arrive');
    expect((await listNewTrips(phone))[1].status).toBe('open');
  });
});

describe('the Arrive notification', () => {
  test('stays, with its trip, when pressed within a minute of Leave', async () => {
    const phone = await createClosedPhone();
    await pressActionAt(phone, '08:17', 'leave');
    await pressActionAt(phone, '08:17:02', 'arrive');

    expect(listTrayTitles(phone)).toEqual(['On the way to Office']);
    expect(await listNewTrips(phone)).toMatchObject([{ status: 'open' }]);
  });

  test('leaves the trip open for review when pressed after 5 h', async () => {
    const phone = await createClosedPhone();
    await pressActionAt(phone, '08:17', 'leave');
    await pressActionAt(phone, '13:30', 'arrive');
    expect(await listNewTrips(phone)).toMatchObject([
      { status: 'open', reviewReason: 'missingArrival' },
    ]);
  });

  test('returns after Undo', async () => {
    const phone = await openReminderPhone();
    await leaveAt(phone, '08:10');
    const arrival = await arriveAt(phone, '08:45');
    expect(listTrayTitles(phone)).toEqual([]);
    await phone.runAction(transaction => undoArrival(transaction, arrival));
    expect(listTrayTitles(phone)).toEqual(['On the way to Office']);
  });

  test('does not return after the user clears it', async () => {
    const phone = await openReminderPhone();
    await leaveAt(phone, '08:10');
    const [{ id }] = listDeliveries(phone, 'tripInProgress');
    phone.notifier.removeNotification(id);
    await phone.restartApp();
    expect(listTrayTitles(phone)).toEqual([]);
  });
});

describe('the overdue notification', () => {
  test('fires once, just past twice the usual 35 min', async () => {
    const phone = await openReminderPhone();
    await leaveAt(phone, '08:10');
    await phone.setTime('09:30');
    await phone.restartApp();
    await phone.setTime('20:00');
    expect(listDeliveryTimes(phone, 'tripOverdue')).toEqual([
      '2027-01-11T09:21',
    ]);
  });

  test('is canceled by Arrive on the widget with the app closed', async () => {
    const phone = await openReminderPhone();
    await leaveAt(phone, '08:10');
    await phone.closeApp();
    await phone.setTime('08:45');
    phone.widgetHost.pressButton();
    await phone.setTime('12:00');
    expect(listTrayTitles(phone)).toEqual([]);
  });
});

describe('a press while the storage is full', () => {
  async function pressLeaveWithFullStorage() {
    const phone = await createClosedPhone();
    phone.conditions.setState({ isStorageFull: true });
    await pressActionAt(phone, '08:17', 'leave');
    return phone;
  }

  test('is reported in a notification', async () => {
    const phone = await pressLeaveWithFullStorage();
    expect(listTrayTitles(phone)).toEqual(['Your tap at 08:17 was not saved']);
  });

  test('keeps its time through every retry', async () => {
    const phone = await pressLeaveWithFullStorage();
    await pressActionAt(phone, '08:20', 'leave');
    phone.conditions.setState({ isStorageFull: false });
    await pressActionAt(phone, '08:30', 'leave');

    expect(listTrayTitles(phone)).toEqual(['On the way to Office']);
    expect(await listNewTrips(phone)).toMatchObject([
      { departAt: parseTime('08:17') },
    ]);
  });
});
