import {
  buildId,
  createRecordBuilders,
  OFFICE_ID,
} from '../../dev/recordBuilders';
import { OPEN_APP_TEXT } from '../../src/domain/notifications/reminderPlan';
import {
  pauseDestination,
  setDayOverride,
} from '../../src/store/actions/scheduleActions';
import { discardOpenTrip } from '../../src/store/actions/tripActions';
import {
  listDeliveries,
  listDeliveryTimes,
  listTrayTitles,
  openReminderPhone,
  setMasterToggle,
  updateOffice,
} from '../support/reminderPhone';
import { TIME_ZONE_IDS } from '../support/timeZones';
import { arriveAt, leaveAt } from '../support/tripTaps';

const { buildDestination, buildOpenTrip } = createRecordBuilders();
const gym = buildDestination({ id: buildId(0), name: 'Gym' });

async function changeTimeSettings(phone, settings) {
  phone.clock.state.setState(settings);
  await phone.waitUntilIdle();
}

describe('a reminder', () => {
  test.each(TIME_ZONE_IDS)('fires at 08:15 in %s', async timeZoneId => {
    const phone = await openReminderPhone({ timeZoneId });
    await phone.closeApp();
    await phone.setTime('08:14:59');
    expect(listTrayTitles(phone)).toEqual([]);
    await phone.setTime('08:15');
    expect(listTrayTitles(phone)).toEqual(['Leave for Office at 08:20']);
  });

  test('follows the 12-hour setting', async () => {
    const phone = await openReminderPhone();
    await changeTimeSettings(phone, { uses24HourClock: false });
    await phone.setTime('08:15');
    expect(listTrayTitles(phone)).toEqual(['Leave for Office at 8:20 AM']);
  });

  test.each([
    ['is open', phone => leaveAt(phone, '08:10')],
    [
      'is done',
      async phone => {
        await leaveAt(phone, '08:01');
        await arriveAt(phone, '08:12');
      },
    ],
    [
      'is called off with "Not today"',
      phone =>
        phone.runAction(transaction =>
          setDayOverride(transaction, OFFICE_ID, '2027-01-11', {
            going: false,
            targetArrival: null,
          }),
        ),
    ],
  ])('is skipped for that day alone when the trip %s', async (_, act) => {
    const phone = await openReminderPhone();
    await act(phone);
    await phone.closeApp();
    await phone.setTime('2027-01-12T12:00');
    expect(listDeliveryTimes(phone)).toEqual(['2027-01-12T08:15']);
  });

  test.each([
    [
      'to another destination',
      buildOpenTrip('07:50', { destinationId: gym.id }),
    ],
    ['forgotten since Friday', buildOpenTrip('2027-01-08T17:00')],
  ])('is not silenced by an open trip %s', async (_, trip) => {
    const phone = await openReminderPhone({
      otherDestinations: [gym],
      otherTrips: [trip],
    });
    await phone.setTime('08:15');
    expect(listDeliveryTimes(phone)).toEqual(['2027-01-11T08:15']);
  });

  test('is cleared from the tray by Leave', async () => {
    const phone = await openReminderPhone();
    await leaveAt(phone, '08:16');
    expect(listDeliveries(phone)).toHaveLength(1);
    expect(listTrayTitles(phone)).toEqual(['On the way to Office']);
  });

  test('is cleared from the tray an hour after the target', async () => {
    const phone = await openReminderPhone();
    await phone.setTime('09:59');
    expect(listTrayTitles(phone)).toHaveLength(1);
    await phone.setTime('10:00');
    expect(listTrayTitles(phone)).toEqual([]);
  });

  test('turned on after the leave time starts on the next day', async () => {
    const phone = await openReminderPhone({ time: '08:40' });
    await phone.setTime('2027-01-12T12:00');
    expect(listDeliveryTimes(phone)).toEqual(['2027-01-12T08:15']);
  });
});

