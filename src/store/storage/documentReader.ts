import type { z } from 'zod';
import { CorruptDocumentError } from './errors';

/** Values by key. A null value removes the key. */
export type WriteBatch = Map<string, unknown>;

export interface DocumentReader {
  /** Absent keys are omitted. Throws `CorruptDocumentError` on invalid ones. */
  readMany<T>(keys: string[], schema: z.ZodType<T>): Promise<Map<string, T>>;
}

export async function readOptional<T>(
  reader: DocumentReader,
  key: string,
  schema: z.ZodType<T>,
): Promise<T | undefined> {
  return (await reader.readMany([key], schema)).get(key);
}

function requireDocument<T>(key: string, document: T | undefined): T {
  if (document === undefined) {
    throw new CorruptDocumentError(key);
  }
  return document;
}

export async function readRequired<T>(
  reader: DocumentReader,
  key: string,
  schema: z.ZodType<T>,
): Promise<T> {
  return requireDocument(key, await readOptional(reader, key, schema));
}

export async function readAllRequired<T>(
  reader: DocumentReader,
  keys: string[],
  schema: z.ZodType<T>,
): Promise<T[]> {
  const documents = await reader.readMany(keys, schema);
  return keys.map(key => requireDocument(key, documents.get(key)));
}

/** A reader in which the already validated values of `overlay` mask `base`. */
export function createOverlayReader(
  base: DocumentReader,
  overlay: Pick<WriteBatch, 'get'>,
): DocumentReader {
  return {
    async readMany<T>(keys: string[], schema: z.ZodType<T>) {
      const documents = new Map<string, T>();
      const missingKeys: string[] = [];
      for (const key of keys) {
        const document = overlay.get(key);
        if (document === undefined) {
          missingKeys.push(key);
        } else if (document !== null) {
          documents.set(key, document as T);
        }
      }
      if (missingKeys.length === 0) {
        return documents;
      }
      return new Map([
        ...documents,
        ...(await base.readMany(missingKeys, schema)),
      ]);
    },
  };
}
