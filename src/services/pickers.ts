import type { ComponentType } from 'react';
import type { LocalDate, LocalTime } from '../domain/time/calendar';

export interface PickerProps<Value> {
  accessibilityLabel: string;
  value: Value;
  /** `value` as the user reads it. */
  displayText: string;
  onChange(value: Value): void;
  colorScheme: 'light' | 'dark';
  textStyle: { color: string; fontFamily: string; fontSize: number };
}

export interface TimePickerProps extends PickerProps<LocalTime> {
  uses24HourClock: boolean;
}

export interface DatePickerProps extends PickerProps<LocalDate> {
  minDate?: LocalDate;
  maxDate?: LocalDate;
}

/** Each picker renders the tappable value inside a field frame. */
export interface Pickers {
  TimePicker: ComponentType<TimePickerProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
