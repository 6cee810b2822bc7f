import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Repository } from '~/stores/repository';
import { INITIAL_SYNC_STATE } from '~/types/cloud';

import { runSync, type SyncOutcome } from './runSync';
import type { SyncServices } from './syncContext';
import { createTimeoutCloudStore } from './timeoutCloudStore';

interface SyncStatus {
  isSyncing: boolean;
  /** The outcome of the last run since launch. */
  outcome: SyncOutcome | null;
}

export interface SyncEngine {
  statusStore: StoreApi<SyncStatus>;
  /** Starts a run, or queues one behind the active run. Resolves when no run is left. */
  requestSync(): Promise<void>;
  confirmCloudAccount(accountId: string): Promise<void>;
}

export function createSyncEngine(repository: Repository, services: SyncServices): SyncEngine {
  const statusStore = createStore<SyncStatus>(() => ({ isSyncing: false, outcome: null }));
  const cloudStore = createTimeoutCloudStore(services.cloudStore);
  let syncLoopPromise: Promise<void> | null = null;
  let isNextRunQueued = false;

  async function runQueuedSyncs(): Promise<void> {
    statusStore.setState({ isSyncing: true });
    while (isNextRunQueued) {
      isNextRunQueued = false;
      const outcome = await runSync({ ...services, cloudStore, repository }, () => isNextRunQueued);
      // With a run queued, this run may have left its photos to that one.
      if (!isNextRunQueued) statusStore.setState({ outcome });
    }
    syncLoopPromise = null;
    statusStore.setState({ isSyncing: false });
  }

  function requestSync(): Promise<void> {
    isNextRunQueued = true;
    syncLoopPromise ??= runQueuedSyncs();
    return syncLoopPromise;
  }

  async function confirmCloudAccount(accountId: string): Promise<void> {
    await repository.updateSettings({ lastBackupAt: null });
    await repository.updateSyncState({ ...INITIAL_SYNC_STATE, accountId });
    await requestSync();
  }

  return { statusStore, requestSync, confirmCloudAccount };
}
