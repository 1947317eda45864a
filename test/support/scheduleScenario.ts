import fc from 'fast-check';
import { buildId, createRecordBuilders } from '../../dev/recordBuilders';
import { addDays, WEEKDAYS } from '../../src/domain/time/calendar';
import { MINUTE_MS } from '../../src/domain/time/units';
import { TIME_ZONE_IDS } from './timeZones';

/** Shortly before a new year and each clock change of `TIME_ZONE_IDS`. */
const START_DATES = [
  '2027-03-08',
  '2027-03-27',
  '2027-09-20',
  '2027-10-29',
  '2027-12-24',
];

const timeArbitrary = fc.oneof(
  fc.constantFrom('00:00', '00:15', '01:30', '02:30', '09:00', '23:30'),
  fc
    .nat(24 * 60 - 1)
    .map(minutes => new Date(minutes * MINUTE_MS).toISOString().slice(11, 16)),
);

const scheduleArbitrary = fc.record({
  fields: fc.record({
    targetArrival: timeArbitrary,
    weekdays: fc.subarray([...WEEKDAYS], { minLength: 1 }),
    weekdayTargets: fc.dictionary(fc.constantFrom('1', '5'), timeArbitrary),
    manualEstimateMin: fc.option(fc.integer({ min: 1, max: 300 })),
    reminderLeadMin: fc.nat(60),
    arriveEarlyMin: fc.nat(60),
  }),
  pauseDayCount: fc.option(fc.integer({ min: 1, max: 90 }), { freq: 2 }),
  overrides: fc.array(
    fc.record({
      dayOffset: fc.nat(20),
      going: fc.boolean(),
      targetArrival: fc.option(timeArbitrary),
    }),
    { maxLength: 3 },
  ),
  tripAgesMin: fc.array(fc.integer({ min: 30, max: 3000 }), { maxLength: 4 }),
});

function buildScenario({ timeZoneId, today, time, schedules }) {
  const { buildDigest, buildTrip, parseTime, timeSettings } =
    createRecordBuilders(timeZoneId);
  const now = parseTime(`${today}T${time}`);
  const digests = schedules.map(
    ({ fields, pauseDayCount, overrides, tripAgesMin }, index) =>
      buildDigest(
        tripAgesMin.map(ageMin => buildTrip(now - ageMin * MINUTE_MS, 30)),
        {
          ...fields,
          id: buildId(index),
          name: `Destination ${index}`,
          reminderOn: true,
          pausedUntil: pauseDayCount && addDays(today, pauseDayCount),
          dayOverrides: Object.fromEntries(
            overrides.map(({ dayOffset, ...override }) => [
              addDays(today, dayOffset),
              override,
            ]),
          ),
        },
      ),
  );
  return { digests, timeSettings, today, now };
}

/** One to three destinations with pauses, overrides and recent trips. */
export const scheduleScenarioArbitrary = fc
  .record({
    timeZoneId: fc.constantFrom(...TIME_ZONE_IDS),
    today: fc.constantFrom(...START_DATES),
    time: timeArbitrary,
    schedules: fc.array(scheduleArbitrary, { minLength: 1, maxLength: 3 }),
  })
  .map(buildScenario);
