import { createRecordBuilders } from '../../../../dev/recordBuilders';
import { getStatusText } from './syncText';

const { parseTime } = createRecordBuilders();
const currentMinute = parseTime('12:00');

it.each([
  ['12:00:40', 'Synced just now'],
  ['13:00', 'Synced just now'],
  ['11:58:30', 'Synced 2 min ago'],
  ['11:01', 'Synced 59 min ago'],
  ['11:00', 'Synced 1 h ago'],
  ['2027-01-10T12:00', 'Synced 1 day ago'],
  ['2027-01-07T09:00', 'Synced 4 days ago'],
])('describes a sync at %s as "%s" at noon', (time, expectedTitle) => {
  expect(getStatusText('synced', parseTime(time), currentMinute).title).toBe(
    expectedTitle,
  );
});

it('adds the last sync while offline', () => {
  expect(
    getStatusText('offline', parseTime('09:00'), currentMinute).description,
  ).toContain('Last synced 3 h ago.');
});

it('claims no sync before the first one', () => {
  expect(getStatusText('offline', null, currentMinute).description).not.toMatch(
    /synced/i,
  );
});
