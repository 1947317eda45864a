import { createRecordBuilders } from '../../dev/recordBuilders';
import { MINUTE_MS } from '../../src/domain/time/units';
import {
  deleteDestination,
  updateDestination,
} from '../../src/store/actions/destinationActions';
import {
  GYM_PIN,
  HOME_PIN,
  OFFICE,
  OFFICE_PIN,
} from '../support/pinnedDestinations';
import { openTestPhone } from '../support/testPhone';

const { parseTime } = createRecordBuilders();

/** Opens at 08:00 with an estimator that returns 34.2 min unless reconfigured. */
async function openPhone(destination = OFFICE) {
  const estimate = jest.fn().mockResolvedValue(34.2);
  const phone = await openTestPhone({
    destinations: [destination],
    services: { routeEstimator: { estimate } },
  });
  return { phone, estimate };
}

const getOffice = phone => phone.getState().digests[0].destination;

/** Resolves when the edit is stored, without waiting for the reconcilers. */
const saveOffice = (phone, patch) =>
  phone
    .getRuntime()
    .store.transact(transaction =>
      updateDestination(transaction, OFFICE.id, patch),
    );

/** Resolves, once the next request starts, with the function that answers it. */
const interceptNextRequest = estimate =>
  new Promise(onRequest =>
    estimate.mockImplementationOnce(() => new Promise(onRequest)),
  );

test('saving both pins stores the estimate, rounded up, with its time', async () => {
  const { phone } = await openPhone();

  expect(getOffice(phone)).toMatchObject({
    mapEtaMin: 35,
    mapEtaFetchedAt: parseTime('08:00'),
  });
});

test('the estimator receives coordinates without labels', async () => {
  const { estimate } = await openPhone();

  expect(estimate.mock.calls).toEqual([
    [
      { lat: HOME_PIN.lat, lng: HOME_PIN.lng },
      { lat: OFFICE_PIN.lat, lng: OFFICE_PIN.lng },
      'drive',
    ],
  ]);
});

test.each(['originPin', 'destPin'])(
  'nothing is requested without %s',
  async field => {
    const { estimate } = await openPhone({ ...OFFICE, [field]: null });

    expect(estimate).not.toHaveBeenCalled();
  },
);

test('a rename and a restart within 6 h request nothing', async () => {
  const { phone, estimate } = await openPhone();
  await phone.setTime('13:59');
  await saveOffice(phone, { name: 'Studio' });
  await phone.restartApp();

  expect(estimate).toHaveBeenCalledTimes(1);
});

test('a refresh after 6 h changes neither updatedAt nor the outbox', async () => {
  const { phone, estimate } = await openPhone();
  await phone.runAction(transaction =>
    transaction.patchLocal('sync', {
      accountId: phone.conditions.getState().accountId,
    }),
  );
  const { outboxEnd } = phone.getState().local.sync;
  estimate.mockResolvedValue(41);
  await phone.setTime('14:00');

  expect(getOffice(phone)).toMatchObject({
    mapEtaMin: 41,
    updatedAt: OFFICE.updatedAt,
  });
  expect(phone.getState().local.sync.outboxEnd).toBe(outboxEnd);
});

test.each([
  ['a moved pin', { destPin: GYM_PIN }],
  ['a new travel mode', { travelMode: 'walk' }],
])('%s fetches immediately', async (_name, patch) => {
  const { phone, estimate } = await openPhone();
  estimate.mockResolvedValue(12);
  await saveOffice(phone, patch);
  await phone.waitUntilIdle();

  expect(getOffice(phone).mapEtaMin).toBe(12);
});

test('a pin moved offline clears the estimate', async () => {
  const { phone, estimate } = await openPhone();
  estimate.mockRejectedValue(new Error('Offline'));
  await saveOffice(phone, { destPin: GYM_PIN });
  await phone.waitUntilIdle();

  expect(getOffice(phone).mapEtaMin).toBeNull();
});

test('a failed request keeps the last value and logs nothing', async () => {
  const { phone, estimate } = await openPhone();
  estimate.mockRejectedValue(new Error(`No route from ${HOME_PIN.lat}`));
  await phone.setTime('14:00');

  expect(estimate).toHaveBeenCalledTimes(2);
  expect(getOffice(phone)).toMatchObject({
    mapEtaMin: 35,
    mapEtaFetchedAt: parseTime('08:00'),
  });
  expect(phone.loggedErrors).toEqual([]);
});

test.each([0, -5, NaN, Infinity, 300.5])(
  'an estimate of %d keeps the last value',
  async minutes => {
    const { phone, estimate } = await openPhone();
    estimate.mockResolvedValue(minutes);
    await phone.setTime('14:00');

    expect(getOffice(phone)).toMatchObject({
      mapEtaMin: 35,
      mapEtaFetchedAt: parseTime('08:00'),
    });
  },
);

test('failed requests are retried with exponential backoff', async () => {
  const { phone, estimate } = await openPhone();
  const startAt = parseTime('14:00');
  const requestMinutes = [];
  estimate.mockImplementation(async () => {
    requestMinutes.push((phone.clock.now() - startAt) / MINUTE_MS);
    throw new Error('Offline');
  });
  for (let minute = 0; minute <= 20; minute += 1) {
    await phone.setTime(startAt + minute * MINUTE_MS);
  }

  expect(requestMinutes).toEqual([0, 1, 3, 7, 15]);
});

test('a slow request delays neither Save nor the next request, and its answer is ignored', async () => {
  const { phone, estimate } = await openPhone();
  const oldRequest = interceptNextRequest(estimate);
  await saveOffice(phone, { travelMode: 'walk' });
  const answerOldRequest = await oldRequest;
  const newRequest = interceptNextRequest(estimate);
  await saveOffice(phone, { destPin: GYM_PIN });
  const answerNewRequest = await newRequest;
  answerNewRequest(12);
  answerOldRequest(130);
  await phone.waitUntilIdle();

  expect(getOffice(phone).mapEtaMin).toBe(12);
});

test('a late answer does not restore a deleted destination', async () => {
  const { phone, estimate } = await openPhone();
  const request = interceptNextRequest(estimate);
  await saveOffice(phone, { travelMode: 'walk' });
  const answerRequest = await request;
  await phone
    .getRuntime()
    .store.transact(transaction => deleteDestination(transaction, OFFICE.id));
  answerRequest(130);
  await phone.waitUntilIdle();

  expect(phone.getState().digests).toEqual([]);
});
