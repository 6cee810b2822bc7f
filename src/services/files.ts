import type { Directory, File } from 'expo-file-system';

/** `delete` throws for a missing file or directory. */
export function removeIfExists(target: File | Directory): void {
  if (target.exists) target.delete();
}

/** Creates the parent directories of `destination`, and replaces a file that is already there. */
export async function moveFile(source: File, destination: File): Promise<void> {
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
}
