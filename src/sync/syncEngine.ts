import { createStore, type StoreApi } from 'zustand/vanilla';

import { waitForDuration } from '~/lib/async/waitForDuration';
import type { Repository } from '~/stores/repository';
import { INITIAL_SYNC_STATE, ThrottleError } from '~/types/cloud';

import { IndexCheckpoint } from './indexCheckpoint';
import { runSync } from './runSync';
import type { SyncContext, SyncServices } from './syncRun';
import { toSyncProblem, type SyncStatus } from './syncStatus';

/** No action rejects: `statusStore` has the problem. Each resolves when no run is pending. */
export interface SyncEngine {
  statusStore: StoreApi<SyncStatus>;
  /** Starts a run, or queues one behind the active run. */
  requestSync(): Promise<void>;
  /** Merges the local records with those of another account, and backs up to it from now on. */
  confirmCloudAccount(accountId: string): Promise<void>;
  /** Uploads the local records again after the user has deleted the backup. */
  recreateBackup(): Promise<void>;
}

export function createSyncEngine(repository: Repository, services: SyncServices): SyncEngine {
  const { cloudStore, logger } = services;
  const statusStore = createStore<SyncStatus>(() => ({
    isSyncing: false,
    isUpToDate: false,
    problem: null,
    progress: null,
  }));
  const context: SyncContext = {
    ...services,
    repository,
    statusStore,
    checkpoint: new IndexCheckpoint(services),
    activeTransfers: new Map(),
  };
  let syncLoopPromise: Promise<void> | null = null;
  /** Aborted by a request for another run. */
  let nextRunController = new AbortController();

  for (const store of [repository.colonyStore, repository.journalStore, repository.favoriteStore]) {
    store.subscribe(() => statusStore.setState({ isUpToDate: false }));
  }

  function reportFailure(error: unknown): void {
    logger.logError('sync', error);
    statusStore.setState({ problem: toSyncProblem(error) });
  }

  /** A throttled run starts again, because the account and the cloud can change during the wait. */
  async function handleRunError(error: unknown): Promise<void> {
    reportFailure(error);
    if (!(error instanceof ThrottleError)) return;
    await waitForDuration(error.retryTime - performance.now());
    nextRunController.abort();
  }

  async function runSyncLoop(): Promise<void> {
    statusStore.setState({ isSyncing: true });
    do {
      nextRunController = new AbortController();
      await runSync(context, nextRunController.signal).catch(handleRunError);
    } while (nextRunController.signal.aborted);
    syncLoopPromise = null;
    statusStore.setState({ isSyncing: false });
  }

  function requestSync(): Promise<void> {
    nextRunController.abort();
    syncLoopPromise ??= runSyncLoop();
    return syncLoopPromise;
  }

  async function switchAccount(accountId: string): Promise<void> {
    await repository.updateSyncState({ ...INITIAL_SYNC_STATE, accountId });
    await repository.updateSettings({ lastBackupAt: null });
  }

  return {
    statusStore,
    requestSync,
    confirmCloudAccount: (accountId) => switchAccount(accountId).then(requestSync, reportFailure),
    recreateBackup: () => cloudStore.createBackup().then(requestSync, reportFailure),
  };
}
