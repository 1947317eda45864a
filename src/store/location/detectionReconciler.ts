import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { Region } from '../../domain/location/region';
import type { AppState } from '../appState';
import type { Reconciler } from '../runtime/reconciler';
import type { Store } from '../store';
import {
  enforceRequirement,
  ingestCrossings,
  pruneDetectionState,
} from './detectionActions';
import { selectRegionPlan } from './detectionSelectors';

/** True when detection is on, or was reverted for a reason that may lapse. */
function isDetectionRequested({ local: { detection } }: AppState): boolean {
  return detection.detectionOn || detection.offReason !== null;
}

export function createDetectionReconciler(store: Store): Reconciler {
  const { location, regionMonitor } = store.services;
  let lastRequestedRegions: Region[] | null = null;

  async function checkPermission(): Promise<void> {
    const state = store.getState();
    if (state.isForeground && isDetectionRequested(state)) {
      const isGranted = (await location.getPermission()) === 'always';
      await store.transact(transaction =>
        enforceRequirement(transaction, 'noPermission', isGranted),
      );
    }
  }

  async function drainCrossings(): Promise<void> {
    const crossings = await regionMonitor.readCrossings();
    await store.transact(transaction =>
      ingestCrossings(transaction, crossings),
    );
    if (crossings.length > 0) {
      await regionMonitor.removeCrossings(crossings.map(({ id }) => id));
    }
  }

  async function registerRegions(): Promise<void> {
    const { regions } = selectRegionPlan(
      store.getState(),
      regionMonitor.maxRegionCount,
    );
    if (isEqual(regions, lastRequestedRegions)) {
      return;
    }
    lastRequestedRegions = regions;
    // Settings shows a rejection. It is not logged, as it can quote a region.
    const hasRegistrationError = await regionMonitor.setRegions(regions).then(
      () => false,
      () => true,
    );
    const { locationStatus } = store.getState();
    if (hasRegistrationError !== locationStatus.hasRegistrationError) {
      store.setState({ locationStatus: { hasRegistrationError } });
    }
  }

  return {
    name: 'detection',
    async ingest() {
      // The system can drop regions without notice, so each refresh registers.
      lastRequestedRegions = null;
      await drainCrossings();
      await checkPermission();
    },
    selectInputs: state =>
      isDetectionRequested(state)
        ? [state.local.detection, state.digests, state.currentMinute]
        : [],
    async reconcile() {
      if (isDetectionRequested(store.getState())) {
        await store.transact(pruneDetectionState);
      }
      await registerRegions();
    },
    subscribe: ({ requestRefresh }) => regionMonitor.subscribe(requestRefresh),
  };
}
