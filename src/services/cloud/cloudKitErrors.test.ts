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
  ] as const)('maps %s to %s', (codeName, expectedReason) => {
    expect(getFailureReason(createNativeError(codeName))).toBe(expectedReason);
  });

  it.each(['CKErrorDomain:7', 'NSCocoaErrorDomain:4'])(
    'returns unknown for the unnamed code %s',
    (code) => {
      expect(getFailureReason({ code })).toBe('unknown');
    },
  );

  it.each([new Error('no code'), null, undefined])('returns unknown for %p', (error) => {
    expect(getFailureReason(error)).toBe('unknown');
  });
});
