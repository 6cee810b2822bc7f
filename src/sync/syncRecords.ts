import { settleAll } from '~/lib/async/settleAll';
import { isNewerVersion } from '~/lib/records/versions';

import {
  isCloudPhotoId,
  parseCloudRecord,
  serializeCloudRecord,
  type SyncItem,
} from './cloudRecords';
import { getLocalItems, mergeCloudItems } from './localItems';
import { verifyAccount, type SyncContext } from './syncContext';

/** The number of concurrent cloud calls, and of downloaded records in one local write. */
const BATCH_SIZE = 100;

function splitIntoBatches<T>(values: readonly T[]): T[][] {
  return Array.from({ length: Math.ceil(values.length / BATCH_SIZE) }, (_, index) =>
    values.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

/**
 * Includes records whose cloud version is the older one: a record must be read before it is
 * overwritten, because it may be in a newer format.
 */
function findDifferingIds(context: SyncContext): string[] {
  const localItems = getLocalItems(context.repository);
  const cloudIds: string[] = [];
  context.cloudVersions.forEach((cloudVersion, cloudId) => {
    if (localItems.get(cloudId)?.version === cloudVersion) return;
    if (!isCloudPhotoId(cloudId) && !context.skippedVersions.has(cloudId)) cloudIds.push(cloudId);
  });
  return cloudIds.sort();
}

/**
 * Stores each batch once it is complete, so an interrupted restore resumes at that batch, and an
 * entry is never stored ahead of a newer version of its colony.
 */
export async function downloadRecords(context: SyncContext): Promise<void> {
  const localItems = getLocalItems(context.repository);
  for (const batch of splitIntoBatches(findDifferingIds(context))) {
    const newerItems: SyncItem[] = [];
    await settleAll(
      batch.map(async (cloudId) => {
        const json = await context.cloudStore.read(cloudId);
        if (json === null) return;
        const item = parseCloudRecord(cloudId, json);
        if (!item) context.skippedVersions.set(cloudId, context.cloudVersions.get(cloudId) ?? '');
        else if (isNewerVersion(item.record, localItems.get(cloudId)?.item.record))
          newerItems.push(item);
      }),
    );
    await verifyAccount(context);
    await mergeCloudItems(context.repository, newerItems).catch((error) =>
      context.deferredErrors.push(error),
    );
  }
}

export async function uploadRecords(context: SyncContext): Promise<void> {
  const localItems = getLocalItems(context.repository);
  const uploads = [...localItems.values()].filter(({ cloudId, version }) => {
    const cloudVersion = context.cloudVersions.get(cloudId) ?? '';
    return version > cloudVersion && !context.skippedVersions.has(cloudId);
  });

  for (const batch of splitIntoBatches(uploads)) {
    await verifyAccount(context);
    await settleAll(
      batch.map(({ cloudId, item, version }) =>
        context.cloudStore.write(cloudId, serializeCloudRecord(item), version),
      ),
    );
  }
}
