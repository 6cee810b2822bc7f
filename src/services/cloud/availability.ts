import type { CloudAvailability } from '~/types/cloud';

import { getFailureReason } from './cloudKitErrors';
import type { NativeCloudStore } from './nativeCloudStore';

export async function getAvailability(nativeStore: NativeCloudStore): Promise<CloudAvailability> {
  try {
    switch (await nativeStore.getAccountStatus()) {
      case 'available':
        return { available: true, accountId: await nativeStore.getAccountId() };
      case 'restricted':
        return { available: false, reason: 'restricted' };
      case 'noAccount':
        return { available: false, reason: 'signedOut' };
      default:
        return { available: false, reason: 'unknown' };
    }
  } catch (error) {
    return { available: false, reason: getFailureReason(error) };
  }
}
