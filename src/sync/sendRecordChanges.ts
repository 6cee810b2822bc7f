import { serializeVersion } from '~/lib/records/versions';
import { hasCloudReason } from '~/types/cloud';

import { getCloudId } from './cloudIds';
import { serializeCloudRecord } from './cloudRecords';
import type { SyncPlan } from './syncPlan';
import { splitIntoBatches, type SyncRun } from './syncRun';
import { verifyAccount } from './verifyAccount';

async function sendInBatches<T>(
  run: SyncRun,
  items: T[],
  sendItem: (item: T) => Promise<void>,
): Promise<void> {
  for (const batch of splitIntoBatches(items)) {
    await verifyAccount(run.repository, run.cloudStore);
    await Promise.all(batch.map(sendItem));
  }
}

/** Uploads precede removals, so that no item is removed before its tombstone is in the cloud. */
export async function sendRecordChanges(
  run: SyncRun,
  { uploads, removalIds }: SyncPlan,
): Promise<void> {
  const { cloudStore } = run;
  const sendRemovals = (): Promise<void> =>
    sendInBatches(run, removalIds, (id) => cloudStore.remove(id));
  const sendUploads = (): Promise<void> =>
    sendInBatches(run, uploads, (upload) =>
      cloudStore.write(
        getCloudId(upload),
        serializeCloudRecord(upload),
        serializeVersion(upload.record),
      ),
    );

  try {
    await sendUploads();
    await sendRemovals();
  } catch (error) {
    if (!hasCloudReason(error, 'quota') || removalIds.length === 0) throw error;
    // The removals may free the space that the uploads need.
    await sendRemovals();
    await sendUploads();
  }
}
