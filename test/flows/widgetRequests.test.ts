import {
  buildId,
  createRecordBuilders,
  OFFICE_ID,
} from '../../dev/recordBuilders';
import { findActiveTrip } from '../../src/domain/trips/tripState';
import { deleteDestination } from '../../src/store/actions/destinationActions';
import { recordDeparture } from '../../src/store/actions/recordingActions';
import { discardOpenTrip } from '../../src/store/actions/tripActions';
import { listDeliveryTimes, openReminderPhone } from '../support/reminderPhone';
import { arriveAt, leaveAt } from '../support/tripTaps';
import {
  createClosedPhone,
  enqueueTaps,
  getQueueResult,
  gym,
  launchWithTaps,
  listLogMessages,
  listNewTrips,
  pressWidgetAt,
} from '../support/widgetTaps';

const { parseTime } = createRecordBuilders();

describe('Leave on the widget', () => {
  test('at 07:58 opens a trip at 07:58 when the app opens at 08:05', async () => {
    const phone = await createClosedPhone();
    await pressWidgetAt(phone, '07:58');
    await phone.setTime('08:05');
    await phone.openApp();
    expect(await listNewTrips(phone)).toMatchObject([
      { status: 'open', departAt: parseTime('07:58'), source: 'widget' },
    ]);
  });

  test('applies at once while the app runs', async () => {
    const phone = await openReminderPhone();
    await pressWidgetAt(phone, '08:10');
    expect(await listNewTrips(phone)).toHaveLength(1);
  });

  test("cancels that day's reminder alone, with the app closed", async () => {
    const phone = await createClosedPhone();
    await pressWidgetAt(phone, '08:10');
    await phone.setTime('2027-01-12T12:00');
    expect(listDeliveryTimes(phone)).toEqual(['2027-01-12T08:15']);
  });

  test("in the evening keeps tomorrow's reminder", async () => {
    const phone = await createClosedPhone({ time: '21:00' });
    await pressWidgetAt(phone, '22:00');
    await phone.setTime('2027-01-12T12:00');
    expect(listDeliveryTimes(phone)).toEqual(['2027-01-12T08:15']);
  });

  test('never shows Leave again while it is being applied', async () => {
    const phone = await createClosedPhone();
    await pressWidgetAt(phone, '08:10');
    const modes = new Set();
    phone.widgetHost.state.subscribe(() =>
      modes.add(phone.widgetHost.getDisplay().mode),
    );
    await phone.openApp();
    expect([...modes]).toEqual(['travelling']);
  });

  test('repeated within 5 h is dropped and logged', async () => {
    const phone = await launchWithTaps([
      ['depart', '08:10'],
      ['depart', '13:10'],
    ]);
    expect(await listNewTrips(phone)).toHaveLength(1);
    expect(listLogMessages(phone)).toEqual([
      'Widget Leave at 13:10 on Mon 11 Jan was dropped: that trip was already open.',
    ]);
  });

  test.each([
    ['after 5 h', ['depart', '13:11']],
    ['for another destination', ['depart', '08:30', gym.id]],
  ])('%s opens a trip and leaves the older one for review', async (_, tap) => {
    const phone = await launchWithTaps([['depart', '08:10'], tap]);
    const [olderTrip, newerTrip] = await listNewTrips(phone);
    expect(olderTrip.status).toBe('open');
    expect(findActiveTrip(phone.getState().digests)).toEqual(newerTrip);
  });
});

