import { v7 as createUuidV7 } from 'uuid';
import type { Instant } from '../time/units';

export const ID_RANDOM_BYTE_COUNT = 16;
const UUID_TIMESTAMP_RANGE = 2 ** 48;

/**
 * A UUIDv7. For a trip, pass its departure as `instant`: the id prefix selects
 * the storage page. The timestamp field is unsigned, so a negative one wraps.
 */
export function createRecordId(
  instant: Instant,
  randomBytes: Uint8Array,
): string {
  return createUuidV7({
    msecs: (instant + UUID_TIMESTAMP_RANGE) % UUID_TIMESTAMP_RANGE,
    random: randomBytes,
  });
}
