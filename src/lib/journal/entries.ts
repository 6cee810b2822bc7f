import { sortByKey } from '~/lib/text/sortByKey';
import type { EntryRecord, EntryType, JournalEntry } from '~/types/records';

/** A colony's records in the order of `sortJournal`. The functions below rely on that order. */
export type Journal = readonly EntryRecord[];

function getSortKey(record: EntryRecord): string {
  return record.deleted ? '' : record.at + record.updatedAt + record.id;
}

/** Newest entry first, and tombstones last. */
export function sortJournal(records: readonly EntryRecord[]): Journal {
  return sortByKey(records, getSortKey).reverse();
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
