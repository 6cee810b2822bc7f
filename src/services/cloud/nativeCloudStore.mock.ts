import type { NativeCloudStore, NativeError, RecordInput, RecordResult } from './nativeCloudStore';

/** Raw values of CKError.Code. */
const RAW_ERROR_CODES = {
  internalError: 1,
  networkUnavailable: 3,
  networkFailure: 4,
  serviceUnavailable: 6,
  requestRateLimited: 7,
  notAuthenticated: 9,
  permissionFailure: 10,
  unknownItem: 11,
  changeTokenExpired: 21,
  quotaExceeded: 25,
  zoneNotFound: 26,
  limitExceeded: 27,
  userDeletedZone: 28,
  managedAccountRestricted: 32,
  serverResponseLost: 34,
};

export function createNativeError(codeName: keyof typeof RAW_ERROR_CODES): NativeError {
  return { code: `CKErrorDomain:${RAW_ERROR_CODES[codeName]}`, message: codeName };
}

export function createRecordResult(id: string, error: NativeError | null = null): RecordResult {
  return { id, json: error ? '' : `{"id":"${id}"}`, error };
}

/** A native module whose account is available and whose requests all succeed. */
export function createNativeStoreMock(): jest.Mocked<NativeCloudStore> {
  return {
    getAccountStatus: jest.fn().mockResolvedValue(1),
    getAccountId: jest.fn().mockResolvedValue('account-1'),
    createZone: jest.fn().mockResolvedValue(undefined),
    fetchChanges: jest.fn().mockResolvedValue({
      changedRecords: [],
      deletedIds: [],
      changeToken: 'token-without-changes',
      moreComing: false,
    }),
    fetchRecords: jest.fn(async (ids: string[]) => ids.map((id) => createRecordResult(id))),
    saveRecords: jest.fn(async (records: RecordInput[]) =>
      records.map(({ id }) => createRecordResult(id)),
    ),
    fetchPhoto: jest.fn().mockResolvedValue(new Uint8Array()),
    savePhoto: jest.fn().mockResolvedValue(undefined),
    deleteRecord: jest.fn().mockResolvedValue(undefined),
  };
}
