import { File, Directory, Paths } from 'expo-file-system';
import { SaveFormat } from 'expo-image-manipulator';
import { shareAsync } from 'expo-sharing';

import type { PhotoService } from '~/types/photos';

import { encodeImage, limitImageSize, runWithBitmap } from './encodeImage';
import { getPhotoFile, getPreviewFile, moveFile, removeIfExists, toPreviewPath } from './files';
import { getPendingPhoto, requestPhoto } from './photoPicker';

const MAX_PHOTO_DIMENSION = 2048;
const JPEG_OPTIONS = { format: SaveFormat.JPEG, compress: 0.85 };

/**
 * Re-encoding converts HEIC and drops EXIF data such as the location. The size comes from the
 * decoded bitmap, which already has the EXIF rotation applied.
 */
function encodePhoto(uri: string): Promise<string> {
  return runWithBitmap(uri, null, (bitmap) =>
    encodeImage(bitmap, limitImageSize(bitmap, MAX_PHOTO_DIMENSION), JPEG_OPTIONS),
  );
}

export const devicePhotoService: PhotoService = {
  requestPhoto,
  getPendingPhoto,
  findPhotoUri: (path) =>
    [getPhotoFile(path), getPreviewFile(path)].find((file) => file.exists)?.uri ?? null,
  sharePhoto: (uri) => shareAsync(uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' }),
  hasPhoto: (path) => getPhotoFile(path).exists,
  readPhoto: (path) => getPhotoFile(path).bytes(),

  async importPhoto(uri, path) {
    await moveFile(new File(await encodePhoto(uri)), getPhotoFile(path));
  },

  async writePhoto(path, bytes) {
    // An interrupted write must not leave a partial file that counts as the photo.
    const destination = getPhotoFile(path);
    const temporaryFile = new File(Paths.cache, destination.name);
    temporaryFile.write(bytes);
    await moveFile(temporaryFile, destination);
  },

  async discardPickedPhoto(uri) {
    // Only the picker's own copy is removed, never an original in the user's library.
    if (uri.startsWith(Paths.cache.uri)) removeIfExists(new File(uri));
  },

  async clearPickerCache() {
    removeIfExists(new Directory(Paths.cache, 'ImagePicker'));
  },

  async removePhoto(path) {
    removeIfExists(getPreviewFile(path));
    removeIfExists(getPhotoFile(path));
  },

  async removePhotoDirectory(path) {
    removeIfExists(new Directory(Paths.document, toPreviewPath(path)));
    removeIfExists(new Directory(Paths.document, path));
  },
};
