import { OFFICE } from '../../../test/support/pinnedDestinations';
import { fetchMapMinutes, REQUEST_TIMEOUT_MS } from './mapEstimateRequest';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a request that never settles resolves with null at the timeout', async () => {
  const request = fetchMapMinutes(
    { estimate: () => new Promise(() => {}) },
    OFFICE,
  );
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  expect(await request).toBeNull();
});

test('a completed request leaves no timer', async () => {
  await fetchMapMinutes({ estimate: async () => 20 }, OFFICE);

  expect(jest.getTimerCount()).toBe(0);
});
