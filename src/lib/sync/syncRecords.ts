import { settleAll } from '~/lib/async/settleAll';

import { isCloudPhotoId } from './cloudPhotoIds';
import { parseCloudRecord, serializeCloudRecord, type SyncItem } from './cloudRecords';
import type { LocalItems, SyncContext } from './syncContext';
import { isNewerVersion } from './versions';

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
function findDifferingIds(context: SyncContext, localItems: LocalItems): string[] {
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
export async function downloadRecords(context: SyncContext, localItems: LocalItems): Promise<void> {
  for (const batch of splitIntoBatches(findDifferingIds(context, localItems))) {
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
    await context.verifyAccount();
    await context.mergeItems(newerItems);
  }
}

export async function uploadRecords(context: SyncContext, localItems: LocalItems): Promise<void> {
  const uploads = [...localItems.values()].filter(({ cloudId, version }) => {
    const cloudVersion = context.cloudVersions.get(cloudId) ?? '';
    return version > cloudVersion && !context.skippedVersions.has(cloudId);
  });

  for (const batch of splitIntoBatches(uploads)) {
    await context.verifyAccount();
    await settleAll(
      batch.map(({ cloudId, item, version }) =>
        context.cloudStore.write(cloudId, serializeCloudRecord(item), version),
      ),
    );
  }
}
