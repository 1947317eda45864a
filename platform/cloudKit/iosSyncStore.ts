import { invariant } from 'es-toolkit/util/invariant';
import { isSyncError, SyncError } from '../../src/domain/sync/syncError';
import type { SyncRecord } from '../../src/domain/sync/syncRecord';
import { MINUTE_MS } from '../../src/domain/time/units';
import type {
  SyncPage,
  SyncStore,
  SyncStoreStatus,
} from '../../src/services/syncStore';
import NativeLeewayCloudKit, { type Spec } from '../specs/NativeLeewayCloudKit';
import { isMissingZoneError, rethrowAsSyncError } from './cloudKitErrors';
import {
  MAX_RECORDS_PER_REQUEST,
  toCloudKitRecord,
  toSyncRecord,
} from './cloudKitRecords';
import { saveNewerRecords } from './saveNewerRecords';

/** Raw values of `CKAccountStatus`. */
export const ACCOUNT_STATUSES = {
  couldNotDetermine: 0,
  available: 1,
  restricted: 2,
  noAccount: 3,
  temporarilyUnavailable: 4,
} as const;

/** The app takes no push notifications, so it polls while it is running. */
const POLL_INTERVAL_MS = MINUTE_MS;

/**
 * CloudKit sends a request to whichever account is signed in at that moment.
 * With the account in the zone name, any other account lacks the zone, so the
 * server rejects a save that races with an account change.
 */
function getZoneName(accountId: string): string {
  return `Records-${accountId}`;
}

async function fetchAccountId(cloudKit: Spec): Promise<string> {
  switch (await cloudKit.getAccountStatus()) {
    case ACCOUNT_STATUSES.available:
      return cloudKit.getUserRecordName();
    case ACCOUNT_STATUSES.noAccount:
    case ACCOUNT_STATUSES.restricted:
      throw new SyncError('signedOut');
    default:
      throw new SyncError('busy');
  }
}

async function getStatus(cloudKit: Spec): Promise<SyncStoreStatus> {
  try {
    const accountId = await fetchAccountId(cloudKit).catch(rethrowAsSyncError);
    return { state: 'synced', accountId };
  } catch (error) {
    if (isSyncError(error, 'offline')) {
      return { state: 'offline' };
    }
    if (isSyncError(error, 'signedOut')) {
      return { state: 'signedOut' };
    }
    throw error;
  }
}

async function assertAccount(cloudKit: Spec, accountId: string): Promise<void> {
  if ((await fetchAccountId(cloudKit)) !== accountId) {
    throw new SyncError('accountChanged');
  }
}

/** Distinguishes a missing zone from an account change during `request`. */
async function requestInZone<Result>(
  cloudKit: Spec,
  accountId: string,
  request: (zoneName: string) => Promise<Result>,
): Promise<Result> {
  await assertAccount(cloudKit, accountId);
  try {
    return await request(getZoneName(accountId));
  } catch (error) {
    if (isMissingZoneError(error)) {
      await assertAccount(cloudKit, accountId);
    }
    throw error;
  }
}

function pushRecords(
  cloudKit: Spec,
  records: SyncRecord[],
  accountId: string,
): Promise<void> {
  return requestInZone(cloudKit, accountId, zoneName =>
    saveNewerRecords(
      batch => cloudKit.saveRecords(zoneName, batch),
      records.map(toCloudKitRecord),
    ),
  );
}

async function fetchPage(
  cloudKit: Spec,
  since: string | null,
  accountId: string,
): Promise<SyncPage> {
  const changes = await requestInZone(cloudKit, accountId, zoneName =>
    cloudKit.fetchChanges(zoneName, since, MAX_RECORDS_PER_REQUEST),
  );
  return {
    records: changes.records.map(toSyncRecord),
    cursor: changes.changeToken,
    hasMore: changes.moreComing,
  };
}

/** Only a first pull creates the zone; after that, a missing zone is reported. */
async function pullPage(
  cloudKit: Spec,
  since: string | null,
  accountId: string,
): Promise<SyncPage> {
  try {
    return await fetchPage(cloudKit, since, accountId);
  } catch (error) {
    if (since !== null || !isMissingZoneError(error)) {
      throw error;
    }
  }
  await requestInZone(cloudKit, accountId, zoneName =>
    cloudKit.createZone(zoneName),
  );
  return fetchPage(cloudKit, null, accountId);
}

export function createIosSyncStore(cloudKit = NativeLeewayCloudKit): SyncStore {
  invariant(cloudKit, 'Native module LeewayCloudKit is not registered.');
  return {
    status: () => getStatus(cloudKit),
    push: (records, accountId) =>
      pushRecords(cloudKit, records, accountId).catch(rethrowAsSyncError),
    pull: (since, accountId) =>
      pullPage(cloudKit, since, accountId).catch(rethrowAsSyncError),
    subscribe(listener) {
      const subscription = cloudKit.onAvailabilityChanged(() => listener());
      const intervalId = setInterval(listener, POLL_INTERVAL_MS);
      return () => {
        subscription.remove();
        clearInterval(intervalId);
      };
    },
  };
}
