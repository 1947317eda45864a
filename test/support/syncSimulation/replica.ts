import { sortBy } from 'es-toolkit/array/sortBy';
import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { createFixedTimeZone } from '../../../src/domain/time/timeZone';
import { createCascadeReconciler } from '../../../src/store/runtime/cascadeReconciler';
import { StorageWriteError } from '../../../src/store/storage/errors';
import { createStore } from '../../../src/store/store';
import { listStoredDestinations } from '../../../src/store/sync/mergeRecords';
import { createSyncReconciler } from '../../../src/store/sync/syncReconciler';

const TIME_SETTINGS = {
  timeZone: createFixedTimeZone(0),
  uses24HourClock: true,
  firstWeekday: 1,
};

/** A phone's real store and reconcilers, run step by step instead of by the runtime. */
export function createReplica({ syncStore, getTime, getRandomBytes }) {
  let remainingWriteCount = Infinity;
  let store;

  function countWrite() {
    remainingWriteCount -= 1;
    if (remainingWriteCount < 0) {
      throw new Error('The process was killed');
    }
  }

  const services = {
    appVersion: '1.0.0',
    recordStorage: createMemoryStorage(countWrite),
    deviceStorage: createMemoryStorage(countWrite),
    clock: { now: getTime, getTimeSettings: () => TIME_SETTINGS },
    lifecycle: { isForeground: () => true },
    syncStore,
    getRandomBytes,
    logError(_operation, error) {
      throw error;
    },
  };

  /** Returns undefined when a kill interrupts `task`. */
  async function runUntilKilled(task) {
    try {
      return await task();
    } catch (error) {
      if (!(error instanceof StorageWriteError)) {
        throw error;
      }
      return undefined;
    } finally {
      await store.flush();
    }
  }

  return {
    getState: () => store.getState(),
    isKilled: () => remainingWriteCount < 0,
    /** No key is written after `writeCount` more, until `startProcess`. */
    scheduleKill(writeCount) {
      remainingWriteCount = Math.min(remainingWriteCount, writeCount);
    },
    async startProcess() {
      await store?.close();
      remainingWriteCount = Infinity;
      store = createStore(services);
      await store.load();
    },
    syncRecords: () => runUntilKilled(createSyncReconciler(store).reconcile),
    cascadeDeletions: () =>
      runUntilKilled(createCascadeReconciler(store).reconcile),
    /** Returns the records that `action` committed. */
    async commitAction(action) {
      const records = await runUntilKilled(() =>
        store.transact(async transaction => {
          const stagedRecords = [];
          const trackRecords = putRecord => record => {
            stagedRecords.push(record);
            putRecord(record);
          };
          await action({
            ...transaction,
            putDestination: trackRecords(transaction.putDestination),
            putTrip: trackRecords(transaction.putTrip),
          });
          return stagedRecords;
        }),
      );
      return records ?? [];
    },
    /** Destinations and trips with tombstones, ordered by id. */
    listRecords: () =>
      store.transact(async transaction => {
        const trips = await transaction.readPages(
          await transaction.listPageIds(),
        );
        return sortBy(
          [...listStoredDestinations(transaction.state), ...trips],
          ['id'],
        );
      }),
  };
}
