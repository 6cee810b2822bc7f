import { isNewerVersion } from '~/lib/records/versions';
import type { EntryRecord, EntryType, JournalEntry } from '~/types/records';

/** A colony's records in the order of `sortJournal`. The functions below rely on that order. */
export type Journal = readonly EntryRecord[];

function compareRecords(a: EntryRecord, b: EntryRecord): number {
  if (a.deleted || b.deleted) return Number(a.deleted) - Number(b.deleted);
  if (a.at !== b.at) return a.at < b.at ? 1 : -1;
  return isNewerVersion(a, b) ? -1 : 1;
}

/** Newest entry first, and tombstones last. */
export function sortJournal(records: readonly EntryRecord[]): Journal {
  return [...records].sort(compareRecords);
}

function matchesType(record: EntryRecord, type: EntryType | null): record is JournalEntry {
  return !record.deleted && (type === null || record.type === type);
}

/** The entries of `type`, or of every type when it is null. */
export function listEntries(journal: Journal, type: EntryType | null = null): JournalEntry[] {
  return journal.filter((record) => matchesType(record, type));
}

export function findLatestEntry(journal: Journal, type: EntryType): JournalEntry | undefined {
  return journal.find((record) => matchesType(record, type));
}
