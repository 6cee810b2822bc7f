import { isNewerVersion } from '~/lib/records/versions';
import type { EntryOfType, EntryRecord, EntryType } from '~/types/records';

/** A colony's records in the order of `sortJournal`. The functions below rely on that order. */
export type Journal = readonly EntryRecord[];

export function compareRecords(a: EntryRecord, b: EntryRecord): number {
  if (a.deleted || b.deleted) return Number(a.deleted) - Number(b.deleted);
  if (a.at !== b.at) return a.at < b.at ? 1 : -1;
  return isNewerVersion(a, b) ? -1 : 1;
}

/** Newest entry first, and tombstones last. */
export function sortJournal(records: readonly EntryRecord[]): Journal {
  return [...records].sort(compareRecords);
}

function matchesType<Type extends EntryType>(
  record: EntryRecord,
  type: Type | null,
): record is EntryOfType<Type> {
  return !record.deleted && (type === null || record.type === type);
}

/** The entries of `type`, or of every type when it is null. */
export function listEntries<Type extends EntryType>(
  journal: Journal,
  type: Type | null = null,
): EntryOfType<Type>[] {
  return journal.filter((record) => matchesType(record, type));
}

export function findLatestEntry<Type extends EntryType>(
  journal: Journal,
  type: Type,
): EntryOfType<Type> | undefined {
  return journal.find((record) => matchesType(record, type));
}
