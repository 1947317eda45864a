import { REFERENCE_DATE } from '../../../dev/recordBuilders';
import { createDefaultFields } from '../../../src/domain/records/destination';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/time/units';
import { listRecentTrips } from '../../../src/domain/trips/tripState';
import {
  addDestination,
  deleteDestination,
  updateDestination,
} from '../../../src/store/actions/destinationActions';
import {
  recordArrival,
  recordDeparture,
} from '../../../src/store/actions/recordingActions';
import {
  addPastTrip,
  deleteTrip,
  updateTrip,
} from '../../../src/store/actions/tripActions';

/** Runs one of the actions that a user could take in the current state. */
export function runRandomAction(
  transaction,
  { getInteger, pickElement, pickWeighted },
) {
  const { now, state } = transaction;
  const text = `Text ${getInteger(1000)}`;
  const destinationFields = {
    ...createDefaultFields(REFERENCE_DATE),
    name: text,
  };
  if (state.digests.length === 0) {
    return addDestination(transaction, destinationFields);
  }

  const destinationId = pickElement(state.digests).destination.id;
  const departAt = now - (1 + getInteger(10)) * DAY_MS;
  const tripFields = {
    destinationId,
    departAt,
    arriveAt: departAt + 30 * MINUTE_MS,
    note: text,
    excluded: false,
  };
  const trip = pickElement(listRecentTrips(state.digests));
  if (!trip) {
    return addPastTrip(transaction, tripFields);
  }

  const runAction = pickWeighted([
    [1, () => addDestination(transaction, destinationFields)],
    [3, () => updateDestination(transaction, destinationId, { name: text })],
    [1, () => deleteDestination(transaction, destinationId)],
    [2, () => addPastTrip(transaction, tripFields)],
    [4, () => updateTrip(transaction, trip.id, tripFields)],
    [2, () => deleteTrip(transaction, trip.id)],
    [
      1,
      () =>
        recordDeparture(transaction, {
          destinationId,
          departAt: now,
          source: 'manual',
        }),
    ],
    [1, () => recordArrival(transaction, now)],
  ]);
  return runAction();
}
