import type { ColonyRecord, EntryRecord } from '~/types/records';

export type PhotoOwner = ColonyRecord | EntryRecord;

export function getPhotoDirectory(colonyId: string): string {
  return `photos/${colonyId}`;
}

export function getPhotoPath(record: PhotoOwner): string | null {
  if (record.deleted) return null;
  return 'photoPath' in record ? record.photoPath : record.coverPhotoPath;
}

export function listPhotoPaths(records: readonly PhotoOwner[]): string[] {
  return records.map(getPhotoPath).filter((path) => path !== null);
}

export function getPhotoColonyId(photoPath: string): string {
  return photoPath.split('/')[1];
}
