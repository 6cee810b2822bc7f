import { getPhotoPath } from '~/lib/journal/photoPaths';
import { isWinningTombstone } from '~/lib/records/mergeColonyRecords';
import { serializeVersion } from '~/lib/records/versions';

import { getColonyCloudId, getPhotoCloudId, getPhotoOwnerId, isPhotoCloudId } from './cloudIds';
import type { CloudRecord } from './cloudRecords';
import { indexByCloudId, type LocalGroup, type LocalSnapshot } from './localSnapshot';
import type { SyncRun } from './syncRun';

export interface ReferencedPhoto {
  cloudId: string;
  path: string;
  /** The version of the photo's record. */
  version: string;
  isInCloud: boolean;
}

/** How the cloud differs from the local records, once all cloud records are merged into them. */
export interface SyncPlan {
  uploads: CloudRecord[];
  removalIds: string[];
  photos: ReferencedPhoto[];
}

function planGroup(run: SyncRun, groupId: string, group: LocalGroup = {}): SyncPlan {
  const { skippedVersions } = run.repository.syncStateStore.getState();
  const colonyCloudId = getColonyCloudId(groupId);
  const cloudVersions = run.cloudIndex.getVersions(groupId);
  const localRecords = indexByCloudId(group);

  /** Whether the cloud's record may hold changes that the local records lack. */
  function isUnmerged(cloudId: string): boolean {
    return (
      cloudId in skippedVersions || (cloudId === colonyCloudId && run.failedGroupIds.has(groupId))
    );
  }

  const uploads: CloudRecord[] = [];
  const photos = new Map<string, ReferencedPhoto>();
  localRecords.forEach((localRecord, ownerId) => {
    const version = serializeVersion(localRecord.record);
    const cloudVersion = cloudVersions.get(ownerId);
    const isNewer = cloudVersion === undefined || version > cloudVersion;
    if (isNewer && !isUnmerged(ownerId)) uploads.push(localRecord);

    const path = localRecord.kind === 'favorite' ? null : getPhotoPath(localRecord.record);
    if (path === null) return;
    const cloudId = getPhotoCloudId(ownerId, path);
    photos.set(cloudId, { cloudId, path, version, isInCloud: cloudVersions.has(cloudId) });
  });

  const isColonyDeleted =
    group.colony !== undefined &&
    isWinningTombstone(group.colony, group.journal ?? []) &&
    !isUnmerged(colonyCloudId);

  function isEntryOfDeletedColony(cloudId: string): boolean {
    return isColonyDeleted && !localRecords.has(cloudId) && !isUnmerged(cloudId);
  }

  function isUnreferencedPhoto(photoId: string): boolean {
    const ownerId = getPhotoOwnerId(photoId);
    if (photos.has(photoId) || isUnmerged(ownerId)) return false;
    const cloudVersion = cloudVersions.get(ownerId);
    if (cloudVersion === undefined || isEntryOfDeletedColony(ownerId)) return true;
    const localOwner = localRecords.get(ownerId);
    return localOwner !== undefined && serializeVersion(localOwner.record) >= cloudVersion;
  }

  const removalIds = [...cloudVersions.keys()].filter((cloudId) =>
    isPhotoCloudId(cloudId) ? isUnreferencedPhoto(cloudId) : isEntryOfDeletedColony(cloudId),
  );
  return { uploads, removalIds, photos: [...photos.values()] };
}

export function planSync(run: SyncRun, snapshot: LocalSnapshot): SyncPlan {
  const plans = run.cloudIndex
    .listChangedGroupIds(snapshot)
    .map((groupId) => planGroup(run, groupId, snapshot.get(groupId)));
  return {
    uploads: plans.flatMap((plan) => plan.uploads),
    removalIds: plans.flatMap((plan) => plan.removalIds),
    photos: plans.flatMap((plan) => plan.photos),
  };
}
