import { hasCloudReason, type CloudPage } from '~/types/cloud';

import { MIN_SAVE_INTERVAL_MS } from './indexCheckpoint';
import type { SyncRun } from './syncRun';
import { verifyAccount } from './verifyAccount';

type ListingRun = Pick<SyncRun, 'repository' | 'cloudStore' | 'cloudIndex' | 'checkpoint'>;

/** Creates a missing backup, unless that would upload records that the user has deleted there. */
async function fetchNextPage(run: ListingRun): Promise<CloudPage> {
  const { repository, cloudStore, cloudIndex, checkpoint } = run;
  try {
    return await cloudStore.list(cloudIndex.cursor);
  } catch (error) {
    if (!hasCloudReason(error, 'backupMissing', 'backupDeleted')) throw error;
    const { hasBackupExisted } = repository.syncStateStore.getState();
    const hasColonies = repository.colonyStore.getState().records.length > 0;
    if ((hasBackupExisted && hasColonies) || hasCloudReason(error, 'backupDeleted')) {
      await repository.updateSyncState({ hasBackupExisted: true });
      await repository.updateSyncState({ firstRestore: 'finished' });
      await checkpoint.clearIndex();
      throw error;
    }
    await cloudStore.createBackup();
    return cloudStore.list(null);
  }
}

async function startFirstRestore({ repository }: ListingRun): Promise<void> {
  if (repository.syncStateStore.getState().firstRestore !== 'pending') return;
  await repository.updateSyncState({ firstRestore: 'started' });
}

/** Updates `cloudIndex`, and starts the first restore if the cloud has records. */
export async function listCloud(run: ListingRun): Promise<void> {
  const { repository, cloudStore, cloudIndex, checkpoint } = run;
  const startTime = performance.now();
  let page: CloudPage;
  do {
    page = await fetchNextPage(run);
    await verifyAccount(repository, cloudStore);
    cloudIndex.applyPage(page);

    await repository.updateSyncState({ hasBackupExisted: true });
    if (cloudIndex.groups.size > 0) await startFirstRestore(run);
    else if (!page.hasMore) await repository.updateSyncState({ firstRestore: 'finished' });

    const isLongListing = performance.now() - startTime >= MIN_SAVE_INTERVAL_MS;
    if (isLongListing || !page.hasMore) await checkpoint.saveIfDue(cloudIndex);
  } while (page.hasMore);
}
