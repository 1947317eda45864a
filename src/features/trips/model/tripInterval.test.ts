import fc from 'fast-check';
import { createRecordBuilders } from '../../../../dev/recordBuilders';
import { getDurationMinutes } from '../../../domain/records/trip';
import { toLocalDateTime } from '../../../domain/time/timeZone';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time/units';
import { resolveInterval } from './tripInterval';

const { timeZone, buildTrip } = createRecordBuilders('Europe/London');
const SKIPPED_HOUR_START = Date.parse('2026-03-29T01:00Z');
const SECOND_OCCURRENCE_START = Date.parse('2026-10-25T01:00Z');

const intervalNearClockChange = fc
  .tuple(
    fc.constantFrom(SKIPPED_HOUR_START, SECOND_OCCURRENCE_START),
    fc.integer({ min: -3 * HOUR_MS, max: 3 * HOUR_MS }),
    fc.integer({ min: MINUTE_MS, max: 4 * HOUR_MS }),
  )
  .map(([changeAt, offsetMs, durationMs]) => ({
    departAt: changeAt + offsetMs,
    arriveAt: changeAt + offsetMs + durationMs,
  }));

function toLocalInterval({ departAt, arriveAt }) {
  return {
    departure: toLocalDateTime(departAt, timeZone),
    arrival: toLocalDateTime(arriveAt, timeZone),
  };
}

function resolveRepeatedHour(departureTime, arrivalTime, initial) {
  const date = '2026-10-25';
  return resolveInterval(
    {
      departure: { date, time: departureTime },
      arrival: { date, time: arrivalTime },
    },
    initial,
    timeZone,
  );
}

test('unchanged times keep their exact instants', () => {
  fc.assert(
    fc.property(intervalNearClockChange, interval => {
      expect(
        resolveInterval(toLocalInterval(interval), interval, timeZone),
      ).toEqual(interval);
    }),
    { seed: 1 },
  );
});

test('changed times read back as they were entered', () => {
  fc.assert(
    fc.property(
      intervalNearClockChange,
      intervalNearClockChange,
      (initial, edited) => {
        const entered = toLocalInterval(edited);

        expect(
          toLocalInterval(resolveInterval(entered, initial, timeZone)),
        ).toEqual(entered);
      },
    ),
    { seed: 1 },
  );
});

test('a trip entered across the repeated hour has a positive duration', () => {
  const interval = resolveRepeatedHour(
    '01:50',
    '01:20',
    buildTrip('08:10', 35),
  );

  expect(getDurationMinutes(interval)).toBe(30);
});

test('a correction within the second occurrence stays in it', () => {
  const initial = buildTrip(SECOND_OCCURRENCE_START, 35);

  expect(resolveRepeatedHour('01:05', '01:45', initial).departAt).toBe(
    SECOND_OCCURRENCE_START + 5 * MINUTE_MS,
  );
});
