import { createStore } from 'zustand/vanilla';

import { getJournalKey } from '~/db/keys';
import type { TypedStorage } from '~/db/storage';
import { StorageError } from '~/db/storageError';
import type { EntryInput } from '~/lib/forms/entryForm';
import { sortJournal, type Journal } from '~/lib/journal/entries';
import { getPhotoColonyId, listPhotoPaths } from '~/lib/journal/photoPaths';
import { createVersion, mergeByVersion } from '~/lib/records/versions';
import type { EntryRecord } from '~/types/records';

import type { ColonyStore } from './colonyStore';
import type { PhotoFiles } from './photoFiles';

export interface JournalState {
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

export function selectJournal({ journals }: JournalState, colonyId: string): Journal {
  return journals.get(colonyId) ?? EMPTY_JOURNAL;
}

export function createEntryTombstone(record: EntryRecord): EntryRecord {
  return { id: record.id, colonyId: record.colonyId, ...createVersion(record), deleted: true };
}

export class JournalStore {
  readonly state = createStore<JournalState>(() => ({ journals: new Map() }));

  constructor(
    private readonly storage: TypedStorage,
    private readonly photoFiles: PhotoFiles,
    private readonly colonies: ColonyStore,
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

  async mergeRecords(colonyId: string, incomingRecords: readonly EntryRecord[]): Promise<void> {
    const previousJournal = this.getJournal(colonyId);
    const journal = sortJournal(mergeByVersion(previousJournal, incomingRecords, ({ id }) => id));
    await this.storage.writeValue(getJournalKey(colonyId), journal);
    this.state.setState(({ journals }) => ({ journals: new Map(journals).set(colonyId, journal) }));
    await this.photoFiles.removeDroppedPhotos(previousJournal, journal);
  }

  async saveEntry({ id, colonyId }: EntryKey, input: EntryInput): Promise<void> {
    const { photo, ...fields } = { ...EMPTY_ENTRY_FIELDS, ...input };
    this.colonies.requireColony(colonyId);
    const entry = this.getJournal(colonyId).find((record) => record.id === id);
    if (entry?.deleted) throw new StorageError('recordDeleted', `entry id "${id}" is deleted`);
    const currentPath = entry?.photoPath ?? null;
    await this.photoFiles.commitWithPhoto({ colonyId, photo, currentPath }, (photoPath) =>
      this.mergeRecords(colonyId, [
        { id, colonyId, ...fields, photoPath, ...createVersion(entry), deleted: false },
      ]),
    );
  }

  deleteEntry({ id, colonyId }: EntryKey): Promise<void> {
    const records = this.getJournal(colonyId).filter((record) => record.id === id);
    return this.mergeRecords(colonyId, records.map(createEntryTombstone));
  }

  /** Stores a downloaded photo, unless its record was deleted in the meantime. */
  async storePhoto(path: string, bytes: Uint8Array): Promise<void> {
    const journal = this.getJournal(getPhotoColonyId(path));
    const paths = listPhotoPaths([...this.colonies.state.getState().records, ...journal]);
    if (paths.includes(path)) await this.photoFiles.writeDownloadedPhoto(path, bytes);
  }
}
