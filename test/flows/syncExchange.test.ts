import { sortBy } from 'es-toolkit/array/sortBy';
import { once } from 'es-toolkit/function/once';
import {
  buildId,
  createRecordBuilders,
  OFFICE_ID,
} from '../../dev/recordBuilders';
import { DEFAULT_ACCOUNT_ID } from '../../dev/standIns/conditions';
import { createMemoryCloud } from '../../dev/standIns/memoryCloud';
import { SyncError } from '../../src/domain/sync/syncError';
import { decodeRecords, encodeTrip } from '../../src/domain/sync/syncRecord';
import { updateDestination } from '../../src/store/actions/destinationActions';
import { getPageId, getPageKey } from '../../src/store/storage/keys';
import {
  getSyncPhase,
  listDestinationNames,
  runBeforeEachPush,
  setConditions,
  waitUntilSynced,
} from '../support/syncPhones';
import { createTestPhone, openTestPhone } from '../support/testPhone';

const { buildDestination, buildHistory, buildTrip, parseTime } =
  createRecordBuilders();
const office = buildDestination();
const trips = buildHistory([30, 35, 40]);
const longHistory = buildHistory(Array(1200).fill(30));
const newTrip = buildTrip('07:00', 30);

let cloud;
beforeEach(() => {
  cloud = createMemoryCloud();
});

const readCloud = () =>
  decodeRecords(sortBy(cloud.listRecords(DEFAULT_ACCOUNT_ID), ['id']));
const openOnlinePhone = (history = trips) =>
  openTestPhone({ cloud, destinations: [office], trips: history });

async function openOfflinePhone(records = {}) {
  const phone = createTestPhone({ cloud });
  phone.conditions.setState({ isOffline: true });
  await phone.openApp();
  await phone.putRecords(records);
  return phone;
}

describe('a fresh phone', () => {
  it('pulls the history and pushes nothing', async () => {
    await openOnlinePhone(longHistory);
    const phone = await openOfflinePhone();
    const pushSpy = jest.spyOn(phone.services.syncStore, 'push');
    await setConditions(phone, { isOffline: false });
    expect(await phone.listTrips()).toEqual(longHistory);
    expect(pushSpy).not.toHaveBeenCalled();
  });

  it('adds what it recorded before its first exchange', async () => {
    const gym = buildDestination({
      id: buildId(parseTime('07:00')),
      name: 'Gym',
    });
    const oldPhone = await openOnlinePhone();
    const phone = await openOfflinePhone({ destinations: [gym] });
    await setConditions(phone, { isOffline: false });
    await waitUntilSynced(cloud, [oldPhone, phone]);
    expect(listDestinationNames(oldPhone)).toEqual(['Office', 'Gym']);
    expect(listDestinationNames(phone)).toEqual(['Office', 'Gym']);
  });

  it('is not synced when the store is available but the exchange fails', async () => {
    const phone = await openOfflinePhone();
    jest
      .spyOn(phone.services.syncStore, 'pull')
      .mockRejectedValue(new SyncError('busy'));
    await setConditions(phone, { isOffline: false });
    expect(getSyncPhase(phone)).toBe('retrying');
    expect(phone.getState().local.sync.lastSyncAt).toBeNull();
  });

  it('is synced after its first exchange', async () => {
    const phone = await openTestPhone({ cloud, time: '08:00' });
    expect(getSyncPhase(phone)).toBe('synced');
    expect(phone.getState().local.sync.lastSyncAt).toBe(parseTime('08:00'));
  });

  it('receives none of the device state of the other phone', async () => {
    const oldPhone = await openOnlinePhone();
    await oldPhone.runAction(transaction => {
      transaction.getDeviceId();
      transaction.patchLocal('installation', { adConsentState: 'obtained' });
    });
    const phone = await openTestPhone({ cloud });
    expect(cloud.listRecords(DEFAULT_ACCOUNT_ID)).toHaveLength(
      1 + trips.length,
    );
    expect(phone.getState().local.installation).toMatchObject({
      deviceId: null,
      adConsentState: 'unknown',
    });
  });
});

