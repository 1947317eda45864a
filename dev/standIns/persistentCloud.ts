import { chunk } from 'es-toolkit/array/chunk';
import { Mutex } from 'es-toolkit/promise/mutex';
import { createStore } from 'zustand/vanilla';
import {
  isNewerVersion,
  type SyncRecord,
} from '../../src/domain/sync/syncRecord';
import type { KeyValueStorage } from '../../src/services/keyValueStorage';
import type { Cloud } from './simulatedSyncStore';

const PAGE_SIZE = 400;

/**
 * A cloud that outlives a page reload, as the phones' records do. Its change
 * log is a numbered list of pages of record keys, and a cursor is a page number.
 */
export function createPersistentCloud(storage: KeyValueStorage): Cloud {
  const changes = createStore(() => ({ revision: 0 }));
  const mutex = new Mutex();

  async function readValues<Value>(keys: string[]): Promise<(Value | null)[]> {
    const texts = await storage.getMany(keys);
    return keys.map(key => JSON.parse(texts[key] ?? 'null'));
  }

  async function readPageCount(accountId: string): Promise<number> {
    const [pageCount] = await readValues<number>([`${accountId}/pageCount`]);
    return pageCount ?? 0;
  }

  async function appendPage(
    records: SyncRecord[],
    accountId: string,
  ): Promise<void> {
    const getKey = ({ type, id }: SyncRecord) => `${accountId}/${type}/${id}`;
    const storedRecords = await readValues<SyncRecord>(records.map(getKey));
    const newerRecords = records.filter((record, index) => {
      const storedRecord = storedRecords[index];
      return !storedRecord || isNewerVersion(record, storedRecord);
    });
    if (newerRecords.length === 0) {
      return;
    }
    const pageCount = await readPageCount(accountId);
    await storage.setMany({
      ...Object.fromEntries(
        newerRecords.map(record => [getKey(record), JSON.stringify(record)]),
      ),
      [`${accountId}/page/${pageCount}`]: JSON.stringify(
        newerRecords.map(getKey),
      ),
      [`${accountId}/pageCount`]: String(pageCount + 1),
    });
    changes.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  return {
    subscribe: changes.subscribe,
    async saveRecords(records, accountId) {
      for (const page of chunk(records, PAGE_SIZE)) {
        await mutex.acquire();
        await appendPage(page, accountId).finally(() => mutex.release());
      }
    },
    async readPage(since, accountId) {
      const pageIndex = Number(since ?? 0);
      const [keys] = await readValues<string[]>([
        `${accountId}/page/${pageIndex}`,
      ]);
      const records = keys ? await readValues<SyncRecord>(keys) : [];
      const nextIndex = keys ? pageIndex + 1 : pageIndex;
      return {
        records: records.filter(record => record !== null),
        cursor: String(nextIndex),
        hasMore: nextIndex < (await readPageCount(accountId)),
      };
    },
  };
}
