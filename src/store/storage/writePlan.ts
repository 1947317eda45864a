import { groupBy } from 'es-toolkit/array/groupBy';
import { union } from 'es-toolkit/array/union';
import { getCountingFingerprint } from '../../domain/advice/countedTrips';
import { destinationSchema } from '../../domain/records/destination';
import type { Trip } from '../../domain/records/trip';
import {
  needsAttention,
  selectRecentTrips,
} from '../../domain/trips/recentTrips';
import {
  createOverlayReader,
  readOptional,
  readRequired,
  type DocumentReader,
  type WriteBatch,
} from './documentReader';
import {
  catalogSchema,
  EMPTY_INDEX_ROOT,
  indexRootSchema,
  pageSchema,
  rangeIndexSchema,
  type Journal,
  type RangeIndex,
} from './documents';
import {
  CATALOG_KEY,
  getDestinationKey,
  getPageKey,
  getRootKey,
  getSegmentId,
  getSegmentKey,
  KEY_PREFIXES,
  listKeySuffixes,
} from './keys';
import { scanRecentTrips } from './recentTripsScan';
import { groupTripsByPage, upsertTrips } from './tripPages';
import { measurePage, mergeRanges, setRange } from './tripRanges';

interface WritePlan {
  /** The documents before and after the transaction. */
  before: DocumentReader;
  after: DocumentReader;
  batch: WriteBatch;
  changedTrips: Trip[];
  changedPages: Map<string, Trip[]>;
}

/** Returns the ids of the destinations that gain, lose or change a trip. */
async function planPages(plan: WritePlan): Promise<string[]> {
  const tripsByPage = groupTripsByPage(plan.changedTrips);
  const pageKeys = [...tripsByPage.keys()].map(getPageKey);
  const storedPages = await plan.before.readMany(pageKeys, pageSchema);
  const changedIds = new Set(plan.changedTrips.map(trip => trip.id));
  tripsByPage.forEach((trips, pageId) => {
    const page = upsertTrips(storedPages.get(getPageKey(pageId)) ?? [], trips);
    plan.changedPages.set(pageId, page);
    plan.batch.set(getPageKey(pageId), page);
  });
  const previousVersions = [...storedPages.values()]
    .flat()
    .filter(trip => changedIds.has(trip.id));
  return [...previousVersions, ...plan.changedTrips].map(
    trip => trip.destinationId,
  );
}

/** Returns the new segment ranges of the destination's index root. */
async function planSegments(
  plan: WritePlan,
  destinationId: string,
  storedSegments: RangeIndex,
): Promise<RangeIndex> {
  const segments = { ...storedSegments };
  const pagesBySegment = groupBy([...plan.changedPages], ([pageId]) =>
    getSegmentId(pageId),
  );
  for (const [segmentId, pages] of Object.entries(pagesBySegment)) {
    const key = getSegmentKey(destinationId, segmentId);
    const pageIndex = storedSegments[segmentId]
      ? { ...(await readRequired(plan.before, key, rangeIndexSchema)) }
      : {};
    for (const [pageId, page] of pages) {
      setRange(pageIndex, pageId, measurePage(page, destinationId));
    }
    const segmentRange = mergeRanges(Object.values(pageIndex));
    setRange(segments, segmentId, segmentRange);
    plan.batch.set(key, segmentRange ? pageIndex : null);
  }
  return segments;
}

/** False when no older trip can replace one of `recentTrips`, as for a tap. */
function mayEvictRecentTrip(
  recentTrips: Trip[],
  changedTrips: Trip[],
): boolean {
  const recentTripsById = new Map(recentTrips.map(trip => [trip.id, trip]));
  return changedTrips.some(trip => {
    const previous = recentTripsById.get(trip.id);
    return (
      previous !== undefined &&
      (previous.status === 'closed' ||
        trip.deleted ||
        trip.departAt !== previous.departAt ||
        trip.destinationId !== previous.destinationId)
    );
  });
}

async function planIndex(
  plan: WritePlan,
  destinationId: string,
): Promise<void> {
  const rootKey = getRootKey(destinationId);
  const destinationKey = getDestinationKey(destinationId);
  const root =
    (await readOptional(plan.before, rootKey, indexRootSchema)) ??
    EMPTY_INDEX_ROOT;
  const previous = await readOptional(
    plan.before,
    destinationKey,
    destinationSchema,
  );
  const destination = await readOptional(
    plan.after,
    destinationKey,
    destinationSchema,
  );

  const segments = await planSegments(plan, destinationId, root.segments);
  const recentTrips = selectRecentTrips(
    destination,
    upsertTrips(root.recentTrips, plan.changedTrips).filter(
      trip => trip.destinationId === destinationId,
    ),
  );
  plan.batch.set(rootKey, { segments, recentTrips });

  if (!destination || destination.deleted) {
    return;
  }
  const needsScan =
    !previous ||
    previous.deleted ||
    getCountingFingerprint(previous) !== getCountingFingerprint(destination) ||
    mayEvictRecentTrip(root.recentTrips, plan.changedTrips);
  if (needsScan) {
    const attentionTrips = recentTrips.filter(needsAttention);
    plan.batch.set(rootKey, {
      segments,
      recentTrips: await scanRecentTrips(
        plan.after,
        destination,
        attentionTrips,
      ),
    });
  }
}

async function planCatalog(
  plan: WritePlan,
  changedIds: string[],
): Promise<void> {
  if (changedIds.length === 0) {
    return;
  }
  const catalog = await readRequired(plan.before, CATALOG_KEY, catalogSchema);
  const destinationIds = union(catalog.destinationIds, changedIds);
  plan.batch.set(CATALOG_KEY, { ...catalog, destinationIds });
}

/** Expands `journal` into every document that it changes, indexes included. */
export async function planWrites(
  reader: DocumentReader,
  journal: Journal,
): Promise<{ batch: WriteBatch; affectedDestinationIds: string[] }> {
  const batch: WriteBatch = new Map(Object.entries(journal.documents));
  const plan: WritePlan = {
    before: reader,
    after: createOverlayReader(reader, batch),
    batch,
    changedTrips: journal.trips,
    changedPages: new Map(),
  };
  const changedDestinationIds = listKeySuffixes(
    Object.keys(journal.documents),
    KEY_PREFIXES.destination,
  );
  const affectedDestinationIds = union(
    changedDestinationIds,
    await planPages(plan),
  );
  for (const destinationId of affectedDestinationIds) {
    await planIndex(plan, destinationId);
  }
  await planCatalog(plan, changedDestinationIds);
  return { batch, affectedDestinationIds };
}
