import type { Reconciler } from '../runtime/reconciler';
import type { Store } from '../store';

export function createNotificationReconciler(_store: Store): Reconciler {
  return {
    name: 'notifications',
    selectInputs: () => [],
    reconcile: async () => {},
  };
}
