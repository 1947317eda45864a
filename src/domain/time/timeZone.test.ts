import fc from 'fast-check';
import { createRecordBuilders } from '../../../dev/recordBuilders';
import { createIanaTimeZone } from '../../../dev/standIns/offsetClock';
import { TIME_ZONE_IDS } from '../../../test/support/timeZones';
import { getDurationMinutes, resolveTripTimeZone } from '../records/trip';
import { listWeekdaysFrom } from './calendar';
import { toInstant, toLocalDateTime } from './timeZone';

test.each([
  ['skipped', 'Europe/London', '2027-03-28', '01:30', '2027-03-28T02:30+01:00'],
  [
    'skipped',
    'America/Los_Angeles',
    '2027-03-14',
    '02:30',
    '2027-03-14T03:30-07:00',
  ],
  [
    'skipped',
    'Pacific/Auckland',
    '2027-09-26',
    '02:30',
    '2027-09-26T03:30+13:00',
  ],
  [
    'repeated',
    'Europe/London',
    '2027-10-31',
    '01:30',
    '2027-10-31T01:30+01:00',
  ],
  [
    'repeated',
    'America/Los_Angeles',
    '2027-11-07',
    '01:30',
    '2027-11-07T01:30-07:00',
  ],
  [
    'repeated',
    'Pacific/Auckland',
    '2027-04-04',
    '02:30',
    '2027-04-04T02:30+13:00',
  ],
])(
  'a %s time in %s on %s at %s resolves to %s',
  (_kind, timeZoneId, date, time, expected) => {
    expect(toInstant({ date, time }, createIanaTimeZone(timeZoneId))).toBe(
      Date.parse(expected),
    );
  },
);

test.each(TIME_ZONE_IDS)(
  'every wall-clock time in %s converts back to itself',
  timeZoneId => {
    const timeZone = createIanaTimeZone(timeZoneId);
    fc.assert(
      fc.property(
        fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2030, 0) }),
        instant => {
          const local = toLocalDateTime(instant, timeZone);
          expect(toLocalDateTime(toInstant(local, timeZone), timeZone)).toEqual(
            local,
          );
        },
      ),
      { seed: 1 },
    );
  },
);

test.each([
  ['Europe/London', '2027-03-28T00:45', '2027-03-28T02:20'],
  ['America/Los_Angeles', '2027-03-14T01:45', '2027-03-14T03:20'],
  ['Pacific/Auckland', '2027-09-26T01:45', '2027-09-26T03:20'],
])(
  'a clock change in %s adds nothing to a duration',
  (timeZoneId, departure, arrival) => {
    const { parseTime } = createRecordBuilders(timeZoneId);

    expect(
      getDurationMinutes({
        departAt: parseTime(departure),
        arriveAt: parseTime(arrival),
      }),
    ).toBe(35);
  },
);

test.each(TIME_ZONE_IDS)(
  'a trip recorded in Seoul keeps its local time in %s',
  timeZoneId => {
    const trip = createRecordBuilders('Asia/Seoul').buildTrip(
      '2027-01-11T08:10',
      35,
    );
    const timeZone = resolveTripTimeZone(trip, createIanaTimeZone(timeZoneId));

    expect(toLocalDateTime(trip.departAt, timeZone)).toEqual({
      date: '2027-01-11',
      time: '08:10',
    });
  },
);

test('the week starts on the first weekday of the phone', () => {
  expect(listWeekdaysFrom(7)).toEqual([7, 1, 2, 3, 4, 5, 6]);
});