describe('the outbox', () => {
  it('keeps an offline change over a restart', async () => {
    const phone = await openOnlinePhone();
    await setConditions(phone, { isOffline: true });
    await phone.putRecords({ trips: [newTrip] });
    await phone.restartApp();
    await setConditions(phone, { isOffline: false });
    expect(readCloud().trips).toContainEqual(newTrip);
  });

  it('keeps an edit that is made while the previous one is being pushed', async () => {
    const phone = await openOnlinePhone();
    const renameOffice = name =>
      phone
        .getRuntime()
        .store.transact(transaction =>
          updateDestination(transaction, OFFICE_ID, { name }),
        );
    runBeforeEachPush(
      phone,
      once(() => renameOffice('Depot')),
    );
    await renameOffice('Studio');
    await phone.waitUntilIdle();
    expect(readCloud().destinations[0].name).toBe('Depot');
  });

  it('pushes one change without scanning the history', async () => {
    const phone = await openOnlinePhone(longHistory);
    const pushSpy = jest.spyOn(phone.services.syncStore, 'push');
    const scanSpy = jest.spyOn(phone.recordStorage, 'getAllKeys');
    await phone.putRecords({ trips: [newTrip] });
    expect(pushSpy.mock.calls).toEqual([
      [[encodeTrip(newTrip)], DEFAULT_ACCOUNT_ID],
    ]);
    expect(scanSpy).not.toHaveBeenCalled();
  });

  it('pushes an import in batches of at most 400', async () => {
    const phone = await openOnlinePhone([]);
    const batchSizes = [];
    runBeforeEachPush(phone, records => batchSizes.push(records.length));
    await phone.putRecords({ trips: longHistory.slice(0, 1000) });
    expect(batchSizes).toEqual([400, 400, 200]);
  });
});

it('an exchange without changes leaves the stored sync state alone', async () => {
  const phone = await openOnlinePhone();
  const previousState = phone.getState().local.sync;
  await phone.setTime('08:05');
  expect(phone.getState().syncStatus.syncedAt).toBe(parseTime('08:05'));
  expect(phone.getState().local.sync).toBe(previousState);
});

describe('an interrupted full upload', () => {
  let phone, pushedTripCount;
  beforeEach(async () => {
    phone = await openOfflinePhone({
      destinations: [office],
      trips: longHistory,
    });
    pushedTripCount = 0;
    runBeforeEachPush(phone, records => {
      pushedTripCount += phone.conditions.getState().isOffline
        ? 0
        : decodeRecords(records).trips.length;
    });
    cloud.subscribe(once(() => phone.conditions.setState({ isOffline: true })));
    await setConditions(phone, { isOffline: false });
    await phone.restartApp();
  });

  it('has pushed one batch of about 400 records', () => {
    expect(pushedTripCount).toBeGreaterThanOrEqual(399);
    expect(pushedTripCount).toBeLessThan(450);
  });

  it('resumes without repeating a trip', async () => {
    await setConditions(phone, { isOffline: false });
    expect(readCloud().trips).toEqual(longHistory);
    expect(pushedTripCount).toBe(longHistory.length);
  });

  it('starts again when the store has lost the first batch', async () => {
    cloud.clearRecords();
    await setConditions(phone, { isOffline: false });
    expect(readCloud().trips).toEqual(longHistory);
  });
});

describe('an interrupted pull', () => {
  let phone;
  beforeEach(async () => {
    await openOnlinePhone(longHistory);
    phone = await openOfflinePhone();
    const pullSpy = jest
      .spyOn(phone.services.syncStore, 'pull')
      .mockResolvedValueOnce(cloud.readPage(null, DEFAULT_ACCOUNT_ID))
      .mockRejectedValue(new SyncError('offline'));
    await setConditions(phone, { isOffline: false });
    pullSpy.mockRestore();
  });

  it('is marked as incomplete', () => {
    expect(phone.getState().local.sync.isPullIncomplete).toBe(true);
  });

  it('is completed after a restart', async () => {
    await phone.restartApp();
    expect(await phone.listTrips()).toEqual(longHistory);
  });
});

it('a store that has lost its records gets all of them again', async () => {
  const phone = await openOnlinePhone();
  cloud.clearRecords();
  await phone.waitUntilIdle();
  expect(readCloud()).toEqual({ destinations: [office], trips });
});

it('a corrupt page is restored from the store', async () => {
  const phone = await openOnlinePhone(longHistory);
  await phone.closeApp();
  phone.recordStorage.values.set(
    getPageKey(getPageId(longHistory[0].id)),
    '[{',
  );
  await phone.openApp();
  expect((await phone.listTrips()).length).toBeLessThan(longHistory.length);
  expect(await phone.listTrips()).toEqual(longHistory);
});

describe('an invalid incoming record', () => {
  let phone;
  const listActivity = () =>
    phone.getState().local.activity.entries.map(entry => entry.message);

  beforeEach(async () => {
    phone = await openOnlinePhone();
    cloud.saveRecords(
      [encodeTrip(buildTrip('01:00', 301)), encodeTrip(newTrip)],
      DEFAULT_ACCOUNT_ID,
    );
    await phone.waitUntilIdle();
  });

  it('is skipped while the rest of its page is applied', async () => {
    expect(await phone.listTrips()).toEqual([...trips, newTrip]);
  });

  it('is logged once', async () => {
    await phone.restartApp();
    expect(listActivity()).toEqual([
      'Skipped 1 synced record that this version of Leeway cannot read.',
    ]);
  });

  it('is pulled again by the next app version', async () => {
    const pullSpy = jest.spyOn(phone.services.syncStore, 'pull');
    phone.services.appVersion = '99.0.0';
    await phone.restartApp();
    expect(pullSpy).toHaveBeenCalledWith(null, DEFAULT_ACCOUNT_ID);
  });
});
