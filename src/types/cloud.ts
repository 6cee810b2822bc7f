export const CLOUD_FAILURE_REASONS = [
  'signedOut',
  'restricted',
  'quota',
  'offline',
  'timeout',
  'unknown',
] as const;

export type CloudFailureReason = (typeof CLOUD_FAILURE_REASONS)[number];

export class CloudError extends Error {
  constructor(
    readonly reason: CloudFailureReason,
    options?: ErrorOptions,
  ) {
    super(`cloud call failed with reason "${reason}"`, options);
  }
}

export function isQuotaError(error: unknown): boolean {
  return error instanceof CloudError && error.reason === 'quota';
}

export type CloudAvailability =
  { available: true; accountId: string } | { available: false; reason: CloudFailureReason };

export interface CloudListing {
  /** The version that was written with each record and photo, by id. */
  versions: ReadonlyMap<string, string>;
  /** True while `versions` is incomplete. Each further `list` call fetches one more page. */
  hasMore: boolean;
}

/** The user's private cloud. Every method except `isAvailable` rejects with a `CloudError`. */
export interface CloudStore {
  isAvailable(): Promise<CloudAvailability>;
  list(): Promise<CloudListing>;
  /** Resolves to null when `id` does not exist. */
  read(id: string): Promise<string | null>;
  /** Overwrites whatever `id` holds. */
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
  /** The release that could not read `skippedVersions`. */
  appVersion: string | null;
  /** The version of each invalid or newer-format cloud record, by cloud id. */
  skippedVersions: Record<string, string>;
}

export const INITIAL_SYNC_STATE: SyncState = {
  accountId: null,
  appVersion: null,
  skippedVersions: {},
};
