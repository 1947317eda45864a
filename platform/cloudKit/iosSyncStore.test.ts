import { range } from 'es-toolkit/math/range';
import {
  createConditions,
  DEFAULT_ACCOUNT_ID as ACCOUNT_ID,
} from '../../dev/standIns/conditions';
import { SyncError } from '../../src/domain/sync/syncError';
import {
  CK_ERROR,
  createCloudKitServer,
  createFakeCloudKit,
  createNativeError,
} from '../../test/support/fakeCloudKit';
import { ACCOUNT_STATUSES, createIosSyncStore } from './iosSyncStore';

const buildRecord = (id, updatedAt = 1, payload = 'a') => ({
  type: 'trip',
  id: String(id),
  updatedAt,
  payload,
});

let server, conditions, cloudKit, syncStore, cursor;

beforeEach(async () => {
  server = createCloudKitServer();
  conditions = createConditions();
  cloudKit = createFakeCloudKit(server, conditions);
  syncStore = createIosSyncStore(cloudKit);
  ({ cursor } = await syncStore.pull(null, ACCOUNT_ID));
});

const pushRecords = records => syncStore.push(records, ACCOUNT_ID);
const pullRecords = async () =>
  (await syncStore.pull(cursor, ACCOUNT_ID)).records;
const listBatchSizes = saveSpy =>
  saveSpy.mock.calls.map(([, records]) => records.length);

function runBeforeEachSave(effect) {
  const { saveRecords } = cloudKit;
  cloudKit.saveRecords = async (zoneName, records) => {
    await effect();
    return saveRecords(zoneName, records);
  };
}

describe('status', () => {
  it('names the signed-in account', async () => {
    expect(await syncStore.status()).toEqual({
      state: 'synced',
      accountId: ACCOUNT_ID,
    });
  });

  it('is offline without a network', async () => {
    conditions.setState({ isOffline: true });
    expect(await syncStore.status()).toEqual({ state: 'offline' });
  });

  it.each(['noAccount', 'restricted'])('is signed out for %s', async name => {
    cloudKit.getAccountStatus = async () => ACCOUNT_STATUSES[name];
    expect(await syncStore.status()).toEqual({ state: 'signedOut' });
  });

  it.each(['couldNotDetermine', 'temporarilyUnavailable'])(
    'rejects as busy for %s',
    async name => {
      cloudKit.getAccountStatus = async () => ACCOUNT_STATUSES[name];
      await expect(syncStore.status()).rejects.toMatchObject({
        reason: 'busy',
      });
    },
  );
});

describe('a conflict', () => {
  const stored = buildRecord(1, 5, 'm');
  beforeEach(() => pushRecords([stored]));

  it.each([
    ['a later updatedAt', buildRecord(1, 6, 'a')],
    ['a tie and a greater payload', buildRecord(1, 5, 'z')],
  ])('is won with %s', async (_description, record) => {
    await pushRecords([record]);
    expect(await pullRecords()).toEqual([record]);
  });

  it.each([
    ['an earlier updatedAt', buildRecord(1, 4, 'z')],
    ['a tie and a lesser payload', buildRecord(1, 5, 'a')],
  ])('is lost with %s', async (_description, record) => {
    await pushRecords([record]);
    expect(await pullRecords()).toEqual([stored]);
  });

  it('with the same version adds no change', async () => {
    ({ cursor } = await syncStore.pull(cursor, ACCOUNT_ID));
    await pushRecords([stored]);
    expect(await pullRecords()).toEqual([]);
  });

  it('is given up as busy while another phone keeps saving', async () => {
    const otherStore = createIosSyncStore(
      createFakeCloudKit(server, conditions),
    );
    let updatedAt = 6;
    runBeforeEachSave(() =>
      otherStore.push([buildRecord(1, updatedAt++)], ACCOUNT_ID),
    );
    await expect(pushRecords([buildRecord(1, 100)])).rejects.toMatchObject({
      reason: 'busy',
    });
  });
});

describe('a large exchange', () => {
  const records = range(900).map(id => buildRecord(id));

  it('is saved 400 records at a time', async () => {
    const saveSpy = jest.spyOn(cloudKit, 'saveRecords');
    await pushRecords(records);
    expect(listBatchSizes(saveSpy)).toEqual([400, 400, 100]);
  });

  it('halves a batch after limitExceeded', async () => {
    server.maxBatchSize = 150;
    const saveSpy = jest.spyOn(cloudKit, 'saveRecords');
    await pushRecords(records.slice(0, 400));
    expect(listBatchSizes(saveSpy)).toEqual([
      400, 200, 100, 100, 200, 100, 100,
    ]);
  });

  it('rejects when a single record exceeds the limit', async () => {
    server.maxBatchSize = 0;
    await expect(pushRecords(records)).rejects.toThrow('CKErrorDomain 27');
  });

  it('is pulled in pages', async () => {
    await pushRecords(records.slice(0, 250));
    const firstPage = await syncStore.pull(cursor, ACCOUNT_ID);
    const lastPage = await syncStore.pull(firstPage.cursor, ACCOUNT_ID);
    expect([firstPage.records.length, firstPage.hasMore]).toEqual([200, true]);
    expect([lastPage.records.length, lastPage.hasMore]).toEqual([50, false]);
  });
});

