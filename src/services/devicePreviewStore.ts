import { Directory, File, Paths } from 'expo-file-system';
import { SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { getPhotoDirectory } from '~/lib/journal/photoPaths';
import { MAX_PREVIEW_BYTES, type PreviewStore } from '~/types/photos';

import { encodeImage, limitImageSize, runWithBitmap } from './encodeImage';
import { getPhotoFile, getPreviewFile, moveFile, PREVIEW_DIRECTORY, removeIfExists } from './files';

const MAX_PREVIEW_DIMENSION = 800;
const DIMENSION_STEP_FACTOR = 0.8;
const JPEG_OPTIONS = { format: SaveFormat.JPEG, compress: 0.6 };

/** Reduces `maxDimension` until the JPEG fits MAX_PREVIEW_BYTES. */
async function encodePreview(bitmap: ImageRef, maxDimension: number): Promise<File> {
  const file = new File(
    await encodeImage(bitmap, limitImageSize(bitmap, maxDimension), JPEG_OPTIONS),
  );
  if (file.size <= MAX_PREVIEW_BYTES) return file;
  file.delete();
  return encodePreview(bitmap, maxDimension * DIMENSION_STEP_FACTOR);
}

export const devicePreviewStore: PreviewStore = {
  listPhotoPaths() {
    const previewDirectory = new Directory(Paths.document, PREVIEW_DIRECTORY);
    return (previewDirectory.exists ? previewDirectory.list() : [])
      .filter((entry) => entry instanceof Directory)
      .flatMap((directory) =>
        directory.list().map(({ name }) => `${getPhotoDirectory(directory.name)}/${name}`),
      );
  },

  async createPreview(path) {
    const original = getPhotoFile(path);
    if (!original.exists) return;
    const preview = await runWithBitmap(original.uri, null, (bitmap) =>
      encodePreview(bitmap, MAX_PREVIEW_DIMENSION),
    );
    await moveFile(preview, getPreviewFile(path));
    // The user may have deleted the photo during the encoding.
    if (!original.exists) removeIfExists(getPreviewFile(path));
  },

  async evictPreview(path) {
    if (getPhotoFile(path).exists) removeIfExists(getPreviewFile(path));
    else await moveFile(getPreviewFile(path), getPhotoFile(path));
  },
};
