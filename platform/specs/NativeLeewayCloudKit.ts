import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type CloudKitRecord = {
  recordName: string;
  updatedAt: number;
  payload: string;
  /** Archived metadata with the change tag of the version to replace. */
  systemFields?: string;
};

export type CloudKitFailure = {
  /** The raw value of `CKError.Code`. */
  errorCode: number;
  retryAfterSeconds?: number;
  /** The stored version, with `systemFields`, after `serverRecordChanged`. */
  serverRecord?: CloudKitRecord;
};

export type CloudKitChanges = {
  records: CloudKitRecord[];
  changeToken: string;
  moreComing: boolean;
};

/**
 * The user's private CloudKit database. When a request fails with a `CKError`,
 * the rejection's `userInfo` is a `CloudKitFailure`. After an encryption key
 * reset, a zone request deletes the zone and rejects with `zoneNotFound`.
 */
export interface Spec extends TurboModule {
  /** The raw value of `CKAccountStatus`. */
  getAccountStatus(): Promise<number>;
  getUserRecordName(): Promise<string>;
  createZone(zoneName: string): Promise<void>;
  /** Saves each record independently. Resolves with the failed saves. */
  saveRecords(
    zoneName: string,
    records: CloudKitRecord[],
  ): Promise<CloudKitFailure[]>;
  fetchChanges(
    zoneName: string,
    changeToken: string | null,
    resultsLimit: number,
  ): Promise<CloudKitChanges>;
  /** The payload is `account` or `network`. */
  readonly onAvailabilityChanged: CodegenTypes.EventEmitter<string>;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('LeewayCloudKit');
