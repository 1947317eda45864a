import { z } from 'zod';

export const settingsStateSchema = z.object({
  remindersOn: z.boolean().default(true),
  widgetFollowsNextCommute: z.boolean().default(false),
});
