import { createRecordBuilders } from '../../dev/recordBuilders';
import {
  readTripDraft,
  saveTripDraft,
} from '../../src/features/trips/model/tripEditActions';
import { findOverlappingTrip } from '../../src/store/actions/tripActions';
import { openTestPhone } from '../support/testPhone';

const { buildDestination, buildOpenTrip, buildTrip } = createRecordBuilders();

async function openEditor(trip) {
  const phone = await openTestPhone({
    time: '13:00',
    destinations: [buildDestination()],
    trips: [trip],
  });
  const draft = await phone.runAction(transaction =>
    readTripDraft(transaction, { tripId: trip.id }),
  );
  async function saveChanges(changes) {
    await phone.runAction(transaction =>
      saveTripDraft(transaction, draft, { ...draft.fields, ...changes }),
    );
    return (await phone.listTrips())[0];
  }
  return { phone, saveChanges };
}

test('a note that changed meanwhile is preserved', async () => {
  const trip = buildTrip('08:10', 35);
  const { phone, saveChanges } = await openEditor(trip);
  await phone.putRecords({ trips: [{ ...trip, note: 'Rain' }] });

  expect(await saveChanges({ excluded: true })).toMatchObject({
    note: 'Rain',
    excluded: true,
  });
});

test('an arrival recorded meanwhile takes precedence over the suggested one', async () => {
  const openTrip = buildOpenTrip('08:10');
  const closedTrip = buildTrip('08:10', 47, { id: openTrip.id });
  const { phone, saveChanges } = await openEditor(openTrip);
  await phone.putRecords({ trips: [closedTrip] });

  expect((await saveChanges({ note: 'Rain' })).arriveAt).toBe(
    closedTrip.arriveAt,
  );
});

test('a trip that was deleted meanwhile is not restored', async () => {
  const trip = buildTrip('08:10', 35);
  const { phone, saveChanges } = await openEditor(trip);
  await phone.putRecords({ trips: [{ ...trip, deleted: true }] });

  await expect(saveChanges({ note: 'Rain' })).rejects.toThrow(
    'This trip has been deleted.',
  );
});

test.each([
  [{}, false],
  [{ excluded: true }, true],
])(
  'a trip under review saved with %j has excluded=%s',
  async (changes, excluded) => {
    const { saveChanges } = await openEditor(
      buildTrip('08:10', 240, { excluded: true, reviewReason: 'tooLong' }),
    );

    expect(await saveChanges(changes)).toMatchObject({
      excluded,
      reviewReason: null,
    });
  },
);

test('a past trip overlaps an open trip that departs in the same minute', async () => {
  const openTrip = buildOpenTrip('08:10:30');
  const { phone } = await openEditor(openTrip);
  const overlappingTrip = await phone.runAction(transaction =>
    findOverlappingTrip(transaction, buildTrip('08:10', 35)),
  );
  expect(overlappingTrip).toEqual(openTrip);
});
