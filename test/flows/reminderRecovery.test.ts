import { createRecordBuilders } from '../../dev/recordBuilders';
import { createSeededRandom } from '../../dev/standIns/seededRandom';
import { addDays, getWeekday } from '../../src/domain/time/calendar';
import { getSliceKey } from '../../src/store/storage/keys';
import { createKillSwitch } from '../support/killSwitch';
import {
  listDeliveries,
  listDeliveryTimes,
  listTrayTitles,
  openReminderPhone,
  updateOffice,
} from '../support/reminderPhone';
import { arriveAt, leaveAt } from '../support/tripTaps';

test('a year with both clock changes, restarts and travel has one reminder per commute', async () => {
  const zoneChanges = {
    '2027-06-05': 'America/Los_Angeles',
    '2027-07-17': 'Asia/Kolkata',
    '2027-08-14': 'Europe/London',
  };
  const getRandom = createSeededRandom(2027);
  // Sundays are active, since both clock changes fall on one.
  const weekdays = [1, 2, 3, 4, 5, 7];
  const phone = await openReminderPhone({
    time: '06:00',
    office: { weekdays },
  });
  let { parseTime } = createRecordBuilders();
  const expectedInstants = [];

  for (let dayIndex = 0; dayIndex < 365; dayIndex += 1) {
    const date = addDays('2027-01-11', dayIndex);
    const timeZoneId = zoneChanges[date];
    if (timeZoneId) {
      await phone.setTime(`${date}T00:00`);
      phone.clock.state.setState({ timeZoneId });
      await phone.app.runTask(runtime => runtime.refresh());
      ({ parseTime } = createRecordBuilders(timeZoneId));
    }
    // The app stays closed for 13 days in every 40, which cover a clock change.
    const isAppOpened = dayIndex % 40 < 27;
    const departure = ['08:10', '08:25', null][Math.floor(getRandom() * 3)];
    const leavesEarly = isAppOpened && departure === '08:10';
    if (weekdays.includes(getWeekday(date)) && !leavesEarly) {
      expectedInstants.push(parseTime(`${date}T08:15`));
    }
    await phone.setTime(`${date}T${departure ?? '08:17'}`);
    if (isAppOpened) {
      await phone.openApp();
      if (departure) {
        await leaveAt(phone, `${date}T${departure}`);
        await arriveAt(phone, `${date}T${leavesEarly ? '08:50' : '09:05'}`);
      }
      await phone.closeApp();
    }
    await phone.setTime(`${date}T22:00`);
  }

  expect(expectedInstants.length).toBeGreaterThan(200);
  expect(listDeliveries(phone).map(({ fireAt }) => fireAt)).toEqual(
    expectedInstants,
  );
  expect(phone.loggedErrors).toEqual([]);
});

describe('after the system loses track', () => {
  test('erased alarms are scheduled again at the next launch', async () => {
    const phone = await openReminderPhone();
    const expectedIds = await phone.notifier.listPendingIds();
    phone.notifier.erasePendingNotifications();
    await phone.restartApp();
    expect(await phone.notifier.listPendingIds()).toEqual(expectedIds);
  });

  test('a reminder that an inexact alarm still holds back is delivered at launch, once', async () => {
    const phone = await openReminderPhone();
    const { parseTime } = createRecordBuilders();
    await phone.closeApp();
    const [{ id, content }] = phone.notifier.state.getState().pending;
    await phone.notifier.schedule(id, parseTime('08:50'), content);
    await phone.setTime('08:18');
    await phone.openApp();
    expect(listTrayTitles(phone)).toEqual(['Leave for Office at 08:20']);
    await phone.setTime('09:00');
    expect(listDeliveries(phone)).toHaveLength(1);
  });

  test('reminders return after the clock was a week ahead by mistake', async () => {
    const phone = await openReminderPhone();
    await phone.setTime('2027-01-18T12:00');
    await phone.setTime('2027-01-11T12:00');
    await phone.setTime('2027-01-12T08:15');
    expect(listTrayTitles(phone)).toEqual(['Leave for Office at 08:20']);
  });

  test('pending reminders that are in neither the ledger nor the plan are canceled', async () => {
    const phone = await openReminderPhone();
    await phone.closeApp();
    phone.deviceStorage.values.delete(getSliceKey('notifications'));
    await phone.recordStorage.setMany({
      [getSliceKey('settings')]: JSON.stringify({ remindersOn: false }),
    });
    await phone.openApp();
    expect(await phone.notifier.listPendingIds()).toEqual([]);
  });
});

