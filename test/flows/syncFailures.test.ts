import { once } from 'es-toolkit/function/once';
import { createRecordBuilders } from '../../dev/recordBuilders';
import { DEFAULT_ACCOUNT_ID } from '../../dev/standIns/conditions';
import { createMemoryCloud } from '../../dev/standIns/memoryCloud';
import { createIosSyncStore } from '../../platform/cloudKit/iosSyncStore';
import { SyncError } from '../../src/domain/sync/syncError';
import { encodeTrip } from '../../src/domain/sync/syncRecord';
import { approveAccount } from '../../src/store/sync/accountActions';
import {
  CK_ERROR,
  createCloudKitServer,
  createFakeCloudKit,
} from '../support/fakeCloudKit';
import {
  getSyncPhase,
  runBeforeEachPush,
  setConditions,
} from '../support/syncPhones';
import { openTestPhone } from '../support/testPhone';

const OTHER_ACCOUNT_ID = 'account-b';
const { buildDestination, buildHistory, buildTrip } = createRecordBuilders();
const trips = buildHistory([30, 35, 40]);
const recordCount = trips.length + 1;
const newTrip = buildTrip('07:00', 30);

let cloud, phone;
beforeEach(async () => {
  jest.useFakeTimers();
  cloud = createMemoryCloud();
  phone = await openTestPhone({
    cloud,
    destinations: [buildDestination()],
    trips,
  });
});

const addTrip = () => phone.putRecords({ trips: [newTrip] });
const isTripUploaded = () =>
  cloud
    .listRecords(DEFAULT_ACCOUNT_ID)
    .some(record => record.id === newTrip.id);
const spyOnPush = () => jest.spyOn(phone.services.syncStore, 'push');
const approveUpload = () =>
  phone.runAction(transaction =>
    approveAccount(
      transaction,
      phone.getState().syncStatus.unapprovedAccountId,
    ),
  );

async function advanceTimers(delayMs) {
  await jest.advanceTimersByTimeAsync(delayMs);
  await phone.waitUntilIdle();
}

async function returnToForeground() {
  phone.app.setForeground(false);
  phone.app.setForeground(true);
  await phone.waitUntilIdle();
}

describe.each([
  ['offline', isFailing => phone.conditions.setState({ isOffline: isFailing })],
  [
    'signedOut',
    isFailing =>
      phone.conditions.setState({
        accountId: isFailing ? null : DEFAULT_ACCOUNT_ID,
      }),
  ],
  [
    'quotaExceeded',
    isFailing => cloud.setState({ isQuotaExceeded: isFailing }),
  ],
])('%s', (phase, setFailing) => {
  beforeEach(async () => {
    setFailing(true);
    await addTrip();
  });

  it('is a status and not a logged error', () => {
    expect(getSyncPhase(phone)).toBe(phase);
    expect(phone.loggedErrors).toEqual([]);
  });

  it('delays the upload until it ends', async () => {
    expect(isTripUploaded()).toBe(false);
    setFailing(false);
    await phone.waitUntilIdle();
    expect(isTripUploaded()).toBe(true);
  });
});

it('a phone still pulls while the quota is exceeded', async () => {
  const remoteTrip = buildTrip('06:00', 20);
  await setConditions(phone, { isOffline: true });
  await addTrip();
  cloud.saveRecords([encodeTrip(remoteTrip)], DEFAULT_ACCOUNT_ID);
  cloud.setState({ isQuotaExceeded: true });
  await setConditions(phone, { isOffline: false });
  expect(await phone.listTrips()).toContainEqual(remoteTrip);
});

