import { randomUUID } from 'expo-crypto';

import { getPhotoDirectory, listPhotoPaths } from '~/lib/journal/photoPaths';
import type { PhotoSelection, PhotoService } from '~/types/photos';
import type { ColonyRecord, EntryRecord } from '~/types/records';

interface PhotoChange {
  colonyId: string;
  photo: PhotoSelection | null;
  /** A `stored` photo keeps this path, since a sync may have replaced the one that the form saw. */
  currentPath: string | null;
}

/** Imports a picked photo and passes its path to `commit`. If that fails, the file is removed. */
export async function commitWithPhoto(
  photoService: PhotoService,
  { colonyId, photo, currentPath }: PhotoChange,
  commit: (photoPath: string | null) => Promise<void>,
): Promise<void> {
  if (photo?.kind !== 'picked') return commit(photo ? currentPath : null);

  const photoPath = `${getPhotoDirectory(colonyId)}/${randomUUID()}.jpg`;
  try {
    await photoService.importPhoto(photo.uri, photoPath);
    await commit(photoPath);
  } catch (error) {
    await photoService.removePhoto(photoPath);
    throw error;
  }
}

/** Never rejects: the records are already saved, and a leftover file goes with its colony. */
export async function removeDroppedPhotos(
  photoService: PhotoService,
  previousRecords: readonly (ColonyRecord | EntryRecord)[],
  records: readonly (ColonyRecord | EntryRecord)[],
): Promise<void> {
  const referencedPaths = new Set(listPhotoPaths(records));
  const droppedPaths = listPhotoPaths(previousRecords).filter((path) => !referencedPaths.has(path));
  await Promise.allSettled(droppedPaths.map((path) => photoService.removePhoto(path)));
}
