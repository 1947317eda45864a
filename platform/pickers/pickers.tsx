import type { Clock } from '../../src/services/clock';
import type {
  DatePickerProps,
  Pickers,
  TimePickerProps,
} from '../../src/services/pickers';
import { PickerField } from './PickerField';
import {
  decodeDate,
  decodeTime,
  encodeDate,
  encodeTime,
  TIME_PICKER_ZONE,
} from './pickerValues';

function TimePicker({
  value,
  onChange,
  uses24HourClock,
  ...fieldProps
}: TimePickerProps) {
  return (
    <PickerField
      {...fieldProps}
      value={encodeTime(value)}
      onChange={selection => onChange(decodeTime(selection))}
      options={{
        mode: 'time',
        timeZoneName: TIME_PICKER_ZONE.id,
        is24Hour: uses24HourClock,
      }}
    />
  );
}

export function createPickers(clock: Clock): Pickers {
  function DatePicker({
    value,
    onChange,
    minDate,
    maxDate,
    ...fieldProps
  }: DatePickerProps) {
    const { timeZone } = clock.getTimeSettings();
    return (
      <PickerField
        {...fieldProps}
        value={encodeDate(value, timeZone)}
        onChange={selection => onChange(decodeDate(selection, timeZone))}
        options={{
          mode: 'date',
          timeZoneName: timeZone.id,
          minimumDate: minDate ? encodeDate(minDate, timeZone) : undefined,
          maximumDate: maxDate ? encodeDate(maxDate, timeZone) : undefined,
        }}
      />
    );
  }
  return { TimePicker, DatePicker };
}
