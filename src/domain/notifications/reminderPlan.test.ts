import fc from 'fast-check';
import { buildId, createRecordBuilders } from '../../../dev/recordBuilders';
import { scheduleScenarioArbitrary } from '../../../test/support/scheduleScenario';
import { getNextCommute } from '../advice/commute';
import { WEEKDAYS } from '../time/calendar';
import { DAY_MS, MINUTE_MS } from '../time/units';
import { getReminderId } from './notificationIds';
import { OPEN_APP_TEXT, planReminders } from './reminderPlan';

const { buildDigest, buildHistory, parseTime, timeSettings } =
  createRecordBuilders();
const NOW = parseTime('07:00');

const planFor = digests =>
  planReminders({ digests, snoozes: {}, timeSettings }, NOW);

function buildDigests(count, overrides = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildDigest([], {
      id: buildId(index),
      reminderOn: true,
      manualEstimateMin: 20 + index,
      ...overrides,
    }),
  );
}

function assertForEveryPlan(assertPlan) {
  const property = fc.property(scheduleScenarioArbitrary, scenario => {
    assertPlan(
      planReminders({ ...scenario, snoozes: {} }, scenario.now),
      scenario,
    );
  });
  fc.assert(property, { seed: 1, numRuns: 60 });
}

test('the text names the destination, the leave time and the target', () => {
  const digest = buildDigest(buildHistory([30, 35, 40]), { reminderOn: true });
  expect(planFor([digest])[0].content).toEqual({
    category: 'reminder',
    title: 'Leave for Office at 08:20',
    body: 'Arrive by 09:00. Allow 40 min.',
  });
});

test('a destination without a suggestion has no reminder', () => {
  const digest = buildDigest(buildHistory([30, 35]), { reminderOn: true });
  expect(planFor([digest])).toEqual([]);
});

test('six working-week destinations keep two full weeks', () => {
  const itemsWithinTwoWeeks = planFor(buildDigests(6)).filter(
    item => item.fireAt < NOW + 14 * DAY_MS,
  );
  expect(itemsWithinTwoWeeks).toHaveLength(60);
});

test.each([7, 20, 70])(
  '%i daily destinations fill 63 slots, and the last says to open the app',
  count => {
    const plan = planFor(buildDigests(count, { weekdays: [...WEEKDAYS] }));
    expect(plan).toHaveLength(63);
    expect(plan.at(-1).content.body).toContain(OPEN_APP_TEXT);
  },
);

test('busy destinations do not displace the first reminder after a pause', () => {
  const plan = planFor([
    ...buildDigests(8),
    ...buildDigests(1, { name: 'School', pausedUntil: '2027-09-06' }),
  ]);
  expect(plan.at(-1).fireAt).toBe(parseTime('2027-09-06T08:35'));
});

test("each destination's next commute is reminded of at its lead time", () => {
  assertForEveryPlan((plan, { digests, now, timeSettings: { timeZone } }) => {
    for (const digest of digests) {
      const commute = getNextCommute(digest, now, timeZone);
      const leadMs = digest.destination.reminderLeadMin * MINUTE_MS;
      const fireTimes = plan
        .filter(item => item.id === getReminderId(commute))
        .map(item => item.fireAt);
      expect(fireTimes).toEqual(
        commute.leaveAt === null ? [] : [commute.leaveAt - leadMs],
      );
    }
  });
});

test('a plan already holds whatever a launch in the next two weeks would find due', () => {
  assertForEveryPlan((plan, scenario) => {
    const horizon = scenario.now + 14 * DAY_MS;
    const toTrigger = ({ id, fireAt }) => ({ id, fireAt });
    const laterTriggers = [1, 7, 13]
      .map(dayCount => scenario.now + dayCount * DAY_MS)
      .flatMap(later => planReminders({ ...scenario, snoozes: {} }, later))
      .filter(item => item.fireAt <= horizon)
      .map(toTrigger);
    expect(plan.map(toTrigger)).toEqual(expect.arrayContaining(laterTriggers));
  });
});
