import { requireNativeModule } from 'expo';

import { CloudError, type CloudStore } from '~/types/cloud';

import { createCloudKitStore } from './cloudKitStore';
import type { NativeCloudStore } from './nativeCloudStore';
import {
  createNativeError,
  createNativeStoreMock,
  createRecordResult,
} from './nativeCloudStore.mock';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff]);
const RECORDS = [
  { id: 'a', json: '{"id":"a"}', version: 'v1' },
  { id: 'b', json: '{"id":"b"}', version: 'v2' },
];

const importCallCount = jest.mocked(requireNativeModule).mock.calls.length;
let nativeStore: jest.Mocked<NativeCloudStore>;
let cloudStore: CloudStore;

function writeRecords(): Promise<unknown> {
  return Promise.all(RECORDS.map(({ id, json, version }) => cloudStore.write(id, json, version)));
}

beforeEach(() => {
  nativeStore = createNativeStoreMock();
  jest.mocked(requireNativeModule).mockReset().mockReturnValue(nativeStore);
  cloudStore = createCloudKitStore();
});

describe('createCloudKitStore', () => {
  it('requires the native module when it is called, not at import', () => {
    expect(importCallCount).toBe(0);
    expect(jest.mocked(requireNativeModule).mock.calls).toEqual([['CloudStore']]);
  });

  it('reports an available account', async () => {
    expect(await cloudStore.isAvailable()).toEqual({ available: true, accountId: 'account-1' });
  });

  it('sends concurrent reads as one request', async () => {
    const jsonValues = await Promise.all([cloudStore.read('a'), cloudStore.read('b')]);
    expect(jsonValues).toEqual(['{"id":"a"}', '{"id":"b"}']);
    expect(nativeStore.fetchRecords.mock.calls).toEqual([[['a', 'b']]]);
  });

  it('sends concurrent writes as one request', async () => {
    await writeRecords();
    expect(nativeStore.saveRecords.mock.calls).toEqual([[RECORDS]]);
    expect(nativeStore.createZone).not.toHaveBeenCalled();
  });

  it('reads a photo by id', async () => {
    nativeStore.fetchPhoto.mockResolvedValue(JPEG_BYTES);
    expect(await cloudStore.readPhoto('photo.a')).toBe(JPEG_BYTES);
    expect(nativeStore.fetchPhoto.mock.calls).toEqual([['photo.a']]);
  });

  it('writes a photo with its version', async () => {
    await cloudStore.writePhoto('photo.a', JPEG_BYTES, 'v1');
    expect(nativeStore.savePhoto.mock.calls).toEqual([['photo.a', JPEG_BYTES, 'v1']]);
  });

  it('removes a record by id', async () => {
    await cloudStore.remove('photo.a');
    expect(nativeStore.deleteRecord.mock.calls).toEqual([['photo.a']]);
  });
});

describe('errors', () => {
  it.each<[keyof NativeCloudStore, () => Promise<unknown>]>([
    ['getAccountId', () => cloudStore.list()],
    ['fetchChanges', () => cloudStore.list()],
    ['fetchRecords', () => cloudStore.read('a')],
    ['saveRecords', () => cloudStore.write('a', '{}', 'v1')],
    ['fetchPhoto', () => cloudStore.readPhoto('photo.a')],
    ['savePhoto', () => cloudStore.writePhoto('photo.a', JPEG_BYTES, 'v1')],
    ['deleteRecord', () => cloudStore.remove('photo.a')],
  ])('wraps a rejection of %s in a CloudError', async (functionName, callStore) => {
    const cause = createNativeError('networkUnavailable');
    nativeStore[functionName].mockRejectedValue(cause);
    const call = callStore();
    await expect(call).rejects.toBeInstanceOf(CloudError);
    await expect(call).rejects.toMatchObject({ reason: 'offline', cause });
  });

  it('maps the error of a single record to its reason', async () => {
    const error = createNativeError('quotaExceeded');
    nativeStore.saveRecords.mockResolvedValue([createRecordResult('a', error)]);
    await expect(cloudStore.write('a', '{}', 'v1')).rejects.toMatchObject({ reason: 'quota' });
  });
});

describe.each(['unknownItem', 'zoneNotFound', 'userDeletedZone'] as const)('on %s', (codeName) => {
  const error = createNativeError(codeName);

  it('read resolves to null', async () => {
    nativeStore.fetchRecords.mockResolvedValue([createRecordResult('a', error)]);
    expect(await cloudStore.read('a')).toBeNull();
  });

  it('readPhoto resolves to null', async () => {
    nativeStore.fetchPhoto.mockRejectedValue(error);
    expect(await cloudStore.readPhoto('photo.a')).toBeNull();
  });

  it('remove resolves', async () => {
    nativeStore.deleteRecord.mockRejectedValue(error);
    expect(await cloudStore.remove('photo.a')).toBeUndefined();
  });
});

describe.each(['zoneNotFound', 'userDeletedZone'] as const)('a write on %s', (codeName) => {
  const error = createNativeError(codeName);

  it('creates the zone and retries when the request fails', async () => {
    nativeStore.saveRecords.mockRejectedValueOnce(error);
    await writeRecords();
    expect(nativeStore.createZone.mock.calls).toEqual([[]]);
    expect(nativeStore.saveRecords.mock.calls).toEqual([[RECORDS], [RECORDS]]);
  });

  it('creates the zone and retries when each record fails', async () => {
    const results = RECORDS.map(({ id }) => createRecordResult(id, error));
    nativeStore.saveRecords.mockResolvedValueOnce(results);
    await writeRecords();
    expect(nativeStore.createZone.mock.calls).toEqual([[]]);
    expect(nativeStore.saveRecords.mock.calls).toEqual([[RECORDS], [RECORDS]]);
  });

  it('creates the zone and retries a photo', async () => {
    nativeStore.savePhoto.mockRejectedValueOnce(error);
    await cloudStore.writePhoto('photo.a', JPEG_BYTES, 'v1');
    expect(nativeStore.createZone).toHaveBeenCalledTimes(1);
    expect(nativeStore.savePhoto).toHaveBeenCalledTimes(2);
  });

  it('discards the change token of the deleted zone', async () => {
    await cloudStore.list();
    nativeStore.saveRecords.mockRejectedValueOnce(error);
    await writeRecords();
    await cloudStore.list();
    expect(nativeStore.fetchChanges).toHaveBeenLastCalledWith(null);
  });

  it('retries only once', async () => {
    nativeStore.saveRecords.mockRejectedValue(error);
    await expect(writeRecords()).rejects.toMatchObject({ reason: 'unknown' });
    expect(nativeStore.saveRecords).toHaveBeenCalledTimes(2);
  });

  it('rejects with the reason of a failed createZone', async () => {
    nativeStore.saveRecords.mockRejectedValueOnce(error);
    nativeStore.createZone.mockRejectedValue(createNativeError('quotaExceeded'));
    await expect(writeRecords()).rejects.toMatchObject({ reason: 'quota' });
  });
});
