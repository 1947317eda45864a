import { reviseRecord } from '../../domain/records/revision';
import { toTombstone } from '../actions/tripRecords';
import type { Store } from '../store';
import type { Transaction } from '../transaction';
import type { Reconciler } from './reconciler';

const CASCADE_BATCH_SIZE = 500;

/** Handles one batch. Returns whether it changed anything. */
async function resolveOrphanedTrips(
  transaction: Transaction,
): Promise<boolean> {
  // A later page may hold an edit that wins over the deletion.
  if (transaction.getLocal('sync').isPullIncomplete) {
    return false;
  }
  const destination = transaction.state.deletedDigests.find(
    digest => digest.tripCount > 0 || digest.recentTrips.length > 0,
  )?.destination;
  if (!destination) {
    return false;
  }
  if (destination.deletedAsUnused) {
    const patch = { deleted: false, deletedAsUnused: false };
    transaction.putDestination(
      reviseRecord(destination, patch, destination.updatedAt),
    );
    return true;
  }
  const trips = await transaction.readHistory({
    destinationId: destination.id,
    limit: CASCADE_BATCH_SIZE,
  });
  for (const trip of trips) {
    // Using the deletion's timestamp makes every phone write equal tombstones.
    transaction.putTrip(
      reviseRecord(toTombstone(trip), {}, destination.updatedAt),
    );
  }
  return trips.length > 0;
}

/**
 * Deletes the trips of deleted destinations in batches. It resumes after a
 * kill and also covers trips that arrive later through sync.
 */
export function createCascadeReconciler(store: Store): Reconciler {
  return {
    name: 'cascade',
    selectInputs: state => [
      state.local.sync.isPullIncomplete,
      ...state.deletedDigests,
    ],
    async reconcile() {
      let hasChanged: boolean;
      do {
        hasChanged = await store.transact(resolveOrphanedTrips);
      } while (hasChanged);
    },
  };
}
