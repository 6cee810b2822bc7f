import { getFailureReason } from './cloudKitErrors';
import { createNativeError } from './nativeCloudStore.mock';

describe('getFailureReason', () => {
  it.each([
    ['notAuthenticated', 'signedOut'],
    ['permissionFailure', 'restricted'],
    ['managedAccountRestricted', 'restricted'],
    ['quotaExceeded', 'quota'],
    ['networkUnavailable', 'offline'],
    ['networkFailure', 'offline'],
    ['serverResponseLost', 'timeout'],
    ['internalError', 'unknown'],
    ['serviceUnavailable', 'unknown'],
    ['requestRateLimited', 'unknown'],
  ] as const)('maps %s to %s', (codeName, expectedReason) => {
    expect(getFailureReason(createNativeError(codeName))).toBe(expectedReason);
  });

  it('returns unknown for a code of another error domain', () => {
    expect(getFailureReason({ code: 'NSCocoaErrorDomain:4' })).toBe('unknown');
  });

  it.each([new Error('no code'), null, undefined])('returns unknown for %p', (error) => {
    expect(getFailureReason(error)).toBe('unknown');
  });
});
