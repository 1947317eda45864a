import { createRecordBuilders } from '../../../../dev/recordBuilders';
import { SAMPLE_PINS } from '../../../../dev/sampleTrips';
import { shouldOfferFreshStart } from './freshStart';

const METERS_PER_LATITUDE_DEGREE = 111_195;
const { buildDigest, buildHistory } = createRecordBuilders();
const trips = buildHistory([35]);

function moveOrigin(meters) {
  const { originPin } = SAMPLE_PINS;
  const lat = originPin.lat + meters / METERS_PER_LATITUDE_DEGREE;
  return { originPin: { ...originPin, lat } };
}

test.each([
  [450, false],
  [550, true],
])('a move of %d m gives %s', (meters, expected) => {
  expect(
    shouldOfferFreshStart(buildDigest(trips, SAMPLE_PINS), moveOrigin(meters)),
  ).toBe(expected);
});

test('nothing is offered without a counted trip', () => {
  expect(
    shouldOfferFreshStart(buildDigest([], SAMPLE_PINS), moveOrigin(5000)),
  ).toBe(false);
});

test('nothing is offered for a first pin', () => {
  expect(shouldOfferFreshStart(buildDigest(trips), SAMPLE_PINS)).toBe(false);
});
