import { File, Paths } from 'expo-file-system';
import { z } from 'zod/v3';

/** The version of every record in one account's zone, as of `changeToken`. */
export interface ZoneSnapshot {
  readonly accountId: string;
  readonly changeToken: string;
  readonly versions: ReadonlyMap<string, string>;
}

const cachedSnapshotSchema = z.object({
  accountId: z.string(),
  changeToken: z.string(),
  versions: z.record(z.string()),
});

function getCacheFile(): File {
  return new File(Paths.cache, 'cloud-index.json');
}

/** Returns null when the file is missing or corrupt. */
export function readCachedSnapshot(): ZoneSnapshot | null {
  try {
    const snapshot = cachedSnapshotSchema.parse(JSON.parse(getCacheFile().textSync()));
    return { ...snapshot, versions: new Map(Object.entries(snapshot.versions)) };
  } catch {
    return null;
  }
}

/** A null `snapshot` deletes the file. */
export function writeCachedSnapshot(snapshot: ZoneSnapshot | null): void {
  try {
    const file = getCacheFile();
    if (snapshot) {
      file.write(JSON.stringify({ ...snapshot, versions: Object.fromEntries(snapshot.versions) }));
    } else if (file.exists) {
      file.delete();
    }
  } catch {
    // A stale or missing file only makes the next launch fetch more changes.
  }
}
