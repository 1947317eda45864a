import { parseJson } from '../../domain/parseJson';
import type { DestinationDigest } from '../../domain/records/digest';
import type { KeyValueStorage } from '../../services/keyValueStorage';
import { createOverlayReader, type DocumentReader } from './documentReader';
import { FORMAT_VERSION, formatSchema, type Journal } from './documents';
import { createDocumentStore } from './documentStore';
import { NewerFormatError } from './errors';
import { FORMAT_KEY, JOURNAL_KEY, KEY_PREFIXES, listKeySuffixes } from './keys';
import { planRecovery } from './recovery';
import { readDigests, readSnapshot, type DatabaseSnapshot } from './snapshot';
import { planWrites } from './writePlan';

/**
 * Paged storage with a write-ahead journal. Callers must serialize their calls
 * and call `recover` after a `CorruptDocumentError`.
 */
export interface Database {
  reader: DocumentReader;
  open(): Promise<DatabaseSnapshot>;
  recover(): Promise<DatabaseSnapshot>;
  /** Durable once resolved. Returns the digests that changed. */
  commit(journal: Journal): Promise<DestinationDigest[]>;
  /** Moves the committed journal into pages and indexes. */
  checkpoint(): Promise<void>;
  listPageIds(): Promise<string[]>;
}

export function createDatabase(storage: KeyValueStorage): Database {
  const documents = createDocumentStore(storage);

  async function recover(): Promise<DatabaseSnapshot> {
    const batches = await planRecovery(storage);
    documents.clearCache();
    documents.stageBatches(batches);
    return readSnapshot(documents);
  }

  async function open(): Promise<DatabaseSnapshot> {
    const texts = await storage.getMany([FORMAT_KEY, JOURNAL_KEY]);
    const format = parseJson(texts[FORMAT_KEY] ?? '', formatSchema);
    if (format && format.version > FORMAT_VERSION) {
      throw new NewerFormatError(format.version);
    }
    const wasInterrupted = typeof texts[JOURNAL_KEY] === 'string';
    return !format || wasInterrupted ? recover() : readSnapshot(documents);
  }

  async function commit(journal: Journal): Promise<DestinationDigest[]> {
    // The previous journal must be checkpointed before it is overwritten.
    await documents.flushBatches();
    const { batch, affectedDestinationIds } = await planWrites(
      documents,
      journal,
    );
    const digests = await readDigests(
      createOverlayReader(documents, batch),
      affectedDestinationIds,
    );
    if (batch.size === 1) {
      // A single-key write is atomic without a journal.
      await documents.writeBatch(batch);
    } else {
      await documents.writeBatch(new Map([[JOURNAL_KEY, journal]]));
      documents.stageBatches([batch, new Map([[JOURNAL_KEY, null]])]);
    }
    return digests;
  }

  async function listPageIds(): Promise<string[]> {
    return listKeySuffixes(
      await documents.listKeys(),
      KEY_PREFIXES.page,
    ).sort();
  }

  return {
    reader: documents,
    open,
    recover,
    commit,
    checkpoint: documents.flushBatches,
    listPageIds,
  };
}
