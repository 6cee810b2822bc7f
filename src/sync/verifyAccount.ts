import type { Repository } from '~/stores/repository';
import type { CloudStore } from '~/types/cloud';

/** The message omits both ids, because it is logged and they identify the user. */
export class AccountChangedError extends Error {
  constructor(readonly accountId: string) {
    super('accountId from isAvailable differs from syncState.accountId');
  }
}

/** Resolves to the account's id. Adopts the device's first account, and rejects for any other. */
export async function verifyAccount(
  repository: Repository,
  cloudStore: CloudStore,
): Promise<string> {
  const availability = await cloudStore.isAvailable();
  if (!availability.available) throw availability.error;

  const { accountId } = availability;
  const storedAccountId = repository.syncStateStore.getState().accountId;
  if (accountId === storedAccountId) return accountId;

  // After a backup, a null id means that syncState was corrupt, so the account may be another one.
  const hasBackedUp = repository.settingsStore.getState().lastBackupAt !== null;
  if (storedAccountId !== null || hasBackedUp) throw new AccountChangedError(accountId);
  await repository.updateSyncState({ accountId });
  return accountId;
}
