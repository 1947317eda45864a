import {
  createDestinationRecord,
  type Destination,
  type DestinationFields,
} from '../../domain/records/destination';
import { findDefaultDigest } from '../../domain/records/digest';
import type { Coordinate } from '../../domain/records/pin';
import { reviseRecord } from '../../domain/records/revision';
import type { Transaction } from '../transaction';
import { requireDigest } from './lookups';

type DestinationPatch = Partial<
  DestinationFields &
    Pick<Destination, 'dayOverrides' | 'pausedUntil' | 'estimateResetAt'>
>;

function isSameCoordinate(
  left: Coordinate | null,
  right: Coordinate | null,
): boolean {
  return left?.lat === right?.lat && left?.lng === right?.lng;
}

/** True when a map estimate for `left` is also valid for `right`. */
export function hasSameRoute(
  left: DestinationFields,
  right: DestinationFields,
): boolean {
  return (
    isSameCoordinate(left.originPin, right.originPin) &&
    isSameCoordinate(left.destPin, right.destPin) &&
    left.travelMode === right.travelMode
  );
}

function listOtherDestinations(
  transaction: Transaction,
  destinationId: string,
): Destination[] {
  return transaction.state.digests
    .map(digest => digest.destination)
    .filter(destination => destination.id !== destinationId);
}

function clearOtherDefaults(transaction: Transaction, defaultId: string): void {
  for (const other of listOtherDestinations(transaction, defaultId)) {
    if (other.isDefault) {
      transaction.putDestination(
        reviseRecord(other, { isDefault: false }, transaction.now),
      );
    }
  }
}

function promoteNextDefault(
  transaction: Transaction,
  formerDefaultId: string,
): void {
  const [successor] = listOtherDestinations(transaction, formerDefaultId);
  if (successor) {
    transaction.putDestination(
      reviseRecord(successor, { isDefault: true }, transaction.now),
    );
  }
}

/** A reminder that was just turned on must not stay off behind the master toggle. */
function enableMasterToggle(transaction: Transaction): void {
  if (!transaction.getLocal('settings').remindersOn) {
    transaction.patchLocal('settings', { remindersOn: true });
  }
}

export function addDestination(
  transaction: Transaction,
  fields: DestinationFields,
): Destination {
  const { now, state } = transaction;
  const isDefault = fields.isDefault || state.digests.length === 0;
  const id = transaction.createId(now);
  const destination = createDestinationRecord(
    id,
    { ...fields, isDefault },
    now,
  );
  // Creation order is list order, also when the clock is behind.
  const latestCreatedAt =
    state.digests.at(-1)?.destination.createdAt ?? -Infinity;
  destination.createdAt = Math.max(now, latestCreatedAt + 1);
  transaction.putDestination(destination);
  if (isDefault) {
    clearOtherDefaults(transaction, id);
  }
  if (fields.reminderOn) {
    enableMasterToggle(transaction);
  }
  return destination;
}

export function updateDestination(
  transaction: Transaction,
  destinationId: string,
  patch: DestinationPatch,
): void {
  const previous = requireDigest(transaction, destinationId).destination;
  const revised = reviseRecord<Destination>(previous, patch, transaction.now);
  transaction.putDestination(
    hasSameRoute(previous, revised)
      ? revised
      : { ...revised, mapEtaMin: null, mapEtaFetchedAt: null },
  );
  if (revised.reminderOn && !previous.reminderOn) {
    enableMasterToggle(transaction);
  }
  if (patch.isDefault === true) {
    clearOtherDefaults(transaction, destinationId);
  } else if (
    patch.isDefault === false &&
    findDefaultDigest(transaction.state.digests)?.destination === previous
  ) {
    promoteNextDefault(transaction, destinationId);
  }
}

/** Hides its trips immediately; `createCascadeReconciler` tombstones them. */
export function deleteDestination(
  transaction: Transaction,
  destinationId: string,
  flags: Pick<Destination, 'deletedAsUnused'> = {},
): void {
  const { destination } = requireDigest(transaction, destinationId);
  const tombstone = {
    ...flags,
    deleted: true,
    isDefault: false,
    originPin: null,
    destPin: null,
  };
  transaction.putDestination(
    reviseRecord(destination, tombstone, transaction.now),
  );
  if (destination.isDefault) {
    promoteNextDefault(transaction, destinationId);
  }
}
