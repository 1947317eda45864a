import { sortBy } from 'es-toolkit/array/sortBy';
import { getDueAt, iterateCommutes, type Commute } from '../advice/commute';
import type { DestinationDigest } from '../records/digest';
import { addDays } from '../time/calendar';
import {
  formatClockTime,
  formatDuration,
  type TimeSettings,
} from '../time/format';
import { toLocalDateTime, type TimeZone } from '../time/timeZone';
import { MINUTE_MS, type Instant } from '../time/units';
import { getReminderId } from './notificationIds';
import type { PlanItem } from './notificationLedger';

export const SNOOZE_MS = 5 * MINUTE_MS;
export const OPEN_APP_TEXT = 'Open Leeway to keep your reminders coming.';

const HORIZON_DAY_COUNT = 14;
/** iOS keeps 64 pending notifications, and an overdue trip needs one. */
const MAX_PENDING_REMINDER_COUNT = 63;

interface ReminderInputs {
  digests: readonly DestinationDigest[];
  /** The end of each snooze, by reminder id. */
  snoozes: Readonly<Record<string, Instant>>;
  timeSettings: TimeSettings;
}

interface Reminder {
  commute: Commute;
  fireAt: Instant;
}

/** Two weeks from today and two weeks of active days, so a pause uses up none. */
function listRemindedCommutes(
  digest: DestinationDigest,
  now: Instant,
  timeZone: TimeZone,
): Commute[] {
  const today = toLocalDateTime(now, timeZone).date;
  const horizonDate = addDays(today, HORIZON_DAY_COUNT);
  const activeDayCount =
    (digest.destination.weekdays.length * HORIZON_DAY_COUNT) / 7;
  const commutes: Commute[] = [];
  for (const commute of iterateCommutes(digest, now, timeZone)) {
    if (commute.leaveAt === null) {
      break;
    }
    commutes.push(commute);
    if (commute.date > horizonDate && commutes.length > activeDayCount) {
      break;
    }
  }
  return commutes;
}

/**
 * Keeps the soonest pending reminders, but first the next one of each
 * destination, so that busy destinations cannot displace a paused one.
 */
function limitPendingReminders(
  remindersByDestination: Reminder[][],
  now: Instant,
): Reminder[][] {
  const candidates = remindersByDestination.flatMap(reminders =>
    reminders
      .filter(reminder => reminder.fireAt > now)
      .map((reminder, index) => ({ reminder, rank: index === 0 ? 0 : 1 })),
  );
  const excessReminders = new Set(
    sortBy(candidates, ['rank', ({ reminder }) => reminder.fireAt])
      .slice(MAX_PENDING_REMINDER_COUNT)
      .map(({ reminder }) => reminder),
  );
  return remindersByDestination.map(reminders =>
    reminders.filter(reminder => !excessReminders.has(reminder)),
  );
}

function toPlanItem(
  { commute, fireAt }: Reminder,
  isLast: boolean,
  timeSettings: TimeSettings,
): PlanItem {
  const { destination, estimate, targetAt } = commute;
  const leaveAt = getDueAt(commute);
  const sentences = [
    `Arrive by ${formatClockTime(targetAt, timeSettings)}.`,
    estimate && `Allow ${formatDuration(estimate.minutes)}.`,
    isLast && OPEN_APP_TEXT,
  ];
  return {
    id: getReminderId(commute),
    fireAt,
    staleAt: Math.max(leaveAt, fireAt) + MINUTE_MS,
    content: {
      category: 'reminder',
      title: `Leave for ${destination.name} at ${formatClockTime(leaveAt, timeSettings)}`,
      body: sentences.filter(Boolean).join(' '),
    },
  };
}

/** Soonest first. A reminder stays in the plan until its commute starts or expires. */
export function planReminders(
  { digests, snoozes, timeSettings }: ReminderInputs,
  now: Instant,
): PlanItem[] {
  const createReminder = (commute: Commute): Reminder => ({
    commute,
    fireAt: Math.max(
      getDueAt(commute) - commute.destination.reminderLeadMin * MINUTE_MS,
      snoozes[getReminderId(commute)] ?? -Infinity,
    ),
  });
  const remindersByDestination = digests
    .filter(digest => digest.destination.reminderOn)
    .map(digest => listRemindedCommutes(digest, now, timeSettings.timeZone))
    .map(commutes => commutes.map(createReminder));
  const items = limitPendingReminders(remindersByDestination, now).flatMap(
    reminders =>
      reminders.map(reminder =>
        toPlanItem(reminder, reminder === reminders.at(-1), timeSettings),
      ),
  );
  return sortBy(items, ['fireAt']);
}

/** Undefined when the commute has started, expired or left the schedule. */
export function findRemindedCommute(
  digests: readonly DestinationDigest[],
  reminderId: string,
  now: Instant,
  timeZone: TimeZone,
): Commute | undefined {
  return digests
    .flatMap(digest => listRemindedCommutes(digest, now, timeZone))
    .find(commute => getReminderId(commute) === reminderId);
}
