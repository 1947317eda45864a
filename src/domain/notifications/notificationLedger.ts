import { mapValues } from 'es-toolkit/object/mapValues';
import { z } from 'zod';
import { instantSchema } from '../records/fields';
import { DAY_MS, HOUR_MS, MINUTE_MS, type Instant } from '../time/units';
import type { PlannedNotification } from './plannedNotification';

/** Outlasts a date that repeats after travel across the date line. */
const CLEARED_RETENTION_MS = 3 * DAY_MS;
/** A delivery further in the future was recorded while the clock was wrong. */
const MAX_CLOCK_REWIND_MS = 12 * HOUR_MS;
/** The system may still list a notification that it is about to deliver. */
const DELIVERY_TOLERANCE_MS = MINUTE_MS;

export const ledgerEntrySchema = z.object({
  /**
   * `unconfirmed` is stored before the call to the system, which may or may not
   * hold it. `cleared` was delivered and then cancelled, and must not repeat.
   */
  status: z.enum([
    'unconfirmed',
    'denied',
    'scheduled',
    'delivered',
    'cleared',
  ]),
  /** The earliest trigger time that the system may hold, if any. */
  fireAt: instantSchema.nullable(),
  text: z.string(),
  isSilent: z.boolean(),
});

type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

/** What the app has asked of the system, by notification id. */
export type Ledger = Record<string, LedgerEntry>;

export interface PlanItem extends PlannedNotification {
  /** From this instant it is delivered only if it was scheduled earlier. */
  staleAt?: Instant;
}

export interface PendingListing {
  ids: ReadonlySet<string>;
  listedAt: Instant;
}

export interface LedgerDiff {
  idsToCancel: string[];
  itemsToSchedule: PlanItem[];
}

function getText({ content }: PlanItem): string {
  return `${content.title}\n${content.body}`;
}

function isDelivered({ status }: LedgerEntry): boolean {
  return status === 'delivered' || status === 'cleared';
}

function isDue({ fireAt }: LedgerEntry, now: Instant): boolean {
  return fireAt !== null && fireAt <= now;
}

/** Makes the next diff schedule the notification again. */
export function resetEntry(entry: LedgerEntry): LedgerEntry {
  return { ...entry, status: 'unconfirmed', fireAt: null };
}

/** Corrects `ledger` after erased alarms, delayed alarms and interrupted calls. */
export function auditLedger(
  ledger: Ledger,
  { ids, listedAt }: PendingListing,
): Ledger {
  return mapValues(ledger, (entry, id): LedgerEntry => {
    if (ids.has(id)) {
      const isDelayed = isDue(entry, listedAt - DELIVERY_TOLERANCE_MS);
      return isDelayed ? resetEntry(entry) : entry;
    }
    if (entry.status !== 'scheduled' && entry.status !== 'unconfirmed') {
      return entry;
    }
    return isDue(entry, listedAt)
      ? { ...entry, status: 'delivered' }
      : resetEntry(entry);
  });
}

function isObsolete(entry: LedgerEntry, now: Instant): boolean {
  const ageMs = now - (entry.fireAt ?? now);
  return (
    (entry.status === 'cleared' && ageMs > CLEARED_RETENTION_MS) ||
    (isDelivered(entry) && ageMs < -MAX_CLOCK_REWIND_MS)
  );
}

/** Marks what has fired by `now` as delivered and drops obsolete entries. */
export function advanceLedger(ledger: Ledger, now: Instant): Ledger {
  const retainedEntries = Object.entries(ledger).filter(
    ([, entry]) => !isObsolete(entry, now),
  );
  return mapValues(Object.fromEntries(retainedEntries), (entry): LedgerEntry =>
    entry.status === 'scheduled' && isDue(entry, now)
      ? { ...entry, status: 'delivered' }
      : entry,
  );
}

/** `ledger` must already be advanced to `now`. */
export function diffLedger(
  ledger: Ledger,
  plan: readonly PlanItem[],
  { now, hasPermission }: { now: Instant; hasPermission: boolean },
): LedgerDiff {
  function needsScheduling(item: PlanItem): boolean {
    const entry = ledger[item.id];
    switch (entry?.status) {
      case undefined:
        return now < (item.staleAt ?? Infinity);
      case 'denied':
        return hasPermission && now < (item.staleAt ?? Infinity);
      case 'unconfirmed':
        return true;
      case 'scheduled':
        return entry.fireAt !== item.fireAt || entry.text !== getText(item);
      case 'delivered':
      case 'cleared':
        return false;
    }
  }

  const plannedIds = new Set(plan.map(item => item.id));
  return {
    idsToCancel: Object.keys(ledger).filter(
      id => !plannedIds.has(id) && ledger[id]?.status !== 'cleared',
    ),
    itemsToSchedule: plan.filter(needsScheduling),
  };
}

/** The write-ahead record for calls that are about to schedule `items`. */
export function recordScheduleIntents(
  ledger: Ledger,
  items: readonly PlanItem[],
  now: Instant,
): Ledger {
  const updatedLedger = { ...ledger };
  for (const item of items) {
    // Until the call is confirmed, the system may hold either trigger.
    const fireAt = Math.min(
      ledger[item.id]?.fireAt ?? Infinity,
      item.fireAt > now ? item.fireAt : Infinity,
    );
    updatedLedger[item.id] = {
      status: 'unconfirmed',
      fireAt: Number.isFinite(fireAt) ? fireAt : null,
      text: getText(item),
      isSilent: item.content.category === 'tripInProgress',
    };
  }
  return updatedLedger;
}

export type CallResult =
  | { id: string; outcome: 'canceled' | 'denied' }
  | { id: string; outcome: 'scheduled'; fireAt: Instant };

export function recordCallResults(
  ledger: Ledger,
  results: readonly CallResult[],
): Ledger {
  const updatedLedger = { ...ledger };
  for (const result of results) {
    const { id } = result;
    const entry = ledger[id];
    if (!entry) {
      continue;
    }
    if (result.outcome === 'scheduled') {
      const { fireAt } = result;
      updatedLedger[id] = { ...entry, status: 'scheduled', fireAt };
    } else if (result.outcome === 'denied') {
      updatedLedger[id] = { ...entry, status: 'denied', fireAt: null };
    } else if (isDelivered(entry) && !entry.isSilent) {
      updatedLedger[id] = { ...entry, status: 'cleared' };
    } else {
      // It never alerted, so it may return, as it does after Undo.
      delete updatedLedger[id];
    }
  }
  return updatedLedger;
}
