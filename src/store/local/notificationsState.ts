import { z } from 'zod';
import { ledgerEntrySchema } from '../../domain/notifications/notificationLedger';
import { instantSchema } from '../../domain/records/fields';

export const notificationsStateSchema = z.object({
  ledger: z.record(z.string(), ledgerEntrySchema).default({}),
  /** The end of each snooze, by reminder id. */
  snoozes: z.record(z.string(), instantSchema).default({}),
});
