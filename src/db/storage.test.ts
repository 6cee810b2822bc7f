import { FakeCloudAccount } from '../../dev/fakes/FakeCloudAccount';
import { SimulatedDevice } from '../../test/support/simulatedDevice';

let device;

beforeEach(async () => {
  device = await SimulatedDevice.launch();
});

function listQuarantinedTexts() {
  return [...device.storedValues]
    .filter(([key]) => key.startsWith('quarantine:'))
    .map(([, text]) => text);
}

async function truncateValue(key) {
  device.storedValues.set(key, device.storedValues.get(key).slice(0, -20));
  await device.restartApp();
}

describe.each([
  ['is truncated', '{"formatVersion":2,"data":[{"id":'],
  ['is empty', ''],
  ['has no formatVersion', '{"data":[]}'],
  ['has data of the wrong type', '{"formatVersion":2,"data":{}}'],
])('a value that %s', (_, text) => {
  beforeEach(async () => {
    device.storedValues.set('colonies', text);
    await device.restartApp();
  });

  test('is moved to a quarantine key', () => {
    expect(listQuarantinedTexts()).toEqual([text]);
  });

  test('does not block a write to its key', async () => {
    await device.addColony();

    expect(device.colonies).toHaveLength(1);
  });
});

test('a corrupt value stays under its key when the quarantine write fails', async () => {
  device.storedValues.set('colonies', 'corrupt');
  device.killAfterWrites(0);
  await device.repository.loadStores();
  device.beforeWrite = () => {};

  await expect(device.addColony()).rejects.toMatchObject({ code: 'unreadable' });
});

test.each([
  ['colony list', () => 'colonies'],
  ['journal', (colonyId) => `journalEntries:${colonyId}`],
])('a sync restores a truncated %s from the cloud', async (_, getKey) => {
  const colonyId = await device.addColony();
  await device.addPhotoEntry(colonyId, 'brood');
  await device.runSync();
  const { records, photos } = device;
  await truncateValue(getKey(colonyId));

  await device.runSync();

  expect([device.records, device.photos]).toEqual([records, photos]);
});

test('a truncated syncState fails the sync with reason accountChanged', async () => {
  await device.runSync();
  await truncateValue('syncState');
  device.cloudKit.account = new FakeCloudAccount('other-account');

  expect(await device.runSync()).toMatchObject({ reason: 'accountChanged' });
});

test('a value with a newer formatVersion is write-protected', async () => {
  device.storedValues.set('colonies', '{"formatVersion":99,"data":[]}');
  await device.restartApp();

  await expect(device.addColony()).rejects.toMatchObject({ code: 'unreadable' });
});

describe('a value whose read fails', () => {
  let getItem;

  beforeEach(async () => {
    await device.addColony();
    getItem = jest.spyOn(device.services.keyValueStore, 'getItem');
    getItem.mockRejectedValue(new Error('read failed'));
    await device.restartApp();
  });

  test('is write-protected', async () => {
    await expect(device.addColony()).rejects.toMatchObject({ code: 'unreadable' });
  });

  test('stays write-protected when the next read reports it absent, as on iOS', async () => {
    getItem.mockResolvedValue(null);
    await device.repository.loadStores();

    await expect(device.addColony()).rejects.toMatchObject({ code: 'unreadable' });
  });
});

test('a failed action logs its name and cause', async () => {
  device.killAfterWrites(0);

  const cause = await device.addColony().catch((error) => error);

  expect(device.services.logger.errors).toEqual([{ operation: 'addColony', cause }]);
});

test('an absent key is writable after a failed read is retried', async () => {
  const getItem = jest.spyOn(device.services.keyValueStore, 'getItem');
  getItem.mockRejectedValue(new Error('read failed'));
  await device.restartApp();
  getItem.mockRestore();
  await device.repository.loadStores();

  await device.addColony();

  expect(device.colonies).toHaveLength(1);
});

test('an intact journal gets a recovered colony when the colony list is truncated', async () => {
  const colonyId = await device.addColony();
  await device.addEntry(colonyId);

  await truncateValue('colonies');

  expect(device.colonies).toMatchObject([{ id: colonyId, name: 'Recovered colony' }]);
});

test("deleting a colony removes its journal's quarantined text", async () => {
  const colonyId = await device.addColony();
  await device.addEntry(colonyId);
  await truncateValue(`journalEntries:${colonyId}`);

  await device.repository.deleteColony(colonyId);

  expect(listQuarantinedTexts()).toEqual([]);
});