describe('Arrive on the widget', () => {
  test('closes whichever trip is open', async () => {
    const phone = await launchWithTaps([
      ['depart', '08:10', gym.id],
      ['arrive', '08:45', OFFICE_ID],
    ]);
    expect(await listNewTrips(phone)).toMatchObject([
      { destinationId: gym.id, arriveAt: parseTime('08:45') },
    ]);
  });

  test('without an open trip is logged, and Today offers to add the departure', async () => {
    const phone = await launchWithTaps([['arrive', '08:45']]);
    expect(listLogMessages(phone)).toEqual([
      'Widget Arrive at 08:45 on Mon 11 Jan was dropped: no trip was open.',
    ]);
    expect(phone.getState().local.widget.unmatchedArrival).toEqual({
      destinationId: OFFICE_ID,
      arriveAt: parseTime('08:45'),
    });
  });

  test('tapped twice raises no question on Today', async () => {
    const phone = await launchWithTaps([
      ['depart', '08:10'],
      ['arrive', '08:45:00'],
      ['arrive', '08:45:01'],
    ]);
    expect(phone.getState().local.widget.unmatchedArrival).toBeNull();
  });

  test('tapped twice opens no trip, although the button has become Leave', async () => {
    const phone = await createClosedPhone();
    await pressWidgetAt(phone, '08:10');
    await pressWidgetAt(phone, '08:45:00');
    await pressWidgetAt(phone, '08:45:01');
    await phone.openApp();
    expect(await listNewTrips(phone)).toMatchObject([{ status: 'closed' }]);
  });

  test('needs no departure once a backdated trip covers it', async () => {
    const phone = await launchWithTaps([['arrive', '08:45']], '08:46');
    await phone.runAction(transaction =>
      recordDeparture(transaction, {
        destinationId: OFFICE_ID,
        departAt: parseTime('08:10'),
        source: 'manual',
      }),
    );
    await arriveAt(phone, '08:47');
    expect(phone.getState().local.widget.unmatchedArrival).toBeNull();
  });

  test('still needs a departure after a later trip', async () => {
    const phone = await launchWithTaps([
      ['arrive', '08:15', gym.id],
      ['depart', '08:20'],
      ['arrive', '08:45'],
    ]);
    expect(phone.getState().local.widget.unmatchedArrival).toMatchObject({
      destinationId: gym.id,
    });
  });

  test('from before the open trip began does not touch it', async () => {
    const phone = await openReminderPhone();
    const { trip } = await leaveAt(phone, '08:10');
    enqueueTaps(phone, [['arrive', '08:05']]);
    await phone.waitUntilIdle();
    expect(await listNewTrips(phone)).toEqual([trip]);
  });

  test('under 60 s after Leave drops and logs the pair', async () => {
    const phone = await launchWithTaps([
      ['depart', '08:10:30'],
      ['arrive', '08:11:29'],
    ]);
    expect(await listNewTrips(phone)).toEqual([]);
    expect(listLogMessages(phone)).toEqual([
      expect.stringContaining('under a minute after Leave'),
    ]);
  });

  test('under 60 s after Leave restores the canceled reminder', async () => {
    const phone = await createClosedPhone();
    await pressWidgetAt(phone, '08:00:00');
    await pressWidgetAt(phone, '08:00:05');
    await phone.openApp();
    await phone.setTime('08:15');
    expect(listDeliveryTimes(phone)).toEqual(['2027-01-11T08:15']);
  });

  test('over 5 h after Leave leaves the trip open for review', async () => {
    const phone = await launchWithTaps([
      ['depart', '08:10'],
      ['arrive', '13:11'],
    ]);
    expect(await listNewTrips(phone)).toMatchObject([
      { status: 'open', reviewReason: 'missingArrival' },
    ]);
  });
});

describe('a bad request is logged and blocks nothing', () => {
  const createPayload = overrides =>
    JSON.stringify({
      id: buildId(0),
      kind: 'depart',
      destinationId: OFFICE_ID,
      requestedAt: parseTime('08:20'),
      ...overrides,
    });

  test.each([
    ['an empty file', '', 'could not be read'],
    ['truncated JSON', '{"id":', 'could not be read'],
    ['an unknown kind', createPayload({ kind: 'pause' }), 'could not be read'],
    [
      'a future time',
      createPayload({ requestedAt: parseTime('2027-02-01T08:00') }),
      'in the future',
    ],
    [
      'a deleted destination',
      createPayload({ destinationId: gym.id }),
      'has been deleted',
    ],
  ])('%s', async (_, payload, expectedReason) => {
    const phone = await openReminderPhone({ otherDestinations: [gym] });
    await phone.runAction(transaction =>
      deleteDestination(transaction, gym.id),
    );
    await phone.closeApp();
    phone.widgetHost.state.setState({ requests: [{ key: 'bad', payload }] });
    enqueueTaps(phone, [
      ['depart', '08:10'],
      ['arrive', '08:45'],
    ]);
    await phone.setTime('09:00');
    await phone.openApp();

    expect(await getQueueResult(phone)).toEqual({
      trips: [[OFFICE_ID, parseTime('08:10'), parseTime('08:45'), null]],
      queue: [],
      log: [expect.stringContaining(expectedReason)],
    });
  });
});

test('the widget drops a discarded trip after storage filled up during a publish', async () => {
  const phone = await openReminderPhone();
  const unsubscribe = phone.widgetHost.state.subscribe(() =>
    phone.conditions.setState({ isStorageFull: true }),
  );
  const { trip } = await leaveAt(phone, '08:10');
  unsubscribe();
  phone.conditions.setState({ isStorageFull: false });

  await phone.runAction(transaction => discardOpenTrip(transaction, trip.id));

  expect(phone.widgetHost.getDisplay().mode).toBe('idle');
});
