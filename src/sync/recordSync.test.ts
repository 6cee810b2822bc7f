import { FakeCloudAccount } from '../../dev/fakes/FakeCloudAccount';
import { SimulatedDevice, syncInOrder } from '../../test/support/simulatedDevice';

let account;
let device;
let otherDevice;
let colonyId;
let cloudId;

beforeEach(async () => {
  account = new FakeCloudAccount();
  device = await SimulatedDevice.launch(account);
  otherDevice = await SimulatedDevice.launch(account);
  colonyId = await device.addColony({ name: 'Q1' });
  cloudId = `colony.${colonyId}`;
  await device.runSync();
});

/** Runs `task` when the next fetchRecords request of `cloudKit` has its response. */
function runDuringFetch(cloudKit, task) {
  const fetchRecords = cloudKit.fetchRecords.bind(cloudKit);
  jest.spyOn(cloudKit, 'fetchRecords').mockImplementationOnce(async (ids) => {
    const results = await fetchRecords(ids);
    await task();
    return results;
  });
}

test('a run with no changes reads and writes no record', async () => {
  const spies = ['fetchRecords', 'saveRecords'].map((name) => jest.spyOn(device.cloudKit, name));

  await device.runSync();

  expect(spies.flatMap(({ mock }) => mock.calls)).toEqual([]);
});

test('a favorite syncs to another device', async () => {
  await device.repository.toggleFavorite('lasius-niger');

  await syncInOrder(device, otherDevice);

  expect(otherDevice.records['favorite.lasius-niger'].deleted).toBe(false);
});

test('a record that is missing from the cloud is uploaded again', async () => {
  account.removeItem(cloudId);

  await device.runSync();

  expect(account.items.has(cloudId)).toBe(true);
});

test('the next run repairs a late write of an older version', async () => {
  const olderItem = account.readItem(cloudId);
  await device.repository.updateColony(colonyId, { name: 'Renamed' });
  await device.runSync();
  account.writeItem(cloudId, olderItem);

  await device.runSync();

  expect(account.readItem(cloudId).content).toContain('Renamed');
});

test('an edit made while its record downloads is kept', async () => {
  await otherDevice.runSync();
  await otherDevice.repository.updateColony(colonyId, { stage: 'Mature' });
  await otherDevice.runSync();
  runDuringFetch(device.cloudKit, () =>
    device.repository.updateColony(colonyId, { name: 'Local' }),
  );

  await device.runSync();

  expect(device.colonies[0]).toMatchObject({ name: 'Local', stage: 'Mature' });
});

test('an edit made during an upload leaves isUpToDate false', async () => {
  await device.addEntry(colonyId);
  jest.spyOn(device.cloudKit, 'saveRecords').mockImplementationOnce(async (records) => {
    await device.addEntry(colonyId);
    return device.cloudKit.saveRecords(records);
  });

  await device.runSync();

  expect(device.syncStatus).toMatchObject({ problem: null, isUpToDate: false });
});

test('three requests during a run coalesce into one more run', async () => {
  const fetchChanges = jest.spyOn(device.cloudKit, 'fetchChanges');

  await Promise.all([device.runSync(), device.runSync(), device.runSync(), device.runSync()]);

  expect(fetchChanges).toHaveBeenCalledTimes(2);
});

test('an entry persists when its colony is absent from the cloud', async () => {
  await device.addEntry(colonyId);
  await device.runSync();
  account.removeItem(cloudId);

  await otherDevice.runSync();
  await otherDevice.restartApp();

  expect(otherDevice.entries).toHaveLength(1);
});

test('an entry with a future date is accepted', async () => {
  await device.addEntry(colonyId, { type: 'watering', at: '2999-01-01T00:00:00.000Z' });

  await syncInOrder(device, otherDevice);

  expect(otherDevice.entries).toHaveLength(1);
});

test('an interrupted restore resumes after its last complete batch', async () => {
  for (let index = 0; index < 119; index += 1) await device.addEntry(colonyId);
  await device.runSync();
  const { cloudKit } = otherDevice;
  runDuringFetch(cloudKit, () => (cloudKit.isOnline = false));
  await otherDevice.runSync();
  cloudKit.isOnline = true;
  cloudKit.fetchRecords.mockClear();

  await otherDevice.runSync();

  expect(cloudKit.fetchRecords.mock.calls.flat(2)).toHaveLength(20);
});

test('lastBackupAt does not advance after a failed run', async () => {
  await otherDevice.addColony();
  account.quotaBytes = 0;

  await otherDevice.runSync();

  expect(otherDevice.settings.lastBackupAt).toBeNull();
});

describe('with an unreadable journal', () => {
  beforeEach(async () => {
    await device.addPhotoEntry(colonyId, 'brood');
    await device.runSync();
    device.storedValues.set(`journalEntries:${colonyId}`, '{"formatVersion":99,"data":[]}');
    await device.restartApp();
  });

  test('a run fails with reason deviceStorage', async () => {
    expect(await device.runSync()).toEqual({ reason: 'deviceStorage' });
  });

  test('a run uploads other records and removes nothing', async () => {
    const cloudIds = [...account.items.keys()];
    const newColonyId = await device.addColony();

    await device.runSync();

    expect([...account.items.keys()]).toEqual([...cloudIds, `colony.${newColonyId}`]);
  });
});

test('an account change during a run merges nothing', async () => {
  const { cloudKit } = otherDevice;
  runDuringFetch(cloudKit, () => (cloudKit.account = new FakeCloudAccount('other-account')));

  await otherDevice.runSync();

  expect(otherDevice.colonies).toEqual([]);
});

describe.each([
  ['is not JSON', () => 'corrupt'],
  ['has a newer format', (json) => json.replace(/"formatVersion":\d+/, '"formatVersion":99')],
  ['has another id', (json) => json.replace('"id":"0', '"id":"1')],
  [
    'has a photo path outside photos/',
    (json) => json.replace('"coverPhotoPath":null', '"coverPhotoPath":"../a.jpg"'),
  ],
])('a cloud record that %s', (_, changeJson) => {
  let item;

  beforeEach(async () => {
    const { content, version } = account.readItem(cloudId);
    item = { content: changeJson(content), version };
    account.writeItem(cloudId, item);
    await device.repository.updateColony(colonyId, { name: 'Renamed' });
    await device.runSync();
    jest.spyOn(device.cloudKit, 'fetchRecords');
  });

  test('is not overwritten by a newer local record', () => {
    expect(account.readItem(cloudId)).toBe(item);
  });

  test('leaves isUpToDate false', () => {
    expect(device.syncStatus).toMatchObject({
      isUpToDate: false,
      problem: { reason: 'skippedRecords', count: 1 },
    });
  });

  test('is not read again by the same appVersion', async () => {
    await device.restartApp();

    await device.runSync();

    expect(device.cloudKit.fetchRecords).not.toHaveBeenCalled();
  });

  test('is read again by another appVersion', async () => {
    device.services.appVersion = '9.0.0';
    await device.restartApp();

    await device.runSync();

    expect(device.cloudKit.fetchRecords.mock.calls).toEqual([[[cloudId]]]);
  });
});
