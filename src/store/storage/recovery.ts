import { chunk } from 'es-toolkit/array/chunk';
import { union } from 'es-toolkit/array/union';
import type { z } from 'zod';
import { parseJson } from '../../domain/parseJson';
import {
  destinationSchema,
  type Destination,
} from '../../domain/records/destination';
import type { Trip } from '../../domain/records/trip';
import type { KeyValueStorage } from '../../services/keyValueStorage';
import { localStateSchema, SLICE_NAMES } from '../local/localState';
import { syncStateSchema } from '../local/syncState';
import type { WriteBatch } from './documentReader';
import {
  FORMAT_VERSION,
  indexRootSchema,
  journalSchema,
  outboxEntrySchema,
  pageSchema,
  type Journal,
} from './documents';
import { createIndexBuilder } from './indexBuilder';
import {
  CATALOG_KEY,
  FORMAT_KEY,
  getDestinationKey,
  getPageKey,
  getSliceKey,
  isDerivedKey,
  JOURNAL_KEY,
  KEY_PREFIXES,
  listKeySuffixes,
} from './keys';
import { createRecoveredDestination, salvageTrips } from './salvage';
import { groupTripsByPage, upsertTrips } from './tripPages';

const READ_BATCH_SIZE = 64;

interface Recovery {
  storage: KeyValueStorage;
  /** Stored keys and the keys that the journal adds. */
  keys: string[];
  /** Unreadable text by original key. */
  corruptTexts: Map<string, string>;
  batch: WriteBatch;
}

/** Reads through the documents that recovery has already replaced. */
async function readTexts(
  { storage, batch }: Recovery,
  keys: string[],
): Promise<Map<string, string>> {
  const texts = new Map<string, string>();
  for (const keyBatch of chunk(keys, READ_BATCH_SIZE)) {
    for (const [key, storedText] of Object.entries(
      await storage.getMany(keyBatch),
    )) {
      const text = batch.has(key) ? JSON.stringify(batch.get(key)) : storedText;
      if (text !== null && batch.get(key) !== null) {
        texts.set(key, text);
      }
    }
  }
  return texts;
}

function listKeys(recovery: Recovery, prefix: string): string[] {
  return recovery.keys.filter(key => key.startsWith(prefix));
}

function parseOrQuarantine<T>(
  recovery: Recovery,
  key: string,
  text: string | undefined,
  schema: z.ZodType<T>,
): T | undefined {
  if (text === undefined) {
    return undefined;
  }
  const document = parseJson(text, schema);
  if (document === undefined) {
    recovery.corruptTexts.set(key, text);
  }
  return document;
}

async function replayJournal(recovery: Recovery): Promise<Journal> {
  const text = (await readTexts(recovery, [JOURNAL_KEY])).get(JOURNAL_KEY);
  const journal = parseOrQuarantine(
    recovery,
    JOURNAL_KEY,
    text,
    journalSchema,
  ) ?? {
    trips: [],
    documents: {},
  };
  for (const [key, document] of Object.entries(journal.documents)) {
    recovery.batch.set(key, document);
  }
  recovery.keys = union(recovery.keys, Object.keys(journal.documents));
  return journal;
}

async function recoverDestinations(
  recovery: Recovery,
): Promise<Map<string, Destination>> {
  const ids = listKeySuffixes(recovery.keys, KEY_PREFIXES.destination);
  const texts = await readTexts(recovery, ids.map(getDestinationKey));
  const destinations = new Map<string, Destination>();
  for (const id of ids) {
    const key = getDestinationKey(id);
    const destination =
      parseOrQuarantine(recovery, key, texts.get(key), destinationSchema) ??
      createRecoveredDestination(id);
    destinations.set(id, destination);
    recovery.batch.set(key, destination);
  }
  return destinations;
}

/** Index roots hold copies of recent trips, which can refill a corrupt page. */
async function readIndexedTrips(recovery: Recovery): Promise<Trip[]> {
  const texts = await readTexts(
    recovery,
    listKeys(recovery, KEY_PREFIXES.root),
  );
  return [...texts.values()].reduce<Trip[]>(
    (trips, text) =>
      upsertTrips(trips, parseJson(text, indexRootSchema)?.recentTrips ?? []),
    [],
  );
}

