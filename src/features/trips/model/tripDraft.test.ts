import { createRecordBuilders } from '../../../../dev/recordBuilders';
import { createEditDraft, createPastTripDraft } from './tripDraft';

const { timeZone, parseTime, buildDigest, buildHistory, buildOpenTrip } =
  createRecordBuilders();
const now = parseTime('08:20:30');
const fullWeek = buildDigest(buildHistory([30, 35, 40, 35, 35]));

test('a past trip ends at the latest target without a trip', () => {
  const digest = buildDigest(buildHistory([40]));

  expect(
    createPastTripDraft(digest, undefined, now, timeZone).fields,
  ).toMatchObject({
    departAt: parseTime('2027-01-07T08:20'),
    arriveAt: parseTime('2027-01-07T09:00'),
  });
});

test('a past trip ends now when no commute was missed', () => {
  expect(
    createPastTripDraft(fullWeek, undefined, now, timeZone).fields.arriveAt,
  ).toBe(parseTime('08:20'));
});

test('a known arrival is preceded by the median duration', () => {
  const arriveAt = parseTime('08:15:20');

  expect(
    createPastTripDraft(fullWeek, arriveAt, now, timeZone).fields,
  ).toMatchObject({
    departAt: parseTime('07:40'),
    arriveAt,
  });
});

test('the suggested arrival of an open trip is not in the future', () => {
  const { fields } = createEditDraft(
    fullWeek,
    buildOpenTrip('08:10'),
    now,
    timeZone,
  );

  expect(fields.arriveAt).toBe(parseTime('08:20'));
});
