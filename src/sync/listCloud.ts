import { hasCloudReason, type CloudPage } from '~/types/cloud';

import { MIN_SAVE_INTERVAL_MS, type IndexCheckpoint } from './indexCheckpoint';
import type { SyncRun } from './syncRun';
import { verifyAccount } from './verifyAccount';

type ListingRun = Pick<SyncRun, 'repository' | 'cloudStore' | 'cloudIndex'>;

/** Creates the backup if this account has never had one, and rejects if it was deleted. */
async function fetchNextPage(
  { repository, cloudStore, cloudIndex }: ListingRun,
  checkpoint: IndexCheckpoint,
): Promise<CloudPage> {
  try {
    return await cloudStore.list(cloudIndex.cursor);
  } catch (error) {
    if (!hasCloudReason(error, 'backupMissing', 'backupDeleted')) throw error;
    const { hasBackupExisted } = repository.syncStateStore.getState();
    if (hasBackupExisted || hasCloudReason(error, 'backupDeleted')) {
      await repository.updateSyncState({ hasBackupExisted: true, firstRestore: 'finished' });
      await checkpoint.clearIndex();
      throw error;
    }
    await cloudStore.createBackup();
    return cloudStore.list(null);
  }
}

/** Brings the cloud index up to date. */
export async function listCloud(run: ListingRun, checkpoint: IndexCheckpoint): Promise<void> {
  const { repository, cloudStore, cloudIndex } = run;
  const startTime = performance.now();
  let page: CloudPage;
  do {
    page = await fetchNextPage(run, checkpoint);
    await verifyAccount(repository, cloudStore);
    cloudIndex.applyPage(page);

    let { firstRestore } = repository.syncStateStore.getState();
    if (firstRestore === 'pending' && cloudIndex.groups.size > 0) firstRestore = 'started';
    if (firstRestore === 'pending' && !page.hasMore) firstRestore = 'finished';
    await repository.updateSyncState({ hasBackupExisted: true, firstRestore });

    const isLongListing = performance.now() - startTime >= MIN_SAVE_INTERVAL_MS;
    if (isLongListing || !page.hasMore) await checkpoint.saveIfDue(cloudIndex);
  } while (page.hasMore);
}
