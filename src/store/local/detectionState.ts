import { z } from 'zod';

export const detectionStateSchema = z.object({
  detectionOn: z.boolean().default(false),
});
