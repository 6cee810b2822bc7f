import { File, Paths, type Directory } from 'expo-file-system';

/** plugins/backup-rules names this directory. It mirrors the photo directory. */
export const PREVIEW_DIRECTORY = 'previews';

export function toPreviewPath(photoPath: string): string {
  return photoPath.replace(/^photos/, PREVIEW_DIRECTORY);
}

// The document directory's path can change between app updates, so it is resolved on each use.
export function getPhotoFile(photoPath: string): File {
  return new File(Paths.document, photoPath);
}

export function getPreviewFile(photoPath: string): File {
  return new File(Paths.document, toPreviewPath(photoPath));
}

/** `delete` throws for a missing file or directory. */
export function removeIfExists(target: File | Directory): void {
  if (target.exists) target.delete();
}

/** Creates the parent directories of `destination`, and replaces a file that is already there. */
export async function moveFile(source: File, destination: File): Promise<void> {
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
}
