import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Repository } from '~/stores/repository';
import { INITIAL_SYNC_STATE } from '~/types/cloud';

import { IndexCheckpoint } from './indexCheckpoint';
import { listCloud } from './listCloud';
import { subscribeToRecords, takeSnapshot } from './localSnapshot';
import { PhotoTransfers, type ActiveTransfers } from './photoTransfers';
import { runSync } from './runSync';
import type { SyncRun, SyncServices } from './syncRun';
import { toSyncProblem, type SyncStatus } from './syncStatus';
import { verifyAccount } from './verifyAccount';

/** No action rejects: `statusStore` has the problem. Each resolves when no run is left. */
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
  const checkpoint = new IndexCheckpoint(services);
  const activeTransfers: ActiveTransfers = new Map();
  let syncLoopPromise: Promise<void> | null = null;
  let nextRunController = new AbortController();

  subscribeToRecords(repository, () => statusStore.setState({ isUpToDate: false }));

  async function syncOnce(): Promise<void> {
    const cloudIndex = await checkpoint.loadIndex(await verifyAccount(repository, cloudStore));
    const run: SyncRun = {
      ...services,
      repository,
      cloudIndex,
      protectedIds: new Set(),
      deferredErrors: [],
      reportProgress: (progress) => statusStore.setState({ progress }),
    };
    const photoTransfers = new PhotoTransfers(run, activeTransfers, nextRunController.signal);
    await listCloud(run, checkpoint);
    statusStore.setState(({ isUpToDate }) => ({
      problem: null,
      isUpToDate: isUpToDate && cloudIndex.isSynced(takeSnapshot(repository)),
    }));

    await runSync(run, photoTransfers);
    const count = run.protectedIds.size;
    statusStore.setState({
      problem: count > 0 ? { reason: 'skippedRecords', count } : null,
      isUpToDate: count === 0 && cloudIndex.isSynced(takeSnapshot(repository)),
    });
    await checkpoint.saveIfDue(cloudIndex);
  }

  function reportFailure(error: unknown): void {
    logger.logError('sync', error);
    statusStore.setState({ problem: toSyncProblem(error) });
  }

  async function runSyncLoop(): Promise<void> {
    statusStore.setState({ isSyncing: true });
    do {
      nextRunController = new AbortController();
      await syncOnce().catch(reportFailure);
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
