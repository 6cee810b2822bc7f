import { FakeCloudAccount } from '../../dev/fakes/FakeCloudAccount';
import {
  createPickedPhoto,
  listCloudIds,
  SimulatedDevice,
  syncInOrder,
} from '../../test/support/simulatedDevice';

const DAY_MS = 86_400_000;

let account;
let deviceA;
let deviceB;
let colonyId;

beforeEach(async () => {
  jest.useFakeTimers();
  account = new FakeCloudAccount();
  deviceA = await SimulatedDevice.launch(account);
  deviceB = await SimulatedDevice.launch(account);
  colonyId = await deviceA.addColony({ name: 'Q1', stage: 'Founding' });
  await syncBothDevices();
});

async function syncBothDevices() {
  await syncInOrder(deviceA, deviceB, deviceA, deviceB);
  jest.advanceTimersByTime(DAY_MS);
}

async function addEntries(device, entryCount) {
  for (let index = 0; index < entryCount; index += 1) await device.addEntry(colonyId);
  jest.advanceTimersByTime(DAY_MS);
}

async function deleteColonyOnA() {
  await deviceA.repository.deleteColony(colonyId);
  jest.advanceTimersByTime(DAY_MS);
}

function countItems({ colonies, entries, photos }) {
  return {
    colonyCount: colonies.length,
    entryCount: entries.length,
    photoCount: Object.keys(photos).length,
  };
}

test("A's name and cover and B's later stage all persist", async () => {
  await deviceA.repository.updateColony(colonyId, {
    name: 'Amber',
    photo: createPickedPhoto('cover'),
  });
  await deviceA.runSync();
  jest.advanceTimersByTime(DAY_MS);
  await deviceB.repository.updateColony(colonyId, { stage: 'Growing' });

  await syncBothDevices();

  for (const {
    colonies: [colony],
    photos,
  } of [deviceA, deviceB]) {
    expect([colony.name, photos[colony.coverPhotoPath], colony.stage]).toEqual([
      'Amber',
      'cover',
      'Growing',
    ]);
  }
});

test("A's replaced photo and B's later caption become two entries", async () => {
  const key = await deviceA.addPhotoEntry(colonyId, 'old');
  await syncBothDevices();
  await deviceA.repository.updateEntry(key, { photo: createPickedPhoto('new') });
  await deviceA.runSync();
  jest.advanceTimersByTime(DAY_MS);
  await deviceB.repository.updateEntry(key, { caption: 'Edited' });

  await syncBothDevices();

  for (const { entries, photos } of [deviceA, deviceB]) {
    const captions = entries.map(({ photoPath, caption }) => [photos[photoPath], caption]);
    expect(Object.fromEntries(captions)).toEqual({ new: null, old: 'Edited' });
  }
});

test('a colony that A deletes and B later archives is restored with every entry and photo', async () => {
  await deviceA.addPhotoEntry(colonyId, 'brood');
  await addEntries(deviceA, 20);
  await syncBothDevices();
  await deleteColonyOnA();
  await deviceA.runSync();
  await deviceB.repository.updateColony(colonyId, { stage: 'Archived' });

  await syncBothDevices();

  expect(countItems(deviceA)).toEqual({ colonyCount: 1, entryCount: 21, photoCount: 1 });
});

test.each([
  ['A syncs first', () => syncInOrder(deviceA, deviceB, deviceA)],
  ['B syncs first and never again', () => syncInOrder(deviceB, deviceA)],
])("a colony that A deletes is kept with B's 35 later entries when %s", async (_, syncDevices) => {
  await deleteColonyOnA();
  await addEntries(deviceB, 35);

  await syncDevices();

  expect(countItems(deviceA)).toMatchObject({ colonyCount: 1, entryCount: 35 });
});

describe.each([
  ['that restores a deleted colony', () => deviceA, () => deviceB],
  ['that overrides a tombstone', () => deviceB, () => deviceA],
])('a merge %s', (_, getMergingDevice, getOtherDevice) => {
  test.each([0, 1, 2, 3, 4, 5])(
    'loses no record or photo when it is killed after %i writes',
    async (writeCount) => {
      await addEntries(deviceA, 60);
      await syncBothDevices();
      await deleteColonyOnA();
      await deviceB.addPhotoEntry(colonyId, 'brood');
      await addEntries(deviceB, 60);
      await getOtherDevice().runSync();

      getMergingDevice().killAfterWrites(writeCount);
      await getMergingDevice().runSync();
      await getMergingDevice().restartApp();
      await syncBothDevices();

      expect(countItems(deviceA)).toEqual({ colonyCount: 1, entryCount: 121, photoCount: 1 });
    },
  );
});

