import { SaveFormat } from 'expo-image-manipulator';
import { runWithBitmap } from '~/services/encodeImage';
import { requestPhoto } from '~/services/photoPicker';
import type { PhotoPickResult } from '~/types/photos';

import { MemoryPhotoService } from '../fakes/MemoryPhotoService';

/** Small enough for several photos to fit in localStorage. */
const PHOTO_WIDTH = 640;

function encodeDataUri(uri: string): Promise<string> {
  return runWithBitmap(uri, null, ({ width, height }) => {
    const size = { width: PHOTO_WIDTH, height: Math.round((PHOTO_WIDTH * height) / width) };
    return runWithBitmap(uri, size, async (bitmap) => {
      const options = { format: SaveFormat.JPEG, compress: 0.7, base64: true };
      return `data:image/jpeg;base64,${(await bitmap.saveAsync(options)).base64}`;
    });
  });
}

/** Picks a file, and stores it as a data URI in localStorage. Sharing downloads it. */
export class BrowserPhotoService extends MemoryPhotoService {
  constructor() {
    super(new Map(Object.entries(localStorage).filter(([key]) => key.startsWith('photos/'))));
  }

  override async requestPhoto(): Promise<PhotoPickResult> {
    const result = await requestPhoto('library');
    return result.status === 'picked'
      ? { ...result, uri: await encodeDataUri(result.uri) }
      : result;
  }

  override async importPhoto(uri: string, path: string): Promise<void> {
    localStorage.setItem(path, uri);
    await super.importPhoto(uri, path);
  }

  override async sharePhoto(uri: string): Promise<void> {
    Object.assign(document.createElement('a'), { href: uri, download: 'photo.jpg' }).click();
  }

  override async removePhoto(path: string): Promise<void> {
    localStorage.removeItem(path);
    await super.removePhoto(path);
  }
}
