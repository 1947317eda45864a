import { createRecordBuilders } from '../../../../dev/recordBuilders';
import {
  destinationFormSchema,
  setWeekdayTarget,
  toFormValues,
} from './destinationForm';

const { buildDestination } = createRecordBuilders();
const values = toFormValues(buildDestination());
const parseForm = overrides =>
  destinationFormSchema.safeParse({ ...values, ...overrides });

test.each([
  ['0', 0],
  [' 15 ', 15],
  ['05', 5],
  ['60', 60],
  ['', 0],
])('lead minutes %j parse as %d', (text, expected) => {
  expect(parseForm({ reminderLeadMin: text }).data.reminderLeadMin).toBe(
    expected,
  );
});

test.each(['61', '-1', '2.5', '2,5', '1e1', '0x10', 'ten'])(
  'lead minutes %j are refused with the range',
  text => {
    expect(parseForm({ reminderLeadMin: text }).error.issues[0]).toMatchObject({
      path: ['reminderLeadMin'],
      message: 'Enter a whole number from 0 to 60',
    });
  },
);

test('a blank typed estimate parses as null', () => {
  expect(
    parseForm({ manualEstimateMin: ' ' }).data.manualEstimateMin,
  ).toBeNull();
});

test('the target of an inactive weekday is dropped', () => {
  const { data } = parseForm({ weekdayTargets: { 5: '10:00', 6: '11:00' } });

  expect(data.weekdayTargets).toStrictEqual({ 5: '10:00' });
});

test('setting a weekday to the main target removes its own target', () => {
  const weekdayTargets = { 1: '08:00', 5: '10:00' };

  expect(
    setWeekdayTarget({ ...values, weekdayTargets }, 5, '09:00'),
  ).toStrictEqual({ 1: '08:00' });
});
