import type { Reconciler } from '../runtime/reconciler';
import type { Store } from '../store';

export function createWidgetReconciler(_store: Store): Reconciler {
  return { name: 'widget', selectInputs: () => [], reconcile: async () => {} };
}
