import { createRecordBuilders, OFFICE_ID } from '../../dev/recordBuilders';
import { readHistoryWindow } from '../../src/features/destinations/model/historyWindow';
import { deleteTrip } from '../../src/store/actions/tripActions';
import { openTestPhone } from '../support/testPhone';

const { buildDestination, buildHistory } = createRecordBuilders();
const trips = buildHistory(Array(25).fill(35)).reverse();
let phone;

function readWindow(limit, previous = undefined) {
  return phone.runAction(transaction =>
    readHistoryWindow(transaction, OFFICE_ID, limit, previous),
  );
}

beforeEach(async () => {
  phone = await openTestPhone({ destinations: [buildDestination()], trips });
});

test('the first window holds the newest trips', async () => {
  expect(await readWindow(10)).toMatchObject({
    trips: trips.slice(0, 10),
    hasMore: true,
  });
});

test('extending the window ends with every trip once', async () => {
  const secondWindow = await readWindow(20, await readWindow(10));

  expect(await readWindow(30, secondWindow)).toMatchObject({
    trips,
    hasMore: false,
  });
});

test('repeating a read returns the same window', async () => {
  const firstWindow = await readWindow(10);

  expect(await readWindow(10, firstWindow)).toBe(firstWindow);
});

test('a change to a loaded trip reloads the whole window', async () => {
  const staleWindow = await readWindow(20);
  await phone.runAction(transaction => deleteTrip(transaction, trips[0].id));

  expect((await readWindow(20, staleWindow)).trips).toEqual(trips.slice(1, 21));
});
