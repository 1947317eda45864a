import type { Reconciler } from '../runtime/reconciler';
import type { Store } from '../store';

export function createSyncReconciler(_store: Store): Reconciler {
  return { name: 'sync', selectInputs: () => [], reconcile: async () => {} };
}
