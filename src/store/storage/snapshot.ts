import { z } from 'zod';
import { destinationSchema } from '../../domain/records/destination';
import type { DestinationDigest } from '../../domain/records/digest';
import {
  localStateSchema,
  SLICE_NAMES,
  type LocalState,
} from '../local/localState';
import { readRequired, type DocumentReader } from './documentReader';
import { catalogSchema, indexRootSchema } from './documents';
import { CorruptDocumentError } from './errors';
import {
  CATALOG_KEY,
  getDestinationKey,
  getRootKey,
  getSliceKey,
} from './keys';
import { countTrips } from './tripRanges';

/** What launch reads. Its size does not depend on the number of trips. */
export interface DatabaseSnapshot {
  /** Includes deleted destinations. */
  digests: DestinationDigest[];
  local: LocalState;
  quarantineCount: number;
}

/** Ids without a stored destination are omitted. */
export async function readDigests(
  reader: DocumentReader,
  destinationIds: string[],
): Promise<DestinationDigest[]> {
  const destinations = await reader.readMany(
    destinationIds.map(getDestinationKey),
    destinationSchema,
  );
  const roots = await reader.readMany(
    destinationIds.map(getRootKey),
    indexRootSchema,
  );
  return [...destinations.values()].map(destination => {
    const root = roots.get(getRootKey(destination.id));
    if (!root) {
      throw new CorruptDocumentError(getRootKey(destination.id));
    }
    const tripCount = countTrips(root.segments);
    return { destination, tripCount, recentTrips: root.recentTrips };
  });
}

async function readLocalState(reader: DocumentReader): Promise<LocalState> {
  const sliceKeys = SLICE_NAMES.map(getSliceKey);
  const documents = await reader.readMany(sliceKeys, z.unknown());
  const result = localStateSchema.safeParse(
    Object.fromEntries(
      SLICE_NAMES.map(name => [name, documents.get(getSliceKey(name))]),
    ),
  );
  if (!result.success) {
    throw new CorruptDocumentError(String(result.error.issues[0]?.path[0]));
  }
  return result.data;
}

export async function readSnapshot(
  reader: DocumentReader,
): Promise<DatabaseSnapshot> {
  const catalog = await readRequired(reader, CATALOG_KEY, catalogSchema);
  return {
    digests: await readDigests(reader, catalog.destinationIds),
    local: await readLocalState(reader),
    quarantineCount: catalog.quarantineCount,
  };
}
