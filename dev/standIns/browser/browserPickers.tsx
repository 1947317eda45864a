import { useState } from 'react';
import type { z } from 'zod';
import {
  localDateSchema,
  localTimeSchema,
} from '../../../src/domain/records/fields';
import type {
  DatePickerProps,
  PickerProps,
  Pickers,
} from '../../../src/services/pickers';
import './browserPickers.css';

interface InputPickerProps
  extends PickerProps<string>, Pick<DatePickerProps, 'minDate' | 'maxDate'> {
  type: 'time' | 'date';
  schema: z.ZodType<string>;
}

/** Like a phone picker, it only ever reports a complete value. */
function InputPicker({
  type,
  schema,
  value,
  onChange,
  ...props
}: InputPickerProps) {
  const [incompleteText, setIncompleteText] = useState<string | null>(null);
  return (
    <div
      className="picker"
      data-text={props.displayText}
      style={{ ...props.textStyle, colorScheme: props.colorScheme }}
    >
      <input
        type={type}
        aria-label={props.accessibilityLabel}
        value={incompleteText ?? value}
        min={props.minDate}
        max={props.maxDate}
        onChange={({ target }) => {
          const isComplete = schema.safeParse(target.value).success;
          setIncompleteText(isComplete ? null : target.value);
          if (isComplete) {
            onChange(target.value);
          }
        }}
        onBlur={() => setIncompleteText(null)}
      />
    </div>
  );
}

export const browserPickers: Pickers = {
  TimePicker: props => (
    <InputPicker {...props} type="time" schema={localTimeSchema} />
  ),
  DatePicker: props => (
    <InputPicker {...props} type="date" schema={localDateSchema} />
  ),
};
