import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';

import { getJournalKey } from '~/db/keys';
import { MAX_VALUE_BYTES, StorageError, type TypedStorage } from '~/db/storage';
import type { EntryInput } from '~/lib/forms/entryForm';
import type { Journal } from '~/lib/journal/entries';
import { getPhotoColonyId, listPhotoPaths } from '~/lib/journal/photoPaths';
import { mergeJournal } from '~/lib/records/mergeJournal';
import { createVersion } from '~/lib/records/versions';
import type { EntryRecord, JournalEntry } from '~/types/records';

import type { ColonyStore } from './colonyStore';
import type { PhotoFiles } from './photoFiles';

export interface JournalState {
  /** By colony id. A journal may arrive from the cloud before its colony does. */
  journals: ReadonlyMap<string, Journal>;
}

type EntryKey = Pick<EntryRecord, 'id' | 'colonyId'>;

const EMPTY_JOURNAL: Journal = [];

export function selectJournal({ journals }: JournalState, colonyId: string): Journal {
  return journals.get(colonyId) ?? EMPTY_JOURNAL;
}

function createEntryTombstone(record: EntryRecord): EntryRecord {
  return { id: record.id, colonyId: record.colonyId, ...createVersion(record), deleted: true };
}

/** The first millisecond from `at` on that no entry has, so that entries keep their order. */
function findUnusedTime(journal: Journal, at: string): string {
  const nearestRecord = journal.find((record) => record.deleted || record.at <= at);
  const isUsed = nearestRecord?.deleted === false && nearestRecord.at === at;
  return isUsed ? findUnusedTime(journal, new Date(Date.parse(at) + 1).toISOString()) : at;
}

export class JournalStore {
  readonly state = createStore<JournalState>(() => ({ journals: new Map() }));

  constructor(
    private readonly storage: TypedStorage,
    private readonly photoFiles: PhotoFiles,
    private readonly colonies: ColonyStore,
    private readonly createId: () => string,
  ) {}

  async loadRecords(): Promise<void> {
    const colonyIds = await this.storage.listJournalIds();
    const journals = await Promise.all(
      colonyIds.map(async (colonyId): Promise<[string, Journal]> => [
        colonyId,
        (await this.storage.readValue(getJournalKey(colonyId))) ?? EMPTY_JOURNAL,
      ]),
    );
    this.state.setState({ journals: new Map(journals) });
  }

  getJournal(colonyId: string): Journal {
    return selectJournal(this.state.getState(), colonyId);
  }

  /** Only a save passes `maxBytes`: a deletion shrinks the value, and Android has no sync. */
  async mergeRecords(
    colonyId: string,
    incomingRecords: readonly EntryRecord[],
    maxBytes = Infinity,
  ): Promise<void> {
    const previousJournal = this.getJournal(colonyId);
    const { journal, replacedRecords } = mergeJournal(previousJournal, incomingRecords);
    if (journal === previousJournal) return;
    await this.writeJournal(colonyId, journal, maxBytes);
    if (listPhotoPaths(replacedRecords).length > 0) {
      await this.photoFiles.removeDroppedPhotos(replacedRecords, journal);
    }
  }

  /** Resolves to the entry's id. A repeated call with the same `key` updates that entry. */
  async addEntry(key: EntryKey, input: EntryInput): Promise<string> {
    const { id, colonyId } = key;
    if (this.findRecord(key)) return this.updateEntry(key, input);
    this.colonies.requireColony(colonyId);
    const at = findUnusedTime(this.getJournal(colonyId), input.at);
    const baseFields = { id, colonyId, at, ...createVersion(), deleted: false } as const;
    if (input.type !== 'photo') return this.commitEntry({ ...input, ...baseFields });

    const { photo, ...fields } = input;
    if (photo.kind !== 'picked') throw new Error(`new entry id "${id}" has a stored photo`);
    return this.photoFiles.commitWithPhoto(colonyId, photo.uri, (photoPath) =>
      this.commitEntry({ ...fields, photoPath, ...baseFields }),
    );
  }

  /**
   * Writes nothing when `changes` equal the stored values. Resolves to the entry's id, which is new
   * when the photo is replaced: a concurrent edit of the old entry then cannot drop the new photo.
   */
  async updateEntry(key: EntryKey, changes: Partial<EntryInput>): Promise<string> {
    const entry = this.requireEntry(key);
    const { photo, ...fields } = { photo: undefined, ...changes };
    const editedEntry = { ...entry, ...fields } as JournalEntry;
    if (editedEntry.type !== entry.type) {
      throw new Error(`entry id "${key.id}" has type "${entry.type}", not "${editedEntry.type}"`);
    }
    if (editedEntry.at !== entry.at) {
      editedEntry.at = findUnusedTime(this.getJournal(key.colonyId), editedEntry.at);
    }

    if (editedEntry.type === 'photo' && photo?.kind === 'picked') {
      const newEntry = { ...editedEntry, id: this.createId(), ...createVersion(entry) };
      await this.photoFiles.commitWithPhoto(key.colonyId, photo.uri, (photoPath) =>
        this.mergeRecords(
          key.colonyId,
          [{ ...newEntry, photoPath }, createEntryTombstone(entry)],
          MAX_VALUE_BYTES,
        ),
      );
      return newEntry.id;
    }
    if (shallow(editedEntry, entry)) return entry.id;
    return this.commitEntry({ ...editedEntry, ...createVersion(entry) });
  }

  /** Does nothing when the entry is deleted or absent. */
  async deleteEntry(key: EntryKey): Promise<void> {
    const record = this.findRecord(key);
    if (record?.deleted === false)
      await this.mergeRecords(key.colonyId, [createEntryTombstone(record)]);
  }

  /** Writes no tombstones, so that a merge that restores the colony restores its entries. */
  async removeLiveEntries(colonyId: string): Promise<void> {
    const journal = this.getJournal(colonyId);
    const tombstones = journal.filter((record) => record.deleted);
    if (tombstones.length < journal.length) await this.writeJournal(colonyId, tombstones, Infinity);
  }

  /** Stores a downloaded photo, unless its record was deleted in the meantime. */
  async storePhoto(path: string, bytes: Uint8Array): Promise<void> {
    const colonyId = getPhotoColonyId(path);
    const colony = this.colonies.findRecord(colonyId);
    const paths = listPhotoPaths([...(colony ? [colony] : []), ...this.getJournal(colonyId)]);
    if (paths.includes(path)) await this.photoFiles.writeDownloadedPhoto(path, bytes);
  }

  private findRecord({ id, colonyId }: EntryKey): EntryRecord | undefined {
    return this.getJournal(colonyId).find((record) => record.id === id);
  }

  private requireEntry(key: EntryKey): JournalEntry {
    this.colonies.requireColony(key.colonyId);
    const record = this.findRecord(key);
    if (record?.deleted === false) return record;
    throw new StorageError('recordDeleted', `entry id "${key.id}" is deleted or absent`);
  }

  private async commitEntry(entry: JournalEntry): Promise<string> {
    await this.mergeRecords(entry.colonyId, [entry], MAX_VALUE_BYTES);
    return entry.id;
  }

  private async writeJournal(colonyId: string, journal: Journal, maxBytes: number): Promise<void> {
    await this.storage.writeValue(getJournalKey(colonyId), journal, maxBytes);
    this.state.setState(({ journals }) => ({ journals: new Map(journals).set(colonyId, journal) }));
  }
}
