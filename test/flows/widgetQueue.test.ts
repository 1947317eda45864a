import fc from 'fast-check';
import { createRecordBuilders, OFFICE_ID } from '../../dev/recordBuilders';
import { SECOND_MS } from '../../src/domain/time/units';
import { createKillSwitch } from '../support/killSwitch';
import {
  createClosedPhone,
  enqueueTaps,
  getQueueResult,
  gym,
  launchWithTaps,
} from '../support/widgetTaps';

const { parseTime } = createRecordBuilders();

describe('each request applies once', () => {
  const TAPS = [
    ['arrive', '07:30'],
    ['depart', '08:10'],
    ['depart', '08:11'],
    ['arrive', '08:45'],
    ['depart', '12:00:00'],
    ['arrive', '12:00:20'],
    ['depart', '17:30', gym.id],
  ];

  test('with a kill at every write, publish and removal', async () => {
    const expectedResult = await getQueueResult(await launchWithTaps(TAPS));
    expect(expectedResult.trips).toHaveLength(2);
    expect(expectedResult.log).toHaveLength(3);

    let stepCount = 0;
    for (let wasKilled = true; wasKilled; stepCount += 1) {
      const killSwitch = createKillSwitch();
      const phone = await createClosedPhone({
        beforeWrite: killSwitch.runStep,
      });
      phone.services.widgetHost = killSwitch.wrapService(phone.widgetHost, [
        'publishSnapshot',
        'removeRequests',
      ]);
      enqueueTaps(phone, TAPS);
      await phone.setTime('20:00');

      killSwitch.killAfter(stepCount);
      await phone.openApp();
      await phone.closeApp();
      wasKilled = killSwitch.reset();
      await phone.openApp();

      expect(await getQueueResult(phone)).toEqual(expectedResult);
      expect(phone.widgetHost.getDisplay().trip.title).toBe('Gym');
      await phone.closeApp();
    }
    expect(stepCount).toBeGreaterThan(3 * TAPS.length);
  });

  test('when the storage was full at the first launch', async () => {
    const expectedResult = await getQueueResult(await launchWithTaps(TAPS));
    const phone = await createClosedPhone({ time: '20:00' });
    enqueueTaps(phone, TAPS);
    phone.conditions.setState({ isStorageFull: true });
    await phone.openApp();
    phone.conditions.setState({ isStorageFull: false });
    await phone.getRuntime().refresh();
    expect(await getQueueResult(phone)).toEqual(expectedResult);
  });

  test('when the system delivers it again after its removal', async () => {
    const phone = await createClosedPhone({ time: '20:00' });
    enqueueTaps(phone, TAPS);
    const requests = await phone.widgetHost.readRequests();
    await phone.openApp();
    const expectedResult = await getQueueResult(phone);

    phone.widgetHost.state.setState({ requests });
    await phone.restartApp();
    expect(await getQueueResult(phone)).toEqual(expectedResult);
  });

  test('when a queue of 100 could not be removed', async () => {
    const phone = await createClosedPhone({ time: '20:00' });
    const taps = Array.from({ length: 100 }, (_, index) => [
      index % 2 === 0 ? 'depart' : 'arrive',
      parseTime('08:00') + index * 300 * SECOND_MS,
    ]);
    enqueueTaps(phone, taps);
    jest
      .spyOn(phone.widgetHost, 'removeRequests')
      .mockRejectedValueOnce(new Error('Removal failed'));
    await phone.openApp();
    await phone.restartApp();

    const { trips, ...rest } = await getQueueResult(phone);
    expect(trips).toHaveLength(50);
    expect(rest).toEqual({ queue: [], log: [] });
  });

  test('and a shuffled queue ends as if each tap had been applied at once', async () => {
    const tapArbitrary = fc.record({
      kind: fc.constantFrom('depart', 'arrive'),
      destinationId: fc.constantFrom(OFFICE_ID, gym.id),
      gapSeconds: fc.constantFrom(1, 59, 60, 2100, 18_000, 18_060, 86_400),
      queuePosition: fc.nat(),
    });
    const property = fc.asyncProperty(
      fc.array(tapArbitrary, { minLength: 2, maxLength: 10 }),
      async generatedTaps => {
        const runningPhone = await createClosedPhone();
        await runningPhone.openApp();
        const taps = [];
        for (const tap of generatedTaps) {
          const time = runningPhone.clock.now() + tap.gapSeconds * SECOND_MS;
          taps.push([tap.kind, time, tap.destinationId, tap.queuePosition]);
          await runningPhone.setTime(time);
          enqueueTaps(runningPhone, taps.slice(-1));
          await runningPhone.waitUntilIdle();
        }
        const launchedPhone = await launchWithTaps(
          taps.sort((left, right) => left[3] - right[3]),
          runningPhone.clock.now(),
        );
        expect(await getQueueResult(launchedPhone)).toEqual(
          await getQueueResult(runningPhone),
        );
        expect(launchedPhone.loggedErrors).toEqual([]);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 25 });
  });
});
