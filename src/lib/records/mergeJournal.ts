import { compareRecords, sortJournal, type Journal } from '~/lib/journal/entries';
import type { EntryRecord } from '~/types/records';

import { isNewerVersion } from './versions';

interface JournalMerge {
  /** The given journal itself when no incoming record is newer. */
  journal: Journal;
  replacedRecords: EntryRecord[];
}

/** A binary search, because sorting a long journal for each save costs more than its write. */
function findInsertionIndex(journal: Journal, record: EntryRecord): number {
  let startIndex = 0;
  let endIndex = journal.length;
  while (startIndex < endIndex) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    if (compareRecords(journal[middleIndex], record) <= 0) startIndex = middleIndex + 1;
    else endIndex = middleIndex;
  }
  return startIndex;
}

/** Last write wins for each entry id. The result stays in journal order. */
export function mergeJournal(
  journal: Journal,
  incomingRecords: readonly EntryRecord[],
): JournalMerge {
  const newerRecords = new Map(incomingRecords.map((record) => [record.id, record]));
  const keptRecords: EntryRecord[] = [];
  const replacedRecords: EntryRecord[] = [];
  for (const record of journal) {
    const incomingRecord = newerRecords.get(record.id);
    if (incomingRecord && isNewerVersion(incomingRecord, record)) {
      replacedRecords.push(record);
    } else {
      keptRecords.push(record);
      if (incomingRecord) newerRecords.delete(record.id);
    }
  }

  for (const record of sortJournal([...newerRecords.values()])) {
    keptRecords.splice(findInsertionIndex(keptRecords, record), 0, record);
  }
  return { journal: newerRecords.size === 0 ? journal : keptRecords, replacedRecords };
}
