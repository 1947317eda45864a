import { OFFICE_ID } from '../../dev/recordBuilders';
import {
  recordArrival,
  recordDeparture,
} from '../../src/store/actions/recordingActions';

/** Moves the clock to `time` and runs the action behind Today's Leave button. */
export async function leaveAt(phone, time, destinationId = OFFICE_ID) {
  await phone.setTime(time);
  return phone.runAction(transaction =>
    recordDeparture(transaction, {
      destinationId,
      departAt: transaction.now,
      source: 'manual',
    }),
  );
}

/** Moves the clock to `time` and runs the action behind Today's Arrive button. */
export async function arriveAt(phone, time) {
  await phone.setTime(time);
  return phone.runAction(transaction =>
    recordArrival(transaction, transaction.now),
  );
}
