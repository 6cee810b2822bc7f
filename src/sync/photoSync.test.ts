import { PHOTO_TIMEOUT_MS } from './photoTransfers';
import { FakeCloudAccount } from '../../dev/fakes/FakeCloudAccount';
import { createDeferred } from '../../test/support/deferred';
import {
  createPickedPhoto,
  listCloudIds,
  SimulatedDevice,
} from '../../test/support/simulatedDevice';

let account;
let device;
let otherDevice;
let colonyId;

/** Starts a restore whose first photo download is pending. Returns the function that ends it. */
async function startSlowRestore() {
  const { promise, resolve } = createDeferred();
  jest
    .spyOn(otherDevice.cloudKit, 'fetchPhoto')
    .mockImplementationOnce((id) => promise.then(() => account.readItem(id).content));
  void otherDevice.runSync();
  await jest.advanceTimersByTimeAsync(1);
  return async () => {
    resolve();
    await jest.advanceTimersByTimeAsync(1);
  };
}

beforeEach(async () => {
  jest.useFakeTimers();
  account = new FakeCloudAccount();
  device = await SimulatedDevice.launch(account);
  otherDevice = await SimulatedDevice.launch(account);
  colonyId = await device.addColony({ photo: createPickedPhoto('cover') });
  await device.runSync();
});

test('a removed cover is removed from the cloud', async () => {
  await device.repository.updateColony(colonyId, { photo: null });

  await device.runSync();

  expect(listCloudIds(account, 'photo.')).toEqual([]);
});

test('a photo stays in the cloud while its record is unreadable', async () => {
  account.writeItem(`colony.${colonyId}`, { content: '{"formatVersion":99}', version: 'newer' });

  await otherDevice.runSync();

  expect(listCloudIds(account, 'photo.')).toHaveLength(1);
});

test('a run completes when a referenced photo is absent from both the device and the cloud', async () => {
  account.removeItem(listCloudIds(account, 'photo.')[0]);

  await otherDevice.runSync();

  expect(otherDevice.syncStatus.isUpToDate).toBe(true);
});

test('a quota error blocks no photo download', async () => {
  await otherDevice.addColony();
  account.quotaBytes = 0;

  await otherDevice.runSync();

  expect(Object.values(otherDevice.photos)).toEqual(['cover']);
});

test('a pending download blocks no other photo', async () => {
  for (const uri of ['a', 'b', 'c', 'd']) await device.addPhotoEntry(colonyId, uri);
  await device.runSync();

  await startSlowRestore();

  expect(Object.values(otherDevice.photos).sort()).toEqual(['a', 'b', 'c', 'd']);
});

test('a pending download does not block the upload of a new entry', async () => {
  await startSlowRestore();
  await otherDevice.addEntry(colonyId);

  void otherDevice.runSync();
  await jest.advanceTimersByTimeAsync(1);

  expect(listCloudIds(account, 'entry.')).toHaveLength(1);
});

test('a download that exceeds PHOTO_TIMEOUT_MS fails the run', async () => {
  await startSlowRestore();

  await jest.advanceTimersByTimeAsync(PHOTO_TIMEOUT_MS);

  expect(otherDevice.syncStatus.problem).toEqual({ reason: 'timeout' });
});

test('a download that completes after the timeout is still stored', async () => {
  const finishDownload = await startSlowRestore();
  await jest.advanceTimersByTimeAsync(PHOTO_TIMEOUT_MS);

  await finishDownload();

  expect(Object.values(otherDevice.photos)).toEqual(['cover']);
});

test('a download that completes after its colony was deleted is not stored', async () => {
  const finishDownload = await startSlowRestore();
  await otherDevice.repository.deleteColony(colonyId);

  await finishDownload();

  expect(otherDevice.photos).toEqual({});
});

test("a new cover stays in the cloud while its colony's record cannot be downloaded", async () => {
  await otherDevice.runSync();
  await device.repository.updateColony(colonyId, { photo: createPickedPhoto('new cover') });
  await device.runSync();
  jest
    .spyOn(otherDevice.cloudKit, 'fetchRecords')
    .mockImplementation(async (ids) => ids.map((id) => ({ id, error: { code: 'unknownItem' } })));

  await otherDevice.runSync();

  expect(listCloudIds(account, 'photo.')).toHaveLength(2);
});

test('the first restore finishes although one photo always fails', async () => {
  jest.spyOn(otherDevice.cloudKit, 'fetchPhoto').mockRejectedValue({ code: 'CKErrorDomain:16' });

  await otherDevice.runSync();

  expect(otherDevice.repository.syncStateStore.getState().firstRestore).toBe('finished');
});

test('at most three photos upload at once across interrupted runs', async () => {
  const savePhoto = jest.spyOn(device.cloudKit, 'savePhoto').mockReturnValue(new Promise(() => {}));

  for (const uri of ['a', 'b', 'c', 'd', 'e']) {
    await device.addPhotoEntry(colonyId, uri);
    void device.runSync();
    await jest.advanceTimersByTimeAsync(1000);
  }

  expect(savePhoto).toHaveBeenCalledTimes(3);
});
