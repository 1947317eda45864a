import { listWeekdaysFrom, sortWeekdays, type Weekday } from './calendar';
import { formatWeekday } from './format';

const MIN_RANGE_LENGTH = 3;

/** "Every day", "Mon–Fri" or "Tue, Thu". */
export function formatWeekdays(
  weekdays: Weekday[],
  firstWeekday: Weekday,
): string {
  const week = listWeekdaysFrom(firstWeekday);
  const names = sortWeekdays(weekdays, firstWeekday).map(weekday =>
    formatWeekday(weekday, 'short'),
  );
  if (names.length === week.length) {
    return 'Every day';
  }
  const indexes = weekdays.map(weekday => week.indexOf(weekday));
  const spanLength = Math.max(...indexes) - Math.min(...indexes) + 1;
  return spanLength === names.length && spanLength >= MIN_RANGE_LENGTH
    ? `${names[0]}–${names.at(-1)}`
    : names.join(', ');
}
