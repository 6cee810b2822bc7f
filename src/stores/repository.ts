import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { TypedStorage, type StorageStatus } from '~/db/storage';
import type { DataServices } from '~/services/services';
import { INITIAL_SYNC_STATE, type SyncState } from '~/types/cloud';
import type { FormDraft } from '~/types/formDraft';
import type { Settings } from '~/types/settings';

import { ColonyDeletion } from './colonyDeletion';
import { ColonyStore, type ColonyState } from './colonyStore';
import { getDefaultSettings } from './defaultSettings';
import { FavoriteStore, type FavoriteState } from './favoriteStore';
import { JournalStore, type JournalState } from './journalStore';
import { ObjectStore } from './objectStore';
import { PhotoFiles } from './photoFiles';

/** The data of one device. A store changes only after its write succeeds. */
export interface Repository
  extends
    Pick<ColonyStore, 'addColony' | 'updateColony'>,
    Pick<JournalStore, 'addEntry' | 'updateEntry' | 'deleteEntry' | 'storePhoto'>,
    Pick<ColonyDeletion, 'deleteColony' | 'mergeColonies' | 'resolveOrphanedJournals'>,
    Pick<FavoriteStore, 'toggleFavorite'> {
  colonyStore: StoreApi<ColonyState>;
  journalStore: StoreApi<JournalState>;
  favoriteStore: StoreApi<FavoriteState>;
  settingsStore: StoreApi<Settings>;
  syncStateStore: StoreApi<SyncState>;
  storageStatusStore: StoreApi<StorageStatus>;
  /** Calls `listener` after each edit or load, but not after a merge. Returns the unsubscribe function. */
  subscribeToEdits(listener: () => void): () => void;
  /** Calls `listener` after each downloaded photo is stored. Returns the unsubscribe function. */
  subscribeToPhotoFiles(listener: () => void): () => void;

  /** Never rejects: `storageStatusStore` lists the values that failed to load. */
  loadStores(): Promise<void>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
  readFormDraft(): Promise<FormDraft | null>;
  saveFormDraft(draft: FormDraft): Promise<void>;
  removeFormDraft(): Promise<void>;

  mergeEntries: JournalStore['mergeRecords'];
  mergeFavorites: FavoriteStore['mergeRecords'];
  updateSyncState(changes: Partial<SyncState>): Promise<void>;
}

export function createRepository(services: DataServices): Repository {
  const storage = new TypedStorage(services.keyValueStore, services.logger);
  const photoFiles = new PhotoFiles(services);
  const colonies = new ColonyStore(storage, photoFiles);
  const journals = new JournalStore(storage, photoFiles, colonies, services.createId);
  const deletion = new ColonyDeletion(storage, colonies, journals, services);
  const favorites = new FavoriteStore(storage);
  const settings = new ObjectStore(storage, 'settings', getDefaultSettings(services.locale));
  const syncState = new ObjectStore(storage, 'syncState', INITIAL_SYNC_STATE);
  const writeQueue = pLimit(1);
  const editCount = createStore(() => 0);

  /** Actions run serially, so each reads the state that the previous one wrote. */
  function runAction<T>(operation: string, action: () => Promise<T>): Promise<T> {
    return writeQueue(action).catch((error: unknown) => {
      services.logger.logError(operation, error);
      throw error;
    });
  }

  async function runEdit<T>(operation: string, action: () => Promise<T>): Promise<T> {
    const result = await runAction(operation, action);
    editCount.setState((count) => count + 1);
    return result;
  }

  async function loadStores(): Promise<void> {
    // This lists the keys first, which distinguishes an absent key from one whose read failed.
    await journals.loadRecords();
    await Promise.all([
      colonies.loadRecords(),
      favorites.loadRecords(),
      settings.loadValue(),
      syncState.loadValue(),
    ]);
    await deletion.resolveOrphanedJournals();
    // The next sync then restores the quarantined records as it would on a new device.
    if (storage.status.getState().hasQuarantinedValue)
      syncState.state.setState({ firstRestore: 'pending' });
  }

  return {
    colonyStore: colonies.state,
    journalStore: journals.state,
    favoriteStore: favorites.state,
    settingsStore: settings.state,
    syncStateStore: syncState.state,
    storageStatusStore: storage.status,
    subscribeToEdits: editCount.subscribe,
    subscribeToPhotoFiles: photoFiles.downloadCount.subscribe,

    loadStores: () => runEdit('loadStores', loadStores),
    addColony: (...args) => runEdit('addColony', () => colonies.addColony(...args)),
    updateColony: (...args) => runEdit('updateColony', () => colonies.updateColony(...args)),
    deleteColony: (id) => runEdit('deleteColony', () => deletion.deleteColony(id)),
    addEntry: (...args) => runEdit('addEntry', () => journals.addEntry(...args)),
    updateEntry: (...args) => runEdit('updateEntry', () => journals.updateEntry(...args)),
    deleteEntry: (key) => runEdit('deleteEntry', () => journals.deleteEntry(key)),
    toggleFavorite: (id) => runEdit('toggleFavorite', () => favorites.toggleFavorite(id)),
    updateSettings: (changes) => runAction('updateSettings', () => settings.updateValue(changes)),
    readFormDraft: () => runAction('readFormDraft', () => storage.readValue('formDraft')),
    saveFormDraft: (draft) =>
      runAction('saveFormDraft', () => storage.writeValue('formDraft', draft)),
    removeFormDraft: () => runAction('removeFormDraft', () => storage.removeValue('formDraft')),

    mergeColonies: (records) => runAction('mergeColonies', () => deletion.mergeColonies(records)),
    mergeEntries: (...args) => runAction('mergeEntries', () => journals.mergeRecords(...args)),
    mergeFavorites: (records) => runAction('mergeFavorites', () => favorites.mergeRecords(records)),
    resolveOrphanedJournals: () =>
      runAction('resolveOrphanedJournals', () => deletion.resolveOrphanedJournals()),
    storePhoto: (...args) => runAction('storePhoto', () => journals.storePhoto(...args)),
    updateSyncState: (changes) =>
      runAction('updateSyncState', () => syncState.updateValue(changes)),
  };
}
