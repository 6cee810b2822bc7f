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

  // An unreadable state counts as another account, which the user can then confirm.
  const state = await readSyncState().catch(() => null);
  const { accountId } = availability;
  if (state?.accountId === null) await updateSyncState({ accountId });
  else if (state?.accountId !== accountId) throw new AccountChangedError(accountId);
}
