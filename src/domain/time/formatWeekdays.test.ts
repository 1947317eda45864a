import { formatWeekdays } from './formatWeekdays';

test.each([
  [[1, 2, 3, 4, 5], 1, 'Mon–Fri'],
  [[1, 2, 3, 4, 7], 7, 'Sun–Thu'],
  [[1, 2, 3, 4, 7], 1, 'Mon, Tue, Wed, Thu, Sun'],
  [[6, 7], 1, 'Sat, Sun'],
  [[1, 2, 3, 4, 5, 6, 7], 1, 'Every day'],
])(
  'weekdays %j with first weekday %d read "%s"',
  (weekdays, firstWeekday, expected) => {
    expect(formatWeekdays(weekdays, firstWeekday)).toBe(expected);
  },
);
