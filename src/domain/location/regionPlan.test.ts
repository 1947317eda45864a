import fc from 'fast-check';
import { buildId, createRecordBuilders } from '../../../dev/recordBuilders';
import {
  GYM,
  GYM_PIN,
  HOME,
  HOME_PIN,
  OFFICE,
  OFFICE_PIN,
} from '../../../test/support/pinnedDestinations';
import { getDistanceMeters } from './distance';
import { planRegions } from './regionPlan';

const { buildDigest, parseTime, timeZone } = createRecordBuilders();

function createPlan(
  destinations,
  { time = '08:00', maxRegionCount = 20 } = {},
) {
  return planRegions(
    destinations.map(destination => buildDigest([], destination)),
    { maxRegionCount, priorityIds: [], now: parseTime(time), timeZone },
  );
}

test('origins 30 m apart share one region with the larger radius', () => {
  const originPin = { ...HOME_PIN, lat: HOME_PIN.lat + 0.00027 };
  const { regions } = createPlan([
    OFFICE,
    { ...GYM, originPin, geofenceRadiusM: 300 },
  ]);

  expect(regions).toMatchObject([
    { lat: HOME_PIN.lat, radiusM: 300 },
    { lat: OFFICE_PIN.lat, radiusM: 150 },
    { lat: GYM_PIN.lat, radiusM: 300 },
  ]);
});

test('a return trip adds no region', () => {
  expect(createPlan([OFFICE, HOME])).toEqual(createPlan([OFFICE]));
});

test('under the limit, the plan does not change with the time', () => {
  expect(createPlan([OFFICE, GYM], { time: '18:00' })).toEqual(
    createPlan([OFFICE, GYM]),
  );
});

test.each([
  ['08:00', 'Gym'],
  ['12:00', 'Office'],
])('over the limit at %s, the later commute (%s) is omitted', (time, name) => {
  const plan = createPlan([OFFICE, GYM], { time, maxRegionCount: 2 });

  expect(plan.omittedDestinations).toMatchObject([{ name }]);
});

test('a plan is within the limit and covers every destination that it does not omit', () => {
  const pinArbitrary = fc.option(
    fc.nat(60).map(index => ({ lat: 51 + index * 0.0006, lng: 0, label: '' })),
  );
  const destinationArbitrary = fc
    .record({ originPin: pinArbitrary, destPin: pinArbitrary })
    .map(pins => ({ ...pins, id: buildId(0) }));

  fc.assert(
    fc.property(
      fc.array(destinationArbitrary),
      fc.nat(12),
      (destinations, maxRegionCount) => {
        const { regions, omittedDestinations } = createPlan(destinations, {
          maxRegionCount,
        });
        const uncoveredPins = destinations
          .filter(
            ({ id }) => !omittedDestinations.some(other => other.id === id),
          )
          .flatMap(({ originPin, destPin }) => [originPin, destPin])
          .filter(
            pin =>
              pin &&
              !regions.some(
                region => getDistanceMeters(region, pin) <= region.radiusM,
              ),
          );

        expect(regions.length).toBeLessThanOrEqual(maxRegionCount);
        expect(uncoveredPins).toEqual([]);
      },
    ),
    { seed: 4 },
  );
});
