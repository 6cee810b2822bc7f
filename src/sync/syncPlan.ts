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
  const { protectedIds } = run;
  const cloudVersions = run.cloudIndex.getVersions(groupId);
  const localRecords = indexByCloudId(group);
  const uploads: CloudRecord[] = [];
  const photos = new Map<string, ReferencedPhoto>();

  localRecords.forEach((local, ownerId) => {
    const version = serializeVersion(local.record);
    const cloudVersion = cloudVersions.get(ownerId);
    const isNewer = cloudVersion === undefined || version > cloudVersion;
    if (isNewer && !protectedIds.has(ownerId)) uploads.push(local);

    const path = local.kind === 'favorite' ? null : getPhotoPath(local.record);
    if (path === null) return;
    const cloudId = getPhotoCloudId(ownerId, path);
    photos.set(cloudId, { cloudId, path, version, isInCloud: cloudVersions.has(cloudId) });
  });

  const isColonyDeleted =
    group.colony !== undefined &&
    isWinningTombstone(group.colony, group.journal ?? []) &&
    !protectedIds.has(getColonyCloudId(groupId));

  /** Whether the cloud has a version of the record that the local records do not account for. */
  function isUnmerged(cloudId: string): boolean {
    const cloudVersion = cloudVersions.get(cloudId);
    if (cloudVersion === undefined) return false;
    if (protectedIds.has(cloudId)) return true;
    const local = localRecords.get(cloudId);
    return local ? cloudVersion > serializeVersion(local.record) : !isColonyDeleted;
  }

  const removalIds = [...cloudVersions.keys()].filter((cloudId) => {
    if (localRecords.has(cloudId) || photos.has(cloudId)) return false;
    return !isUnmerged(isPhotoCloudId(cloudId) ? getPhotoOwnerId(cloudId) : cloudId);
  });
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
