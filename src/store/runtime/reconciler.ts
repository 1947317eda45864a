import type { Unsubscribe } from '../../services/subscription';
import type { AppState } from '../appState';

interface ReconcilerTriggers {
  /** Ingests and then runs every reconciler. */
  requestRefresh(): void;
  /** Runs this reconciler alone. */
  requestReconcile(): void;
}

/** Keeps one external system consistent with the state. */
export interface Reconciler {
  name: string;
  /** Runs on every refresh, before any `reconcile`: applies queued input. */
  ingest?(): Promise<void>;
  /** `reconcile` runs after a refresh and whenever one of these changes. */
  selectInputs(state: AppState): unknown[];
  /** Never overlaps itself. A rejection is logged and retried on the next run. */
  reconcile(): Promise<void>;
  /** Listens to the external system for as long as the runtime runs. */
  subscribe?(triggers: ReconcilerTriggers): Unsubscribe;
}
