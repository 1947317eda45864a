import { toLocalDateTime } from '../../domain/time/timeZone';
import type { Store } from '../store';

/** "leeway-trips-2027-01-11.csv". */
export function createFileName(
  store: Store,
  subject: string,
  extension: string,
): string {
  const { timeZone } = store.getState().timeSettings;
  const { date } = toLocalDateTime(store.services.clock.now(), timeZone);
  return `leeway-${subject}-${date}.${extension}`;
}
