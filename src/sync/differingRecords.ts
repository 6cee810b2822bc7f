import { serializeVersion } from '~/lib/records/versions';

import { getColonyCloudId, isPhotoCloudId } from './cloudIds';
import type { CloudIndex } from './cloudIndex';
import { indexByCloudId, type LocalGroup, type LocalSnapshot } from './localSnapshot';

export type ListedRecord = [cloudId: string, version: string];

interface Comparison {
  /** Sorted by cloud id. */
  differingRecords: ListedRecord[];
  comparedCount: number;
}

/** Whether the group has a local tombstone that is newer than every item of `cloudVersions`. */
function hasUnsentDeletion(
  { colony }: LocalGroup,
  cloudVersions: ReadonlyMap<string, string>,
): boolean {
  if (!colony?.deleted) return false;
  const tombstoneVersion = serializeVersion(colony);
  return [...cloudVersions.values()].every((version) => version < tombstoneVersion);
}

/** An older cloud record differs too: it may have a newer field or a newer format. */
export function findDifferingRecords(cloudIndex: CloudIndex, snapshot: LocalSnapshot): Comparison {
  const differingRecords: ListedRecord[] = [];
  let comparedCount = 0;
  for (const groupId of cloudIndex.listChangedGroupIds(snapshot)) {
    const group = snapshot.get(groupId) ?? {};
    const cloudVersions = cloudIndex.getVersions(groupId);
    const localRecords = indexByCloudId(group);
    const areEntriesDeleted = hasUnsentDeletion(group, cloudVersions);

    cloudVersions.forEach((version, cloudId) => {
      if (isPhotoCloudId(cloudId)) return;
      if (areEntriesDeleted && cloudId !== getColonyCloudId(groupId)) return;
      comparedCount += 1;
      const record = localRecords.get(cloudId)?.record;
      if (record && serializeVersion(record) === version) return;
      differingRecords.push([cloudId, version]);
    });
  }
  differingRecords.sort((a, b) => (a[0] < b[0] ? -1 : 1));
  return { differingRecords, comparedCount };
}
