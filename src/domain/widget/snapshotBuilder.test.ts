import {
  buildId,
  createRecordBuilders,
  OFFICE_ID,
  REFERENCE_DATE,
} from '../../../dev/recordBuilders';
import { buildWidgetSnapshot } from './snapshotBuilder';
import { resolveWidgetDisplay } from './widgetDisplay';

const { buildDigest, buildHistory, buildOpenTrip, parseTime, timeSettings } =
  createRecordBuilders();

const buildOffice = (overrides = {}) =>
  buildDigest(buildHistory([30, 35, 40]), { isDefault: true, ...overrides });

const buildHome = (trips = []) =>
  buildDigest(trips, {
    id: buildId(0),
    name: 'Home',
    targetArrival: '18:00',
    manualEstimateMin: 30,
  });

/** Builds the snapshot on Monday 11 January and reads it at `time`. */
function getDisplay(
  digests,
  time,
  { followsNextCommute = false, taps = [] } = {},
) {
  const snapshot = buildWidgetSnapshot(
    { digests, followsNextCommute, timeSettings },
    REFERENCE_DATE,
  );
  const requests = taps.map(([kind, tapTime]) => ({
    kind,
    destinationId: OFFICE_ID,
    requestedAt: parseTime(tapTime),
  }));
  return resolveWidgetDisplay(snapshot, requests, parseTime(time));
}

test('a suggestion shows the leave time, the target and the source', () => {
  expect(getDisplay([buildOffice()], '08:00').entry).toMatchObject({
    kind: 'suggestion',
    title: 'Office',
    headline: '08:20',
    details: ['Arrive by 09:00', 'From your 3 trips'],
  });
});

test.each([
  ['09:59', 'Leave today at'],
  ['10:00', 'Leave tomorrow at'],
  ['23:59', 'Leave tomorrow at'],
  ['2027-01-12T00:00', 'Leave today at'],
  ['2027-01-15T12:00', 'Leave on Monday at'],
  ['2027-01-17T00:00', 'Leave tomorrow at'],
  ['2027-01-26T08:00', 'Leave today at'],
])('at %s the caption is "%s"', (time, expectedCaption) => {
  expect(getDisplay([buildOffice()], time).entry.caption).toBe(expectedCaption);
});

test.each([
  ['08:00', 'Leave on Mon 3 Jan at'],
  ['2027-12-28T00:00', 'Leave on Monday at'],
  ['2028-01-17T08:00', 'Leave today at'],
])('through a pause of a year, at %s the caption is "%s"', (time, caption) => {
  const office = buildOffice({ pausedUntil: '2028-01-03' });
  expect(getDisplay([office], time).entry.caption).toBe(caption);
});

test('without a suggestion it shows the progress and keeps Leave', () => {
  const office = buildDigest(buildHistory([35]));
  expect(getDisplay([office], '08:00').entry).toMatchObject({
    kind: 'noSuggestion',
    destinationId: OFFICE_ID,
    headline: 'Record a trip to get a suggestion',
    details: ['Arrive by 09:00', '1 of 3 recorded'],
  });
});

test('without a destination it has no button', () => {
  expect(getDisplay([], '08:00').entry).toMatchObject({
    kind: 'noDestination',
    destinationId: null,
    headline: 'Add your first destination',
  });
});

test('past its timeline it asks to open the app', () => {
  expect(getDisplay([buildOffice()], '2027-02-15T08:00').entry).toMatchObject({
    kind: 'outdated',
    destinationId: null,
  });
});

test.each([
  [false, 'Office'],
  [true, 'Home'],
])('with followsNextCommute %s, noon shows %s', (followsNextCommute, title) => {
  const digests = [buildHome(), buildOffice()];
  const { entry } = getDisplay(digests, '12:00', { followsNextCommute });
  expect(entry.title).toBe(title);
});

test('a trip to any destination shows Arrive for as long as Arrive is valid', () => {
  const digests = [buildOffice(), buildHome([buildOpenTrip('08:00')])];
  expect(getDisplay(digests, '13:00').trip.title).toBe('Home');
  expect(getDisplay(digests, '13:01').mode).toBe('idle');
});

test('a queued Leave and Arrive advance it to the next commute', () => {
  const taps = [
    ['depart', '08:10'],
    ['arrive', '08:45'],
  ];
  const { entry } = getDisplay([buildOffice()], '08:46', { taps });
  expect(entry.caption).toBe('Leave tomorrow at');
});
