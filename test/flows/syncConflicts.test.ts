import { createRecordBuilders, OFFICE_ID } from '../../dev/recordBuilders';
import { compareNewestFirst } from '../../src/domain/records/trip';
import {
  findActiveTrip,
  listOpenTrips,
} from '../../src/domain/trips/tripState';
import {
  deleteDestination,
  updateDestination,
} from '../../src/store/actions/destinationActions';
import { deleteTrip } from '../../src/store/actions/tripActions';
import {
  listDestinationNames,
  openSyncedPhones,
  setConditions,
} from '../support/syncPhones';
import { arriveAt, leaveAt } from '../support/tripTaps';

const { buildDestination, buildHistory, buildOpenTrip, buildTrip, parseTime } =
  createRecordBuilders();
const trips = buildHistory([30, 35, 40]);

let pair, first, second;
beforeEach(async () => {
  pair = await openSyncedPhones({ destinations: [buildDestination()], trips });
  ({ first, second } = pair);
});

const renameOffice = (phone, name) =>
  phone.runAction(transaction =>
    updateDestination(transaction, OFFICE_ID, { name }),
  );
const deleteOffice = phone =>
  phone.runAction(transaction => deleteDestination(transaction, OFFICE_ID));
const listNamesByPhone = () => pair.phones.map(listDestinationNames);
const listTripsByPhone = () =>
  Promise.all(pair.phones.map(phone => phone.listTrips()));

describe('concurrent edits', () => {
  beforeEach(() => pair.setOffline(true));

  it('end with the later one, even when the earlier one is pushed last', async () => {
    await renameOffice(first, 'Studio');
    await second.setTime('08:05');
    await renameOffice(second, 'Depot');
    await setConditions(second, { isOffline: false });
    await pair.setOffline(false);
    expect(listNamesByPhone()).toEqual([['Depot'], ['Depot']]);
  });

  it.each([0, 1])(
    'with equal updatedAt have one winner when phone %d pushes first',
    async index => {
      await renameOffice(first, 'Depot');
      await renameOffice(second, 'Studio');
      await setConditions(pair.phones[index], { isOffline: false });
      await pair.setOffline(false);
      expect(listNamesByPhone()).toEqual([['Studio'], ['Studio']]);
    },
  );
});

it('an edit on a phone whose clock is behind replaces the version it edits', async () => {
  await renameOffice(first, 'Studio');
  await second.setTime('2026-12-01T08:00');
  await renameOffice(second, 'Depot');
  await pair.waitUntilSynced();
  expect(listNamesByPhone()).toEqual([['Depot'], ['Depot']]);
});

it('a record that is pushed late arrives despite its old updatedAt', async () => {
  const lateTrip = buildTrip('07:00', 30);
  await setConditions(first, { isOffline: true });
  await first.putRecords({ trips: [lateTrip] });
  await second.setTime('2027-01-20T08:00');
  await renameOffice(second, 'Depot');
  await pair.setOffline(false);
  expect(await second.listTrips()).toContainEqual(lateTrip);
});

it('a field from a newer app version survives an edit on the other phone', async () => {
  const newerOffice = buildDestination({
    updatedAt: parseTime('07:00'),
    color: 'teal',
  });
  await first.putRecords({ destinations: [newerOffice] });
  await pair.waitUntilSynced();
  await renameOffice(second, 'Depot');
  await pair.waitUntilSynced();
  expect(first.getState().digests[0].destination).toMatchObject({
    name: 'Depot',
    color: 'teal',
  });
});

describe('a deletion', () => {
  it('of a trip reaches the other phone', async () => {
    await first.runAction(transaction => deleteTrip(transaction, trips[0].id));
    await pair.waitUntilSynced();
    expect(await second.listTrips()).toEqual(trips.slice(1));
  });

  it('of a destination removes a trip that the other phone added to it', async () => {
    await pair.setOffline(true);
    await deleteOffice(first);
    await leaveAt(second, '08:10');
    await arriveAt(second, '08:45');
    await pair.setOffline(false);
    expect(listNamesByPhone()).toEqual([[], []]);
    expect(await listTripsByPhone()).toEqual([[], []]);
  });

  it('of a destination removes a trip that is open on the other phone', async () => {
    await pair.setOffline(true);
    await deleteOffice(first);
    await leaveAt(second, '08:10');
    await pair.setOffline(false);
    expect(await listTripsByPhone()).toEqual([[], []]);
  });

  it('of a destination loses to a later edit, which keeps only the new trips', async () => {
    await pair.setOffline(true);
    await deleteOffice(first);
    await leaveAt(second, '08:10');
    const { trip } = await arriveAt(second, '08:45');
    await renameOffice(second, 'Depot');
    await pair.setOffline(false);
    expect(listNamesByPhone()).toEqual([['Depot'], ['Depot']]);
    expect(await listTripsByPhone()).toEqual([[trip], [trip]]);
  });
});

describe('a trip opened on each phone', () => {
  let olderTrip, newerTrip;
  const selectByPhone = selector =>
    pair.phones.map(phone => selector(phone.getState().digests));

  beforeEach(async () => {
    await pair.setOffline(true);
    olderTrip = (await leaveAt(first, '08:10')).trip;
    newerTrip = (await leaveAt(second, '08:15')).trip;
    await pair.setOffline(false);
  });

  it('is kept on both', () => {
    const expectedTrips = [newerTrip, olderTrip];
    expect(selectByPhone(listOpenTrips)).toEqual([
      expectedTrips,
      expectedTrips,
    ]);
  });

  it('makes the newer one active on both', () => {
    expect(selectByPhone(findActiveTrip)).toEqual([newerTrip, newerTrip]);
  });

  it('leaves the older one for review after Arrive', async () => {
    await arriveAt(first, '08:50');
    await pair.waitUntilSynced();
    expect(selectByPhone(listOpenTrips)).toEqual([[olderTrip], [olderTrip]]);
    expect(selectByPhone(findActiveTrip)).toEqual([undefined, undefined]);
  });
});

it('a deletion that has lost to an edit spares trips that are pulled before the edit', async () => {
  pair.cloud.setState({ pageSize: 1 });
  await setConditions(first, { isOffline: true });
  await deleteOffice(first);
  await leaveAt(second, '08:10');
  const { trip } = await arriveAt(second, '08:45');
  await renameOffice(second, 'Studio');
  await renameOffice(second, 'Depot');
  await pair.setOffline(false);
  expect(await listTripsByPhone()).toEqual([[trip], [trip]]);
});

it.each([0, 1])(
  'one of two trips with equal departures is active when phone %d records it last',
  async index => {
    const openTrips = [buildOpenTrip('07:50'), buildOpenTrip('07:50')].sort(
      compareNewestFirst,
    );
    openTrips[index].updatedAt += 1;
    await first.putRecords({ trips: [openTrips[0]] });
    await second.putRecords({ trips: [openTrips[1]] });
    await pair.waitUntilSynced();
    expect(findActiveTrip(first.getState().digests)).toEqual(openTrips[0]);
  },
);