async function recoverPages(
  recovery: Recovery,
  journal: Journal,
  onPage: (pageId: string, page: Trip[]) => void,
): Promise<void> {
  const journalTrips = groupTripsByPage(journal.trips);
  const indexedTrips = groupTripsByPage(await readIndexedTrips(recovery));
  const pageIds = union(listKeySuffixes(recovery.keys, KEY_PREFIXES.page), [
    ...journalTrips.keys(),
    ...indexedTrips.keys(),
  ]);
  for (const idBatch of chunk(pageIds, READ_BATCH_SIZE)) {
    const texts = await readTexts(recovery, idBatch.map(getPageKey));
    for (const pageId of idBatch) {
      const key = getPageKey(pageId);
      const text = texts.get(key);
      const storedPage = parseOrQuarantine(recovery, key, text, pageSchema);
      const page = upsertTrips(
        storedPage ??
          upsertTrips(indexedTrips.get(pageId) ?? [], salvageTrips(text ?? '')),
        journalTrips.get(pageId) ?? [],
      );
      if (!storedPage || journalTrips.has(pageId)) {
        recovery.batch.set(key, page);
      }
      onPage(pageId, page);
    }
  }
}

/** Resets invalid local documents to their defaults. Returns their count. */
async function resetInvalidDocuments(
  recovery: Recovery,
  keys: string[],
  schema: z.ZodType,
): Promise<number> {
  const texts = [...(await readTexts(recovery, keys))];
  const invalidTexts = texts.filter(([, text]) => !parseJson(text, schema));
  invalidTexts.forEach(([key]) => recovery.batch.set(key, null));
  return invalidTexts.length;
}

async function recoverLocalState(recovery: Recovery): Promise<void> {
  for (const name of SLICE_NAMES) {
    await resetInvalidDocuments(
      recovery,
      [getSliceKey(name)],
      localStateSchema.shape[name],
    );
  }
  const lostOutboxEntryCount = await resetInvalidDocuments(
    recovery,
    listKeys(recovery, KEY_PREFIXES.outbox),
    outboxEntrySchema,
  );
  const syncKey = getSliceKey('sync');
  const syncText = (await readTexts(recovery, [syncKey])).get(syncKey);
  // A full exchange restores whatever the sync store still has.
  if (
    syncText &&
    (lostOutboxEntryCount > 0 || recovery.corruptTexts.size > 0)
  ) {
    const sync = parseJson(syncText, syncStateSchema);
    recovery.batch.set(syncKey, {
      ...sync,
      cursor: null,
      needsFullUpload: true,
    });
  }
}

/**
 * Reads all of `storage` and returns the batches that make it consistent:
 * the journal replayed, corrupt records quarantined and the indexes rebuilt.
 * It also initializes an empty storage.
 */
export async function planRecovery(
  storage: KeyValueStorage,
): Promise<WriteBatch[]> {
  const keys = await storage.getAllKeys();
  const batch: WriteBatch = new Map();
  const recovery: Recovery = { storage, keys, corruptTexts: new Map(), batch };

  const journal = await replayJournal(recovery);
  const destinations = await recoverDestinations(recovery);
  const indexBuilder = createIndexBuilder(destinations);
  await recoverPages(recovery, journal, indexBuilder.addPage);
  await recoverLocalState(recovery);

  const previousQuarantineCount = listKeys(
    recovery,
    KEY_PREFIXES.quarantine,
  ).length;
  const quarantineBatch: WriteBatch = new Map(
    [...recovery.corruptTexts].map(([key, text], index) => [
      KEY_PREFIXES.quarantine + (previousQuarantineCount + index),
      { key, text },
    ]),
  );
  const indexBatch: WriteBatch = new Map(
    keys.filter(isDerivedKey).map(key => [key, null]),
  );
  indexBuilder.writeIndexes(indexBatch);
  indexBatch.set(FORMAT_KEY, { version: FORMAT_VERSION });
  indexBatch.set(CATALOG_KEY, {
    destinationIds: [...destinations.keys()],
    quarantineCount: previousQuarantineCount + quarantineBatch.size,
  });

  // The journal brackets the writes, so an interrupted recovery runs again.
  return [
    quarantineBatch,
    new Map([[JOURNAL_KEY, journal]]),
    batch,
    indexBatch,
    new Map([[JOURNAL_KEY, null]]),
  ];
}
