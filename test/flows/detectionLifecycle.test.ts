import fc from 'fast-check';
import { createRecordBuilders } from '../../dev/recordBuilders';
import { SECOND_MS } from '../../src/domain/time/units';
import {
  deleteDestination,
  updateDestination,
} from '../../src/store/actions/destinationActions';
import {
  disableDetection,
  enableDetection,
} from '../../src/store/location/detectionActions';
import { requestDetectionPermissions } from '../../src/store/location/detectionPermissions';
import { openDetectionPhone } from '../support/detectionPhone';
import {
  GYM,
  GYM_PIN,
  HOME,
  HOME_PIN,
  OFFICE,
  OFFICE_PIN,
} from '../support/pinnedDestinations';
import { openTestPhone } from '../support/testPhone';
import { leaveAt } from '../support/tripTaps';

const { buildDestination, buildHistory, buildOpenTrip } =
  createRecordBuilders();

const listRegionLatitudes = phone => phone.listRegions().map(({ lat }) => lat);

async function returnToForeground(phone) {
  phone.app.setForeground(false);
  phone.app.setForeground(true);
  await phone.waitUntilIdle();
}

describe('the toggle', () => {
  test('is off by default, with no region and no permission request', async () => {
    const phone = await openTestPhone({ destinations: [OFFICE] });

    expect(phone.regionMonitor.state.getState().regions).toEqual([]);
    expect(await phone.location.getPermission()).toBe('undetermined');
  });

  test('is refused without pins, before any permission request', async () => {
    const phone = await openTestPhone({ destinations: [buildDestination()] });

    expect(await requestDetectionPermissions(phone.getRuntime().store)).toBe(
      'noPins',
    );
    expect(await phone.location.getPermission()).toBe('undetermined');
  });

  test.each(['denied', 'whenInUse'])(
    'is refused with the permission %s',
    async permission => {
      const phone = await openTestPhone({ destinations: [OFFICE] });
      phone.location.state.setState({ permission, grantsRequests: false });

      expect(await requestDetectionPermissions(phone.getRuntime().store)).toBe(
        'noPermission',
      );
    },
  );

  test('turned on inside a region registers the pins and prompts for nothing', async () => {
    const phone = await openDetectionPhone();

    expect(listRegionLatitudes(phone)).toEqual([HOME_PIN.lat, OFFICE_PIN.lat]);
    expect(phone.countPromptDeliveries()).toBe(0);
  });

  test('reverts on the next foreground after Always is revoked', async () => {
    const phone = await openDetectionPhone();
    phone.location.state.setState({ permission: 'whenInUse' });
    await returnToForeground(phone);

    expect(phone.getState().local.detection).toMatchObject({
      detectionOn: false,
      offReason: 'noPermission',
    });
    expect(phone.listRegions()).toEqual([]);
  });

  test('reverts when the last pin is removed', async () => {
    const phone = await openDetectionPhone();
    await phone.runAction(transaction =>
      updateDestination(transaction, OFFICE.id, {
        originPin: null,
        destPin: null,
      }),
    );

    expect(phone.getState().local.detection).toMatchObject({
      detectionOn: false,
      offReason: 'noPins',
    });
  });

  test('turned off leaves no region, prompt or candidate', async () => {
    const phone = await openDetectionPhone();
    await phone.exitRegion(HOME_PIN, '08:10');
    await phone.runAction(disableDetection);

    expect(phone.listRegions()).toEqual([]);
    expect(phone.listPrompts()).toEqual([]);
    expect(phone.listCandidates()).toEqual([]);
  });

  test('turned on again ignores a crossing stored while it was off', async () => {
    const phone = await openDetectionPhone();
    const regions = phone.listRegions();
    await phone.runAction(disableDetection);
    phone.regionMonitor.state.setState({ regions });
    await phone.crossRegionsAt(OFFICE_PIN, 'enter');
    await phone.runAction(enableDetection);
    await phone.restartApp();

    expect(phone.listCandidates()).toEqual([]);
  });
});

describe('regions', () => {
  test('deleting a destination leaves no region, reminder or prompt of it', async () => {
    const office = { ...OFFICE, reminderOn: true, manualEstimateMin: 35 };
    const phone = await openDetectionPhone({ destinations: [office, GYM] });
    await phone.exitRegion(HOME_PIN, '08:10');
    expect(await phone.notifier.listPendingIds()).not.toEqual([]);
    await phone.runAction(transaction =>
      deleteDestination(transaction, OFFICE.id),
    );

    expect(listRegionLatitudes(phone)).toEqual([HOME_PIN.lat, GYM_PIN.lat]);
    expect(phone.notifier.state.getState()).toMatchObject({
      pending: [],
      delivered: [],
    });
    expect(phone.listCandidates()).toEqual([]);
  });

  test('a moved pin moves its region', async () => {
    const phone = await openDetectionPhone();
    await phone.runAction(transaction =>
      updateDestination(transaction, OFFICE.id, { destPin: GYM_PIN }),
    );

    expect(listRegionLatitudes(phone)).toEqual([HOME_PIN.lat, GYM_PIN.lat]);
  });

  test('regions that the system dropped are registered on the next refresh', async () => {
    const phone = await openDetectionPhone();
    phone.regionMonitor.state.setState({ regions: [] });
    await returnToForeground(phone);

    expect(phone.listRegions()).toHaveLength(2);
  });

  test('at the limit, a trip in progress keeps its destination region', async () => {
    const phone = await openDetectionPhone({ destinations: [OFFICE, GYM] });
    phone.services.regionMonitor = {
      ...phone.regionMonitor,
      maxRegionCount: 2,
    };
    await phone.restartApp();
    await leaveAt(phone, '08:10');

    expect(listRegionLatitudes(phone)).toEqual([HOME_PIN.lat, OFFICE_PIN.lat]);
  });

  test('a rejected registration is reported in the status and not logged', async () => {
    const phone = await openDetectionPhone();
    phone.services.regionMonitor = {
      ...phone.regionMonitor,
      setRegions: regions => Promise.reject(new Error(JSON.stringify(regions))),
    };
    await phone.restartApp();

    expect(phone.getState().locationStatus.hasRegistrationError).toBe(true);
    expect(phone.loggedErrors).toEqual([]);
  });
});

