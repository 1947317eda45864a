import { tzOffset } from '@date-fns/tz';
import fc from 'fast-check';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time/units';
import { createClock } from './clock';

function createDeviceModule(timeZoneId) {
  return {
    getTimeZoneId: jest.fn(() => timeZoneId),
    getUtcOffsetMinutes: jest.fn((id, epochMs) =>
      tzOffset(id, new Date(epochMs)),
    ),
    uses24HourClock: () => true,
    getFirstWeekday: () => 1,
  };
}

test.each([
  ['Europe/Berlin', '2027-03-28T01:00Z'],
  ['America/New_York', '2027-11-07T06:00Z'],
  ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
])(
  'cached offsets equal the offsets of %s around a clock change',
  (id, changeAt) => {
    const { timeZone } = createClock(createDeviceModule(id)).getTimeSettings();
    fc.assert(
      fc.property(
        fc.integer({ min: -2 * DAY_MS, max: 2 * DAY_MS }),
        deltaMs => {
          const instant = Date.parse(changeAt) + deltaMs;
          expect(timeZone.getOffsetMinutes(instant)).toBe(
            tzOffset(id, new Date(instant)),
          );
        },
      ),
      { seed: 1 },
    );
  },
);

test('a day without a clock change costs two native calls', () => {
  const deviceModule = createDeviceModule('Europe/Berlin');
  const { timeZone } = createClock(deviceModule).getTimeSettings();
  for (let minute = 0; minute < 1000; minute += 1) {
    timeZone.getOffsetMinutes(Date.parse('2027-01-11') + minute * MINUTE_MS);
  }
  expect(deviceModule.getUtcOffsetMinutes).toHaveBeenCalledTimes(2);
});

test('a change of zone discards the cached offsets', () => {
  const deviceModule = createDeviceModule('Europe/Berlin');
  const clock = createClock(deviceModule);
  const instant = Date.parse('2027-01-11');
  clock.getTimeSettings().timeZone.getOffsetMinutes(instant);
  deviceModule.getTimeZoneId.mockReturnValue('Asia/Seoul');
  expect(clock.getTimeSettings().timeZone.getOffsetMinutes(instant)).toBe(540);
});
