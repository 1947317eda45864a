import { createRecordBuilders } from '../../../dev/recordBuilders';
import { openTestPhone } from '../../../test/support/testPhone';
import { reviseRecord } from '../../domain/records/revision';
import { mergeRecords } from './mergeRecords';

const { buildDestination, buildTrip } = createRecordBuilders();
const NO_ESTIMATE = { mapEtaMin: null, mapEtaFetchedAt: null };
const trip = buildTrip('07:00', 35);
const office = buildDestination({
  originPin: { lat: 51.5, lng: -0.1, label: 'Home' },
  destPin: { lat: 51.6, lng: -0.2, label: 'Office' },
  mapEtaMin: 25,
  mapEtaFetchedAt: 2000,
});

let phone;
beforeEach(async () => {
  phone = await openTestPhone({
    destinations: [office],
    trips: [trip],
    services: { syncStore: null, routeEstimator: null },
  });
});

const applyRecords = ({ destinations = [], trips = [] }) =>
  phone.runAction(transaction =>
    mergeRecords(transaction, { destinations, trips }),
  );
const applyOfficeEdit = patch =>
  applyRecords({ destinations: [reviseRecord(office, patch, 0)] });
const getOffice = () => phone.getState().digests[0].destination;

it('counts the new and the newer records', async () => {
  const result = await applyRecords({
    destinations: [reviseRecord(office, { name: 'Studio' }, 0)],
    trips: [reviseRecord(trip, { note: 'Rain' }, 0), buildTrip('06:00', 30)],
  });
  expect(result).toEqual({ destinationCount: 1, tripCount: 2 });
});

it('does not count equal records', async () => {
  const result = await applyRecords({ destinations: [office], trips: [trip] });
  expect(result).toEqual({ destinationCount: 0, tripCount: 0 });
});

it('does not restore a deleted trip from an older version', async () => {
  await applyRecords({ trips: [reviseRecord(trip, { deleted: true }, 0)] });
  await applyRecords({ trips: [trip] });
  expect(await phone.listTrips()).toEqual([]);
});

it('does not restore a deleted destination from an older version', async () => {
  await applyOfficeEdit({ deleted: true });
  await applyRecords({ destinations: [office] });
  expect(phone.getState().digests).toEqual([]);
});

it('applies the newest of several versions of one record', async () => {
  const older = reviseRecord(trip, { note: 'Older' }, 0);
  const newer = reviseRecord(older, { note: 'Newer' }, 0);
  await applyRecords({ trips: [newer, older] });
  expect(await phone.listTrips()).toEqual([newer]);
});

describe('the map estimate', () => {
  it('does not decide a tie', async () => {
    const result = await applyRecords({
      destinations: [{ ...office, mapEtaMin: 99 }],
    });
    expect(result.destinationCount).toBe(0);
  });

  it('survives an edit that keeps the route', async () => {
    await applyOfficeEdit({ name: 'Studio', ...NO_ESTIMATE });
    expect(getOffice()).toMatchObject({
      name: 'Studio',
      mapEtaMin: 25,
      mapEtaFetchedAt: 2000,
    });
  });

  it.each([
    [1000, 25],
    [3000, 40],
  ])(
    'fetched at %d on the other phone results in %d min',
    async (mapEtaFetchedAt, expectedMinutes) => {
      await applyOfficeEdit({ mapEtaMin: 40, mapEtaFetchedAt });
      expect(getOffice().mapEtaMin).toBe(expectedMinutes);
    },
  );

  it('is cleared by an edit that changes the route', async () => {
    await applyOfficeEdit({ travelMode: 'walk', ...NO_ESTIMATE });
    expect(getOffice()).toMatchObject(NO_ESTIMATE);
  });
});
