import { reviseRecord } from '../../domain/records/revision';
import { toTombstone } from '../actions/tripRecords';
import type { Store } from '../store';
import type { Transaction } from '../transaction';
import type { Reconciler } from './reconciler';

const CASCADE_BATCH_SIZE = 500;

/** Returns the number of trips tombstoned. */
async function deleteOrphanedTrips(transaction: Transaction): Promise<number> {
  // A later page may hold an edit that wins over the deletion.
  if (transaction.getLocal('sync').isPullIncomplete) {
    return 0;
  }
  const destination = transaction.state.deletedDigests.find(
    digest => digest.tripCount > 0 || digest.recentTrips.length > 0,
  )?.destination;
  if (!destination) {
    return 0;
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
  return trips.length;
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
      let deletedCount: number;
      do {
        deletedCount = await store.transact(deleteOrphanedTrips);
      } while (deletedCount > 0);
    },
  };
}
