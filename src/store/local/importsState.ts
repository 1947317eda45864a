import { z } from 'zod';

export const importsStateSchema = z.object({});
