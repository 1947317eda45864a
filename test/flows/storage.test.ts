import {
  buildId,
  createRecordBuilders,
  OFFICE_ID,
} from '../../dev/recordBuilders';
import { getEstimate } from '../../src/domain/advice/estimate';
import { DAY_MS, HOUR_MS } from '../../src/domain/time/units';
import { deleteDestination } from '../../src/store/actions/destinationActions';
import { StorageWriteError } from '../../src/store/storage/errors';
import { createTestPhone, openTestPhone } from '../support/testPhone';
import { arriveAt, leaveAt } from '../support/tripTaps';

const { buildDestination, buildHistory, buildTrip, parseTime } =
  createRecordBuilders();
const destinations = [buildDestination()];
const services = { syncStore: null };

const buildTrips = (tripCount, intervalMs = DAY_MS) =>
  Array.from({ length: tripCount }, (_, index) =>
    buildTrip(parseTime('07:00') - (tripCount - index) * intervalMs, 30),
  );
const listKeys = (phone, prefix) =>
  [...phone.recordStorage.values.keys()]
    .filter(key => key.startsWith(prefix))
    .sort();

describe.each([50, 50_000])('with %i trips', tripCount => {
  let phone;
  let writtenBytes = 0;

  beforeAll(async () => {
    phone = await openTestPhone({
      destinations,
      services,
      trips: buildTrips(tripCount, 1.75 * HOUR_MS),
      beforeWrite: (_key, value) => (writtenBytes += value?.length ?? 0),
    });
  });
  beforeEach(() => phone.openApp());

  test('saving a trip writes under 64 KB', async () => {
    await leaveAt(phone, '08:10');
    writtenBytes = 0;
    await arriveAt(phone, '08:45');

    expect(phone.getState().digests[0].tripCount).toBe(tripCount + 1);
    expect(writtenBytes).toBeLessThan(64_000);
  });

  test('launch reads no page', async () => {
    const getMany = jest.spyOn(phone.recordStorage, 'getMany');
    await phone.restartApp();

    expect(getEstimate(phone.getState().digests[0]).minutes).toBe(30);
    expect(
      getMany.mock.calls.flat(2).filter(key => key.startsWith('page/')),
    ).toEqual([]);
  });
});

describe('a failed write', () => {
  test('rejects and leaves the state unchanged', async () => {
    const phone = await openTestPhone({ destinations, services });
    phone.conditions.setState({ isStorageFull: true });

    await expect(leaveAt(phone, '08:10')).rejects.toThrow(StorageWriteError);
    expect(phone.getState().digests[0].recentTrips).toEqual([]);
  });

  test.each([1, 2, 3, 4])(
    'after %i writes of Arrive loses nothing',
    async writeLimit => {
      let remainingWrites = Infinity;
      const phone = await openTestPhone({
        destinations,
        services,
        trips: buildHistory([30, 35]),
        beforeWrite() {
          if (remainingWrites-- <= 0) {
            throw new Error('Process killed');
          }
        },
      });
      await leaveAt(phone, '08:10');
      await phone.setTime('08:50');
      remainingWrites = writeLimit;
      await arriveAt(phone, '08:50');
      expect(phone.getState().hasCheckpointError).toBe(true);
      await phone.closeApp();
      remainingWrites = Infinity;
      await phone.openApp();

      expect(getEstimate(phone.getState().digests[0]).minutes).toBe(40);
      expect(await phone.listTrips()).toHaveLength(3);
    },
  );
});

describe('corrupt storage', () => {
  const trips = buildTrips(200);

  async function openWithCorruptKey(
    selectKey,
    corruptText = text => text.slice(0, -9),
  ) {
    const phone = await openTestPhone({ destinations, services, trips });
    await phone.closeApp();
    const key = selectKey(phone);
    const originalText = phone.recordStorage.values.get(key);
    phone.recordStorage.values.set(key, corruptText(originalText));
    await phone.openApp();
    return {
      phone,
      key,
      originalText,
      remainingTrips: await phone.listTrips(),
    };
  }
  const selectOldPage = phone => listKeys(phone, 'page/')[3];

  test('a truncated page loses no trip outside it', async () => {
    const { phone, originalText, remainingTrips } =
      await openWithCorruptKey(selectOldPage);

    expect(remainingTrips).toEqual(
      trips.filter(trip => !originalText.includes(trip.id)),
    );
    expect(phone.getState().digests[0].tripCount).toBe(remainingTrips.length);
  });

  test('a truncated page is quarantined and reported', async () => {
    const { phone, key, originalText } =
      await openWithCorruptKey(selectOldPage);

    expect(phone.getState().quarantineCount).toBe(1);
    expect(JSON.parse(phone.recordStorage.values.get('quarantine/0'))).toEqual({
      key,
      text: originalText.slice(0, -9),
    });
  });

  test('one invalid trip does not cost the rest of its page', async () => {
    const { remainingTrips } = await openWithCorruptKey(selectOldPage, text =>
      text.replace('"closed"', '"invalid"'),
    );

    expect(remainingTrips).toHaveLength(trips.length - 1);
  });

  test.each([
    'page/',
    'index/root/',
    'index/segment/',
    'catalog',
    'format',
    'destination/',
  ])(
    'the newest %s document is rebuilt without losing a trip',
    async prefix => {
      const { phone, remainingTrips } = await openWithCorruptKey(candidate =>
        listKeys(candidate, prefix).at(-1),
      );
      const history = await phone.runAction(transaction =>
        transaction.readHistory({ destinationId: OFFICE_ID, limit: 500 }),
      );

      expect(remainingTrips).toEqual(trips);
      expect(history).toHaveLength(trips.length);
      expect(phone.getState().digests[0].tripCount).toBe(trips.length);
    },
  );
});

test('data of a newer format is left untouched', async () => {
  const beforeWrite = jest.fn();
  const phone = createTestPhone({ beforeWrite });
  phone.recordStorage.values.set('format', '{"version":2}');
  await phone.openApp();

  await expect(leaveAt(phone, '08:10')).rejects.toThrow('newerFormat');
  expect(beforeWrite).not.toHaveBeenCalled();
});

test('a failed read at launch writes nothing and can be retried', async () => {
  const phone = await openTestPhone({
    destinations,
    services,
    trips: buildHistory([30]),
  });
  jest
    .spyOn(phone.recordStorage, 'getMany')
    .mockRejectedValueOnce(new Error('Database is locked'));
  await phone.restartApp();
  expect(phone.getState().loadStatus).toBe('unreadable');

  await phone.getRuntime().refresh();
  expect(await phone.listTrips()).toHaveLength(1);
});

test('deleting a destination deletes its trips and no others', async () => {
  const gym = buildDestination({ id: buildId(0), name: 'Gym' });
  const gymTrip = buildTrip('2027-01-08T18:00', 15, { destinationId: gym.id });
  const phone = await openTestPhone({
    destinations: [...destinations, gym],
    services,
    trips: [...buildTrips(1200), gymTrip],
  });
  await phone.runAction(transaction =>
    deleteDestination(transaction, OFFICE_ID),
  );

  expect(await phone.listTrips()).toEqual([gymTrip]);
});
