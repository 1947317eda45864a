import {
  buildId,
  createRecordBuilders,
  OFFICE_ID,
} from '../../dev/recordBuilders';
import { createMemoryCloud } from '../../dev/standIns/memoryCloud';
import { getEstimate } from '../../src/domain/advice/estimate';
import { updateDestination } from '../../src/store/actions/destinationActions';
import { updateTrip } from '../../src/store/actions/tripActions';
import { exportCsv } from '../../src/store/transfer/exportCsv';
import { previewImport } from '../../src/store/transfer/importPreview';
import { importTrips } from '../../src/store/transfer/importTrips';
import { undoImport } from '../../src/store/transfer/undoImport';
import { buildDailyCsv, readTripSummaries } from '../support/csvReading';
import { openTestPhone } from '../support/testPhone';
import { arriveAt, leaveAt } from '../support/tripTaps';

const { buildDestination, buildOpenTrip, buildTrip, parseTime } =
  createRecordBuilders();
const office = buildDestination({ isDefault: true });
const gym = buildDestination({ id: buildId(parseTime('07:00')), name: 'Gym' });
const NAMED_CSV = [
  'destination,start,minutes',
  'School,2027-01-04 07:50,20',
  'School,2027-01-05 07:50,22',
  'school ,2027-01-06 07:50,21',
  'OFFICE,2027-01-06 08:20,30',
].join('\n');

const openPhone = (destinations = [office], trips = []) =>
  openTestPhone({ destinations, trips, services: { syncStore: null } });

async function importCsv(phone, text, { choice, onProgress } = {}) {
  const { store } = phone.getRuntime();
  const { trips } = await previewImport(store, text, null);
  return importTrips(store, { fileName: 'log.csv', trips, choice }, onProgress);
}

function undoLastImport(phone) {
  const { importedAt } = phone.getState().local.imports.history.at(-1);
  return undoImport(phone.getRuntime().store, importedAt);
}

function getTripCounts(phone) {
  return Object.fromEntries(
    phone
      .getState()
      .digests.map(digest => [digest.destination.name, digest.tripCount]),
  );
}

describe('import', () => {
  test('a long imported trip is confirmed and counts', async () => {
    const phone = await openPhone();
    await importCsv(phone, `${buildDailyCsv(2)}\n2027-01-04 06:00,150`);
    expect((await phone.listTrips()).at(-1).confirmed).toBe(true);
    expect(getEstimate(phone.getState().digests[0]).minutes).toBe(150);
  });

  test('names match destinations in any letter case, or create them', async () => {
    const phone = await openPhone();
    await importCsv(phone, NAMED_CSV);
    expect(getTripCounts(phone)).toEqual({ Office: 1, School: 3 });
  });

  test('unnamed trips go to the chosen destination', async () => {
    const phone = await openPhone([office, gym]);
    const choice = { destinationId: gym.id };
    await importCsv(phone, buildDailyCsv(3), { choice });
    expect(getTripCounts(phone)).toEqual({ Office: 0, Gym: 3 });
  });

  test('a phone without destinations gets a default one', async () => {
    const phone = await openPhone([]);
    await importCsv(phone, buildDailyCsv(3));
    expect(phone.getState().digests[0].destination).toMatchObject({
      name: 'Commute',
      targetArrival: '08:45',
      isDefault: true,
    });
  });

  test('a file with too many destination names is rejected', async () => {
    const rows = Array.from(
      { length: 101 },
      (_, index) => `Stop ${index},2027-01-04 07:50,20`,
    );
    const text = ['destination,start,minutes', ...rows].join('\n');
    await expect(importCsv(await openPhone(), text)).rejects.toThrow(
      'over 100 destinations',
    );
  });
});

describe('duplicates', () => {
  test('a repeated row is imported once', async () => {
    const text = `${buildDailyCsv(1)}\n2026-12-31 08:10,30`;
    expect(await importCsv(await openPhone(), text)).toBe(1);
  });

  test('a second import defaults to the destination of the first', async () => {
    const phone = await openPhone([office, gym]);
    const choice = { destinationId: gym.id };
    await importCsv(phone, buildDailyCsv(3), { choice });
    expect(await importCsv(phone, buildDailyCsv(3))).toBe(0);
  });

  test('an export of tapped trips adds nothing', async () => {
    const phone = await openPhone();
    await leaveAt(phone, parseTime('08:10:50') + 123);
    await arriveAt(phone, parseTime('08:45:05') + 456);
    const { text } = await exportCsv(phone.getRuntime().store);
    expect(text).toContain('08:10:50');
    expect(await importCsv(phone, text)).toBe(0);
  });

  test('a renamed destination is not created again', async () => {
    const phone = await openPhone();
    await importCsv(phone, NAMED_CSV);
    await phone.runAction(transaction =>
      updateDestination(transaction, OFFICE_ID, { name: 'Work' }),
    );
    await importCsv(phone, NAMED_CSV);
    expect(getTripCounts(phone)).toEqual({ Work: 1, School: 3 });
  });
});

