import { z } from 'zod';
import { idSchema } from '../../domain/records/fields';
import { tripSchema } from '../../domain/records/trip';

export const FORMAT_VERSION = 1;

export const formatSchema = z.object({ version: z.int().positive() });

export const pageSchema = z.array(tripSchema);

export const catalogSchema = z.object({
  destinationIds: z.array(idSchema),
  quarantineCount: z.int(),
});

/** [closed trip count, earliest departAt, latest departAt] of live trips. */
const tripRangeSchema = z.tuple([z.number(), z.number(), z.number()]);
export type TripRange = z.infer<typeof tripRangeSchema>;

/** Ranges by page id in a segment, and by segment id in a root. */
export const rangeIndexSchema = z.record(z.string(), tripRangeSchema);
export type RangeIndex = z.infer<typeof rangeIndexSchema>;

/** The only part of a destination's history that launch reads. */
export const indexRootSchema = z.object({
  segments: rangeIndexSchema,
  recentTrips: z.array(tripSchema),
});
type IndexRoot = z.infer<typeof indexRootSchema>;

export const EMPTY_INDEX_ROOT: IndexRoot = { segments: {}, recentTrips: [] };

/** Ids of the records that one transaction changed. */
export const outboxEntrySchema = z.object({
  destinationIds: z.array(idSchema),
  tripIds: z.array(idSchema),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

/** One transaction. `documents` maps keys to values; null removes the key. */
export const journalSchema = z.object({
  trips: z.array(tripSchema),
  documents: z.record(z.string(), z.unknown()),
});
export type Journal = z.infer<typeof journalSchema>;
