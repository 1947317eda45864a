import {
  createRecordBuilders,
  REFERENCE_DATE,
} from '../../../../dev/recordBuilders';
import { SAMPLE_PINS } from '../../../../dev/sampleTrips';
import { createReturnFields } from './returnTrip';

const { buildDestination } = createRecordBuilders();
const buildReturnFields = overrides =>
  createReturnFields(buildDestination(overrides), REFERENCE_DATE);

test('the pins are swapped', () => {
  expect(buildReturnFields(SAMPLE_PINS)).toMatchObject({
    originPin: SAMPLE_PINS.destPin,
    destPin: SAMPLE_PINS.originPin,
  });
});

test('a return after midnight is active on the following weekdays', () => {
  expect(
    buildReturnFields({ targetArrival: '22:00', weekdays: [4, 7] }),
  ).toMatchObject({
    targetArrival: '07:00',
    weekdays: [1, 5],
  });
});

test('the default flag is not copied', () => {
  expect(buildReturnFields({ isDefault: true }).isDefault).toBe(false);
});
