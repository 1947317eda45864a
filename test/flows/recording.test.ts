import {
  buildId,
  createRecordBuilders,
  OFFICE_ID,
} from '../../dev/recordBuilders';
import { getEstimate } from '../../src/domain/advice/estimate';
import { getDurationMinutes } from '../../src/domain/records/trip';
import {
  findActiveTrip,
  listClosedTripsForReview,
  listOpenTrips,
} from '../../src/domain/trips/tripState';
import {
  recordArrival,
  recordDeparture,
  undoArrival,
} from '../../src/store/actions/recordingActions';
import {
  addPastTrip,
  discardOpenTrip,
  resolveTripReview,
} from '../../src/store/actions/tripActions';
import { openTestPhone } from '../support/testPhone';
import { TIME_ZONE_IDS } from '../support/timeZones';
import { arriveAt, leaveAt } from '../support/tripTaps';

describe.each(TIME_ZONE_IDS)('recording in %s', timeZoneId => {
  const { buildDestination, buildHistory, buildTrip, parseTime } =
    createRecordBuilders(timeZoneId);
  const gym = buildDestination({
    id: buildId(0),
    name: 'Gym',
    createdAt: parseTime('07:00'),
  });
  const openPhone = (trips = []) =>
    openTestPhone({
      timeZoneId,
      destinations: [buildDestination(), gym],
      trips,
    });
  const getEstimatedMinutes = phone =>
    getEstimate(phone.getState().digests[0])?.minutes;

  test('08:10:50 to 08:45:05 is 35 min, and the timestamps keep their seconds', async () => {
    const phone = await openPhone();
    await leaveAt(phone, '08:10:50');
    await arriveAt(phone, '08:45:05');

    const [trip] = await phone.listTrips();
    expect(getDurationMinutes(trip)).toBe(35);
    expect(trip).toMatchObject({
      departAt: parseTime('08:10:50'),
      arriveAt: parseTime('08:45:05'),
    });
  });

  test('an open trip survives a restart', async () => {
    const phone = await openPhone();
    await leaveAt(phone, '08:10');
    await phone.restartApp();

    expect(findActiveTrip(phone.getState().digests).departAt).toBe(
      parseTime('08:10'),
    );
  });

  test.each([
    ['08:11:49', 'tooShort', 'open'],
    ['08:11:50', 'closed', 'closed'],
    ['13:10:59', 'closed', 'closed'],
    ['13:11:00', 'tooLong', 'open'],
    ['07:00:00', 'tooShort', 'open'],
  ])(
    'Arrive at %s after Leave at 08:10:50 is %s',
    async (time, outcome, status) => {
      const phone = await openPhone();
      await leaveAt(phone, '08:10:50');

      expect(await arriveAt(phone, time)).toMatchObject({ outcome });
      expect(await phone.listTrips()).toMatchObject([{ status }]);
    },
  );

  test('two simultaneous Leave taps open one trip', async () => {
    const phone = await openPhone();
    await Promise.all([leaveAt(phone, '08:10'), leaveAt(phone, '08:10')]);

    expect(await phone.listTrips()).toHaveLength(1);
  });

  test('a departure in the future is refused', async () => {
    const phone = await openPhone();
    const input = {
      destinationId: OFFICE_ID,
      departAt: parseTime('08:01'),
      source: 'manual',
    };

    await expect(
      phone.runAction(transaction => recordDeparture(transaction, input)),
    ).rejects.toThrow('Departure may not be in the future');
  });

  test('an arrival in the future is refused', async () => {
    const phone = await openPhone();
    await leaveAt(phone, '08:10');

    await expect(
      phone.runAction(transaction =>
        recordArrival(transaction, parseTime('08:45')),
      ),
    ).rejects.toThrow('Arrival may not be in the future');
  });

  test('Undo reopens the trip with its original departure', async () => {
    const phone = await openPhone();
    await leaveAt(phone, '08:10:50');
    const arrival = await arriveAt(phone, '08:45');
    await phone.runAction(transaction => undoArrival(transaction, arrival));

    expect(findActiveTrip(phone.getState().digests)).toMatchObject({
      departAt: parseTime('08:10:50'),
      arriveAt: null,
    });
  });

  test('discarding does not delete a trip that has been closed since', async () => {
    const phone = await openPhone();
    const { trip } = await leaveAt(phone, '08:10');
    await arriveAt(phone, '08:45');
    await phone.runAction(transaction => discardOpenTrip(transaction, trip.id));

    expect(await phone.listTrips()).toHaveLength(1);
  });

  test('a superseded open trip does not become active again', async () => {
    const phone = await openPhone();
    await leaveAt(phone, '08:10');
    await leaveAt(phone, '08:20', gym.id);
    await arriveAt(phone, '08:45');

    expect(findActiveTrip(phone.getState().digests)).toBeUndefined();
    expect(listOpenTrips(phone.getState().digests)).toMatchObject([
      { destinationId: OFFICE_ID },
    ]);
  });

  test('Leave and Arrive work while the clock is behind a stored trip', async () => {
    const phone = await openPhone([buildTrip('2027-01-12T08:10', 30)]);
    await leaveAt(phone, '08:10');

    expect(await arriveAt(phone, '08:45')).toMatchObject({ outcome: 'closed' });
  });

  describe('a forgotten Arrive', () => {
    async function recordAfterHistory(durations, arrivalTime) {
      const phone = await openPhone(buildHistory(durations));
      await leaveAt(phone, '08:00');
      return { phone, arrival: await arriveAt(phone, arrivalTime) };
    }
    const listReviewedMinutes = phone =>
      listClosedTripsForReview(phone.getState().digests).map(
        getDurationMinutes,
      );

    test('is excluded and leaves the estimate unchanged', async () => {
      const { phone } = await recordAfterHistory([30, 35, 40], '12:00');

      expect(listReviewedMinutes(phone)).toEqual([240]);
      expect(getEstimatedMinutes(phone)).toBe(40);
    });

    test.each([
      { history: [30], arrivalTime: '12:00', expected: [] },
      { history: [240, 30], arrivalTime: '08:35', expected: [240] },
      { history: [10, 10], arrivalTime: '08:39', expected: [] },
      { history: [10, 10], arrivalTime: '08:40', expected: [40] },
      { history: [40, 40], arrivalTime: '09:20', expected: [] },
      { history: [40, 40], arrivalTime: '09:21', expected: [81] },
    ])(
      'after $history, 08:00 to $arrivalTime questions $expected',
      async ({ history, arrivalTime, expected }) => {
        const { phone } = await recordAfterHistory(history, arrivalTime);

        expect(listReviewedMinutes(phone)).toEqual(expected);
      },
    );

    test('counts once confirmed and is not questioned again', async () => {
      const { phone, arrival } = await recordAfterHistory([30, 35], '12:00');
      await phone.runAction(transaction =>
        resolveTripReview(transaction, arrival.trip.id, 'count'),
      );
      await leaveAt(phone, '2027-01-12T08:00');
      await arriveAt(phone, '2027-01-12T08:30');

      expect(listReviewedMinutes(phone)).toEqual([]);
      expect(getEstimatedMinutes(phone)).toBe(240);
    });

    test('is not suspected in a typed trip', async () => {
      const phone = await openPhone(buildHistory([30, 35]));
      await phone.runAction(transaction =>
        addPastTrip(transaction, {
          destinationId: OFFICE_ID,
          departAt: parseTime('2027-01-04T08:00'),
          arriveAt: parseTime('2027-01-04T12:00'),
          note: '',
          excluded: false,
        }),
      );
      await leaveAt(phone, '08:00');
      await arriveAt(phone, '08:30');

      expect(listReviewedMinutes(phone)).toEqual([]);
    });

    test('is no longer excluded after Undo', async () => {
      const { phone, arrival } = await recordAfterHistory([240, 30], '08:35');
      await phone.runAction(transaction => undoArrival(transaction, arrival));

      expect((await phone.listTrips()).filter(trip => trip.excluded)).toEqual(
        [],
      );
    });
  });
});
