import * as cloudTypes from '~/types/cloud';

import { MemoryPhotoService } from '../../dev/fakes/MemoryPhotoService';
import { createSequentialId } from '../../dev/recordFactories';

const STORE_MODULES = [
  'colonyStore',
  'deleteColony',
  'favoriteStore',
  'journalStore',
  'loadStores',
  'persistence',
  'settingsStore',
  'sync/localItems',
  'sync/requestSync',
  'sync/syncStore',
];

const COLONY_INPUT = {
  name: 'Q1',
  speciesId: null,
  foundedOn: '2026-06-01',
  stage: 'Founding',
  photo: null,
};
const ENTRY_INPUT = { type: 'note', at: '2026-06-01T12:00:00.000Z', text: 'Eggs' };

export function createPickedPhoto(uri = 'picked.jpg') {
  return { kind: 'picked', uri };
}

/** The app's real stores in a module registry of their own, over their own storage and files. */
export class SimulatedDevice {
  storage = new Map();
  photoService = new MemoryPhotoService();
  appVersion = '1.0.0';
  /** Runs before each storage write, and may throw. */
  beforeWrite = () => {};
  /** Runs before each storage read, and may throw. */
  beforeRead = () => {};

  constructor(cloudStore) {
    this.cloudStore = cloudStore;
    jest.isolateModules(() => {
      jest.doMock('@react-native-async-storage/async-storage', () => ({
        getAllKeys: async () => [...this.storage.keys()],
        getItem: async (key) => {
          this.beforeRead(key);
          return this.storage.get(key) ?? null;
        },
        setItem: async (key, value) => {
          this.beforeWrite(key);
          this.storage.set(key, value);
        },
      }));
      // The fake cloud throws the CloudError class of the outer registry.
      jest.doMock('~/types/cloud', () => cloudTypes);
      jest.doMock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'DE' }] }));
      this.stores = Object.assign(
        {},
        ...STORE_MODULES.map((name) => jest.requireActual(`~/stores/${name}`)),
      );
    });
  }

  restart() {
    return this.stores.loadStores(this.photoService);
  }

  async saveColony(fields = {}, id = createSequentialId()) {
    await this.stores.saveColony(this.photoService, id, { ...COLONY_INPUT, ...fields });
    return id;
  }

  async saveEntry(colonyId, fields = {}, id = createSequentialId()) {
    await this.stores.saveEntry(this.photoService, { id, colonyId }, { ...ENTRY_INPUT, ...fields });
    return id;
  }

  deleteColony(id) {
    return this.stores.deleteColony(this.photoService, id);
  }

  deleteEntry(colonyId, id) {
    return this.stores.deleteEntry(this.photoService, { id, colonyId });
  }

  /** Resolves to the outcome. */
  async sync() {
    const { cloudStore, photoService, appVersion } = this;
    await this.stores.requestSync({ cloudStore, photoService, appVersion });
    return this.stores.useSyncStore.getState().outcome;
  }

  /** Every record and tombstone, by cloud id. */
  get records() {
    return Object.fromEntries(
      [...this.stores.getLocalItems()].map(([id, { item }]) => [id, item.record]),
    );
  }

  get colonies() {
    return this.stores.useColonyStore.getState().records.filter(({ deleted }) => !deleted);
  }

  get entries() {
    const { journals } = this.stores.useJournalStore.getState();
    return [...journals.values()].flat().filter(({ deleted }) => !deleted);
  }

  /** The content of each photo file, by path. */
  get photos() {
    return Object.fromEntries(this.photoService.urisByPath);
  }

  get lastBackupAt() {
    return this.stores.useSettingsStore.getState().lastBackupAt;
  }
}
