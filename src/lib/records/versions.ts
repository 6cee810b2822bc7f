import type { RecordVersion } from '~/types/records';

/** A version that supersedes `previousVersion`, even when the clock is behind it. */
export function createVersion(previousVersion?: RecordVersion): RecordVersion {
  const earliestTime = previousVersion ? Date.parse(previousVersion.updatedAt) + 1 : 0;
  return {
    updatedAt: new Date(Math.max(Date.now(), earliestTime)).toISOString(),
    revision: Math.random().toString(36).slice(2, 10),
  };
}

/** A string that sorts by `updatedAt`, then by `revision`. */
export function serializeVersion({ updatedAt, revision }: RecordVersion): string {
  return `${updatedAt}/${revision}`;
}

export function isNewerVersion(version: RecordVersion, otherVersion?: RecordVersion): boolean {
  return !otherVersion || serializeVersion(version) > serializeVersion(otherVersion);
}

/** Last write wins: keeps the newest version of each key. */
export function mergeByVersion<T extends RecordVersion>(
  currentRecords: readonly T[],
  incomingRecords: readonly T[],
  getKey: (record: T) => string,
): T[] {
  const recordsByKey = new Map(currentRecords.map((record) => [getKey(record), record]));
  for (const incomingRecord of incomingRecords) {
    const key = getKey(incomingRecord);
    if (isNewerVersion(incomingRecord, recordsByKey.get(key)))
      recordsByKey.set(key, incomingRecord);
  }
  return [...recordsByKey.values()];
}
