import { DEFAULT_ACCOUNT_ID } from '../../dev/standIns/conditions';
import { createMemoryCloud } from '../../dev/standIns/memoryCloud';
import { getEstimate } from '../../src/domain/advice/estimate';
import format1 from '../fixtures/storage-format-1.json';
import { createTestPhone } from '../support/testPhone';

// Every later version must open this fixture. Never regenerate it.
describe('storage of format 1, with a journal that was not checkpointed', () => {
  const cloud = createMemoryCloud();
  let phone;

  beforeEach(async () => {
    cloud.clearRecords();
    phone = createTestPhone({ time: '17:30', cloud });
    for (const [storageName, documents] of Object.entries(format1)) {
      for (const [key, document] of Object.entries(documents)) {
        phone[storageName].values.set(key, JSON.stringify(document));
      }
    }
    phone.location.state.setState({ permission: 'always' });
    await phone.openApp();
  });

  test('opens with no quarantined document', () => {
    expect(phone.getState()).toMatchObject({
      loadStatus: 'ready',
      quarantineCount: 0,
    });
  });

  test('has every trip, including the open one from the journal', async () => {
    expect(await phone.listTrips()).toMatchObject([
      {
        departAt: Date.parse('2019-07-01T08:05+01:00'),
        utcOffsetMin: 60,
        excluded: true,
        note: 'Strike, "no trains" 🚇',
      },
      { departAt: Date.parse('2027-01-07T08:10Z') },
      { departAt: Date.parse('2027-01-08T08:10Z') },
      {
        departAt: Date.parse('2027-01-11T08:10:50Z'),
        arriveAt: Date.parse('2027-01-11T08:45:05Z'),
      },
      { departAt: Date.parse('2027-01-11T17:15Z'), status: 'open' },
    ]);
  });

  test('gives the same advice', () => {
    const advice = phone
      .getState()
      .digests.map(digest => [
        digest.destination.name,
        getEstimate(digest).minutes,
      ]);

    expect(advice).toEqual([
      ['Office', 40],
      ['Home', 25],
    ]);
  });

  test('keeps the settings', () => {
    expect(phone.getState().local).toMatchObject({
      settings: { widgetFollowsNextCommute: true },
      detection: { detectionOn: true },
    });
  });

  test('syncs its 3 destinations and 6 trips, tombstones included', () => {
    expect(cloud.listRecords(DEFAULT_ACCOUNT_ID)).toHaveLength(9);
  });
});
