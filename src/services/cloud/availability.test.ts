import { getAvailability } from './availability';
import { createNativeError, createNativeStoreMock } from './nativeCloudStore.mock';

describe('getAvailability', () => {
  it('returns the current accountId on each call', async () => {
    const nativeStore = createNativeStoreMock();
    await getAvailability(nativeStore);
    nativeStore.getAccountId.mockResolvedValue('account-2');
    expect(await getAvailability(nativeStore)).toEqual({ available: true, accountId: 'account-2' });
  });

  it.each([
    { statusName: 'couldNotDetermine', status: 0, reason: 'unknown' },
    { statusName: 'restricted', status: 2, reason: 'restricted' },
    { statusName: 'noAccount', status: 3, reason: 'signedOut' },
    { statusName: 'temporarilyUnavailable', status: 4, reason: 'unknown' },
  ])('maps account status $statusName to $reason', async ({ status, reason }) => {
    const nativeStore = createNativeStoreMock();
    nativeStore.getAccountStatus.mockResolvedValue(status);
    expect(await getAvailability(nativeStore)).toEqual({ available: false, reason });
  });

  it.each(['getAccountStatus', 'getAccountId'] as const)(
    'resolves to the failure reason when %s rejects',
    async (functionName) => {
      const nativeStore = createNativeStoreMock();
      nativeStore[functionName].mockRejectedValue(createNativeError('networkUnavailable'));
      expect(await getAvailability(nativeStore)).toEqual({ available: false, reason: 'offline' });
    },
  );
});
