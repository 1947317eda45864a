import { z } from 'zod';
import {
  SyncError,
  type SyncErrorReason,
} from '../../src/domain/sync/syncError';
import { SECOND_MS } from '../../src/domain/time/units';
import type { CloudKitFailure } from '../specs/NativeLeewayCloudKit';

/** Raw values of `CKError.Code`. */
export const ERROR_CODES = {
  networkUnavailable: 3,
  networkFailure: 4,
  serviceUnavailable: 6,
  requestRateLimited: 7,
  notAuthenticated: 9,
  serverRecordChanged: 14,
  operationCancelled: 20,
  changeTokenExpired: 21,
  zoneBusy: 23,
  quotaExceeded: 25,
  zoneNotFound: 26,
  limitExceeded: 27,
  userDeletedZone: 28,
  managedAccountRestricted: 32,
  serverResponseLost: 34,
  accountTemporarilyUnavailable: 36,
} as const;

/** Any other code indicates a defect in the app or its configuration. */
const REASONS_BY_ERROR_CODE: Record<number, SyncErrorReason> = {
  [ERROR_CODES.networkUnavailable]: 'offline',
  [ERROR_CODES.networkFailure]: 'offline',
  [ERROR_CODES.serverResponseLost]: 'offline',
  [ERROR_CODES.notAuthenticated]: 'signedOut',
  [ERROR_CODES.managedAccountRestricted]: 'signedOut',
  [ERROR_CODES.quotaExceeded]: 'quotaExceeded',
  [ERROR_CODES.serviceUnavailable]: 'busy',
  [ERROR_CODES.requestRateLimited]: 'busy',
  [ERROR_CODES.serverRecordChanged]: 'busy',
  [ERROR_CODES.operationCancelled]: 'busy',
  [ERROR_CODES.zoneBusy]: 'busy',
  [ERROR_CODES.accountTemporarilyUnavailable]: 'busy',
  [ERROR_CODES.changeTokenExpired]: 'cursorExpired',
  [ERROR_CODES.zoneNotFound]: 'cursorExpired',
  [ERROR_CODES.userDeletedZone]: 'erasedByUser',
};

const rejectionSchema = z.object({
  userInfo: z.object({
    errorCode: z.number(),
    retryAfterSeconds: z.number().optional(),
  }),
});

function parseFailure(error: unknown): CloudKitFailure | undefined {
  return rejectionSchema.safeParse(error).data?.userInfo;
}

/** Gives the failure of one record the shape of a rejected native request. */
export function createRequestError({
  errorCode,
  retryAfterSeconds,
}: CloudKitFailure): Error {
  return Object.assign(
    new Error(`CloudKit request failed: errorCode=${errorCode}`),
    { userInfo: { errorCode, retryAfterSeconds } },
  );
}

export function hasErrorCode(error: unknown, errorCode: number): boolean {
  return parseFailure(error)?.errorCode === errorCode;
}

export function isMissingZoneError(error: unknown): boolean {
  return (
    hasErrorCode(error, ERROR_CODES.zoneNotFound) ||
    hasErrorCode(error, ERROR_CODES.userDeletedZone)
  );
}

/** Rethrows an expected CloudKit error as a `SyncError`, and others unchanged. */
export function rethrowAsSyncError(error: unknown): never {
  const failure = parseFailure(error);
  const reason = failure && REASONS_BY_ERROR_CODE[failure.errorCode];
  if (!failure || !reason) {
    throw error;
  }
  const { retryAfterSeconds } = failure;
  throw new SyncError(
    reason,
    retryAfterSeconds ? retryAfterSeconds * SECOND_MS : null,
  );
}
