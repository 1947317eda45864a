import { createRecordBuilders } from '../../../dev/recordBuilders';
import { addDays } from '../time/calendar';
import { suggestTargetArrival, suggestWeekdays } from './scheduleSuggestion';

const { buildHistory, buildTrip } = createRecordBuilders();
const SUNDAY = '2026-09-06';

function buildWeeklyTrips(weekday, time, weekCount) {
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    buildTrip(`${addDays(SUNDAY, weekIndex * 7 + weekday)}T${time}`, 30),
  );
}

test('the target is the median arrival, rounded up to a quarter hour', () => {
  expect(suggestTargetArrival(buildHistory([10, 25, 120]))).toBe('08:45');
});

test('the later trips of a day do not move the target', () => {
  const trips = ['08:10', '13:00', '17:30'].map(time => buildTrip(time, 30));
  expect(suggestTargetArrival(trips)).toBe('08:45');
});

test('a rare weekday is not active', () => {
  const trips = [
    ...buildWeeklyTrips(2, '08:10', 8),
    ...buildWeeklyTrips(4, '08:10', 6),
    ...buildWeeklyTrips(6, '08:10', 1),
  ];
  expect(suggestWeekdays(trips, '08:45')).toEqual([2, 4]);
});

test('a short log keeps Monday to Friday active', () => {
  expect(suggestWeekdays(buildWeeklyTrips(6, '08:10', 2), '08:45')).toEqual([
    1, 2, 3, 4, 5, 6,
  ]);
});

test('a trip over midnight activates the day of arrival', () => {
  expect(suggestWeekdays(buildWeeklyTrips(1, '23:40', 10), '00:15')).toEqual([
    2,
  ]);
});
