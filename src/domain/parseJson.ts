import type { z } from 'zod';

/** Returns undefined when `text` is not JSON that satisfies `schema`. */
export function parseJson<T>(
  text: string,
  schema: z.ZodType<T>,
): T | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
