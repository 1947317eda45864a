import { createRecordBuilders } from '../../../../dev/recordBuilders';
import { createEditDraft } from './tripDraft';
import {
  createTripFormSchema,
  moveDepartureDate,
  toFormValues,
} from './tripForm';

const { timeZone, parseTime, buildDigest, buildTrip } = createRecordBuilders();
const trip = buildTrip('08:10:50', 35);

function parseForm(time, overrides) {
  const now = parseTime(time);
  const draft = createEditDraft(buildDigest([trip]), trip, now, timeZone);
  return createTripFormSchema(draft, () => now).safeParse({
    ...toFormValues(draft),
    ...overrides,
  });
}

test('changing the arrival keeps the seconds of the departure', () => {
  const { data } = parseForm('12:00', {
    arrival: { date: '2027-01-11', time: '08:50' },
  });

  expect(data).toMatchObject({
    departAt: trip.departAt,
    arriveAt: parseTime('08:50'),
  });
});

test('a future arrival is an error of the arrival field', () => {
  const { error } = parseForm('08:46', {
    arrival: { date: '2027-01-11', time: '08:50' },
  });

  expect(error.issues).toMatchObject([
    { path: ['arrival'], message: 'Arrival may not be in the future' },
  ]);
});

test('the note is editable while the clock is behind the stored times', () => {
  expect(parseForm('07:00', { note: 'Rain' }).success).toBe(true);
});

test('moving an overnight trip keeps its arrival on the next day', () => {
  const interval = {
    departure: { date: '2027-01-08', time: '23:40' },
    arrival: { date: '2027-01-09', time: '00:15' },
  };

  expect(moveDepartureDate(interval, '2026-12-31').arrival).toEqual({
    date: '2027-01-01',
    time: '00:15',
  });
});
