import type { Reconciler } from '../runtime/reconciler';
import type { Store } from '../store';

export function createDetectionReconciler(_store: Store): Reconciler {
  return {
    name: 'detection',
    selectInputs: () => [],
    reconcile: async () => {},
  };
}
