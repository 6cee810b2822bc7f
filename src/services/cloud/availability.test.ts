import { getAvailability } from './cloudKitStore';
import { createNativeError, createNativeStoreMock } from './nativeCloudStore.mock';

describe('getAvailability', () => {
  it('returns the current accountId on each call', async () => {
    const nativeStore = createNativeStoreMock();
    await getAvailability(nativeStore);
    nativeStore.getAccountId.mockResolvedValue('account-2');
    expect(await getAvailability(nativeStore)).toEqual({ available: true, accountId: 'account-2' });
  });

  it.each([
    { status: 'restricted', reason: 'restricted' },
    { status: 'noAccount', reason: 'signedOut' },
    { status: 'unknown', reason: 'unknown' },
  ])('maps account status $status to $reason', async ({ status, reason }) => {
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
