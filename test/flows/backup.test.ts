import { readFileSync } from 'node:fs';
import {
  buildId,
  createRecordBuilders,
  OFFICE_ID,
} from '../../dev/recordBuilders';
import { getEstimate } from '../../src/domain/advice/estimate';
import { parseBackup } from '../../src/domain/backup/backupFile';
import { deleteTrip } from '../../src/store/actions/tripActions';
import { listStoredDestinations } from '../../src/store/sync/mergeRecords';
import { createBackup, restoreBackup } from '../../src/store/transfer/backup';
import { readAllTrips } from '../../src/store/transfer/storedRecords';
import { openTestPhone } from '../support/testPhone';

const { buildDestination, buildHistory, buildOpenTrip, buildTrip, parseTime } =
  createRecordBuilders();

const openPhone = (records = {}) =>
  openTestPhone({ ...records, services: { syncStore: null } });

async function createBackupText(phone) {
  return (await createBackup(phone.getRuntime().store)).text;
}

async function restoreText(phone, text, onProgress = undefined) {
  const backup = await parseBackup(text);
  return restoreBackup(phone.getRuntime().store, backup, onProgress);
}

test('a restore on an empty phone returns every record equal', async () => {
  const destinations = [
    buildDestination({ unknownField: { color: 'teal' }, mapEtaMin: 25 }),
    buildDestination({
      id: buildId(0),
      createdAt: parseTime('06:00'),
      deleted: true,
    }),
  ];
  const trips = [
    ...buildHistory(Array(600).fill(30)),
    buildTrip('05:00', 30, { deleted: true }),
    buildTrip('06:00', 30, { unknownField: [1, 2] }),
    buildOpenTrip('07:50'),
  ];
  const text = await createBackupText(await openPhone({ destinations, trips }));
  const newPhone = await openPhone();

  await restoreText(newPhone, text);
  await newPhone.restartApp();

  expect(listStoredDestinations(newPhone.getState())).toEqual(destinations);
  expect(await readAllTrips(newPhone.getRuntime().store)).toEqual(trips);
});

test('a restore keeps a deletion made after the backup', async () => {
  const trips = buildHistory([30, 35]);
  const phone = await openPhone({ destinations: [buildDestination()], trips });
  const text = await createBackupText(phone);
  await phone.runAction(transaction => deleteTrip(transaction, trips[0].id));

  expect(await restoreText(phone, text)).toBe(0);
  expect(await phone.listTrips()).toEqual([trips[1]]);
});

test('a newer version in the backup replaces the stored one', async () => {
  const destinations = [buildDestination()];
  const trip = buildTrip('06:00', 30);
  const editedTrip = { ...trip, note: 'Rain', updatedAt: trip.updatedAt + 1 };
  const otherPhone = await openPhone({ destinations, trips: [editedTrip] });
  const phone = await openPhone({ destinations, trips: [trip] });

  await restoreText(phone, await createBackupText(otherPhone));

  expect(await phone.listTrips()).toEqual([editedTrip]);
});

test('a restore keeps a trip that was moved before its destination was deleted', async () => {
  const gym = buildDestination({ id: buildId(0), name: 'Gym' });
  const trip = buildTrip('06:00', 30, { destinationId: gym.id });
  const movedTrip = {
    ...trip,
    destinationId: OFFICE_ID,
    updatedAt: parseTime('07:00'),
  };
  const deletedGym = { ...gym, deleted: true, updatedAt: parseTime('07:01') };
  const otherPhone = await openPhone({
    destinations: [buildDestination(), deletedGym],
    trips: [...buildHistory(Array(600).fill(30)), movedTrip],
  });
  const phone = await openPhone({ destinations: [gym], trips: [trip] });

  await restoreText(phone, await createBackupText(otherPhone));

  expect((await phone.listTrips()).at(-1)).toEqual(movedTrip);
});

test('a restore that ran out of storage completes when repeated', async () => {
  const trips = buildHistory(Array(700).fill(30));
  const text = await createBackupText(
    await openPhone({ destinations: [buildDestination()], trips }),
  );
  const phone = await openPhone();
  const fillStorage = () => phone.conditions.setState({ isStorageFull: true });
  await expect(restoreText(phone, text, fillStorage)).rejects.toThrow('full');
  phone.conditions.setState({ isStorageFull: false });

  expect(await restoreText(phone, text)).toBe(200);
  expect(await phone.listTrips()).toEqual(trips);
});

test('the format 1 fixture restores', async () => {
  const fixturePath = require.resolve('../fixtures/backup-format-1.json');
  const phone = await openPhone();

  expect(await restoreText(phone, readFileSync(fixturePath, 'utf8'))).toBe(8);

  const { digests } = phone.getState();
  expect(digests).toMatchObject([
    { destination: { name: 'Office' }, tripCount: 4 },
  ]);
  expect(getEstimate(digests[0]).minutes).toBe(40);
});
