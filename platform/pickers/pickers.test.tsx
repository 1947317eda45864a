import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createFixedTimeZone } from '../../src/domain/time/timeZone';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time/units';
import { createPickers } from './pickers';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function openPicker(pickerName, value, offsetMinutes = 0) {
  const timeZone = createFixedTimeZone(offsetMinutes);
  const Picker = createPickers({ getTimeSettings: () => ({ timeZone }) })[
    pickerName
  ];
  const onChange = jest.fn();
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <Picker
        accessibilityLabel="Departure"
        value={value}
        displayText={value}
        onChange={onChange}
        colorScheme="light"
      />
    </SafeAreaInsetsContext>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Departure' }));
  return onChange;
}

function advanceSelection(deltaMs) {
  const picker = screen.UNSAFE_getByType(DateTimePicker);
  fireEvent(
    picker,
    'valueChange',
    {},
    new Date(picker.props.value.getTime() + deltaMs),
  );
}

test('Done reports the selected time', () => {
  const onChange = openPicker('TimePicker', '23:50');
  advanceSelection(25 * MINUTE_MS);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onChange.mock.calls).toEqual([['00:15']]);
});

test.each([-720, 0, 345, 840])(
  'Done reports the selected date at UTC offset %d',
  offsetMinutes => {
    const onChange = openPicker('DatePicker', '2026-12-31', offsetMinutes);
    advanceSelection(DAY_MS);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(onChange.mock.calls).toEqual([['2027-01-01']]);
  },
);

test('Cancel discards the selection', () => {
  const onChange = openPicker('TimePicker', '09:00');
  advanceSelection(MINUTE_MS);
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  expect(onChange).not.toHaveBeenCalled();
  expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
});
