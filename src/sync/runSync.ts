import { hasUnreadableKeys } from '~/db/storage';
import { StorageError } from '~/db/storageError';
import { hasCloudReason } from '~/types/cloud';

import { downloadRecords } from './downloadRecords';
import { takeSnapshot } from './localSnapshot';
import type { PhotoTransfers } from './photoTransfers';
import { planSync } from './syncPlan';
import type { SyncRun } from './syncRun';
import { uploadRecords } from './uploadRecords';

/** Exchanges records, then photos, with a listed cloud. Rejects with the first error. */
export async function runSync(run: SyncRun, photoTransfers: PhotoTransfers): Promise<void> {
  const { repository, deferredErrors } = run;
  await downloadRecords(run);
  const snapshot = takeSnapshot(repository);
  const plan = planSync(run, snapshot);

  // A quota error must not block the photo downloads.
  const quotaError = await uploadRecords(run, plan).catch((error: unknown) => {
    if (!hasCloudReason(error, 'quota')) throw error;
    return error;
  });
  await photoTransfers.downloadPhotos(plan.photos);
  if (deferredErrors.length === 0 && !photoTransfers.isIncomplete) {
    await repository.updateSyncState({ firstRestore: 'finished' });
  }
  // Another device would remove a photo whose record is not in the cloud.
  if (quotaError) throw quotaError;
  await photoTransfers.uploadPhotos(plan.photos);

  if (deferredErrors.length > 0) throw deferredErrors[0];
  const storageStatus = repository.storageStatusStore.getState();
  if (hasUnreadableKeys(storageStatus)) {
    throw new StorageError('unreadable', `storage status is ${JSON.stringify(storageStatus)}`);
  }
  if (photoTransfers.isIncomplete) return;

  run.cloudIndex.markSynced(snapshot);
  await repository.updateSettings({ lastBackupAt: new Date().toISOString() });
}
