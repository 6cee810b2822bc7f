import { TimeoutError } from '~/lib/async/applyTimeout';
import { CloudError, ThrottleError, type CloudErrorReason } from '~/types/cloud';

import type { ErrorCodeName, NativeError } from './nativeCloudStore';

/** CloudKit can report `zoneBusy` without a delay. */
const DEFAULT_RETRY_AFTER_SECONDS = 5;
const MIN_RETRY_AFTER_SECONDS = 1;

const ERROR_REASONS: Partial<Record<string, CloudErrorReason>> = {
  networkUnavailable: 'offline',
  networkFailure: 'offline',
  notAuthenticated: 'signedOut',
  permissionFailure: 'restricted',
  managedAccountRestricted: 'restricted',
  quotaExceeded: 'quota',
  serverResponseLost: 'timeout',
  requestRateLimited: 'throttled',
  serviceUnavailable: 'throttled',
  zoneBusy: 'throttled',
  zoneNotFound: 'backupMissing',
  userDeletedZone: 'backupDeleted',
} satisfies Partial<Record<ErrorCodeName, CloudErrorReason>>;

function parseErrorCode(error: unknown): { codeName: string; retryAfterSeconds: number } {
  const code = (error as Partial<NativeError> | null)?.code ?? '';
  const [codeName, seconds = DEFAULT_RETRY_AFTER_SECONDS] = code.split(';retryAfterSeconds=');
  return { codeName, retryAfterSeconds: Number(seconds) };
}

export function hasErrorCode(error: unknown, codeName: ErrorCodeName): boolean {
  return parseErrorCode(error).codeName === codeName;
}

export function isThrottleError(error: unknown): boolean {
  return ERROR_REASONS[parseErrorCode(error).codeName] === 'throttled';
}

export function toCloudError(cause: unknown): CloudError {
  if (cause instanceof CloudError) return cause;
  if (cause instanceof TimeoutError) return new CloudError('timeout', { cause });
  return new CloudError(ERROR_REASONS[parseErrorCode(cause).codeName] ?? 'unknown', { cause });
}

export function toThrottleError(cause: unknown): ThrottleError {
  const delayMs = 1000 * Math.max(MIN_RETRY_AFTER_SECONDS, parseErrorCode(cause).retryAfterSeconds);
  return new ThrottleError(performance.now() + delayMs, { cause });
}
