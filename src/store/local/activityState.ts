import { z } from 'zod';
import { instantSchema } from '../../domain/records/fields';

/** Dropped widget requests and skipped sync records, newest first. */
export const activityStateSchema = z.object({
  entries: z
    .array(z.object({ at: instantSchema, message: z.string() }))
    .default([]),
});
