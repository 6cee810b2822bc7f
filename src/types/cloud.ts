/** The reasons that Settings shows under "Cloud unavailable". */
export type CloudFailureReason =
  'signedOut' | 'restricted' | 'quota' | 'offline' | 'timeout' | 'throttled' | 'unknown';

/** `backupMissing` is ambiguous: the backup was either never created or deleted. */
export type CloudErrorReason = CloudFailureReason | 'backupMissing' | 'backupDeleted';

export class CloudError extends Error {
  constructor(
    readonly reason: CloudErrorReason,
    options?: ErrorOptions,
  ) {
    super(`cloud call failed with reason "${reason}"`, options);
  }
}

export class ThrottleError extends CloudError {
  /** `retryTime` is on the clock of `performance.now()`. */
  constructor(
    readonly retryTime: number,
    options?: ErrorOptions,
  ) {
    super('throttled', options);
  }
}

export function hasCloudReason(error: unknown, ...reasons: CloudErrorReason[]): boolean {
  return error instanceof CloudError && reasons.includes(error.reason);
}

export type CloudAvailability =
  { available: true; accountId: string } | { available: false; error: CloudError };

/** The changes to the cloud's records and photos since a cursor. */
export interface CloudPage {
  changedItems: { id: string; version: string }[];
  removedIds: string[];
  cursor: string;
  /** True for a null or expired cursor. The pages before it are then invalid. */
  isFirstPage: boolean;
  hasMore: boolean;
}

/**
 * The user's private cloud. Every method except `isAvailable` rejects with a `CloudError`. During a
 * throttle a call rejects without a request. Every call except a photo transfer has a timeout.
 */
export interface CloudStore {
  isAvailable(): Promise<CloudAvailability>;
  createBackup(): Promise<void>;
  list(cursor: string | null): Promise<CloudPage>;
  /** Resolves to null when `id` does not exist. */
  read(id: string): Promise<string | null>;
  /** Creates or overwrites the record `id`. */
  write(id: string, json: string, version: string): Promise<void>;
  /** Resolves to null when `id` does not exist. */
  readPhoto(id: string): Promise<Uint8Array | null>;
  writePhoto(id: string, bytes: Uint8Array, version: string): Promise<void>;
  /** Also resolves when `id` does not exist. */
  remove(id: string): Promise<void>;
}

export interface SyncState {
  /** The cloud account that this device backs up to; null before the first run. */
  accountId: string | null;
  /** Whether that account has ever had a backup. If so, only the user may create it again. */
  hasBackupExisted: boolean;
  /** `started` from the first listed record until the last record and photo is downloaded. */
  firstRestore: 'pending' | 'started' | 'finished';
  /** The release that could not read `skippedVersions`. */
  appVersion: string | null;
  /** The version of each invalid or newer-format cloud record, by cloud id. */
  skippedVersions: Record<string, string>;
}

export const INITIAL_SYNC_STATE: SyncState = {
  accountId: null,
  hasBackupExisted: false,
  firstRestore: 'pending',
  appVersion: null,
  skippedVersions: {},
};
