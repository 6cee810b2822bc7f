import { endOfDay } from 'date-fns/endOfDay';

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

/** Omits the entries dated after `today`, which only a wrong device clock can create. */
export function omitFutureEntries(journal: Journal, today: Date): Journal {
  const maxTimestamp = endOfDay(today).toISOString();
  const isPresentOrPast = (record: EntryRecord): boolean =>
    record.deleted || record.at <= maxTimestamp;
  // The newest entry is first, so the usual journal needs no copy.
  return journal.length === 0 || isPresentOrPast(journal[0])
    ? journal
    : journal.filter(isPresentOrPast);
}

export function findLatestEntry<Type extends EntryType>(
  journal: Journal,
  type: Type,
): EntryOfType<Type> | undefined {
  return journal.find((record) => matchesType(record, type));
}
