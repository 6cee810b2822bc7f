import type {
  ErrorCodeName,
  NativeCloudStore,
  NativeError,
  RecordInput,
  RecordResult,
} from './nativeCloudStore';

export function createNativeError(codeName: ErrorCodeName): NativeError {
  return { code: codeName, message: codeName };
}

export function createRecordResult(id: string, error: NativeError | null = null): RecordResult {
  return { id, json: error ? '' : `{"id":"${id}"}`, error };
}

/** A native module whose account is available and whose requests all succeed. */
export function createNativeStoreMock(): jest.Mocked<NativeCloudStore> {
  return {
    getAccountStatus: jest.fn().mockResolvedValue('available'),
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
