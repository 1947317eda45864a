import type { Instant } from '../time/units';

export interface VersionedRecord {
  id: string;
  updatedAt: Instant;
  /** Tombstone flag: the record stays so that the deletion syncs. */
  deleted: boolean;
}

/** The new `updatedAt` exceeds the old one even when `now` is behind it. */
export function reviseRecord<T extends VersionedRecord>(
  record: T,
  patch: Partial<T>,
  now: Instant,
): T {
  return {
    ...record,
    ...patch,
    updatedAt: Math.max(now, record.updatedAt + 1),
  };
}