describe('crossings', () => {
  test('apply once when their removal from the queue fails', async () => {
    const phone = await openDetectionPhone();
    phone.services.regionMonitor = {
      ...phone.regionMonitor,
      removeCrossings: () => Promise.reject(new Error('Process killed')),
    };
    await phone.restartApp();
    await phone.exitRegion(HOME_PIN, '08:10');
    await phone.enterRegion(HOME_PIN, '08:30');
    await phone.restartApp();

    expect(phone.listCandidates()).toHaveLength(1);
    expect(phone.countPromptDeliveries()).toBe(1);
  });

  test('stay queued while storage is full', async () => {
    const phone = await openDetectionPhone();
    phone.conditions.setState({ isStorageFull: true });
    await phone.enterRegion(OFFICE_PIN, '08:47');
    phone.conditions.setState({ isStorageFull: false });
    await phone.setTime('08:55');

    expect(phone.listPromptTitles()).toEqual(['Arrived at Office? 08:47']);
  });

  test('are erased once they are too old to pair', async () => {
    const phone = await openDetectionPhone();
    await phone.exitRegion(HOME_PIN, '08:10');
    await phone.setTime('13:11');

    expect(phone.getState().local.detection).toMatchObject({
      candidates: [],
      appliedCrossingIds: [],
    });
    expect(await phone.regionMonitor.readCrossings()).toEqual([]);
  });

  test('are erased when the arrival that they form expires', async () => {
    const phone = await openDetectionPhone();
    await phone.exitRegion(HOME_PIN, '08:10');
    await phone.enterRegion(OFFICE_PIN, '08:47');
    await phone.setTime('10:47');

    expect(phone.listCandidates()).toEqual([]);
  });

  test('change nothing in the storage that is synced and backed up', async () => {
    const phone = await openDetectionPhone({ time: '08:10' });
    const readRecords = async () =>
      phone.recordStorage.getMany(await phone.recordStorage.getAllKeys());
    const expectedRecords = await readRecords();
    await phone.exitRegion(HOME_PIN, '08:10');

    expect(phone.listCandidates()).toHaveLength(1);
    expect(await readRecords()).toEqual(expectedRecords);
  });

  test('are dropped when the clock is set back before them', async () => {
    const phone = await openDetectionPhone();
    await phone.enterRegion(OFFICE_PIN, '08:47');
    await phone.setTime('07:47');

    expect(phone.listPrompts()).toEqual([]);
  });
});

test('no sequence of crossings, restarts and dismissals changes a trip', async () => {
  const operations = {
    enter: (phone, pin) => phone.crossRegionsAt(pin, 'enter'),
    exit: (phone, pin) => phone.crossRegionsAt(pin, 'exit'),
    restart: phone => phone.restartApp(),
    close: phone => phone.closeApp(),
    dismiss: phone =>
      phone.listPrompts().length > 0 && phone.answerLatestPrompt('dismiss'),
  };
  const stepArbitrary = fc.record({
    operation: fc.constantFrom(...Object.keys(operations)),
    pin: fc.constantFrom(HOME_PIN, OFFICE_PIN, GYM_PIN),
    delaySeconds: fc.constantFrom(0, 30, 300, 2100, 7200, 30_000),
  });
  let promptCount = 0;

  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 5, maxLength: 20 }),
      fc.boolean(),
      async (steps, hasOpenTrip) => {
        const phone = await openDetectionPhone({
          time: '08:00',
          destinations: [OFFICE, HOME, GYM],
          trips: [
            ...buildHistory([30, 35, 240]),
            ...(hasOpenTrip ? [buildOpenTrip('07:55')] : []),
          ],
        });
        const expectedTrips = await phone.listTrips();
        for (const { operation, pin, delaySeconds } of steps) {
          await phone.setTime(phone.clock.now() + delaySeconds * SECOND_MS);
          await operations[operation](phone, pin);
        }
        await phone.restartApp();

        expect(await phone.listTrips()).toEqual(expectedTrips);
        expect(phone.loggedErrors).toEqual([]);
        promptCount += phone.countPromptDeliveries();
        await phone.closeApp();
      },
    ),
    { seed: 4, numRuns: 30 },
  );
  expect(promptCount).toBeGreaterThan(0);
}, 60_000);
