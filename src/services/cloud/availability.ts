import type { CloudAvailability } from '~/types/cloud';

import { getFailureReason } from './cloudKitErrors';
import type { NativeCloudStore } from './nativeCloudStore';

/** Raw values of CKAccountStatus. The others are couldNotDetermine and temporarilyUnavailable. */
const ACCOUNT_STATUS = { available: 1, restricted: 2, noAccount: 3 } as const;

export async function getAvailability(nativeStore: NativeCloudStore): Promise<CloudAvailability> {
  try {
    switch (await nativeStore.getAccountStatus()) {
      case ACCOUNT_STATUS.available:
        return { available: true, accountId: await nativeStore.getAccountId() };
      case ACCOUNT_STATUS.restricted:
        return { available: false, reason: 'restricted' };
      case ACCOUNT_STATUS.noAccount:
        return { available: false, reason: 'signedOut' };
      default:
        return { available: false, reason: 'unknown' };
    }
  } catch (error) {
    return { available: false, reason: getFailureReason(error) };
  }
}