describe('undo', () => {
  test('removes the trips and new destinations after a restart', async () => {
    const phone = await openPhone([]);
    await importCsv(phone, NAMED_CSV);
    await phone.restartApp();
    expect(await undoLastImport(phone)).toBe(4);
    expect(getTripCounts(phone)).toEqual({});
  });

  test('leaves an earlier import', async () => {
    const phone = await openPhone();
    await importCsv(phone, buildDailyCsv(3));
    await importCsv(phone, NAMED_CSV);
    await undoLastImport(phone);
    expect(getTripCounts(phone)).toEqual({ Office: 3 });
  });

  test('keeps a new destination that has a recorded trip', async () => {
    const phone = await openPhone([]);
    await importCsv(phone, buildDailyCsv(3));
    await leaveAt(phone, '08:10', phone.getState().digests[0].destination.id);
    await undoLastImport(phone);
    await arriveAt(phone, '08:40');
    expect(getTripCounts(phone)).toEqual({ Commute: 1 });
  });

  test('keeps a trip that another phone recorded offline', async () => {
    const cloud = createMemoryCloud();
    const phone = await openTestPhone({ cloud });
    await importCsv(phone, buildDailyCsv(3));
    const otherPhone = await openTestPhone({ cloud });
    otherPhone.conditions.setState({ isOffline: true });
    const { id } = otherPhone.getState().digests[0].destination;
    await leaveAt(otherPhone, '08:10', id);
    await arriveAt(otherPhone, '08:40');

    await undoLastImport(phone);
    await phone.waitUntilIdle();
    otherPhone.conditions.setState({ isOffline: false });
    await otherPhone.restartApp();

    expect(getTripCounts(otherPhone)).toEqual({ Commute: 1 });
  });

  test('keeps an imported trip that the user edited', async () => {
    const phone = await openPhone();
    await importCsv(phone, buildDailyCsv(3));
    const [trip] = await phone.listTrips();
    await phone.runAction(transaction =>
      updateTrip(transaction, trip.id, { ...trip, note: 'Rain' }),
    );
    await undoLastImport(phone);
    expect(await phone.listTrips()).toMatchObject([{ note: 'Rain' }]);
  });

  test('allows the file to be imported again', async () => {
    const phone = await openPhone();
    await importCsv(phone, NAMED_CSV);
    await undoLastImport(phone);
    expect(await importCsv(phone, NAMED_CSV)).toBe(4);
  });
});

describe('an import interrupted after its first batch', () => {
  const text = buildDailyCsv(700);

  async function openInterruptedPhone() {
    const phone = await openPhone([]);
    const onProgress = () =>
      phone.conditions.setState({
        isStorageFull: getTripCounts(phone).Commute > 0,
      });
    await expect(importCsv(phone, text, { onProgress })).rejects.toThrow(
      'full',
    );
    await phone.closeApp();
    phone.conditions.setState({ isStorageFull: false });
    await phone.openApp();
    return phone;
  }

  test('can be undone', async () => {
    const phone = await openInterruptedPhone();
    expect(await undoLastImport(phone)).toBe(500);
    expect(getTripCounts(phone)).toEqual({});
  });

  test('is completed by a second import', async () => {
    const phone = await openInterruptedPhone();
    expect(await importCsv(phone, text)).toBe(200);
    expect(getTripCounts(phone)).toEqual({ Commute: 700 });
  });
});

test('an export omits open and deleted trips', async () => {
  const phone = await openPhone(
    [office],
    [
      buildTrip('05:00', 20, { deleted: true }),
      buildTrip('06:00', 30),
      buildOpenTrip('07:50'),
    ],
  );
  const { text } = await exportCsv(phone.getRuntime().store);
  expect(await readTripSummaries(text)).toEqual(['2027-01-11 06:00 30']);
});
