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
