import type { LocalTime } from '../../domain/time/calendar';
import { formatLocalTime } from '../../domain/time/format';
import { useTheme } from '../../theme/theme';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { usePickers } from './pickersContext';
import { useInputTextStyle } from './useInputTextStyle';

interface TimeFieldProps extends FieldProps {
  value: LocalTime;
  uses24HourClock: boolean;
  onChange(value: LocalTime): void;
}

export function TimeField({
  value,
  uses24HourClock,
  onChange,
  ...field
}: TimeFieldProps) {
  const { TimePicker } = usePickers();
  const { colorScheme } = useTheme();
  const textStyle = useInputTextStyle();
  return (
    <FieldFrame {...field}>
      <TimePicker
        accessibilityLabel={field.label}
        value={value}
        displayText={formatLocalTime(value, uses24HourClock)}
        uses24HourClock={uses24HourClock}
        onChange={onChange}
        colorScheme={colorScheme}
        textStyle={textStyle}
      />
    </FieldFrame>
  );
}
