import type { RecordVersion } from '~/types/records';

function createRevision(): string {
  return Math.random().toString(36).slice(2, 10);
}

/** A version that supersedes `previousVersion`, even when the clock is behind it. */
export function createVersion(previousVersion?: RecordVersion): RecordVersion {
  const earliestTime = previousVersion ? Date.parse(previousVersion.updatedAt) + 1 : 0;
  return {
    updatedAt: new Date(Math.max(Date.now(), earliestTime)).toISOString(),
    revision: createRevision(),
  };
}

/** The version of a merge result: newer than `version`, and older than every later edit. */
export function createSuccessorVersion({ updatedAt, revision }: RecordVersion): RecordVersion {
  return { updatedAt, revision: revision + createRevision() };
}

/** A string that sorts by `updatedAt`, then by `revision`. */
export function serializeVersion({ updatedAt, revision }: RecordVersion): string {
  return `${updatedAt}/${revision}`;
}

export function isNewerVersion(version: RecordVersion, otherVersion?: RecordVersion): boolean {
  return !otherVersion || serializeVersion(version) > serializeVersion(otherVersion);
}

/** `versions` is not empty. */
export function findNewestVersion(versions: readonly RecordVersion[]): RecordVersion {
  return versions.reduce((newest, version) => (isNewerVersion(version, newest) ? version : newest));
}

/** Last write wins: keeps the newest version of each key. Returns `currentRecords` if unchanged. */
export function mergeByVersion<T extends RecordVersion>(
  currentRecords: readonly T[],
  incomingRecords: readonly T[],
  getKey: (record: T) => string,
): readonly T[] {
  const recordsByKey = new Map(currentRecords.map((record) => [getKey(record), record]));
  const newerRecords = incomingRecords.filter((record) =>
    isNewerVersion(record, recordsByKey.get(getKey(record))),
  );
  for (const record of newerRecords) recordsByKey.set(getKey(record), record);
  return newerRecords.length === 0 ? currentRecords : [...recordsByKey.values()];
}
