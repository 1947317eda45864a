import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { DividedList } from '../../../components/DividedList';
import { EmptyState } from '../../../components/EmptyState';
import { ActionRow } from '../../../components/rows/ActionRow';
import type { DateOrder } from '../../../domain/csv/dateCell';
import type { DateExample } from '../../../domain/csv/dateOrder';
import { quoteCell } from '../../../domain/csv/textCell';
import type { LocalDate } from '../../../domain/time/calendar';
import { formatLocalDate } from '../../../domain/time/format';

interface DateOrderQuestionViewProps {
  example: DateExample;
  onSelect(dateOrder: DateOrder): void;
}

function describeReading(date: LocalDate | null): string {
  return date === null
    ? 'This line would be skipped'
    : formatLocalDate(date, 'd MMMM yyyy');
}

export function DateOrderQuestionView({
  example: { line, cell, readings },
  onSelect,
}: DateOrderQuestionViewProps) {
  return (
    <EmptyState
      icon={faCalendarDays}
      title="Day or month first?"
      message={`Leeway cannot tell from the dates in this file. Line ${line} has ${quoteCell(cell)}.`}
    >
      <DividedList>
        <ActionRow
          title="Day first"
          description={describeReading(readings.dayFirst)}
          onPress={() => onSelect('dayFirst')}
        />
        <ActionRow
          title="Month first"
          description={describeReading(readings.monthFirst)}
          onPress={() => onSelect('monthFirst')}
        />
      </DividedList>
    </EmptyState>
  );
}
