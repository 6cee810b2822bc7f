import type { ColonyRecord, EntryRecord } from '~/types/records';

export type PhotoOwner = ColonyRecord | EntryRecord;

export function getPhotoDirectory(colonyId: string): string {
  return `photos/${colonyId}`;
}

export function getPhotoPath(record: PhotoOwner): string | null {
  if (record.deleted) return null;
  if ('coverPhotoPath' in record) return record.coverPhotoPath;
  return record.type === 'photo' ? record.photoPath : null;
}

export function listPhotoPaths(records: readonly PhotoOwner[]): string[] {
  return records.map(getPhotoPath).filter((path) => path !== null);
}

export function getPhotoColonyId(photoPath: string): string {
  return photoPath.split('/')[1];
}