describe('an error', () => {
  it.each([
    ['networkUnavailable', 'offline'],
    ['networkFailure', 'offline'],
    ['serverResponseLost', 'offline'],
    ['notAuthenticated', 'signedOut'],
    ['serviceUnavailable', 'busy'],
    ['requestRateLimited', 'busy'],
    ['zoneBusy', 'busy'],
    ['accountTemporarilyUnavailable', 'busy'],
    ['changeTokenExpired', 'cursorExpired'],
  ])('%s has the reason %s', async (name, reason) => {
    jest
      .spyOn(cloudKit, 'fetchChanges')
      .mockRejectedValue(createNativeError(CK_ERROR[name]));
    await expect(pullRecords()).rejects.toMatchObject({
      reason,
      retryAfterMs: null,
    });
  });

  it('carries the delay that the server requires', async () => {
    jest
      .spyOn(cloudKit, 'saveRecords')
      .mockRejectedValue(createNativeError(CK_ERROR.requestRateLimited, 2.5));
    await expect(pushRecords([buildRecord(1)])).rejects.toMatchObject({
      retryAfterMs: 2500,
    });
  });

  it('of one record rejects the push', async () => {
    server.isQuotaExceeded = true;
    await expect(pushRecords([buildRecord(1)])).rejects.toMatchObject({
      reason: 'quotaExceeded',
      retryAfterMs: 300_000,
    });
  });

  it('of configuration is not an expected failure', async () => {
    jest
      .spyOn(cloudKit, 'fetchChanges')
      .mockRejectedValue(createNativeError(CK_ERROR.missingEntitlement));
    await expect(pullRecords()).rejects.not.toBeInstanceOf(SyncError);
  });
});

describe.each([
  ['zoneNotFound', 'cursorExpired'],
  ['userDeletedZone', 'erasedByUser'],
])('after %s', (name, reason) => {
  beforeEach(() => server.deleteZones(CK_ERROR[name]));

  it(`a push rejects with ${reason}`, async () => {
    await expect(pushRecords([buildRecord(1)])).rejects.toMatchObject({
      reason,
    });
  });

  it(`a pull from a cursor rejects with ${reason}`, async () => {
    await expect(pullRecords()).rejects.toMatchObject({ reason });
  });

  it('a pull from the beginning creates the zone', async () => {
    await syncStore.pull(null, ACCOUNT_ID);
    expect(server.getZones(ACCOUNT_ID).size).toBe(1);
  });
});

// The native module deletes the unreadable zone and rejects the whole request.
describe('an encryption key reset', () => {
  const resetKeyDuring = methodName =>
    jest.spyOn(cloudKit, methodName).mockImplementationOnce(async () => {
      server.deleteZones();
      throw createNativeError(CK_ERROR.zoneNotFound);
    });

  it('during a save rejects with cursorExpired', async () => {
    resetKeyDuring('saveRecords');
    await expect(pushRecords([buildRecord(1)])).rejects.toMatchObject({
      reason: 'cursorExpired',
    });
  });

  it('during a pull from the beginning recreates the zone', async () => {
    resetKeyDuring('fetchChanges');
    await syncStore.pull(null, ACCOUNT_ID);
    expect(server.getZones(ACCOUNT_ID).size).toBe(1);
  });
});

describe('an account change', () => {
  it('rejects a pull for the previous account and creates no zone', async () => {
    conditions.setState({ accountId: 'account-b' });
    await expect(syncStore.pull(null, ACCOUNT_ID)).rejects.toMatchObject({
      reason: 'accountChanged',
    });
    expect(server.getZones('account-b').size).toBe(0);
  });

  it('during a save stores nothing in the new account', async () => {
    conditions.setState({ accountId: 'account-b' });
    await syncStore.pull(null, 'account-b');
    conditions.setState({ accountId: ACCOUNT_ID });
    runBeforeEachSave(() => conditions.setState({ accountId: 'account-b' }));
    await expect(pushRecords([buildRecord(1)])).rejects.toMatchObject({
      reason: 'accountChanged',
    });
    expect(server.listRecords('account-b')).toEqual([]);
  });
});

describe('a listener', () => {
  let listener, unsubscribe;
  beforeEach(() => {
    jest.useFakeTimers();
    listener = jest.fn();
    unsubscribe = syncStore.subscribe(listener);
  });
  afterEach(() => jest.useRealTimers());

  it('is called when the network changes', () => {
    conditions.setState({ isOffline: true });
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('is called every minute', () => {
    jest.advanceTimersByTime(120_000);
    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('is not called after it unsubscribes', () => {
    unsubscribe();
    conditions.setState({ isOffline: true });
    jest.advanceTimersByTime(120_000);
    expect(listener).not.toHaveBeenCalled();
  });
});
