/** Raw values of `CKError.Code`. */
export const CK_ERROR = {
  internalError: 1,
  networkUnavailable: 3,
  networkFailure: 4,
  serviceUnavailable: 6,
  requestRateLimited: 7,
  missingEntitlement: 8,
  notAuthenticated: 9,
  unknownItem: 11,
  serverRecordChanged: 14,
  changeTokenExpired: 21,
  zoneBusy: 23,
  quotaExceeded: 25,
  zoneNotFound: 26,
  limitExceeded: 27,
  userDeletedZone: 28,
  serverResponseLost: 34,
  accountTemporarilyUnavailable: 36,
};

const CK_ACCOUNT_STATUS = { available: 1, noAccount: 3 };

/** The error with which the native module rejects. */
export function createNativeError(errorCode, retryAfterSeconds = undefined) {
  return Object.assign(new Error(`CKErrorDomain ${errorCode}`), {
    code: 'requestFailed',
    userInfo: { errorCode, retryAfterSeconds },
  });
}

/** Private databases by account, which several phones share. */
export function createCloudKitServer() {
  const databases = new Map();
  const server = {
    maxBatchSize: 400,
    maxPageSize: 200,
    isQuotaExceeded: false,
    missingZoneErrorCode: CK_ERROR.zoneNotFound,
    nextSequence: 1,
    getZones(accountId) {
      databases.set(accountId, databases.get(accountId) ?? new Map());
      return databases.get(accountId);
    },
    listRecords: accountId =>
      [...server.getZones(accountId).values()].flatMap(zone =>
        [...zone.entries.values()].map(entry => entry.record),
      ),
    deleteZones(errorCode = CK_ERROR.zoneNotFound) {
      databases.clear();
      server.missingZoneErrorCode = errorCode;
    },
  };
  return server;
}

/** Applies the `ifServerRecordUnchanged` policy. Returns a failure or null. */
function saveRecord(server, zone, { systemFields, ...record }) {
  if (!zone) {
    return { errorCode: server.missingZoneErrorCode };
  }
  const stored = zone.entries.get(record.recordName);
  if (stored && String(stored.sequence) !== systemFields) {
    return {
      errorCode: CK_ERROR.serverRecordChanged,
      serverRecord: { ...stored.record, systemFields: String(stored.sequence) },
    };
  }
  if (!stored && systemFields !== undefined) {
    return { errorCode: CK_ERROR.unknownItem };
  }
  if (server.isQuotaExceeded) {
    return { errorCode: CK_ERROR.quotaExceeded, retryAfterSeconds: 300 };
  }
  const sequence = server.nextSequence++;
  zone.entries.set(record.recordName, { record, sequence });
  return null;
}

function readChanges(zone, changeToken, pageSize) {
  const position = changeToken === null ? zone.sequence : Number(changeToken);
  if (position < zone.sequence) {
    throw createNativeError(CK_ERROR.changeTokenExpired);
  }
  const entries = [...zone.entries.values()]
    .filter(entry => entry.sequence > position)
    .sort((left, right) => left.sequence - right.sequence);
  const page = entries.slice(0, pageSize);
  return {
    // CloudKit returns a dictionary, so a page has no order.
    records: page.map(entry => entry.record).reverse(),
    changeToken: String(page.at(-1)?.sequence ?? position),
    moreComing: entries.length > page.length,
  };
}

/** One phone's `LeewayCloudKit` module. Requests go to the signed-in account. */
export function createFakeCloudKit(server, conditions) {
  function requireAccountId() {
    const { accountId, isOffline } = conditions.getState();
    if (accountId === null) {
      throw createNativeError(CK_ERROR.notAuthenticated);
    }
    if (isOffline) {
      throw createNativeError(CK_ERROR.networkUnavailable);
    }
    return accountId;
  }

  return {
    getAccountStatus: async () =>
      conditions.getState().accountId === null
        ? CK_ACCOUNT_STATUS.noAccount
        : CK_ACCOUNT_STATUS.available,
    getUserRecordName: async () => requireAccountId(),
    async createZone(zoneName) {
      const zones = server.getZones(requireAccountId());
      if (!zones.has(zoneName)) {
        const sequence = server.nextSequence++;
        zones.set(zoneName, { sequence, entries: new Map() });
      }
    },
    async saveRecords(zoneName, records) {
      const zone = server.getZones(requireAccountId()).get(zoneName);
      if (records.length > server.maxBatchSize) {
        throw createNativeError(CK_ERROR.limitExceeded);
      }
      return records.flatMap(record => saveRecord(server, zone, record) ?? []);
    },
    async fetchChanges(zoneName, changeToken, resultsLimit) {
      const zone = server.getZones(requireAccountId()).get(zoneName);
      if (!zone) {
        throw createNativeError(server.missingZoneErrorCode);
      }
      const pageSize = Math.min(resultsLimit, server.maxPageSize);
      return readChanges(zone, changeToken, pageSize);
    },
    onAvailabilityChanged: listener => ({
      remove: conditions.subscribe(() => listener('account')),
    }),
  };
}
