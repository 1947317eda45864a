import fc from 'fast-check';
import { getCompletedDate } from '../../src/domain/advice/commute';
import { getReminderId } from '../../src/domain/notifications/notificationIds';
import { toLocalDateTime } from '../../src/domain/time/timeZone';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time/units';
import { buildWidgetSnapshot } from '../../src/domain/widget/snapshotBuilder';
import { resolveWidgetDisplay } from '../../src/domain/widget/widgetDisplay';
import { createTodayModel } from '../../src/features/today/model/todayModel';
import { scheduleScenarioArbitrary } from '../support/scheduleScenario';

/** Both sides of every entry's start, and `sampleMinutes` after `now`. */
function listSampleInstants({ entries }, now, sampleMinutes) {
  const endsAt = entries.at(-1).startsAt;
  return [
    ...entries
      .flatMap(({ startsAt }) => [startsAt - MINUTE_MS, startsAt])
      .filter(instant => instant >= now && instant < endsAt),
    ...sampleMinutes.map(minutes => now + minutes * MINUTE_MS),
    now + 14 * DAY_MS,
  ];
}

function assertAtEveryInstant(assertAgreement) {
  const property = fc.property(
    scheduleScenarioArbitrary,
    fc.boolean(),
    fc.array(fc.nat(14 * 24 * 60), { minLength: 30, maxLength: 30 }),
    ({ digests, timeSettings, today, now }, followsNextCommute, minutes) => {
      const snapshot = buildWidgetSnapshot(
        { digests, timeSettings, followsNextCommute },
        today,
      );
      const selectedId = followsNextCommute ? null : digests[0].destination.id;
      for (const instant of listSampleInstants(snapshot, now, minutes)) {
        const time = {
          ...timeSettings,
          now: instant,
          today: toLocalDateTime(instant, timeSettings.timeZone).date,
        };
        assertAgreement(
          resolveWidgetDisplay(snapshot, [], instant).entry,
          createTodayModel(digests, selectedId, time),
          time,
        );
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 40 });
}

test('the widget shows what Today would show, for at least two weeks', () => {
  assertAtEveryInstant((entry, { digest, banner }) => {
    expect(entry.title).toBe(digest.destination.name);
    expect(entry).toMatchObject(
      banner.kind === 'suggestion'
        ? {
            headline: banner.leaveTime,
            caption: banner.caption.replace(/ \d{4}/, ''),
            details: [expect.any(String), banner.sourceLabel],
          }
        : { kind: 'noSuggestion' },
    );
  });
});

test('before the target, Leave cancels a reminder exactly when the trip counts as its commute', () => {
  assertAtEveryInstant((entry, { nextCommute }, { now, timeZone }) => {
    if (now > nextCommute.targetAt) {
      return;
    }
    const completedDate = getCompletedDate(nextCommute.destination, {
      departAt: now,
      utcOffsetMin: timeZone.getOffsetMinutes(now),
    });
    expect(entry.notificationIds).toEqual(
      completedDate === nextCommute.date ? [getReminderId(nextCommute)] : [],
    );
  });
});
