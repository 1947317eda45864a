import { chunk } from 'es-toolkit/array/chunk';
import { createSimulatedPhone } from '../../dev/phone/simulatedPhone';
import { createRecordBuilders } from '../../dev/recordBuilders';
import { createConditions } from '../../dev/standIns/conditions';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { createMemoryCloud } from '../../dev/standIns/memoryCloud';
import { createOffsetClock } from '../../dev/standIns/offsetClock';
import { createSeededByteSource } from '../../dev/standIns/seededRandom';

const runningPhones = new Set();
let nextSeed = 1;

afterEach(async () => {
  for (const phone of runningPhones) {
    await phone.closeApp();
  }
});

/**
 * A simulated phone on memory storage with a frozen clock. `services` replaces
 * stand-ins; `beforeWrite` can throw to simulate a kill or a full disk.
 */
export function createTestPhone({
  time = '08:00',
  timeZoneId = 'Europe/London',
  cloud = createMemoryCloud(),
  seed = nextSeed++,
  beforeWrite = undefined,
  services = {},
} = {}) {
  const clock = createOffsetClock(() => 0);
  const parseTime = text =>
    createRecordBuilders(clock.state.getState().timeZoneId).parseTime(text);
  clock.state.setState({ timeZoneId });
  clock.setTime(parseTime(time));
  const recordStorage = createMemoryStorage(beforeWrite);
  const deviceStorage = createMemoryStorage(beforeWrite);
  const loggedErrors = [];
  const simulatedPhone = createSimulatedPhone(
    {
      recordStorage,
      deviceStorage,
      clock,
      getRandomBytes: createSeededByteSource(seed),
      logError: (operation, error) => loggedErrors.push({ operation, error }),
      ...services,
    },
    createConditions(),
    cloud,
  );
  const { app } = simulatedPhone;
  const getRuntime = () => app.state.getState().runtime;

  const phone = {
    ...simulatedPhone,
    clock,
    recordStorage,
    deviceStorage,
    loggedErrors,
    getRuntime,
    getState: () => getRuntime().store.getState(),
    waitUntilIdle: async () => getRuntime()?.waitUntilIdle(),
    async openApp() {
      runningPhones.add(phone);
      await (await app.launch()).waitUntilIdle();
    },
    async closeApp() {
      runningPhones.delete(phone);
      await app.terminate();
    },
    async restartApp() {
      await phone.closeApp();
      await phone.openApp();
    },
    /** `newTime` is an instant or `[YYYY-MM-DDT]HH:MM[:SS]` in the phone's zone. */
    async setTime(newTime) {
      clock.setTime(typeof newTime === 'string' ? parseTime(newTime) : newTime);
      await phone.waitUntilIdle();
    },
    async runAction(action) {
      try {
        return await getRuntime().store.transact(action);
      } finally {
        await phone.waitUntilIdle();
      }
    },
    async putRecords({ destinations = [], trips = [] }) {
      await phone.runAction(transaction =>
        destinations.forEach(record => transaction.putDestination(record)),
      );
      for (const batch of chunk(trips, 1000)) {
        await phone.runAction(transaction =>
          batch.forEach(trip => transaction.putTrip(trip)),
        );
      }
    },
    /** Every live trip, oldest first. */
    listTrips: () =>
      phone.runAction(async transaction => {
        const trips = await transaction.readPages(
          await transaction.listPageIds(),
        );
        return trips
          .filter(trip => !trip.deleted)
          .sort((left, right) => left.departAt - right.departAt);
      }),
  };
  return phone;
}

/** A running phone that already holds `destinations` and `trips`. */
export async function openTestPhone({ destinations, trips, ...options } = {}) {
  const phone = createTestPhone(options);
  await phone.openApp();
  await phone.putRecords({ destinations, trips });
  return phone;
}
