import { CloudError, type CloudFailureReason } from '~/types/cloud';

import type { ErrorCodeName, NativeError } from './nativeCloudStore';

const FAILURE_REASONS: Partial<Record<string, CloudFailureReason>> = {
  networkUnavailable: 'offline',
  networkFailure: 'offline',
  notAuthenticated: 'signedOut',
  permissionFailure: 'restricted',
  managedAccountRestricted: 'restricted',
  quotaExceeded: 'quota',
  serverResponseLost: 'timeout',
} satisfies Partial<Record<ErrorCodeName, CloudFailureReason>>;

function getErrorCode(error: unknown): string {
  return (error as Partial<NativeError> | null)?.code ?? '';
}

export function hasErrorCode(error: unknown, codeName: ErrorCodeName): boolean {
  return getErrorCode(error) === codeName;
}

/** The zone was never created, or the user deleted the app's data in iCloud settings. */
export function isZoneMissing(error: unknown): boolean {
  return hasErrorCode(error, 'zoneNotFound') || hasErrorCode(error, 'userDeletedZone');
}

export function isRecordMissing(error: unknown): boolean {
  return hasErrorCode(error, 'unknownItem') || isZoneMissing(error);
}

export function getFailureReason(error: unknown): CloudFailureReason {
  return FAILURE_REASONS[getErrorCode(error)] ?? 'unknown';
}

export function throwCloudError(error: unknown): never {
  throw new CloudError(getFailureReason(error), { cause: error });
}
