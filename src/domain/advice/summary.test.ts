import { createRecordBuilders } from '../../../dev/recordBuilders';
import { getDurationMinutes } from '../records/trip';
import {
  getTrackRecord,
  listTrendTrips,
  listWeekdayDurations,
  summarizeTrips,
} from './summary';

const { buildDigest, buildHistory } = createRecordBuilders();
const buildDigestOf = (durations, overrides = {}) =>
  buildDigest(buildHistory(durations), overrides);
const listFromOne = length => Array.from({ length }, (_, index) => index + 1);

test('there is no summary without trips', () => {
  expect(summarizeTrips(buildDigestOf([]))).toBeNull();
});

test('the summary covers the last 10 trips', () => {
  expect(
    summarizeTrips(buildDigestOf([99, 20, 22, 24, 26, 28, 30, 32, 34, 36, 38])),
  ).toEqual({
    tripCount: 10,
    medianMinutes: 29,
    percentile80Minutes: 34,
    slowestMinutes: 38,
  });
});

test('the trend is the last 14 trips, oldest first', () => {
  expect(
    listTrendTrips(buildDigestOf(listFromOne(20))).map(getDurationMinutes),
  ).toEqual(listFromOne(20).slice(6));
});

test('the track record estimates each trip from earlier trips only', () => {
  expect(getTrackRecord(buildDigestOf([30, 30, 30, 40, 40]))).toEqual({
    tripCount: 2,
    onTimeCount: 1,
  });
});

test('the track record covers at most 20 trips', () => {
  expect(getTrackRecord(buildDigestOf(listFromOne(60)))).toEqual({
    tripCount: 20,
    onTimeCount: 0,
  });
});

test('the track record includes the arrive-early margin', () => {
  expect(
    getTrackRecord(buildDigestOf([30, 30, 30, 35], { arriveEarlyMin: 5 }))
      .onTimeCount,
  ).toBe(1);
});

test('weekday durations are medians per weekday', () => {
  const durations = listWeekdayDurations(
    buildDigestOf([20, 31, 32, 33, 34, 30]),
  );

  expect(
    durations.map(({ weekday, medianMinutes }) => [weekday, medianMinutes]),
  ).toEqual([
    [1, 31],
    [2, 32],
    [3, 33],
    [4, 34],
    [5, 25],
  ]);
});
