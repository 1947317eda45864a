import type { LocalDate } from '../../domain/time/calendar';
import { formatLocalDate } from '../../domain/time/format';
import { useTheme } from '../../theme/theme';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { usePickers } from './pickersContext';
import { useInputTextStyle } from './useInputTextStyle';

interface DateFieldProps extends FieldProps {
  value: LocalDate;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onChange(value: LocalDate): void;
}

export function DateField({
  value,
  minDate,
  maxDate,
  onChange,
  ...field
}: DateFieldProps) {
  const { DatePicker } = usePickers();
  const { colorScheme } = useTheme();
  const textStyle = useInputTextStyle();
  return (
    <FieldFrame {...field}>
      <DatePicker
        accessibilityLabel={field.label}
        value={value}
        displayText={formatLocalDate(value, 'd MMM yyyy')}
        minDate={minDate}
        maxDate={maxDate}
        onChange={onChange}
        colorScheme={colorScheme}
        textStyle={textStyle}
      />
    </FieldFrame>
  );
}
