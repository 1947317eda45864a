import { z } from 'zod';
import { idSchema, instantSchema } from '../records/fields';

/** One tap on a widget. The iOS extension writes the same JSON. */
export const widgetRequestSchema = z.object({
  id: idSchema,
  kind: z.enum(['depart', 'arrive']),
  destinationId: idSchema,
  requestedAt: instantSchema,
  applied: z.boolean().default(false),
});

export type WidgetRequest = z.infer<typeof widgetRequestSchema>;
