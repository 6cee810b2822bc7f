import type { CloudRecord } from './cloudRecords';

// A photo's cloud id is "photo.<cloud id of its record>.<UUID of its file>".
const PHOTO_ID_PREFIX = 'photo.';

/** The group of every id that belongs to no colony. */
export const FAVORITES_GROUP_ID = 'favorites';

export function getColonyCloudId(colonyId: string): string {
  return `colony.${colonyId}`;
}

/** In string order, colonies precede entries and the entries of one colony are adjacent. */
export function getCloudId({ kind, record }: CloudRecord): string {
  switch (kind) {
    case 'colony':
      return getColonyCloudId(record.id);
    case 'entry':
      return `entry.${record.colonyId}.${record.id}`;
    case 'favorite':
      return `favorite.${record.speciesId}`;
  }
}

export function getPhotoCloudId(ownerId: string, photoPath: string): string {
  const fileId = photoPath.slice(photoPath.lastIndexOf('/') + 1, photoPath.lastIndexOf('.'));
  return `${PHOTO_ID_PREFIX}${ownerId}.${fileId}`;
}

export function isPhotoCloudId(cloudId: string): boolean {
  return cloudId.startsWith(PHOTO_ID_PREFIX);
}

export function getPhotoOwnerId(photoId: string): string {
  return photoId.slice(PHOTO_ID_PREFIX.length, photoId.lastIndexOf('.'));
}

/**
 * A run compares only the groups that have changed. A colony, its entries and their photos are one
 * group, whose id is the colony's id.
 */
export function getGroupId(cloudId: string): string {
  return /^(?:photo\.)?(?:colony|entry)\.([^.]+)/.exec(cloudId)?.[1] ?? FAVORITES_GROUP_ID;
}
