import { SYNC_TIMEOUT_MS } from './timeoutCloudStore';
import { FakeCloudStore } from '../../dev/fakes/FakeCloudStore';
import { createDeferred } from '../../test/support/deferred';
import { createPickedPhoto, SimulatedDevice } from '../../test/support/simulatedDevice';

let cloudStore;
let device;
let otherDevice;
let colonyId;

function countCloudPhotos() {
  return [...cloudStore.items.keys()].filter((id) => id.startsWith('photo.')).length;
}

/** Starts a restore whose first photo download hangs. Returns the function that completes it. */
async function startSlowRestore() {
  const { promise, resolve } = createDeferred();
  jest
    .spyOn(cloudStore, 'readPhoto')
    .mockImplementationOnce((id) => promise.then(() => cloudStore.items.get(id).content));
  void otherDevice.sync();
  await jest.advanceTimersByTimeAsync(1);
  return async () => {
    resolve();
    await jest.advanceTimersByTimeAsync(1);
  };
}

beforeEach(async () => {
  jest.useFakeTimers();
  cloudStore = new FakeCloudStore();
  device = new SimulatedDevice(cloudStore);
  otherDevice = new SimulatedDevice(cloudStore);
  colonyId = await device.saveColony({ photo: createPickedPhoto('cover') });
  await device.sync();
});

test('a deleted colony takes its photo out of the cloud', async () => {
  await device.deleteColony(colonyId);

  await device.sync();

  expect(countCloudPhotos()).toBe(0);
});

test('a photo stays in the cloud while its record has not arrived', async () => {
  cloudStore.items.delete(`colony.${colonyId}`);

  await otherDevice.sync();

  expect(countCloudPhotos()).toBe(1);
});

test('a replaced photo stays in a full cloud, which cannot take its replacement', async () => {
  await device.saveColony({ photo: createPickedPhoto('new cover') }, colonyId);
  cloudStore.fault = 'quota';

  await device.sync();
  await otherDevice.sync();

  expect(Object.values(otherDevice.photos)).toEqual(['cover']);
});

test('a record whose photo exists nowhere stays, and the run completes', async () => {
  device.photoService.urisByPath.clear();
  cloudStore.items.clear();

  expect(await device.sync()).toMatchObject({ status: 'complete' });
  expect(device.colonies[0].coverPhotoPath).not.toBeNull();
});

test('one slow photo holds up no record and no other photo', async () => {
  for (const uri of ['a', 'b', 'c', 'd'])
    await device.saveEntry(colonyId, { photo: createPickedPhoto(uri) });
  await device.sync();

  await startSlowRestore();

  expect(otherDevice.records).toEqual(device.records);
  expect(Object.values(otherDevice.photos).sort()).toEqual(['a', 'b', 'c', 'd']);
});

test('lastBackupAt does not advance when a photo times out', async () => {
  await startSlowRestore();

  await jest.advanceTimersByTimeAsync(SYNC_TIMEOUT_MS);

  expect(otherDevice.syncEngine.statusStore.getState().outcome).toEqual({
    status: 'failed',
    reason: 'timeout',
  });
  expect(otherDevice.lastBackupAt).toBeNull();
});

test('a photo that arrives after the timeout is still stored', async () => {
  const finishDownload = await startSlowRestore();
  await jest.advanceTimersByTimeAsync(SYNC_TIMEOUT_MS);

  await finishDownload();

  expect(Object.values(otherDevice.photos)).toEqual(['cover']);
});

test('a photo that arrives after its colony was deleted is not stored', async () => {
  const finishDownload = await startSlowRestore();
  await otherDevice.deleteColony(colonyId);

  await finishDownload();

  expect(otherDevice.photos).toEqual({});
});
