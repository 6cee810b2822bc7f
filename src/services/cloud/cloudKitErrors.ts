import { CloudError, type CloudFailureReason } from '~/types/cloud';

import type { NativeError } from './nativeCloudStore';

/** The `NativeError.code` of each CKError.Code case that the app handles. */
const ERROR_CODES = {
  networkUnavailable: 'CKErrorDomain:3',
  networkFailure: 'CKErrorDomain:4',
  notAuthenticated: 'CKErrorDomain:9',
  permissionFailure: 'CKErrorDomain:10',
  unknownItem: 'CKErrorDomain:11',
  changeTokenExpired: 'CKErrorDomain:21',
  quotaExceeded: 'CKErrorDomain:25',
  zoneNotFound: 'CKErrorDomain:26',
  limitExceeded: 'CKErrorDomain:27',
  userDeletedZone: 'CKErrorDomain:28',
  managedAccountRestricted: 'CKErrorDomain:32',
  serverResponseLost: 'CKErrorDomain:34',
} as const;

const FAILURE_REASONS: Partial<Record<string, CloudFailureReason>> = {
  [ERROR_CODES.networkUnavailable]: 'offline',
  [ERROR_CODES.networkFailure]: 'offline',
  [ERROR_CODES.notAuthenticated]: 'signedOut',
  [ERROR_CODES.permissionFailure]: 'restricted',
  [ERROR_CODES.managedAccountRestricted]: 'restricted',
  [ERROR_CODES.quotaExceeded]: 'quota',
  [ERROR_CODES.serverResponseLost]: 'timeout',
};

function getErrorCode(error: unknown): string {
  return (error as Partial<NativeError> | null)?.code ?? '';
}

export function hasErrorCode(error: unknown, codeName: keyof typeof ERROR_CODES): boolean {
  return getErrorCode(error) === ERROR_CODES[codeName];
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
