import type { PhotoPickResult, PhotoService, PickerSource } from '~/types/photos';

/** Stores photo files in memory. A file's content is its source URI. */
export class MemoryPhotoService implements PhotoService {
  constructor(readonly urisByPath = new Map<string, string>()) {}

  async requestPhoto(_source: PickerSource): Promise<PhotoPickResult> {
    return { status: 'cancelled' };
  }

  async getPendingPhoto(): Promise<string | null> {
    return null;
  }

  async discardPickedPhoto(): Promise<void> {}

  async clearPickerCache(): Promise<void> {}

  async importPhoto(uri: string, path: string): Promise<void> {
    this.urisByPath.set(path, uri);
  }

  findPhotoUri(path: string): string | null {
    return this.urisByPath.get(path) ?? null;
  }

  async sharePhoto(_uri: string): Promise<void> {}

  hasPhoto(path: string): boolean {
    return this.urisByPath.has(path);
  }

  async readPhoto(path: string): Promise<Uint8Array> {
    return new TextEncoder().encode(this.urisByPath.get(path));
  }

  writePhoto(path: string, bytes: Uint8Array): Promise<void> {
    return this.importPhoto(new TextDecoder().decode(bytes), path);
  }

  async removePhoto(path: string): Promise<void> {
    this.urisByPath.delete(path);
  }

  async removePhotoDirectory(directory: string): Promise<void> {
    for (const path of [...this.urisByPath.keys()]) {
      if (path.startsWith(`${directory}/`)) await this.removePhoto(path);
    }
  }
}
