import { hasUnreadableKeys, StorageError } from '~/db/storage';
import { hasCloudReason } from '~/types/cloud';

import { downloadRecords } from './downloadRecords';
import { listCloud } from './listCloud';
import { takeSnapshot } from './localSnapshot';
import { PhotoTransfers } from './photoTransfers';
import { sendRecordChanges } from './sendRecordChanges';
import { planSync } from './syncPlan';
import type { SyncContext, SyncRun } from './syncRun';
import { verifyAccount } from './verifyAccount';

/**
 * Rejects with the first error. When `nextRunSignal` aborts, it leaves the remaining photos to the
 * next run, so that new records are uploaded first.
 */
export async function runSync(context: SyncContext, nextRunSignal: AbortSignal): Promise<void> {
  const { repository, cloudStore, checkpoint, statusStore } = context;
  const accountId = await verifyAccount(repository, cloudStore);
  const cloudIndex = await checkpoint.loadIndex(accountId);
  const run: SyncRun = { ...context, cloudIndex, failedGroupIds: new Set(), deferredErrors: [] };
  const photoTransfers = new PhotoTransfers(run, nextRunSignal);

  await listCloud(run);
  statusStore.setState({ problem: null });
  if (!cloudIndex.isSynced(takeSnapshot(repository))) statusStore.setState({ isUpToDate: false });

  await downloadRecords(run);

  const snapshot = takeSnapshot(repository);
  const plan = planSync(run, snapshot);
  const quotaError = await sendRecordChanges(run, plan).catch((error: unknown) => {
    if (!hasCloudReason(error, 'quota')) throw error;
    return error;
  });

  if ((await photoTransfers.downloadPhotos(plan.photos)) === 'interrupted') return;
  if (run.failedGroupIds.size === 0) await repository.updateSyncState({ firstRestore: 'finished' });
  // Another device would remove a photo whose record is not in the cloud.
  if (quotaError) throw quotaError;
  if ((await photoTransfers.uploadPhotos(plan.photos)) === 'interrupted') return;

  if (run.deferredErrors.length > 0) throw run.deferredErrors[0];
  const storageStatus = repository.storageStatusStore.getState();
  if (hasUnreadableKeys(storageStatus)) {
    throw new StorageError('unreadable', `storage status is ${JSON.stringify(storageStatus)}`);
  }

  cloudIndex.markSynced(snapshot);
  await checkpoint.saveIfDue(cloudIndex);
  await repository.updateSettings({ lastBackupAt: new Date().toISOString() });
  const skippedCount = Object.keys(repository.syncStateStore.getState().skippedVersions).length;
  statusStore.setState({
    problem: skippedCount > 0 ? { reason: 'skippedRecords', count: skippedCount } : null,
    isUpToDate: skippedCount === 0 && cloudIndex.isSynced(takeSnapshot(repository)),
  });
}
