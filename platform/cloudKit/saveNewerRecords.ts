import { chunk } from 'es-toolkit/array/chunk';
import { isNewerVersion } from '../../src/domain/sync/syncRecord';
import type {
  CloudKitFailure,
  CloudKitRecord,
} from '../specs/NativeLeewayCloudKit';
import {
  createRequestError,
  ERROR_CODES,
  hasErrorCode,
} from './cloudKitErrors';
import { MAX_RECORDS_PER_REQUEST, toSyncRecord } from './cloudKitRecords';

/** An update takes two; further attempts race against another phone. */
const MAX_SAVE_ATTEMPT_COUNT = 4;

type SaveRecords = (records: CloudKitRecord[]) => Promise<CloudKitFailure[]>;

/**
 * Returns the `records` that are newer than their conflicting server version,
 * each with that version's change tag. Throws for any other failure.
 */
function resolveConflicts(
  records: CloudKitRecord[],
  failures: CloudKitFailure[],
): CloudKitRecord[] {
  const recordsByName = new Map(
    records.map(record => [record.recordName, record]),
  );
  return failures.flatMap(failure => {
    const { errorCode, serverRecord } = failure;
    if (errorCode !== ERROR_CODES.serverRecordChanged || !serverRecord) {
      throw createRequestError(failure);
    }
    const record = recordsByName.get(serverRecord.recordName);
    return record &&
      isNewerVersion(toSyncRecord(record), toSyncRecord(serverRecord))
      ? [{ ...record, systemFields: serverRecord.systemFields }]
      : [];
  });
}

/** No change tags are stored: the first attempt's conflicts supply them. */
async function saveBatch(
  saveRecords: SaveRecords,
  batch: CloudKitRecord[],
): Promise<void> {
  let pendingRecords = batch;
  for (let attempt = 0; attempt < MAX_SAVE_ATTEMPT_COUNT; attempt += 1) {
    const failures = await saveRecords(pendingRecords);
    pendingRecords = resolveConflicts(pendingRecords, failures);
    if (pendingRecords.length === 0) {
      return;
    }
  }
  throw createRequestError({ errorCode: ERROR_CODES.serverRecordChanged });
}

/** Saves in batches, and halves a batch that the server finds too large. */
export async function saveNewerRecords(
  saveRecords: SaveRecords,
  records: CloudKitRecord[],
  batchSize = MAX_RECORDS_PER_REQUEST,
): Promise<void> {
  for (const batch of chunk(records, batchSize)) {
    try {
      await saveBatch(saveRecords, batch);
    } catch (error) {
      if (
        !hasErrorCode(error, ERROR_CODES.limitExceeded) ||
        batch.length === 1
      ) {
        throw error;
      }
      await saveNewerRecords(saveRecords, batch, Math.ceil(batch.length / 2));
    }
  }
}
