import type { DataServices } from '~/services/services';
import type { Repository } from '~/stores/repository';
import { CloudError, type CloudStore } from '~/types/cloud';

export type SyncServices = DataServices & { cloudStore: CloudStore };
export type SyncConnection = SyncServices & { repository: Repository };

export interface SyncContext extends SyncConnection {
  /** The cloud's listing at the start of the run. */
  cloudVersions: ReadonlyMap<string, string>;
  /** Versions, by cloud id, that this release cannot read. `downloadRecords` adds to the map. */
  skippedVersions: Map<string, string>;
  /** These fail the run without stopping it, so that one journal or the quota blocks nothing else. */
  deferredErrors: unknown[];
  /** Whether another run is queued. Photos then wait for it, so that records go first. */
  isNextRunQueued(): boolean;
}

export class AccountChangedError extends Error {
  constructor(readonly accountId: string) {
    super('the cloud accountId differs from the stored accountId');
  }
}

/** Adopts the first account that the phone sees, and rejects for any other. */
export async function verifyAccount({ repository, cloudStore }: SyncConnection): Promise<void> {
  const availability = await cloudStore.isAvailable();
  if (!availability.available) throw new CloudError(availability.reason);

  const state = repository.syncStateStore.getState();
  const { accountId } = availability;
  if (state.accountId === null) await repository.updateSyncState({ accountId });
  else if (state.accountId !== accountId) throw new AccountChangedError(accountId);
}
