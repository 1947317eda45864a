import { buildId, createRecordBuilders } from '../../../../dev/recordBuilders';
import { TIME_ZONE_IDS } from '../../../../test/support/timeZones';
import { createTimeContext } from './timeContext';
import { createTodayModel } from './todayModel';

describe.each(TIME_ZONE_IDS)('Today in %s', timeZoneId => {
  const {
    timeSettings,
    buildDigest,
    buildHistory,
    buildOpenTrip,
    buildTrip,
    parseTime,
  } = createRecordBuilders(timeZoneId);
  const history = buildHistory([30, 35, 40]);

  const getModelOf = (digests, time, settings = {}) =>
    createTodayModel(
      digests,
      null,
      createTimeContext(parseTime(time), { ...timeSettings, ...settings }),
    );
  const getModel = (time, trips = history, destination = {}) =>
    getModelOf([buildDigest(trips, destination)], time);

  test('suggests 08:20 from trips of 30, 35 and 40 min', () => {
    expect(getModel('08:00').banner).toMatchObject({
      leaveTime: '08:20',
      sourceLabel: 'From your 3 trips',
    });
  });

  test('shows progress with fewer than 3 trips', () => {
    expect(getModel('08:00', history.slice(0, 1)).banner).toEqual({
      kind: 'progress',
      recordedCount: 1,
    });
  });

  test.each([
    ['07:15', 'Leave in 1 h 5 min'],
    ['08:08', 'Leave in 12 min'],
    ['08:20:59', 'Leave now'],
    ['08:25', 'Late by 5 min'],
    ['09:59', 'Late by 1 h 39 min'],
  ])('at %s the countdown is "%s"', (time, countdown) => {
    expect(getModel(time).banner.countdown).toBe(countdown);
  });

  test.each([
    ['one hour after the target', '10:00', history, 'Leave tomorrow at'],
    [
      'after arriving',
      '08:46',
      [...history, buildTrip('08:10', 35)],
      'Leave tomorrow at',
    ],
    ['on an inactive day', '2027-01-09T08:00', history, 'Leave on Monday at'],
    [
      'after a trip on the previous evening',
      '2027-01-11T22:40',
      [...history, buildTrip('22:00', 35)],
      'Leave tomorrow at',
    ],
  ])('shows the next commute %s', (_description, time, trips, caption) => {
    expect(getModel(time, trips).banner).toMatchObject({
      caption,
      leaveTime: '08:20',
    });
  });

  test('a 00:15 target counts down on the evening before', () => {
    const { banner } = getModel('2027-01-10T23:20', history, {
      targetArrival: '00:15',
    });

    expect(banner).toMatchObject({
      leaveTime: '23:35',
      countdown: 'Leave in 15 min',
    });
  });

  test('a 23:45 target is still late after midnight', () => {
    const { banner } = getModel('2027-01-12T00:10', [], {
      targetArrival: '23:45',
      manualEstimateMin: 20,
    });

    expect(banner.countdown).toBe('Late by 45 min');
  });

  test.each([
    ['08:20', null],
    ['08:25', '2 of your last 3 trips would still make it'],
    ['08:31', 'None of your last 3 trips would still make it'],
  ])('at %s leaving now means: %s', (time, footnote) => {
    expect(getModel(time).banner.footnote).toBe(footnote);
  });

  test.each([
    ['08:10', '08:15', 'Expected 08:50 · 10 min early'],
    ['08:20', '08:25', 'Expected 09:00 · on time'],
    ['08:30', '08:35', 'Expected 09:10 · 10 min late'],
    ['08:10', '09:05', '5 min past your target'],
  ])(
    'a trip that left at %s shows at %s "%s"',
    (departure, time, outlookText) => {
      expect(
        getModel(time, [...history, buildOpenTrip(departure)]).banner,
      ).toMatchObject({ kind: 'trip', outlookText });
    },
  );

  test('follows a 12-hour clock', () => {
    const model = getModelOf([buildDigest(history)], '08:00', {
      uses24HourClock: false,
    });

    expect([model.banner.leaveTime, model.targetText]).toEqual([
      '8:20 AM',
      '9:00 AM today',
    ]);
  });

  test('the target stays a wall-clock time after a change of zone', () => {
    const tripsFromSeoul = createRecordBuilders('Asia/Seoul').buildHistory([
      30, 35, 40,
    ]);

    expect(getModel('08:08', tripsFromSeoul).banner.countdown).toBe(
      'Leave in 12 min',
    );
  });

  test.each([
    ['a margin', { arriveEarlyMin: 10 }, 'Leave today at 08:10'],
    [
      'a weekday target',
      { weekdayTargets: { 1: '10:00' } },
      'Leave today at 09:20',
    ],
    [
      'a one-day target',
      {
        dayOverrides: { '2027-01-11': { going: true, targetArrival: '11:00' } },
      },
      'Leave today at 10:20',
    ],
    [
      '"Not today"',
      { dayOverrides: { '2027-01-11': { going: false, targetArrival: null } } },
      'Leave tomorrow at 08:20',
    ],
    ['a pause', { pausedUntil: '2027-01-23' }, 'Leave on Mon 25 Jan at 08:20'],
    [
      '"Going today" during a pause',
      {
        pausedUntil: '2027-01-23',
        dayOverrides: { '2027-01-11': { going: true, targetArrival: null } },
      },
      'Leave today at 08:20',
    ],
  ])('applies %s', (_description, destination, expected) => {
    const { banner } = getModel('08:00', history, destination);

    expect(`${banner.caption} ${banner.leaveTime}`).toBe(expected);
  });

  test.each([
    ['07:00', 'School'],
    ['08:16', 'Office'],
    ['09:30', 'Office'],
    ['10:00', 'Home'],
    ['20:00', 'School'],
  ])('at %s opens on %s, the commute that is due next', (time, name) => {
    const digests = [
      buildDigest(history),
      buildDigest([], {
        id: buildId(1),
        name: 'School',
        targetArrival: '08:15',
        manualEstimateMin: 15,
      }),
      buildDigest([], {
        id: buildId(2),
        name: 'Home',
        targetArrival: '18:00',
        manualEstimateMin: 40,
      }),
    ];

    expect(getModelOf(digests, time).digest.destination.name).toBe(name);
  });
});
