import { shallow } from 'zustand/vanilla/shallow';
import type { Store } from '../store';
import type { Reconciler } from './reconciler';

interface ReconcilerRunner {
  /** Forces the next `runIfStale` to run. */
  invalidate(): void;
  runIfStale(): void;
  /** The run in progress, or null. Never rejects. */
  getActiveRun(): Promise<void> | null;
}

/** Coalesces the changes made during a run into one further run. */
export function createReconcilerRunner(
  store: Store,
  reconciler: Reconciler,
  isEnabled: () => boolean,
): ReconcilerRunner {
  let reconciledInputs: unknown[] | null = null;
  let activeRun: Promise<void> | null = null;

  function runIfStale(): void {
    if (activeRun || !isEnabled()) {
      return;
    }
    const inputs = reconciler.selectInputs(store.getState());
    if (shallow(inputs, reconciledInputs)) {
      return;
    }
    reconciledInputs = inputs;
    // Flushing first lets the action that changed the state resolve first.
    activeRun = store
      .flush()
      .then(() => reconciler.reconcile())
      .catch(error =>
        store.services.logError(`${reconciler.name}.reconcile`, error),
      )
      .then(() => {
        activeRun = null;
        runIfStale();
      });
  }

  return {
    invalidate() {
      reconciledInputs = null;
    },
    runIfStale,
    getActiveRun: () => activeRun,
  };
}
