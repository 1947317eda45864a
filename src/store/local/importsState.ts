import { z } from 'zod';
import { idSchema, instantSchema } from '../../domain/records/fields';

const importEntrySchema = z.object({
  /** Equals `importedAt` of its trips. */
  importedAt: instantSchema,
  fileName: z.string(),
  /** Below `plannedTripCount` when the import was interrupted. */
  tripCount: z.int(),
  plannedTripCount: z.int(),
  /** Each with the version that the import wrote. */
  createdDestinations: z.array(
    z.object({ id: idSchema, updatedAt: instantSchema }),
  ),
});

export type ImportEntry = z.infer<typeof importEntrySchema>;

export const importsStateSchema = z.object({
  /** The imports that can be undone, oldest first. */
  history: z.array(importEntrySchema).default([]),
});
