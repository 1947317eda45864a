import { createRecordBuilders } from '../../../dev/recordBuilders';
import { getEarliestAdjustedTime } from './timeAdjustment';

const { buildDigest, buildOpenTrip, buildTrip, parseTime } =
  createRecordBuilders();

test.each([
  ['3 hours ago without trips', [], '09:00'],
  ['the last arrival', [buildTrip('10:00', 30)], '10:30'],
  ['a full minute after the departure', [buildOpenTrip('11:00:20')], '11:02'],
  [
    'the present just after the departure',
    [buildOpenTrip('11:59:50')],
    '12:00',
  ],
])('a tap can be moved back to %s', (_description, trips, expected) => {
  expect(
    getEarliestAdjustedTime([buildDigest(trips)], parseTime('12:00')),
  ).toBe(parseTime(expected));
});
