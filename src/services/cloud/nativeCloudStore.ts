/** The CKError.Code cases that CaseNames.swift names. */
export type ErrorCodeName =
  | 'changeTokenExpired'
  | 'limitExceeded'
  | 'managedAccountRestricted'
  | 'networkFailure'
  | 'networkUnavailable'
  | 'notAuthenticated'
  | 'permissionFailure'
  | 'quotaExceeded'
  | 'requestRateLimited'
  | 'serverResponseLost'
  | 'serviceUnavailable'
  | 'unknownItem'
  | 'userDeletedZone'
  | 'zoneBusy'
  | 'zoneNotFound';

export type AccountStatus = 'available' | 'noAccount' | 'restricted' | 'unknown';

export interface NativeError {
  /**
   * An `ErrorCodeName`, or else "<NSError domain>:<NSError code>". A rejection carries no other
   * field, so a retry delay is appended as ";retryAfterSeconds=<number>".
   */
  code: string;
  message: string;
}

export interface RecordInput {
  id: string;
  json: string;
  version: string;
}

export interface RecordResult {
  id: string;
  /** Empty when `error` is set or the record has no json field. */
  json: string;
  error: NativeError | null;
}

export interface ChangePage {
  changedRecords: { id: string; version: string }[];
  deletedIds: string[];
  changeToken: string;
  moreComing: boolean;
}

/**
 * The functions of modules/cloud-store/ios/CloudStoreModule.swift. A failed request rejects with a
 * `NativeError`. Record results are in no particular order.
 */
export interface NativeCloudStore {
  getAccountStatus(): Promise<AccountStatus>;
  getAccountId(): Promise<string>;
  createZone(): Promise<void>;
  /** Fetches one page of changes. A null `changeToken` starts at the creation of the zone. */
  fetchChanges(changeToken: string | null): Promise<ChangePage>;
  fetchRecords(ids: string[]): Promise<RecordResult[]>;
  saveRecords(records: RecordInput[]): Promise<RecordResult[]>;
  fetchPhoto(id: string): Promise<Uint8Array>;
  savePhoto(id: string, bytes: Uint8Array, version: string): Promise<void>;
  deleteRecords(ids: string[]): Promise<RecordResult[]>;
}
