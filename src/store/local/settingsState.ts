import { z } from 'zod';

export const settingsStateSchema = z.object({
  remindersOn: z.boolean().default(true),
  widgetFollowsNextCommute: z.boolean().default(false),
  /** Restored with the records, so that another account needs approval. */
  approvedAccountId: z.string().nullable().default(null),
});
