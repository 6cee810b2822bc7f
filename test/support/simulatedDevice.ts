import { createRepository } from '~/stores/repository';
import { getLocalItems } from '~/sync/localItems';
import { createSyncEngine } from '~/sync/syncEngine';

import { createMemoryServices } from '../../dev/fakes/memoryServices';
import { createSequentialId } from '../../dev/recordFactories';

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

/** The app's real repository and sync engine, over in-memory storage and files. */
export class SimulatedDevice {
  services = createMemoryServices();
  storage = this.services.keyValueStore.values;
  photoService = this.services.photoService;
  /** Runs before each storage write, and may throw. */
  beforeWrite = () => {};

  constructor(cloudStore) {
    this.services.cloudStore = cloudStore;
    this.services.keyValueStore.setItem = async (key, value) => {
      this.beforeWrite(key);
      this.storage.set(key, value);
    };
    void this.restart();
  }

  restart() {
    this.repository = createRepository(this.services);
    this.syncEngine = createSyncEngine(this.repository, this.services);
    return this.repository.loadStores();
  }

  async saveColony(fields = {}, id = createSequentialId()) {
    await this.repository.addColony(id, { ...COLONY_INPUT, ...fields });
    return id;
  }

  async saveEntry(colonyId, fields = {}, id = createSequentialId()) {
    const input = fields.photo
      ? { type: 'photo', at: ENTRY_INPUT.at, caption: fields.text ?? null, photo: fields.photo }
      : { ...ENTRY_INPUT, ...fields };
    return this.repository.addEntry({ id, colonyId }, input);
  }

  deleteColony(id) {
    return this.repository.deleteColony(id);
  }

  deleteEntry(colonyId, id) {
    return this.repository.deleteEntry({ id, colonyId });
  }

  /** Resolves to the outcome. */
  async sync() {
    await this.syncEngine.requestSync();
    return this.syncEngine.statusStore.getState().outcome;
  }

  /** Every record and tombstone, by cloud id. */
  get records() {
    return Object.fromEntries(
      [...getLocalItems(this.repository)].map(([id, { item }]) => [id, item.record]),
    );
  }

  get colonies() {
    return this.repository.colonyStore.getState().records.filter(({ deleted }) => !deleted);
  }

  get entries() {
    const { journals } = this.repository.journalStore.getState();
    return [...journals.values()].flat().filter(({ deleted }) => !deleted);
  }

  /** The content of each photo file, by path. */
  get photos() {
    return Object.fromEntries(this.photoService.urisByPath);
  }

  get lastBackupAt() {
    return this.repository.settingsStore.getState().lastBackupAt;
  }
}