describe('a kill at each write and notifier call of replanning', () => {
  test.each([
    ['turning it on', { reminderOn: false }, { reminderOn: true }, '08:05'],
    ['a later time', {}, { targetArrival: '09:30' }, '08:05'],
    ['a later time', {}, { targetArrival: '09:30' }, '08:17'],
    ['a later time', {}, { targetArrival: '09:30' }, '08:47'],
    ['an earlier time', {}, { reminderLeadMin: 15 }, '08:10'],
    ['an earlier time', {}, { reminderLeadMin: 15 }, '08:17'],
  ])(
    'for %s (%j, then %j) leaves one reminder a day after a launch at %s',
    async (_, office, patch, launchTime) => {
      let stepCount = 0;
      for (let wasKilled = true; wasKilled; stepCount += 1) {
        const killSwitch = createKillSwitch();
        const phone = await openReminderPhone({
          office: { weekdays: [1, 3, 4, 5], ...office },
          beforeWrite: killSwitch.runStep,
        });
        phone.services.notifier = killSwitch.wrapService(phone.notifier, [
          'schedule',
          'cancel',
        ]);
        await phone.restartApp();

        // The first write commits the change itself.
        killSwitch.killAfter(stepCount + 1);
        await updateOffice(phone, patch);
        await phone.closeApp();
        wasKilled = killSwitch.reset();
        await phone.setTime(launchTime);
        await phone.openApp();
        await phone.closeApp();
        await phone.setTime('2027-01-14T12:00');

        expect(listDeliveryTimes(phone).map(time => time.slice(0, 10))).toEqual(
          ['2027-01-11', '2027-01-13', '2027-01-14'],
        );
      }
      expect(stepCount).toBeGreaterThan(10);
    },
  );
});

describe('an unchanged plan', () => {
  function spyOnPhone({ notifier, widgetHost }) {
    const spies = {
      schedule: jest.spyOn(notifier, 'schedule'),
      cancel: jest.spyOn(notifier, 'cancel'),
      permission: jest.spyOn(notifier, 'permission'),
      listPendingIds: jest.spyOn(notifier, 'listPendingIds'),
      publishSnapshot: jest.spyOn(widgetHost, 'publishSnapshot'),
      removeRequests: jest.spyOn(widgetHost, 'removeRequests'),
    };
    return () =>
      Object.keys(spies).filter(name => spies[name].mock.calls.length > 0);
  }

  test('makes no call after an unrelated edit', async () => {
    const phone = await openReminderPhone();
    const listCalledMethods = spyOnPhone(phone);
    await updateOffice(phone, { geofenceRadiusM: 300 });
    expect(listCalledMethods()).toEqual([]);
  });

  test.each(['granted', 'denied'])(
    'only reads after a restart with permission %s',
    async permission => {
      const phone = await openReminderPhone({ permission });
      await leaveAt(phone, '08:20');
      await phone.closeApp();
      const listCalledMethods = spyOnPhone(phone);
      await phone.setTime('08:40');
      await phone.openApp();
      expect(listCalledMethods()).toEqual(['permission', 'listPendingIds']);
    },
  );

  test('writes nothing to storage after a restart', async () => {
    const beforeWrite = jest.fn();
    const phone = await openReminderPhone({ beforeWrite });
    beforeWrite.mockClear();
    await phone.restartApp();
    expect(beforeWrite).not.toHaveBeenCalled();
  });
});

test('a failed permission read at launch cancels no reminder', async () => {
  const phone = await openReminderPhone();
  jest
    .spyOn(phone.services.notifier, 'permission')
    .mockRejectedValueOnce(new Error('Permission read failed'));
  await phone.restartApp();
  await updateOffice(phone, { name: 'Work' });
  await phone.closeApp();
  await phone.setTime('08:15');
  expect(listDeliveryTimes(phone)).toEqual(['2027-01-11T08:15']);
});
