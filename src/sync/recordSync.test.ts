import { CloudError } from '~/types/cloud';

import { FakeCloudStore } from '../../dev/fakes/FakeCloudStore';
import { SimulatedDevice } from '../../test/support/simulatedDevice';

let cloudStore;
let device;
let otherDevice;
let colonyId;
let cloudId;

beforeEach(async () => {
  cloudStore = new FakeCloudStore();
  device = new SimulatedDevice(cloudStore);
  otherDevice = new SimulatedDevice(cloudStore);
  colonyId = await device.saveColony({ name: 'Q1' });
  cloudId = `colony.${colonyId}`;
  await device.sync();
});

test('a run with no changes reads and writes no record', async () => {
  const calls = [jest.spyOn(cloudStore, 'read'), jest.spyOn(cloudStore, 'write')];

  await device.sync();

  expect(calls.flatMap(({ mock }) => mock.calls)).toEqual([]);
});

test('a delete reaches another device', async () => {
  await otherDevice.sync();
  await device.deleteColony(colonyId);

  await device.sync();
  await otherDevice.sync();

  expect(otherDevice.colonies).toEqual([]);
});

test('an empty cloud is filled again, and deletes nothing', async () => {
  cloudStore.items.clear();

  await device.sync();

  expect([device.colonies.length, cloudStore.items.size]).toEqual([1, 1]);
});

test('the next run repairs a late write of an older version', async () => {
  const olderItem = cloudStore.items.get(cloudId);
  await device.saveColony({ name: 'Renamed' }, colonyId);
  await device.sync();
  cloudStore.items.set(cloudId, olderItem);

  await device.sync();

  expect(cloudStore.items.get(cloudId).content).toContain('Renamed');
});

test('an edit made while its record downloads is kept', async () => {
  await otherDevice.sync();
  await otherDevice.saveColony({ name: 'Remote' }, colonyId);
  await otherDevice.sync();
  jest.spyOn(cloudStore, 'read').mockImplementationOnce(async (id) => {
    jest.spyOn(Date, 'now').mockReturnValueOnce(Date.parse('2999-01-01'));
    await device.saveColony({ name: 'Local' }, colonyId);
    return cloudStore.items.get(id).content;
  });

  await device.sync();

  expect(device.colonies[0].name).toBe('Local');
});

test('three requests during a run lead to one more run', async () => {
  const list = jest.spyOn(cloudStore, 'list');

  await Promise.all([device.sync(), device.sync(), device.sync(), device.sync()]);

  expect(list).toHaveBeenCalledTimes(2);
});

test('an entry whose colony has not arrived is kept', async () => {
  await device.saveEntry(colonyId);
  await device.sync();
  cloudStore.items.delete(cloudId);

  await otherDevice.sync();
  await otherDevice.restart();

  expect(otherDevice.entries).toHaveLength(1);
});

test('an entry whose colony is deleted is deleted with it', async () => {
  await otherDevice.sync();
  await otherDevice.saveEntry(colonyId);
  await device.deleteColony(colonyId);

  await device.sync();
  await otherDevice.sync();

  expect(otherDevice.entries).toEqual([]);
});

test('an entry with a future date is accepted', async () => {
  await device.saveEntry(colonyId, { at: '2999-01-01T00:00:00.000Z' });

  await device.sync();
  await otherDevice.sync();

  expect(otherDevice.entries).toHaveLength(1);
});

test('an interrupted restore resumes after its last complete batch', async () => {
  for (let index = 0; index < 119; index += 1) await device.saveEntry(colonyId);
  await device.sync();
  const read = jest.spyOn(cloudStore, 'read').mockImplementation(async (id) => {
    if (read.mock.calls.length > 100) throw new CloudError('offline');
    return cloudStore.items.get(id).content;
  });
  await otherDevice.sync();
  read.mockClear();

  await otherDevice.sync();

  expect(read).toHaveBeenCalledTimes(20);
  expect(otherDevice.records).toEqual(device.records);
});

test('lastBackupAt does not advance after a failed run', async () => {
  await otherDevice.saveColony();
  cloudStore.fault = 'quota';

  expect(await otherDevice.sync()).toEqual({ status: 'failed', reason: 'quota' });
  expect(otherDevice.lastBackupAt).toBeNull();
});

test('an unreadable journal fails the run, but other records still sync', async () => {
  await device.saveEntry(colonyId);
  await device.sync();
  device.storage.set(`journalEntries:${colonyId}`, 'corrupt');
  await device.restart();
  const newColonyId = await device.saveColony();

  expect(await device.sync()).toEqual({ status: 'failed', reason: 'deviceStorage' });
  expect(cloudStore.items.has(`colony.${newColonyId}`)).toBe(true);
});

test('an account change during a run merges nothing', async () => {
  jest.spyOn(cloudStore, 'read').mockImplementation(async (id) => {
    cloudStore.accountId = 'other-account';
    return cloudStore.items.get(id).content;
  });

  expect(await otherDevice.sync()).toMatchObject({ status: 'accountChanged' });
  expect(otherDevice.colonies).toEqual([]);
});

describe.each([
  ['is not JSON', () => 'corrupt'],
  ['has a newer format', (json) => json.replace('"formatVersion":1', '"formatVersion":2')],
  [
    'has a photo path outside photos/',
    (json) => json.replace('"coverPhotoPath":null', '"coverPhotoPath":"../a.jpg"'),
  ],
])('a cloud record that %s', (_, changeJson) => {
  let item;

  beforeEach(async () => {
    const { content, version } = cloudStore.items.get(cloudId);
    item = { content: changeJson(content), version };
    cloudStore.items.set(cloudId, item);
    await device.saveColony({ name: 'Renamed' }, colonyId);
    await device.sync();
  });

  test('is left as it is, even when the local record is newer', () => {
    expect(cloudStore.items.get(cloudId)).toBe(item);
  });

  test('is read again only after an app update', async () => {
    const read = jest.spyOn(cloudStore, 'read');
    await device.sync();
    expect(read).not.toHaveBeenCalled();

    device.services.appVersion = '9.0.0';
    await device.sync();
    expect(read.mock.calls).toEqual([[cloudId]]);
  });
});
