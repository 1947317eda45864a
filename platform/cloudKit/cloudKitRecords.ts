import type { SyncRecord } from '../../src/domain/sync/syncRecord';
import type { CloudKitRecord } from '../specs/NativeLeewayCloudKit';

/** Apple's guideline for the items of one operation. */
export const MAX_RECORDS_PER_REQUEST = 400;

const NAME_SEPARATOR = '_';

export function toCloudKitRecord(record: SyncRecord): CloudKitRecord {
  const { type, id, updatedAt, payload } = record;
  return { recordName: type + NAME_SEPARATOR + id, updatedAt, payload };
}

export function toSyncRecord(record: CloudKitRecord): SyncRecord {
  const { recordName, updatedAt, payload } = record;
  const [type = '', id = ''] = recordName.split(NAME_SEPARATOR);
  return { type, id, updatedAt, payload };
}
