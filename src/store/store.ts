import { Mutex } from 'es-toolkit/promise/mutex';
import {
  createStore as createZustandStore,
  type StoreApi,
} from 'zustand/vanilla';
import type { Services } from '../services/services';
import { createInitialState, organizeDigests, type AppState } from './appState';
import { createStagedChanges, prepareCommit } from './stagedChanges';
import { createDatabase } from './storage/database';
import { CorruptDocumentError, NewerFormatError } from './storage/errors';
import { createRoutedStorage } from './storage/routedStorage';
import type { DatabaseSnapshot } from './storage/snapshot';
import { createTransaction, type Transaction } from './transaction';

export type Action<Result> = (
  transaction: Transaction,
) => Result | Promise<Result>;

export interface Store extends StoreApi<AppState> {
  services: Services;
  /** Never rejects: the outcome is `loadStatus`. Does nothing once ready. */
  load(): Promise<void>;
  /**
   * The only path to stored data. Resolves once the writes are durable; on
   * rejection the state is unchanged. Transactions run one at a time, so
   * `action` must not await another transaction or a slow service. It runs
   * again after a recovery, so it must have no other side effects.
   */
  transact<Result>(action: Action<Result>): Promise<Result>;
  /** Resolves after the queued transactions and a checkpoint attempt. */
  flush(): Promise<void>;
  /** Rejects all later transactions. */
  close(): Promise<void>;
}

export function createStore(services: Services): Store {
  const state = createZustandStore<AppState>(() =>
    createInitialState(services),
  );
  const database = createDatabase(
    createRoutedStorage(services.recordStorage, services.deviceStorage),
  );
  const mutex = new Mutex();
  let isClosed = false;

  async function runExclusive<Result>(
    task: () => Promise<Result>,
  ): Promise<Result> {
    await mutex.acquire();
    try {
      return await task();
    } finally {
      mutex.release();
    }
  }

  function publishSnapshot({
    digests,
    local,
    quarantineCount,
  }: DatabaseSnapshot): void {
    state.setState(({ tripRevision }) => ({
      ...organizeDigests(digests),
      local,
      quarantineCount,
      tripRevision: tripRevision + 1,
      loadStatus: 'ready',
    }));
  }

  async function runWithRecovery<Result>(
    task: () => Promise<Result>,
  ): Promise<Result> {
    try {
      return await task();
    } catch (error) {
      if (!(error instanceof CorruptDocumentError)) {
        throw error;
      }
      publishSnapshot(await database.recover());
      return task();
    }
  }

  function flush(): Promise<void> {
    return runExclusive(async () => {
      if (isClosed) {
        return;
      }
      const hasCheckpointError = await database.checkpoint().then(
        () => false,
        () => true,
      );
      if (hasCheckpointError !== state.getState().hasCheckpointError) {
        state.setState({ hasCheckpointError });
      }
    });
  }

  /** The checkpoint is queued behind `task`, so the caller does not await it. */
  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = runExclusive(() => runWithRecovery(task));
    flush();
    return result;
  }

  async function openDatabase(): Promise<void> {
    if (state.getState().loadStatus !== 'ready') {
      publishSnapshot(await database.open());
    }
  }

  async function load(): Promise<void> {
    try {
      await enqueueTask(openDatabase);
    } catch (error) {
      if (error instanceof NewerFormatError) {
        state.setState({ loadStatus: 'newerFormat' });
      } else {
        services.logError('store.load', error);
        state.setState({ loadStatus: 'unreadable' });
      }
    }
  }

  async function runAction<Result>(action: Action<Result>): Promise<Result> {
    const previous = state.getState();
    if (isClosed || previous.loadStatus !== 'ready') {
      throw new Error(
        `Store is not open: loadStatus=${previous.loadStatus}, isClosed=${isClosed}`,
      );
    }
    const changes = createStagedChanges(previous.local);
    const result = await action(
      createTransaction(services, database, previous, changes),
    );
    const commit = prepareCommit(changes, previous.local);
    if (commit) {
      const changedDigests = await database.commit(commit.journal);
      state.setState({
        local: commit.local,
        tripRevision: previous.tripRevision + (changes.trips.size > 0 ? 1 : 0),
        ...(changedDigests.length > 0 &&
          organizeDigests([
            ...changedDigests,
            ...previous.digests,
            ...previous.deletedDigests,
          ])),
      });
    }
    return result;
  }

  return {
    ...state,
    services,
    load,
    flush,
    transact: action => enqueueTask(() => runAction(action)),
    close: () =>
      runExclusive(async () => {
        isClosed = true;
      }),
  };
}
