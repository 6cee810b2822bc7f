import pLimit from 'p-limit';

import { applyTimeout, TimeoutError } from '~/lib/async/applyTimeout';
import { getPhotoPath } from '~/lib/journal/photoPaths';
import { isQuotaError } from '~/types/cloud';

import { getCloudPhotoId, getPhotoOwnerId, isCloudPhotoId } from './cloudRecords';
import { getLocalItems } from './localItems';
import { verifyAccount, type SyncContext } from './syncContext';
import { SYNC_TIMEOUT_MS } from './timeoutCloudStore';

const PHOTO_CONCURRENCY = 3;

type PhotoTask = () => Promise<void>;

export interface PhotoTasks {
  removals: PhotoTask[];
  downloads: PhotoTask[];
  uploads: PhotoTask[];
}

async function downloadCloudPhoto(
  context: SyncContext,
  photoId: string,
  path: string,
): Promise<void> {
  const bytes = await context.cloudStore.readPhoto(photoId);
  if (bytes) await context.repository.storePhoto(path, bytes);
}

/** A photo carries the version that its record had when the photo was uploaded. */
async function uploadCloudPhoto(
  context: SyncContext,
  photoId: string,
  path: string,
  ownerVersion: string,
): Promise<void> {
  // The user may have deleted the photo since the task was planned.
  if (!context.photoService.hasPhoto(path)) return;
  const bytes = await context.photoService.readPhoto(path);
  await verifyAccount(context);
  await context.cloudStore.writePhoto(photoId, bytes, ownerVersion);
}

/** A cloud photo is removed only once a newer version of its own record has dropped it. */
export function planPhotoTasks(context: SyncContext): PhotoTasks {
  const { cloudStore, cloudVersions, skippedVersions, photoService } = context;
  const tasks: PhotoTasks = { removals: [], downloads: [], uploads: [] };
  const referencedIds = new Set<string>();

  const localItems = getLocalItems(context.repository);
  localItems.forEach(({ item, version }, ownerId) => {
    const path = item.kind === 'favorite' ? null : getPhotoPath(item.record);
    if (path === null) return;
    const photoId = getCloudPhotoId(ownerId, path);
    referencedIds.add(photoId);
    const isLocal = photoService.hasPhoto(path);
    if (isLocal && !cloudVersions.has(photoId)) {
      tasks.uploads.push(() => uploadCloudPhoto(context, photoId, path, version));
    } else if (!isLocal && cloudVersions.has(photoId)) {
      // The timeout wraps the write too, so a photo that arrives late is still stored.
      tasks.downloads.push(() =>
        applyTimeout(downloadCloudPhoto(context, photoId, path), SYNC_TIMEOUT_MS),
      );
    }
  });

  cloudVersions.forEach((photoVersion, cloudId) => {
    if (!isCloudPhotoId(cloudId) || referencedIds.has(cloudId)) return;
    const ownerId = getPhotoOwnerId(cloudId);
    const owner = skippedVersions.has(ownerId) ? undefined : localItems.get(ownerId);
    if (owner && owner.version > photoVersion) {
      tasks.removals.push(() => cloudStore.remove(cloudId));
    }
  });
  return tasks;
}

/** One failed photo holds up no other. Rejects with the first error once every task has ended. */
export async function runPhotoTasks(context: SyncContext, tasks: PhotoTask[]): Promise<void> {
  const errors: unknown[] = [];
  // A call that timed out still uses the connection, and a full cloud refuses every upload.
  let blockedSlotCount = 0;

  await pLimit(PHOTO_CONCURRENCY).map(tasks, async (task) => {
    if (blockedSlotCount >= PHOTO_CONCURRENCY || context.isNextRunQueued()) return;
    try {
      await task();
    } catch (error) {
      errors.push(error);
      if (error instanceof TimeoutError || isQuotaError(error)) blockedSlotCount += 1;
    }
  });
  if (errors.length > 0) throw errors[0];
}
