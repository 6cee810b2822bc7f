import { createStore } from 'zustand/vanilla';

import { StorageError } from '~/db/storage';
import { getPhotoDirectory, listPhotoPaths, type PhotoOwner } from '~/lib/journal/photoPaths';
import type { DataServices } from '~/services/services';

/** Keeps the photo files consistent with the records that reference them. */
export class PhotoFiles {
  readonly downloadCount = createStore(() => 0);

  constructor(private readonly services: DataServices) {}

  /** Imports the photo at `uri` and passes its path to `commit`. If that fails, the file is removed. */
  async commitWithPhoto<T>(
    colonyId: string,
    uri: string,
    commit: (photoPath: string) => Promise<T>,
  ): Promise<T> {
    const photoPath = `${getPhotoDirectory(colonyId)}/${this.services.createId()}.jpg`;
    try {
      await this.services.photoService.importPhoto(uri, photoPath);
      return await commit(photoPath);
    } catch (error) {
      await this.removePhoto(photoPath);
      throw error;
    }
  }

  async writeDownloadedPhoto(path: string, bytes: Uint8Array): Promise<void> {
    try {
      await this.services.photoService.writePhoto(path, bytes);
    } catch (cause) {
      throw new StorageError('writeFailed', `cannot write photo "${path}"`, { cause });
    }
    this.downloadCount.setState((count) => count + 1);
  }

  async removeDroppedPhotos(
    previousRecords: readonly PhotoOwner[],
    records: readonly PhotoOwner[],
  ): Promise<void> {
    const referencedPaths = new Set(listPhotoPaths(records));
    for (const path of listPhotoPaths(previousRecords)) {
      if (!referencedPaths.has(path)) await this.removePhoto(path);
    }
  }

  /** Never rejects: an orphaned file is removed with its colony's directory. */
  private async removePhoto(path: string): Promise<void> {
    const { photoService, logger } = this.services;
    await photoService.removePhoto(path).catch((error) => logger.logError('removePhoto', error));
  }
}
