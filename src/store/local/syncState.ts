import { z } from 'zod';
import { instantSchema } from '../../domain/records/fields';

export const syncStateSchema = z.object({
  /** The outbox records changes only while this is set. */
  accountId: z.string().nullable().default(null),
  cursor: z.string().nullable().default(null),
  /** True between pages, when a trip can precede its destination's edit. */
  isPullIncomplete: z.boolean().default(false),
  /** True while records exist that neither the outbox nor the store has. */
  needsFullUpload: z.boolean().default(true),
  /** Where the full upload resumes. Invalid while `cursor` is null. */
  lastUploadedPageId: z.string().nullable().default(null),
  /** The user deleted the account's copy and has not approved a new upload. */
  isErasedByUser: z.boolean().default(false),
  /** The app version that skipped a record. Another version pulls it again. */
  skippedByAppVersion: z.string().nullable().default(null),
  /** The end of the last complete exchange that transferred anything. */
  lastSyncAt: instantSchema.nullable().default(null),
  /** The outbox holds the entries numbered [outboxStart, outboxEnd). */
  outboxStart: z.int().default(0),
  outboxEnd: z.int().default(0),
});

export type SyncState = z.infer<typeof syncStateSchema>;

export function hasPendingUploads(sync: SyncState): boolean {
  return sync.needsFullUpload || sync.outboxStart < sync.outboxEnd;
}
