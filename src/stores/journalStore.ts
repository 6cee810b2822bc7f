import { create } from 'zustand';

import { getJournalKey, JOURNAL_KEY_PREFIX } from '~/db/keys';
import { enqueueWrite, listKeys } from '~/db/storage';
import { StorageError } from '~/db/storageError';
import type { EntryInput } from '~/lib/forms/entryForm';
import { sortJournal, type Journal } from '~/lib/journal/entries';
import { createVersion, mergeByUpdatedAt } from '~/lib/sync/versions';
import type { PhotoService } from '~/types/photos';
import type { EntryRecord } from '~/types/records';

import { getColony } from './colonyStore';
import { loadValue, persistValue, setKeyReadable } from './persistence';
import { commitWithPhoto, removeDroppedPhotos } from './photoFiles';

interface JournalState {
  /** By colony id. A journal may arrive from the cloud before its colony does. */
  journals: ReadonlyMap<string, Journal>;
}

type EntryKey = Pick<EntryRecord, 'id' | 'colonyId'>;

const EMPTY_JOURNAL: Journal = [];

const EMPTY_ENTRY_FIELDS = {
  food: null,
  amount: null,
  workers: null,
  eggs: null,
  larvae: null,
  pupae: null,
  photo: null,
  caption: null,
  fromNest: null,
  toNest: null,
  text: null,
};

export const useJournalStore = create<JournalState>(() => ({ journals: new Map() }));

export function selectJournal({ journals }: JournalState, colonyId: string): Journal {
  return journals.get(colonyId) ?? EMPTY_JOURNAL;
}

export function getJournal(colonyId: string): Journal {
  return selectJournal(useJournalStore.getState(), colonyId);
}

export async function loadJournals(): Promise<void> {
  const keys = await listKeys(JOURNAL_KEY_PREFIX).catch(() => null);
  setKeyReadable(JOURNAL_KEY_PREFIX, keys !== null);
  const journals = await Promise.all(
    (keys ?? []).map(async (key): Promise<[string, Journal]> => [
      key.slice(JOURNAL_KEY_PREFIX.length),
      await loadValue(key, EMPTY_JOURNAL),
    ]),
  );
  useJournalStore.setState({ journals: new Map(journals) });
}

/** Call it inside `enqueueWrite`. */
export async function commitEntries(
  photoService: PhotoService,
  colonyId: string,
  changedRecords: readonly EntryRecord[],
): Promise<void> {
  const previousJournal = getJournal(colonyId);
  const journal = sortJournal(mergeByUpdatedAt(previousJournal, changedRecords, ({ id }) => id));
  await persistValue(getJournalKey(colonyId), journal);
  useJournalStore.setState(({ journals }) => ({
    journals: new Map(journals).set(colonyId, journal),
  }));
  await removeDroppedPhotos(photoService, previousJournal, journal);
}

/** Creates or updates the entry. A repeated call with the same `id` leaves one entry. */
export function saveEntry(
  photoService: PhotoService,
  { id, colonyId }: EntryKey,
  input: EntryInput,
): Promise<void> {
  const { photo, ...fields } = { ...EMPTY_ENTRY_FIELDS, ...input };
  return enqueueWrite(async () => {
    const currentEntry = getJournal(getColony(colonyId).id).find((record) => record.id === id);
    if (currentEntry?.deleted)
      throw new StorageError('recordDeleted', `entry id "${id}" is deleted`);
    const version = createVersion(currentEntry);
    const currentPath = currentEntry?.photoPath ?? null;
    await commitWithPhoto(photoService, { colonyId, photo, currentPath }, (photoPath) =>
      commitEntries(photoService, colonyId, [
        { id, colonyId, ...fields, photoPath, ...version, deleted: false },
      ]),
    );
  });
}

export function createEntryTombstone(record: EntryRecord): EntryRecord {
  return { id: record.id, colonyId: record.colonyId, ...createVersion(record), deleted: true };
}

export function deleteEntry(photoService: PhotoService, { id, colonyId }: EntryKey): Promise<void> {
  return enqueueWrite(() => {
    const records = getJournal(colonyId).filter((record) => record.id === id);
    return commitEntries(photoService, colonyId, records.map(createEntryTombstone));
  });
}
