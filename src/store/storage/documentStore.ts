import { union } from 'es-toolkit/array/union';
import QuickLRU from 'quick-lru';
import type { z } from 'zod';
import { parseJson } from '../../domain/parseJson';
import type { KeyValueStorage } from '../../services/keyValueStorage';
import {
  createOverlayReader,
  type DocumentReader,
  type WriteBatch,
} from './documentReader';
import { CorruptDocumentError, StorageWriteError } from './errors';

const CACHED_DOCUMENT_COUNT = 32;

interface DocumentStore extends DocumentReader {
  /** Writes `batch` immediately, ahead of any staged batch. */
  writeBatch(batch: WriteBatch): Promise<void>;
  /** Replaces the staged batches. Reads see them before they are flushed. */
  stageBatches(batches: WriteBatch[]): void;
  /** Writes the staged batches in order. A failed batch stays staged. */
  flushBatches(): Promise<void>;
  /** Stored and staged keys, including keys that are staged for removal. */
  listKeys(): Promise<string[]>;
  clearCache(): void;
}

/** Validated, cached JSON documents. Callers must serialize their calls. */
export function createDocumentStore(storage: KeyValueStorage): DocumentStore {
  const cache = new QuickLRU<string, unknown>({
    maxSize: CACHED_DOCUMENT_COUNT,
  });
  let stagedBatches: WriteBatch[] = [];

  const storageReader: DocumentReader = {
    async readMany<T>(keys: string[], schema: z.ZodType<T>) {
      const documents = new Map<string, T>();
      for (const [key, text] of Object.entries(await storage.getMany(keys))) {
        if (text === null) {
          continue;
        }
        const document = parseJson(text, schema);
        if (document === undefined) {
          throw new CorruptDocumentError(key);
        }
        documents.set(key, document);
        cache.set(key, document);
      }
      return documents;
    },
  };
  const cachedReader = createOverlayReader(storageReader, cache);

  async function writeBatch(batch: WriteBatch): Promise<void> {
    const entries: Record<string, string> = {};
    const removedKeys: string[] = [];
    batch.forEach((document, key) => {
      if (document === null) {
        removedKeys.push(key);
      } else {
        entries[key] = JSON.stringify(document);
      }
    });
    try {
      await storage.setMany(entries);
      await storage.removeMany(removedKeys);
    } catch (error) {
      throw new StorageWriteError(error);
    }
    batch.forEach((document, key) => cache.set(key, document));
  }

  return {
    writeBatch,
    readMany(keys, schema) {
      const reader = stagedBatches.reduce(createOverlayReader, cachedReader);
      return reader.readMany(keys, schema);
    },
    stageBatches(batches) {
      stagedBatches = batches;
    },
    async flushBatches() {
      for (const batch of stagedBatches) {
        await writeBatch(batch);
        stagedBatches = stagedBatches.slice(1);
      }
    },
    async listKeys() {
      const stagedKeys = stagedBatches.flatMap(batch => [...batch.keys()]);
      return union(await storage.getAllKeys(), stagedKeys);
    },
    clearCache: () => cache.clear(),
  };
}
