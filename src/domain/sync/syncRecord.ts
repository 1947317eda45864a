import type { Instant } from '../time/units';

/** A destination or trip as the sync store holds it. */
export interface SyncRecord {
  type: 'destination' | 'trip';
  id: string;
  updatedAt: Instant;
  /** The whole record as JSON. Untrusted until validated. */
  payload: string;
}
