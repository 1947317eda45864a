import type { Reconciler } from '../runtime/reconciler';
import type { Store } from '../store';

export function createMapEstimateReconciler(_store: Store): Reconciler {
  return {
    name: 'mapEstimate',
    selectInputs: () => [],
    reconcile: async () => {},
  };
}
