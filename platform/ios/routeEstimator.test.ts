import { createIosRouteEstimator } from './routeEstimator';

const origin = { lat: 52.52, lng: 13.4 };
const destination = { lat: 52.39, lng: 13.06 };

test('converts the travel time from seconds to minutes', async () => {
  const estimator = createIosRouteEstimator({
    getTravelSeconds: async () => 1530,
  });

  expect(await estimator.estimate(origin, destination, 'drive')).toBe(25.5);
});

test('passes the coordinates in the order of the native spec', async () => {
  const getTravelSeconds = jest.fn(async () => 60);
  const estimator = createIosRouteEstimator({ getTravelSeconds });

  await estimator.estimate(origin, destination, 'transit');

  expect(getTravelSeconds.mock.calls).toEqual([
    [52.52, 13.4, 52.39, 13.06, 'transit'],
  ]);
});

test('throws on creation, not on import, without the native module', () => {
  expect(() => createIosRouteEstimator()).toThrow('LeewayRouting');
});