describe('a failed push', () => {
  it('is retried on foreground', async () => {
    spyOnPush().mockRejectedValueOnce(new SyncError('offline'));
    await addTrip();
    expect(isTripUploaded()).toBe(false);
    await returnToForeground();
    expect(isTripUploaded()).toBe(true);
  });

  it('is retried after 5, 10 and 20 seconds', async () => {
    const attemptTimes = [];
    const startTime = Date.now();
    runBeforeEachPush(phone, () => {
      attemptTimes.push(Date.now() - startTime);
      throw new SyncError('busy');
    });
    await addTrip();
    await advanceTimers(60_000);
    expect(attemptTimes).toEqual([0, 5000, 15_000, 35_000]);
  });

  it('is retried when retryAfterMs has elapsed, and no sooner', async () => {
    spyOnPush().mockRejectedValueOnce(new SyncError('busy', 30_000));
    await addTrip();
    await advanceTimers(29_999);
    await returnToForeground();
    expect(isTripUploaded()).toBe(false);
    await advanceTimers(1);
    expect(isTripUploaded()).toBe(true);
  });

  it('is logged when the error is unexpected', async () => {
    const error = new Error('Missing entitlement');
    spyOnPush().mockRejectedValueOnce(error);
    await addTrip();
    expect(phone.loggedErrors).toEqual([
      { operation: 'sync.reconcile', error },
    ]);
  });

  it('leaves no timer after the app stops', async () => {
    spyOnPush().mockRejectedValue(new SyncError('busy'));
    await addTrip();
    await phone.closeApp();
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('another account', () => {
  const switchAccount = () =>
    setConditions(phone, { accountId: OTHER_ACCOUNT_ID });

  it('receives nothing without approval, also after a restart', async () => {
    await switchAccount();
    await addTrip();
    await phone.restartApp();
    expect(getSyncPhase(phone)).toBe('otherAccount');
    expect(cloud.listRecords(OTHER_ACCOUNT_ID)).toEqual([]);
  });

  it('receives nothing from records restored by a system backup', async () => {
    await phone.closeApp();
    phone.deviceStorage.values.clear();
    await switchAccount();
    await phone.openApp();
    expect(getSyncPhase(phone)).toBe('otherAccount');
    expect(cloud.listRecords(OTHER_ACCOUNT_ID)).toEqual([]);
  });

  it('receives nothing after corrupt settings were reset', async () => {
    await phone.closeApp();
    phone.recordStorage.values.set('settings', '{');
    await switchAccount();
    await phone.openApp();
    expect(cloud.listRecords(OTHER_ACCOUNT_ID)).toEqual([]);
  });

  it('receives nothing when it signs in during a push', async () => {
    runBeforeEachPush(
      phone,
      once(() => phone.conditions.setState({ accountId: OTHER_ACCOUNT_ID })),
    );
    await addTrip();
    expect(getSyncPhase(phone)).toBe('otherAccount');
    expect(cloud.listRecords(OTHER_ACCOUNT_ID)).toEqual([]);
  });

  it('adds nothing to the phone without approval', async () => {
    cloud.saveRecords([encodeTrip(newTrip)], OTHER_ACCOUNT_ID);
    await switchAccount();
    expect(await phone.listTrips()).toEqual(trips);
  });

  it('receives every record after approval', async () => {
    await switchAccount();
    await approveUpload();
    expect(cloud.listRecords(OTHER_ACCOUNT_ID)).toHaveLength(recordCount);
  });

  it('does not lose the changes that are queued for the first account', async () => {
    await switchAccount();
    await addTrip();
    await setConditions(phone, { accountId: DEFAULT_ACCOUNT_ID });
    expect(isTripUploaded()).toBe(true);
  });

  it('needs no approval on a phone without records', async () => {
    const emptyPhone = await openTestPhone();
    await setConditions(emptyPhone, { accountId: OTHER_ACCOUNT_ID });
    expect(getSyncPhase(emptyPhone)).toBe('synced');
  });
});

describe('a CloudKit zone', () => {
  let server;
  beforeEach(async () => {
    server = createCloudKitServer();
    phone.services.syncStore = createIosSyncStore(
      createFakeCloudKit(server, phone.conditions),
    );
    await phone.restartApp();
  });

  it('that is missing is filled again', async () => {
    server.deleteZones(CK_ERROR.zoneNotFound);
    await returnToForeground();
    expect(server.listRecords(DEFAULT_ACCOUNT_ID)).toHaveLength(recordCount);
  });

  describe('that the user deleted', () => {
    beforeEach(async () => {
      server.deleteZones(CK_ERROR.userDeletedZone);
      await returnToForeground();
    });

    it('stays empty, even when it is later reported as missing', async () => {
      server.deleteZones(CK_ERROR.zoneNotFound);
      await addTrip();
      await phone.restartApp();
      expect(getSyncPhase(phone)).toBe('erasedByUser');
      expect(server.listRecords(DEFAULT_ACCOUNT_ID)).toEqual([]);
    });

    it('is filled again after approval', async () => {
      await approveUpload();
      expect(server.listRecords(DEFAULT_ACCOUNT_ID)).toHaveLength(recordCount);
    });
  });
});
