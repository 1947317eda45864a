import { z } from 'zod';
import { instantSchema } from '../../domain/records/fields';

export const syncStateSchema = z.object({
  /** The outbox records changes only while this is set. */
  accountId: z.string().nullable().default(null),
  cursor: z.string().nullable().default(null),
  /** True while records exist that neither the outbox nor the store has. */
  needsFullUpload: z.boolean().default(true),
  lastSyncAt: instantSchema.nullable().default(null),
  /** The outbox holds the entries numbered [outboxStart, outboxEnd). */
  outboxStart: z.int().default(0),
  outboxEnd: z.int().default(0),
});
