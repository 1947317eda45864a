import { z } from 'zod';

export const notificationsStateSchema = z.object({});
