import { createRecordBuilders } from '../../../dev/recordBuilders';
import { createMemoryCloud } from '../../../dev/standIns/memoryCloud';
import { createSeededRandom } from '../../../dev/standIns/seededRandom';
import { MINUTE_MS } from '../../../src/domain/time/units';
import { ValidationError } from '../../../src/store/actions/validationError';
import { enableDetection } from '../../../src/store/location/detectionActions';
import { createKillSwitch } from '../killSwitch';
import { GYM, HOME, OFFICE } from '../pinnedDestinations';
import { createTestPhone } from '../testPhone';
import { TIME_ZONE_IDS } from '../timeZones';
import { INVARIANTS } from './invariants';
import { OPERATIONS } from './operations';

export const STEPS_PER_RUN = 10;
const CLOCK_JUMPS_MINUTES = [
  0.3, 4, 12, 25, 25, 40, 40, 90, 400, 1440, -45, -1500,
];
const MAX_WRITES_BEFORE_FAULT = 30;
const WRITING_METHODS = {
  notifier: ['schedule', 'cancel'],
  widgetHost: ['publishSnapshot', 'removeRequests'],
  regionMonitor: ['setRegions', 'removeCrossings'],
  syncStore: ['push'],
};

const history = createRecordBuilders().buildHistory([30, 35, 40]);

async function createSimulation(seed) {
  const getRandom = createSeededRandom(seed);
  // A kill stops every write; a full disk stops only those to storage.
  const faults = { kill: createKillSwitch(), fullDisk: createKillSwitch() };
  const cloud = createMemoryCloud();
  const phone = createTestPhone({
    seed,
    cloud,
    beforeWrite() {
      faults.kill.runStep();
      faults.fullDisk.runStep();
    },
  });
  for (const [name, methodNames] of Object.entries(WRITING_METHODS)) {
    phone.services[name] = faults.kill.wrapService(
      phone.services[name],
      methodNames,
    );
  }
  phone.notifier.state.setState({ permission: 'granted' });
  phone.location.state.setState({ permission: 'always' });
  await phone.openApp();
  await phone.putRecords({
    destinations: [{ ...OFFICE, reminderOn: true }, HOME, GYM],
    trips: history,
  });
  await phone.runAction(enableDetection);
  let serial = 0;
  return {
    phone,
    cloud,
    faults,
    getRandom,
    choose: options => options[Math.floor(getRandom() * options.length)],
    getNextSerial: () => ++serial,
  };
}

/** The extra millisecond makes the instant of every step unique. */
async function changeClock({ phone, choose, getRandom }) {
  if (getRandom() < 0.1) {
    phone.clock.state.setState({ timeZoneId: choose(TIME_ZONE_IDS) });
  }
  await phone.setTime(
    phone.clock.now() + choose(CLOCK_JUMPS_MINUTES) * MINUTE_MS + 1,
  );
}

async function runStep(simulation) {
  const { phone, cloud, faults, choose, getRandom } = simulation;
  const operationName = choose(Object.keys(OPERATIONS));
  const faultName = choose(['kill', 'kill', 'fullDisk', 'none']);
  const expectations = [];
  let unaffectedTrips = await phone.listTrips();
  const step = {
    ...simulation,
    trips: unaffectedTrips,
    allowChanges: isAffected =>
      (unaffectedTrips = unaffectedTrips.filter(trip => !isAffected(trip))),
    expectResult: isSatisfied => expectations.push(isSatisfied),
    expectTrip: fields =>
      expectations.push(trips =>
        trips.some(trip =>
          Object.entries(fields).every(([name, value]) => trip[name] === value),
        ),
      ),
  };

  await changeClock(simulation);
  phone.loggedErrors.length = 0;
  // Squaring favors the early writes, which every operation reaches.
  faults[faultName]?.killAfter(
    Math.floor(getRandom() ** 2 * MAX_WRITES_BEFORE_FAULT),
  );
  const error = await OPERATIONS[operationName](step).catch(cause => cause);
  await phone.waitUntilIdle();
  if (faultName === 'kill') {
    await phone.closeApp();
  }
  const hasFaulted = faults[faultName]?.reset() ?? false;
  // A retried notification press is rightly refused after the clock is set back.
  const unexpectedError =
    error ??
    phone.loggedErrors
      .map(entry => entry.error)
      .find(cause => !(cause instanceof ValidationError));
  if (!hasFaulted && unexpectedError) {
    throw unexpectedError;
  }
  await (faultName === 'kill' || getRandom() < 0.5
    ? phone.restartApp()
    : phone.setTime(phone.clock.now()));

  const trips = await phone.listTrips();
  const result = {
    phone,
    cloud,
    trips,
    state: phone.getState(),
    expectations,
    unaffectedTrips,
  };
  const violatedNames = Object.keys(INVARIANTS).filter(
    name => !INVARIANTS[name](result),
  );
  return {
    hasFaulted,
    violations: violatedNames.map(name => ({ name, operationName, faultName })),
  };
}

/** Stops at the first step that violates an invariant. */
export async function runSimulation(seed) {
  const simulation = await createSimulation(seed);
  const violations = [];
  let faultCount = 0;
  for (
    let stepIndex = 0;
    stepIndex < STEPS_PER_RUN && violations.length === 0;
    stepIndex += 1
  ) {
    const result = await runStep(simulation);
    faultCount += Number(result.hasFaulted);
    violations.push(
      ...result.violations.map(violation => ({
        ...violation,
        seed,
        stepIndex,
      })),
    );
  }
  await simulation.phone.closeApp();
  return { violations, faultCount };
}
