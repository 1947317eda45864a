import {
  buildId,
  createRecordBuilders,
  OFFICE_ID,
} from '../../dev/recordBuilders';
import {
  deleteDestination,
  updateDestination,
} from '../../src/store/actions/destinationActions';
import { updateTrip } from '../../src/store/actions/tripActions';
import { resetSyncProgress } from '../../src/store/sync/accountActions';
import {
  openSyncedPhones,
  runBeforeEachPush,
  setConditions,
} from '../support/syncPhones';

const { buildDestination, buildHistory, buildTrip } = createRecordBuilders();
const gym = buildDestination({ id: buildId(0), name: 'Gym' });
const trip = buildTrip('06:00', 30, { destinationId: gym.id });

test.each([
  ['a full upload', resetSyncProgress],
  [
    'an outbox that starts with an edit of the destination',
    transaction => updateDestination(transaction, gym.id, { name: 'Pool' }),
  ],
])(
  'a trip that was moved before its destination was deleted survives %s',
  async (_, firstAction) => {
    const { first, second, waitUntilSynced } = await openSyncedPhones({
      destinations: [buildDestination(), gym],
      trips: [trip],
    });
    await setConditions(first, { isOffline: true });
    await first.runAction(firstAction);
    // These trips fill the first push, so the move is in a later one.
    await first.putRecords({ trips: buildHistory(Array(600).fill(30)) });
    await first.runAction(transaction =>
      updateTrip(transaction, trip.id, { ...trip, destinationId: OFFICE_ID }),
    );
    await first.setTime('08:01');
    await first.runAction(transaction =>
      deleteDestination(transaction, gym.id),
    );
    runBeforeEachPush(first, () => second.waitUntilIdle());

    await setConditions(first, { isOffline: false });
    await waitUntilSynced();

    expect(second.getState().digests).toMatchObject([
      { destination: { id: OFFICE_ID }, tripCount: 601 },
    ]);
  },
);
