import { CloudError, type CloudStore } from '~/types/cloud';

import { readSyncState, updateSyncState } from './syncState';

export class AccountChangedError extends Error {
  constructor(readonly accountId: string) {
    super('the cloud accountId differs from the stored accountId');
  }
}

/** Adopts the first account that the phone sees, and rejects for any other. */
export async function verifyAccount(cloudStore: CloudStore): Promise<void> {
  const availability = await cloudStore.isAvailable();
  if (!availability.available) throw new CloudError(availability.reason);

  const { accountId } = await readSyncState();
  if (accountId === null) await updateSyncState({ accountId: availability.accountId });
  else if (accountId !== availability.accountId) {
    throw new AccountChangedError(availability.accountId);
  }
}
