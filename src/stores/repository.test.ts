import { FakeCloudStore } from '../../dev/fakes/FakeCloudStore';
import storageV1 from '../../test/fixtures/storage-v1.json';
import { createPickedPhoto, SimulatedDevice } from '../../test/support/simulatedDevice';

let device;

beforeEach(() => {
  device = new SimulatedDevice(new FakeCloudStore());
});

// Every later release must pass these tests with the fixture unchanged.
describe('format version 1', () => {
  beforeEach(async () => {
    for (const [key, value] of Object.entries(storageV1))
      device.storage.set(key, JSON.stringify(value));
    await device.restart();
  });

  test('opens with every record and tombstone', () => {
    const expectedRecords = Object.values(storageV1).flatMap(({ data }) =>
      Array.isArray(data) ? data : [],
    );

    expect(Object.values(device.records)).toMatchObject(expectedRecords);
  });

  test('opens with its settings', () => {
    expect(device.repository.settingsStore.getState()).toMatchObject(storageV1.settings.data);
  });

  test('restores whole on another device', async () => {
    const otherDevice = new SimulatedDevice(device.services.cloudStore);

    await device.sync();
    await otherDevice.sync();

    expect(otherDevice.records).toEqual(device.records);
  });
});

test.each([
  ['is not valid JSON', '{"formatVersion":1,"data":['],
  ['is empty', ''],
  ['has a newer formatVersion', '{"formatVersion":2,"data":[]}'],
  ['has data of the wrong type', '{"formatVersion":1,"data":{}}'],
])('a value that %s is never overwritten', async (_, value) => {
  device.storage.set('colonies', value);
  await device.restart();

  await expect(device.saveColony()).rejects.toMatchObject({ code: 'unreadable' });

  expect(device.storage.get('colonies')).toBe(value);
});

test('a value whose read fails is never overwritten', async () => {
  await device.saveColony({ name: 'Q1' });
  jest.spyOn(device.services.keyValueStore, 'getItem').mockRejectedValue(new Error('read failed'));
  await device.restart();

  await expect(device.saveColony({ name: 'Q2' })).rejects.toMatchObject({ code: 'unreadable' });

  expect(device.storage.get('colonies')).toContain('Q1');
});

test('launch finishes a delete that was interrupted after the tombstone', async () => {
  const colonyId = await device.saveColony();
  await device.saveEntry(colonyId, { photo: createPickedPhoto() });
  device.beforeWrite = (key) => {
    if (key !== 'colonies') throw new Error('write failed');
  };
  await device.deleteColony(colonyId);
  device.beforeWrite = () => {};

  await device.restart();

  expect([device.entries, device.photos]).toEqual([[], {}]);
});
