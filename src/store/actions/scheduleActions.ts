import type { DayOverride } from '../../domain/records/destination';
import { addDays, type LocalDate } from '../../domain/time/calendar';
import { toInstant, toLocalDateTime } from '../../domain/time/timeZone';
import type { Instant } from '../../domain/time/units';
import type { Transaction } from '../transaction';
import { updateDestination } from './destinationActions';
import { requireDigest } from './lookups';

export function getToday({ now, timeZone }: Transaction): LocalDate {
  return toLocalDateTime(now, timeZone).date;
}

/** Omits overrides before yesterday, which no rule reads. */
function listCurrentOverrides(
  transaction: Transaction,
  destinationId: string,
): [LocalDate, DayOverride][] {
  const { dayOverrides } = requireDigest(
    transaction,
    destinationId,
  ).destination;
  const yesterday = addDays(getToday(transaction), -1);
  return Object.entries(dayOverrides).filter(([date]) => date >= yesterday);
}

export function setDayOverride(
  transaction: Transaction,
  destinationId: string,
  date: LocalDate,
  override: DayOverride,
): void {
  const dayOverrides = Object.fromEntries(
    listCurrentOverrides(transaction, destinationId),
  );
  dayOverrides[date] = override;
  updateDestination(transaction, destinationId, { dayOverrides });
}

/** Also drops earlier overrides, which would take precedence over the pause. */
export function pauseDestination(
  transaction: Transaction,
  destinationId: string,
  resumeDate: LocalDate,
): void {
  const overrides = listCurrentOverrides(transaction, destinationId).filter(
    ([date]) => date >= resumeDate,
  );
  updateDestination(transaction, destinationId, {
    pausedUntil: resumeDate,
    dayOverrides: Object.fromEntries(overrides),
  });
}

export function resumeDestination(
  transaction: Transaction,
  destinationId: string,
): void {
  updateDestination(transaction, destinationId, { pausedUntil: null });
}

/** The `estimateResetAt` value for "Start fresh from today". */
export function getStartOfToday(transaction: Transaction): Instant {
  return toInstant(
    { date: getToday(transaction), time: '00:00' },
    transaction.timeZone,
  );
}
