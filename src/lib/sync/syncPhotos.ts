import pLimit from 'p-limit';

import { settleAll } from '~/lib/async/settleAll';
import { getPhotoPath } from '~/lib/journal/photoPaths';

import { getCloudPhotoId, getPhotoOwnerId, isCloudPhotoId } from './cloudPhotoIds';
import type { SyncItem } from './cloudRecords';
import type { SyncContext } from './syncContext';
import { serializeVersion } from './versions';

const PHOTO_CONCURRENCY = 3;

interface PhotoReference {
  path: string;
  /** The version of the record that refers to the photo. */
  ownerVersion: string;
}

function findPhotoReferences(items: ReadonlyMap<string, SyncItem>): Map<string, PhotoReference> {
  const references = new Map<string, PhotoReference>();
  items.forEach(({ kind, record }, ownerId) => {
    const path = kind === 'favorite' ? null : getPhotoPath(record);
    if (path === null) return;
    references.set(getCloudPhotoId(ownerId, path), {
      path,
      ownerVersion: serializeVersion(record),
    });
  });
  return references;
}

async function transferPhoto(
  { cloudStore, cloudVersions, photoService, verifyAccount, isPhotoReferenced }: SyncContext,
  photoId: string,
  { path, ownerVersion }: PhotoReference,
): Promise<void> {
  const isLocal = photoService.hasPhoto(path);
  if (isLocal && !cloudVersions.has(photoId)) {
    const bytes = await photoService.readPhoto(path);
    await verifyAccount();
    await cloudStore.writePhoto(photoId, bytes, ownerVersion);
  } else if (!isLocal && cloudVersions.has(photoId)) {
    const bytes = await cloudStore.readPhoto(photoId);
    if (bytes) await photoService.writePhoto(path, bytes);
    // The user may have deleted the record during the download.
    if (!isPhotoReferenced(path)) await photoService.removePhoto(path);
  }
}

/** Transfers missing photos, and removes a cloud photo once a newer record has dropped it. */
export async function syncPhotos(context: SyncContext): Promise<void> {
  const localItems = context.getLocalItems();
  const references = findPhotoReferences(localItems);
  const tasks: (() => Promise<void>)[] = [];

  context.cloudVersions.forEach((ownerVersionAtUpload, cloudId) => {
    if (!isCloudPhotoId(cloudId) || references.has(cloudId)) return;
    const ownerId = getPhotoOwnerId(cloudId);
    const owner = context.skippedVersions.has(ownerId) ? undefined : localItems.get(ownerId);
    if (owner && serializeVersion(owner.record) > ownerVersionAtUpload) {
      tasks.push(() => context.cloudStore.remove(cloudId));
    }
  });
  references.forEach((reference, photoId) => {
    tasks.push(() => transferPhoto(context, photoId, reference));
  });

  const limitConcurrency = pLimit(PHOTO_CONCURRENCY);
  await settleAll(
    tasks.map((task) => limitConcurrency(() => (context.isNextRunQueued() ? undefined : task()))),
  );
}
