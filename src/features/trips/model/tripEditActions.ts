import { pickChangedFields } from '../../../domain/records/changedFields';
import { findDigest } from '../../../domain/records/digest';
import type { Instant } from '../../../domain/time/units';
import { requireTrip } from '../../../store/actions/lookups';
import {
  addPastTrip,
  updateTrip,
  type TripFields,
} from '../../../store/actions/tripActions';
import type { Transaction } from '../../../store/transaction';
import {
  createEditDraft,
  createPastTripDraft,
  type TripDraft,
} from './tripDraft';

export type TripEditParams =
  { tripId: string } | { destinationId: string; arriveAt?: Instant };

/** Null when the trip or its destination is deleted. */
export async function readTripDraft(
  transaction: Transaction,
  params: TripEditParams,
): Promise<TripDraft | null> {
  const { state, now, timeZone } = transaction;
  if ('tripId' in params) {
    const trips = await transaction.readTrips([params.tripId]);
    const trip = trips.get(params.tripId);
    const digest = findDigest(state.digests, trip?.destinationId);
    return digest && trip && !trip.deleted
      ? createEditDraft(digest, trip, now, timeZone)
      : null;
  }
  const digest = findDigest(state.digests, params.destinationId);
  return digest
    ? createPastTripDraft(digest, params.arriveAt, now, timeZone)
    : null;
}

/** Applies the user's changes to the current record, which may be newer than `draft`. */
export async function saveTripDraft(
  transaction: Transaction,
  draft: TripDraft,
  fields: TripFields,
): Promise<void> {
  if (!draft.trip) {
    addPastTrip(transaction, fields);
    return;
  }
  const current = await requireTrip(transaction, draft.trip.id);
  const initialFields = { ...draft.fields, excluded: draft.trip.excluded };
  await updateTrip(transaction, current.id, {
    destinationId: current.destinationId,
    departAt: current.departAt,
    arriveAt: current.arriveAt ?? fields.arriveAt,
    note: current.note,
    excluded: current.excluded,
    ...pickChangedFields(initialFields, fields),
  });
}
