import { createStore } from 'zustand/vanilla';
import { SyncError } from '../../src/domain/sync/syncError';
import {
  isNewerVersion,
  type SyncRecord,
} from '../../src/domain/sync/syncRecord';
import type { SyncPage } from '../../src/services/syncStore';

interface AccountStorage {
  /** Part of each cursor, so that cursors expire when the records are lost. */
  epoch: string;
  latestVersions: Map<string, SyncRecord>;
  /** Every accepted version, in order of arrival. */
  changeLog: SyncRecord[];
}

function getRecordKey({ type, id }: SyncRecord): string {
  return `${type}/${id}`;
}

/** The account storage that several phones share. */
export function createMemoryCloud() {
  const accounts = new Map<string, AccountStorage>();
  const state = createStore(() => ({
    pageSize: 400,
    isQuotaExceeded: false,
    /** Increments when the stored records change. */
    revision: 0,
  }));

  function notifyPhones(): void {
    state.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  function getAccount(accountId: string): AccountStorage {
    const account = accounts.get(accountId) ?? {
      epoch: String(Math.random()),
      latestVersions: new Map(),
      changeLog: [],
    };
    accounts.set(accountId, account);
    return account;
  }

  return {
    ...state,
    listRecords: (accountId: string) => [
      ...getAccount(accountId).latestVersions.values(),
    ],
    saveRecords(records: SyncRecord[], accountId: string): void {
      if (state.getState().isQuotaExceeded) {
        throw new SyncError('quotaExceeded');
      }
      const { latestVersions, changeLog } = getAccount(accountId);
      const previousLength = changeLog.length;
      for (const record of records) {
        const current = latestVersions.get(getRecordKey(record));
        if (!current || isNewerVersion(record, current)) {
          latestVersions.set(getRecordKey(record), record);
          changeLog.push(record);
        }
      }
      if (changeLog.length > previousLength) {
        notifyPhones();
      }
    },
    readPage(since: string | null, accountId: string): SyncPage {
      const { epoch, latestVersions, changeLog } = getAccount(accountId);
      const [cursorEpoch, offset] = since?.split('/') ?? [epoch, '0'];
      if (cursorEpoch !== epoch) {
        throw new SyncError('cursorExpired');
      }
      const start = Number(offset);
      const end = Math.min(start + state.getState().pageSize, changeLog.length);
      return {
        records: changeLog
          .slice(start, end)
          .filter(
            record => latestVersions.get(getRecordKey(record)) === record,
          ),
        cursor: `${epoch}/${end}`,
        hasMore: end < changeLog.length,
      };
    },
    clearRecords(): void {
      accounts.clear();
      notifyPhones();
    },
  };
}
