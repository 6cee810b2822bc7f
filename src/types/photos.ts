export type PickerSource = 'camera' | 'library';

interface PickedPhoto {
  /** The picker's temporary file. */
  uri: string;
  /** The ISO time at which a library photo was taken, if its EXIF data has one. */
  takenAt?: string;
}

/** A form's photo: a file in the photo directory, or one from the picker. */
export type PhotoSelection = { kind: 'stored'; path: string } | ({ kind: 'picked' } & PickedPhoto);

export type PhotoPickResult =
  ({ status: 'picked' } & PickedPhoto) | { status: 'cancelled' } | { status: 'denied' };

/** Every `path` is relative to the document directory. Removing a missing file does nothing. */
export interface PhotoService {
  requestPhoto(source: PickerSource): Promise<PhotoPickResult>;
  /** The URI of a photo that was picked while Android had destroyed the activity. */
  getPendingPhoto(): Promise<string | null>;
  discardPickedPhoto(uri: string): Promise<void>;
  /** Removes every temporary file of the picker. These files still have their EXIF data. */
  clearPickerCache(): Promise<void>;
  /** Re-encodes the picked file and writes the result to `path`. */
  importPhoto(uri: string, path: string): Promise<void>;
  /** The URI of the original, or else of its preview. Null while this device has neither. */
  findPhotoUri(path: string): string | null;
  /** Opens the system share sheet for a URI from `findPhotoUri`. */
  sharePhoto(uri: string): Promise<void>;
  hasPhoto(path: string): boolean;
  readPhoto(path: string): Promise<Uint8Array>;
  writePhoto(path: string, bytes: Uint8Array): Promise<void>;
  removePhoto(path: string): Promise<void>;
  removePhotoDirectory(path: string): Promise<void>;
}

export const MAX_PREVIEW_BYTES = 48_000;

/** Small copies of photos, for a system backup. Every `path` is that of the original photo. */
export interface PreviewStore {
  /** The photos that have a preview. */
  listPhotoPaths(): string[];
  /** Writes at most MAX_PREVIEW_BYTES. Does nothing when the original is absent. */
  createPreview(path: string): Promise<void>;
  /** Removes the preview from the backup. If the original is absent, the preview replaces it. */
  evictPreview(path: string): Promise<void>;
}
