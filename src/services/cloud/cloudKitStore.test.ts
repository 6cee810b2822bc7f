import { createCloudKitStore } from './cloudKitStore';
import { createNativeError } from '../../../dev/fakes/FakeCloudAccount';
import { FakeCloudKit } from '../../../dev/fakes/FakeCloudKit';

let cloudKit;
let cloudStore;

beforeEach(() => {
  jest.useFakeTimers();
  cloudKit = new FakeCloudKit();
  cloudStore = createCloudKitStore(cloudKit);
});

test('isAvailable resolves to the account id', async () => {
  expect(await cloudStore.isAvailable()).toEqual({ available: true, accountId: 'dev-account' });
});

test.each([
  ['noAccount', 'signedOut'],
  ['restricted', 'restricted'],
  ['unknown', 'unknown'],
])('isAvailable maps account status %s to reason %s', async (accountStatus, reason) => {
  cloudKit.accountStatus = accountStatus;

  expect(await cloudStore.isAvailable()).toMatchObject({ available: false, error: { reason } });
});

test('isAvailable resolves to the reason of a failed request', async () => {
  jest.spyOn(cloudKit, 'getAccountId').mockRejectedValue(createNativeError('networkFailure'));

  expect(await cloudStore.isAvailable()).toMatchObject({ error: { reason: 'offline' } });
});

test.each([
  ['notAuthenticated', 'signedOut'],
  ['permissionFailure', 'restricted'],
  ['managedAccountRestricted', 'restricted'],
  ['quotaExceeded', 'quota'],
  ['quotaExceeded;retryAfterSeconds=316.0', 'quota'],
  ['networkUnavailable', 'offline'],
  ['networkFailure', 'offline'],
  ['serverResponseLost', 'timeout'],
  ['zoneNotFound', 'backupMissing'],
  ['userDeletedZone', 'backupDeleted'],
  ['changeTokenExpired', 'unknown'],
  ['NSCocoaErrorDomain:4', 'unknown'],
  [undefined, 'unknown'],
])('maps error code %s to reason %s', async (code, reason) => {
  jest.spyOn(cloudKit, 'fetchChanges').mockRejectedValue({ code });

  await expect(cloudStore.list(null)).rejects.toMatchObject({ reason });
});

test('list resolves to the changes since the cursor', async () => {
  await cloudStore.write('a', '{}', 'v1');
  const { cursor } = await cloudStore.list(null);
  await cloudStore.remove('a');
  await cloudStore.write('b', '{}', 'v2');

  expect(await cloudStore.list(cursor)).toMatchObject({
    changedItems: [{ id: 'b', version: 'v2' }],
    removedIds: ['a'],
    isFirstPage: false,
  });
});

test('list starts at the first page when the cursor has expired', async () => {
  expect(await cloudStore.list('expired')).toMatchObject({ isFirstPage: true });
});

test.each([
  ['read', null],
  ['readPhoto', null],
  ['remove', undefined],
])('%s resolves for an id that does not exist', async (methodName, expectedResult) => {
  expect(await cloudStore[methodName]('absent')).toBe(expectedResult);
});

test.each([
  ['read', 'fetchRecords'],
  ['write', 'saveRecords'],
  ['remove', 'deleteRecords'],
])('concurrent %s calls share one %s request', async (methodName, nativeName) => {
  const request = jest.spyOn(cloudKit, nativeName);

  await Promise.all(['a', 'b'].map((id) => cloudStore[methodName](id, '{}', 'v1')));

  expect(request).toHaveBeenCalledTimes(1);
});

test('a call rejects with reason timeout after 15 s', async () => {
  cloudKit.latencyMs = 60_000;
  const result = cloudStore.read('a').catch((error) => error);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toMatchObject({ reason: 'timeout' });
});

describe.each([
  [createNativeError('requestRateLimited', 30), 30_000],
  [createNativeError('serviceUnavailable', 2.5), 2500],
  [createNativeError('zoneBusy'), 5000],
])('after a record with the error %j', (error, expectedDelayMs) => {
  beforeEach(async () => {
    jest.spyOn(cloudKit, 'saveRecords').mockResolvedValueOnce([{ id: 'a', json: '', error }]);
    await Promise.allSettled([cloudStore.write('a', '{}', 'v1')]);
  });

  test(`a call rejects before ${expectedDelayMs} ms`, async () => {
    jest.advanceTimersByTime(expectedDelayMs - 1);

    await expect(cloudStore.read('a')).rejects.toMatchObject({ reason: 'throttled' });
  });

  test(`a call resolves after ${expectedDelayMs} ms`, async () => {
    jest.advanceTimersByTime(expectedDelayMs);

    expect(await cloudStore.read('a')).toBeNull();
  });
});
