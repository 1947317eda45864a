import fc from 'fast-check';
import { buildId, createRecordBuilders } from '../../dev/recordBuilders';
import {
  compareNewestFirst,
  isClosedTrip,
} from '../../src/domain/records/trip';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time/units';
import { selectRecentTrips } from '../../src/domain/trips/recentTrips';
import { openTestPhone } from '../support/testPhone';

const { buildDestination, buildTrip, parseTime } = createRecordBuilders();
const TRIP_COUNT = 160;
const getDeparture = daysAgo => parseTime('08:10') - daysAgo * DAY_MS;
const initialDestinations = [0, 1].map(createdAt =>
  buildDestination({ id: buildId(createdAt), createdAt }),
);
const initialTrips = Array.from({ length: TRIP_COUNT }, (_, index) =>
  buildTrip(getDeparture(Math.floor(index ** 1.5)), 30, {
    destinationId: initialDestinations[index % 2].id,
  }),
);

const tripChangeArbitrary = fc.record({
  tripIndex: fc.nat(TRIP_COUNT - 1),
  destinationIndex: fc.nat(1),
  daysAgo: fc.option(fc.nat(2500), { freq: 2 }),
  state: fc.constantFrom('closed', 'open', 'excluded', 'reviewed', 'deleted'),
});
const scheduleChangeArbitrary = fc.record({
  destinationIndex: fc.nat(1),
  weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
  resetDaysAgo: fc.option(fc.nat(2500), { freq: 2 }),
});

function buildChangedTrip({ tripIndex, destinationIndex, daysAgo, state }) {
  const trip = initialTrips[tripIndex];
  const departAt = daysAgo === null ? trip.departAt : getDeparture(daysAgo);
  return {
    ...trip,
    destinationId: initialDestinations[destinationIndex].id,
    departAt,
    arriveAt: state === 'open' ? null : departAt + 30 * MINUTE_MS,
    status: state === 'open' ? 'open' : 'closed',
    excluded: state === 'excluded' || state === 'reviewed',
    reviewReason: state === 'reviewed' ? 'tooLong' : null,
    deleted: state === 'deleted',
  };
}

function buildChangedDestination({ destinationIndex, weekdays, resetDaysAgo }) {
  const estimateResetAt =
    resetDaysAgo === null ? null : getDeparture(resetDaysAgo);
  return {
    ...initialDestinations[destinationIndex],
    weekdays,
    estimateResetAt,
  };
}

/** Calls `checkPhone` after each random sequence of changes. */
function assertAfterChanges(checkPhone) {
  const changesArbitrary = fc.array(
    fc.oneof(
      { arbitrary: tripChangeArbitrary, weight: 6 },
      { arbitrary: scheduleChangeArbitrary, weight: 1 },
    ),
    { maxLength: 25, size: 'max' },
  );
  return fc.assert(
    fc.asyncProperty(changesArbitrary, async changes => {
      const phone = await openTestPhone({
        destinations: initialDestinations,
        trips: initialTrips,
        services: { syncStore: null },
      });
      for (const change of changes) {
        await phone.putRecords(
          'tripIndex' in change
            ? { trips: [buildChangedTrip(change)] }
            : { destinations: [buildChangedDestination(change)] },
        );
      }
      await checkPhone(phone);
      await phone.closeApp();
    }),
    { seed: 1, numRuns: 30 },
  );
}

async function listTripsTo(phone, destination) {
  return (await phone.listTrips())
    .filter(trip => trip.destinationId === destination.id)
    .sort(compareNewestFirst);
}

test('digests equal those computed from all trips', () =>
  assertAfterChanges(async phone => {
    for (const { destination, tripCount, recentTrips } of phone.getState()
      .digests) {
      const trips = await listTripsTo(phone, destination);
      expect(tripCount).toBe(trips.filter(isClosedTrip).length);
      expect(recentTrips).toEqual(selectRecentTrips(destination, trips));
    }
  }));

test('paging through history yields every trip once, newest first', () =>
  assertAfterChanges(async phone => {
    const [destination] = initialDestinations;
    const history = [];
    let page;
    do {
      const query = {
        destinationId: destination.id,
        limit: 7,
        after: history.at(-1),
      };
      page = await phone.runAction(transaction =>
        transaction.readHistory(query),
      );
      history.push(...page);
    } while (page.length > 0);

    expect(history).toEqual(await listTripsTo(phone, destination));
  }));

test('a rebuilt index equals the incrementally maintained one', () =>
  assertAfterChanges(async phone => {
    const { digests } = phone.getState();
    await phone.closeApp();
    phone.recordStorage.values.delete('catalog');
    await phone.openApp();

    expect(phone.getState().digests).toEqual(digests);
  }));
