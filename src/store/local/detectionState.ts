import { z } from 'zod';
import { candidateSchema } from '../../domain/detection/candidate';

const offReasonSchema = z.enum(['noPins', 'noPermission']);
export type DetectionOffReason = z.infer<typeof offReasonSchema>;

export const detectionStateSchema = z.object({
  detectionOn: z.boolean().default(false),
  /** Why the toggle reverted. Null when the user turned it off. */
  offReason: offReasonSchema.nullable().default(null),
  candidates: z.array(candidateSchema).default([]),
  /** Applied crossings that the region monitor may still hold after a kill. */
  appliedCrossingIds: z.array(z.string()).default([]),
});

export type DetectionState = z.infer<typeof detectionStateSchema>;
