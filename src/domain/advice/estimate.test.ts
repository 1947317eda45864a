import fc from 'fast-check';
import { createRecordBuilders } from '../../../dev/recordBuilders';
import { createSeededRandom } from '../../../dev/standIns/seededRandom';
import { TIME_ZONE_IDS } from '../../../test/support/timeZones';
import { createDefaultFields } from '../records/destination';
import { replayEstimates } from './backtest';
import { getUncountedReason } from './countedTrips';
import { estimateMinutes, getEstimate, getRequiredTripCount } from './estimate';

const durationsArbitrary = fc.array(fc.integer({ min: 1, max: 300 }), {
  minLength: 3,
  maxLength: 40,
  size: 'max',
});
const assertForDurations = predicate =>
  fc.assert(fc.property(durationsArbitrary, predicate), { seed: 1 });

describe('estimateMinutes', () => {
  test.each([
    { durations: [30, 35], level: 80, expected: null },
    { durations: [30, 35, 40], level: 80, expected: 40 },
    { durations: [10, 20, 30, 40, 50], level: 80, expected: 40 },
    { durations: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10], level: 80, expected: 8 },
    {
      durations: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 99, 99, 99],
      level: 80,
      expected: 8,
    },
    { durations: [10, 20, 30, 40, 50], level: 90, expected: 50 },
    {
      durations: Array.from({ length: 25 }, (_, index) => index + 1),
      level: 90,
      expected: 19,
    },
    {
      durations: Array.from({ length: 25 }, (_, index) => index + 1),
      level: 95,
      expected: 20,
    },
  ])(
    '$durations at level $level gives $expected',
    ({ durations, level, expected }) => {
      expect(estimateMinutes(durations, level)).toBe(expected);
    },
  );

  test('the default is the smallest duration that covers 80% of the last 10', () => {
    assertForDurations(durations => {
      const window = durations.slice(0, 10);
      const minutes = estimateMinutes(durations, 80);
      const getCoverage = limit =>
        window.filter(duration => duration <= limit).length / window.length;
      expect(getCoverage(minutes)).toBeGreaterThanOrEqual(0.8);
      expect(getCoverage(minutes - 1)).toBeLessThan(0.8);
    });
  });

  test('a higher level never gives a later leave time', () => {
    assertForDurations(durations => {
      expect(estimateMinutes(durations, 90)).toBeGreaterThanOrEqual(
        estimateMinutes(durations, 80),
      );
      expect(estimateMinutes(durations, 95)).toBeGreaterThanOrEqual(
        estimateMinutes(durations, 90),
      );
    });
  });

  test.each([90, 95])(
    'level %i keeps its promise on independent, skewed durations',
    level => {
      const getRandom = createSeededRandom(level);
      const durations = Array.from({ length: 5000 }, () =>
        Math.round(25 - 8 * Math.log(getRandom())),
      );
      const predictions = replayEstimates(durations, level);
      const onTime = predictions.filter(
        ({ actualMinutes, estimatedMinutes }) =>
          actualMinutes <= estimatedMinutes,
      );

      expect((100 * onTime.length) / predictions.length).toBeGreaterThanOrEqual(
        level,
      );
    },
  );

  test('the higher levels need 9 and 19 trips', () => {
    expect([90, 95].map(getRequiredTripCount)).toEqual([9, 19]);
  });
});

describe.each(TIME_ZONE_IDS)('getEstimate in %s', timeZoneId => {
  const {
    buildDigest,
    buildDestination,
    buildHistory,
    buildTrip,
    buildOpenTrip,
    parseTime,
  } = createRecordBuilders(timeZoneId);
  const history = buildHistory([30, 35, 40]);

  test('pools the trips of all active weekdays', () => {
    expect(getEstimate(buildDigest(history))).toMatchObject({
      source: 'trips',
      minutes: 40,
    });
  });

  test.each([
    ['inactiveWeekday', buildTrip('2027-01-09T08:10', 90)],
    ['excluded', buildTrip('2027-01-05T08:10', 90, { excluded: true })],
    ['beforeReset', buildTrip('2026-12-01T08:10', 90)],
    ['open', buildOpenTrip('2027-01-05T08:10')],
  ])('ignores a trip for the reason %s', (reason, trip) => {
    const digest = buildDigest([...history, trip], {
      estimateResetAt: parseTime('2027-01-01T00:00'),
    });

    expect(getUncountedReason(digest.destination, trip)).toBe(reason);
    expect(getEstimate(digest).trips).toHaveLength(3);
  });

  test('a trip belongs to the weekday of the nearest target', () => {
    const destination = buildDestination({ targetArrival: '00:15' });

    expect(
      getUncountedReason(destination, buildTrip('2027-01-10T23:35', 40)),
    ).toBeNull();
    expect(
      getUncountedReason(destination, buildTrip('2027-01-08T23:35', 40)),
    ).toBe('inactiveWeekday');
  });

  test.each([
    { tripCount: 3, mapEtaMin: 20, manualEstimateMin: 25, expected: 'trips' },
    { tripCount: 2, mapEtaMin: 20, manualEstimateMin: 25, expected: 'map' },
    {
      tripCount: 2,
      mapEtaMin: null,
      manualEstimateMin: 25,
      expected: 'manual',
    },
    {
      tripCount: 2,
      mapEtaMin: null,
      manualEstimateMin: null,
      expected: undefined,
    },
  ])(
    '$tripCount trips, map $mapEtaMin and typed $manualEstimateMin use $expected',
    ({ tripCount, expected, ...fields }) => {
      expect(
        getEstimate(buildDigest(history.slice(0, tripCount), fields))?.source,
      ).toBe(expected);
    },
  );
});

test.each([
  ['2027-01-08', [1, 2, 3, 4, 5]],
  ['2027-01-09', [1, 2, 3, 4, 5, 6]],
  ['2027-01-10', [1, 2, 3, 4, 5, 7]],
])('a destination created on %s is active on %j', (today, weekdays) => {
  expect(createDefaultFields(today).weekdays).toEqual(weekdays);
});
