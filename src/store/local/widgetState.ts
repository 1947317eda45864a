import { z } from 'zod';
import { idSchema, instantSchema } from '../../domain/records/fields';

export const widgetStateSchema = z.object({
  /** An Arrive tap without an open trip; Today offers to add the departure. */
  unmatchedArrival: z
    .object({ destinationId: idSchema, arriveAt: instantSchema })
    .nullable()
    .default(null),
  /** Newest first. A malformed request is identified by its queue key. */
  appliedRequestIds: z.array(z.string()).default([]),
  publishedSnapshotHash: z.string().nullable().default(null),
});