describe('exactly one reminder', () => {
  test.each([
    ['a restart', phone => phone.restartApp()],
    ['a shorter lead', phone => updateOffice(phone, { reminderLeadMin: 0 })],
    ['a longer lead', phone => updateOffice(phone, { reminderLeadMin: 30 })],
    [
      'a later target',
      phone => updateOffice(phone, { targetArrival: '10:00' }),
    ],
    [
      'a shorter estimate',
      phone =>
        updateOffice(phone, {
          estimateResetAt: phone.clock.now(),
          manualEstimateMin: 10,
        }),
    ],
    [
      'a change of zone',
      phone => changeTimeSettings(phone, { timeZoneId: 'America/New_York' }),
    ],
    ['the clock is set back', phone => phone.setTime('07:30')],
    [
      'the master toggle goes off and on',
      async phone => {
        await setMasterToggle(phone, false);
        await setMasterToggle(phone, true);
      },
    ],
    [
      'a discarded trip',
      async phone => {
        const { trip } = await leaveAt(phone, '08:17');
        await phone.runAction(transaction =>
          discardOpenTrip(transaction, trip.id),
        );
      },
    ],
  ])('when it has fired before %s', async (_, applyChange) => {
    const phone = await openReminderPhone();
    await phone.setTime('08:16');
    await applyChange(phone);
    await phone.setTime('23:00');
    expect(listDeliveries(phone)).toHaveLength(1);
  });

  test.each([
    ['a longer lead', phone => updateOffice(phone, { reminderLeadMin: 30 })],
    [
      'a longer estimate',
      phone =>
        updateOffice(phone, {
          estimateResetAt: phone.clock.now(),
          manualEstimateMin: 90,
        }),
    ],
    [
      'a change of zone',
      phone => changeTimeSettings(phone, { timeZoneId: 'Europe/Paris' }),
    ],
  ])('at once when %s moves it into the past', async (_, applyChange) => {
    const phone = await openReminderPhone({ time: '07:50' });
    await applyChange(phone);
    expect(listDeliveries(phone)).toHaveLength(1);
    await phone.restartApp();
    await phone.setTime('23:00');
    expect(listDeliveries(phone)).toHaveLength(1);
  });

  test('when a flight across the date line repeats the day', async () => {
    const phone = await openReminderPhone({ timeZoneId: 'Pacific/Auckland' });
    await phone.setTime('20:00');
    await changeTimeSettings(phone, { timeZoneId: 'America/Los_Angeles' });
    await phone.setTime('23:00');
    expect(listDeliveries(phone)).toHaveLength(1);
  });

  test('when a trip is discarded before it is due', async () => {
    const phone = await openReminderPhone();
    const { trip } = await leaveAt(phone, '08:05');
    await phone.runAction(transaction => discardOpenTrip(transaction, trip.id));
    await phone.setTime('23:00');
    expect(listDeliveryTimes(phone)).toEqual(['2027-01-11T08:15']);
  });
});

describe('with the app unopened', () => {
  test('reminders last over two weeks, and only the last says to open the app', async () => {
    const phone = await openReminderPhone();
    await phone.closeApp();
    await phone.setTime('2027-03-01T00:00');

    const asksToOpen = listDeliveries(phone).map(({ content }) =>
      content.body.includes(OPEN_APP_TEXT),
    );
    expect(listDeliveryTimes(phone).at(-1)).toBe('2027-01-26T08:15');
    expect(asksToOpen).toEqual([...Array(11).fill(false), true]);
  });

  test('reminders resume after a pause of three months', async () => {
    const phone = await openReminderPhone();
    await phone.runAction(transaction =>
      pauseDestination(transaction, OFFICE_ID, '2027-04-12'),
    );
    await phone.closeApp();
    await phone.setTime('2027-06-01T00:00');

    expect(listDeliveryTimes(phone)[0]).toBe('2027-04-12T08:15');
    expect(listDeliveryTimes(phone).at(-1)).toBe('2027-04-26T08:15');
  });
});