describe('a deletion that is newer than every edit', () => {
  beforeEach(async () => {
    await deviceB.addPhotoEntry(colonyId, 'synced');
    await syncBothDevices();
    await deviceB.addPhotoEntry(colonyId, 'not synced');
    jest.advanceTimersByTime(DAY_MS);
    await deleteColonyOnA();
    await syncInOrder(deviceB, deviceA, deviceB);
  });

  test('removes the colony, entries and photos from the other device', () => {
    expect(countItems(deviceB)).toEqual({ colonyCount: 0, entryCount: 0, photoCount: 0 });
  });

  test('leaves only its tombstone in the cloud', () => {
    expect(listCloudIds(account, '')).toEqual([`colony.${colonyId}`]);
  });
});

test('a deleted entry remains deleted when its colony is restored', async () => {
  const key = await deviceA.addEntry(colonyId);
  await syncBothDevices();
  await deviceA.repository.deleteEntry(key);
  await deleteColonyOnA();
  await deviceB.repository.updateColony(colonyId, { stage: 'Archived' });

  await syncBothDevices();

  expect(countItems(deviceB)).toMatchObject({ colonyCount: 1, entryCount: 0 });
});

test('a tombstone is not applied while the journal is unreadable', async () => {
  await deleteColonyOnA();
  deviceB.storedValues.set(`journalEntries:${colonyId}`, '{"formatVersion":99,"data":[]}');
  await deviceB.restartApp();

  await syncBothDevices();

  expect(deviceB.colonies).toHaveLength(1);
});

test("a tombstone removes no cloud entry after the journal's merge failed", async () => {
  await deleteColonyOnA();
  await addEntries(deviceB, 1);
  deviceA.beforeWrite = (_, key) => {
    if (key === `journalEntries:${colonyId}`) throw new Error(`cannot write key "${key}"`);
  };

  await syncInOrder(deviceB, deviceA);

  expect(listCloudIds(account, 'entry.')).toHaveLength(1);
});

test('a newer entry in the second batch keeps the colony with its name', async () => {
  await addEntries(deviceB, 120);
  await syncBothDevices();
  const deviceC = await SimulatedDevice.launch(account);
  await deviceC.runSync();
  await addEntries(deviceB, 120);
  await deleteColonyOnA();
  await deviceA.runSync();
  const tombstoneItem = account.readItem(`colony.${colonyId}`);
  await addEntries(deviceB, 1);
  await deviceB.runSync();
  account.writeItem(`colony.${colonyId}`, tombstoneItem);

  await deviceC.runSync();

  expect(deviceC.colonies).toMatchObject([{ name: 'Q1' }]);
});

describe("after concurrent syncs of A's tombstone and B's later entries", () => {
  let deviceC;

  beforeEach(async () => {
    await deleteColonyOnA();
    await addEntries(deviceB, 35);
    await Promise.all([deviceA.runSync(), deviceB.runSync()]);
    deviceC = await SimulatedDevice.launch(account);
    await deviceC.runSync();
  });

  test('a new device restores the entries under a recovered colony', () => {
    expect([deviceC.colonies[0].name, deviceC.entries.length]).toEqual(['Recovered colony', 35]);
  });

  test("B's next sync restores that colony's name", async () => {
    await syncInOrder(deviceB, deviceC);

    expect(deviceC.colonies[0].name).toBe('Q1');
  });
});

test('a deletion downloads none of the deleted entries', async () => {
  await addEntries(deviceA, 5);
  await syncBothDevices();
  await deleteColonyOnA();
  const fetchRecords = jest.spyOn(deviceA.cloudKit, 'fetchRecords');

  await deviceA.runSync();

  expect(fetchRecords.mock.calls).toEqual([[[`colony.${colonyId}`]]]);
});

test('nothing is removed from the cloud before its tombstone is uploaded', async () => {
  await deviceA.addPhotoEntry(colonyId, 'brood');
  await syncBothDevices();
  await deleteColonyOnA();
  jest.spyOn(deviceA.cloudKit, 'saveRecords').mockRejectedValue({ code: 'networkFailure' });

  await deviceA.runSync();

  expect(account.items.size).toBe(3);
});

test('two journals merge although together they exceed the size limit of a save', async () => {
  for (const device of [deviceA, deviceB]) {
    await device.addEntry(colonyId, { type: 'note', text: 'a'.repeat(1_000_000) });
  }

  await syncBothDevices();

  expect(deviceA.entries).toHaveLength(2);
});
