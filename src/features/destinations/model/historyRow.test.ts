import {
  createRecordBuilders,
  REFERENCE_DATE,
} from '../../../../dev/recordBuilders';
import { createHistoryRow } from './historyRow';

const { buildDestination, buildOpenTrip, buildTrip, timeSettings } =
  createRecordBuilders();
const buildRow = (trip, overrides = {}) =>
  createHistoryRow(
    trip,
    buildDestination(overrides),
    REFERENCE_DATE,
    timeSettings,
  );

test('a trip from another zone keeps its recorded date and times', () => {
  const trip = createRecordBuilders('Pacific/Auckland').buildTrip(
    '2027-01-08T08:10',
    35,
  );

  expect(buildRow(trip)).toMatchObject({
    dateText: 'Fri 8 Jan',
    timesText: '08:10 – 08:45',
  });
});

test('a trip across a clock change shows clock times and elapsed duration', () => {
  expect(buildRow(buildTrip('2026-03-29T00:45', 35))).toMatchObject({
    timesText: '00:45 – 02:20',
    durationText: '35 min',
  });
});

test('an open trip shows its departure, state and source', () => {
  expect(buildRow(buildOpenTrip('07:58', { source: 'widget' }))).toMatchObject({
    timesText: 'Left at 07:58',
    durationText: null,
    badges: [{ label: 'Still open' }, { label: 'Widget' }],
  });
});

test('an overnight trip names the inactive day of its arrival', () => {
  const row = buildRow(buildTrip('2027-01-08T23:35', 35), {
    targetArrival: '00:15',
  });

  expect(row.badges).toMatchObject([
    { label: 'Does not count: Saturdays are off' },
  ]);
});
