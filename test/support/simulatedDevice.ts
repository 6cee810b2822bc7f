import { createCloudKitStore } from '~/services/cloud/cloudKitStore';
import { createRepository } from '~/stores/repository';
import { indexByCloudId, takeSnapshot } from '~/sync/localSnapshot';
import { createSyncEngine } from '~/sync/syncEngine';

import { FakeCloudAccount } from '../../dev/fakes/FakeCloudAccount';
import { FakeCloudKit } from '../../dev/fakes/FakeCloudKit';
import { createMemoryServices } from '../../dev/fakes/memoryServices';
import {
  buildStoredValues,
  createColony,
  createEntry,
  createSequentialId,
} from '../../dev/recordFactories';

const COLONY_INPUT = {
  name: 'Q1',
  speciesId: null,
  speciesName: null,
  foundedOn: '2026-06-01',
  stage: 'Founding',
  photo: null,
};
const ENTRY_TIME = '2026-06-01T12:00:00.000Z';

export function createPickedPhoto(uri = 'picked.jpg') {
  return { kind: 'picked', uri };
}

/** The real repository, sync engine and CloudKit adapter, over in-memory storage and files. */
export class SimulatedDevice {
  /** Runs before each write to the storage, the photo files or the cloud, and may throw. */
  beforeWrite = () => {};

  constructor(account = new FakeCloudAccount(), storedValues = []) {
    this.cloudKit = new FakeCloudKit(account);
    this.services = createMemoryServices(storedValues);
    const { keyValueStore, photoService } = this.services;
    this.storedValues = keyValueStore.values;
    this.interceptWrites(keyValueStore, ['setItem', 'removeItem']);
    this.interceptWrites(photoService, ['importPhoto', 'removePhoto']);
    this.interceptWrites(this.cloudKit, ['saveRecords', 'deleteRecords', 'savePhoto']);
  }

  static async launch(account, storedValues) {
    const device = new SimulatedDevice(account, storedValues);
    await device.restartApp();
    return device;
  }

  interceptWrites(service, methodNames) {
    for (const methodName of methodNames) {
      const write = service[methodName].bind(service);
      service[methodName] = async (...args) => {
        this.beforeWrite(methodName, args[0]);
        return write(...args);
      };
    }
  }

  /** Simulates a process kill after `writeCount` writes: every write fails until a restart. */
  killAfterWrites(writeCount) {
    let remainingCount = writeCount;
    this.beforeWrite = (methodName) => {
      this.isKilled = remainingCount === 0;
      if (this.isKilled) throw new Error(`${methodName} was called after write ${writeCount}`);
      remainingCount -= 1;
    };
  }

  restartApp() {
    this.beforeWrite = () => {};
    this.isKilled = false;
    const cloudStore = createCloudKitStore(this.cloudKit);
    this.repository = createRepository(this.services);
    this.syncEngine = createSyncEngine(this.repository, { ...this.services, cloudStore });
    return this.repository.loadStores();
  }

  /** Resolves to the problem, which is null after a complete run. */
  async runSync() {
    await this.syncEngine.requestSync();
    return this.syncStatus.problem;
  }

  async addColony(fields = {}) {
    const colonyId = createSequentialId();
    await this.repository.addColony(colonyId, { ...COLONY_INPUT, ...fields });
    return colonyId;
  }

  /** Resolves to the entry's key. */
  async addEntry(colonyId, input = { type: 'note', text: 'Eggs' }) {
    const key = { id: createSequentialId(), colonyId };
    await this.repository.addEntry(key, { at: ENTRY_TIME, ...input });
    return key;
  }

  addPhotoEntry(colonyId, uri) {
    return this.addEntry(colonyId, { type: 'photo', photo: createPickedPhoto(uri), caption: null });
  }

  get syncStatus() {
    return this.syncEngine.statusStore.getState();
  }

  /** Every record and tombstone, by cloud id. */
  get records() {
    const groups = [...takeSnapshot(this.repository).values()];
    return Object.fromEntries(
      groups.flatMap((group) => [...indexByCloudId(group)].map(([id, { record }]) => [id, record])),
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
    return Object.fromEntries(this.services.photoService.urisByPath);
  }

  get settings() {
    return this.repository.settingsStore.getState();
  }
}

export async function syncInOrder(...devices) {
  for (const device of devices) await device.runSync();
}

export function listCloudIds(account, prefix) {
  return [...account.items.keys()].filter((id) => id.startsWith(prefix));
}

export function launchWithEntries(account, entryCount, entryFields) {
  const colonies = Array.from({ length: 10 }, () => createColony());
  const entries = Array.from({ length: entryCount }, (_, index) =>
    createEntry(colonies[index % colonies.length].id, entryFields),
  );
  return SimulatedDevice.launch(account, buildStoredValues(colonies, entries));
}

/** A device with empty storage and 1 s of latency, whose account holds 5,000 entries. */
export async function launchForRestore(account) {
  await (await launchWithEntries(account, 5000)).runSync();
  const device = await SimulatedDevice.launch(account);
  device.cloudKit.latencyMs = 1000;
  return device;
}
