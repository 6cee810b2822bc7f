import { startBackgroundSync, startForegroundSync } from './autoSync';
import { FakeCloudAccount } from '../../dev/fakes/FakeCloudAccount';
import {
  launchForRestore,
  launchWithEntries,
  listCloudIds,
} from '../../test/support/simulatedDevice';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

let account;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  account = new FakeCloudAccount();
});

async function launchWithPhotos(photoCount, bytesPerPhoto) {
  const device = await launchWithEntries(account, photoCount, { type: 'photo' });
  const { photoService } = device.services;
  for (const { photoPath } of device.entries) await photoService.importPhoto('photo', photoPath);
  const bytes = new Uint8Array(bytesPerPhoto);
  photoService.readPhoto = async () => bytes;
  return device;
}

function startAutoSync({ syncEngine, repository }) {
  return startForegroundSync(syncEngine, repository);
}

describe('a throttle of 30 s', () => {
  test.each([
    ['the listing', 10_000],
    ['the download', 40_000],
  ])('during %s of 5,000 entries delays the run, which then completes', async (_, elapsedMs) => {
    const device = await launchForRestore(account);
    void device.runSync();
    await jest.advanceTimersByTimeAsync(elapsedMs);

    device.cloudKit.startThrottle(30);
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

    expect(device.entries).toHaveLength(5000);
  });

  describe('while 250 photos upload', () => {
    let device;

    beforeEach(async () => {
      device = await launchWithPhotos(250, 1000);
      device.cloudKit.latencyMs = 500;
      void device.runSync();
      await jest.advanceTimersByTimeAsync(5000);
      device.cloudKit.startThrottle(30);
      await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
    });

    test('receives only the three requests that were in flight', () => {
      expect(device.cloudKit.throttledRequestCount).toBe(3);
    });

    test('does not prevent any upload', () => {
      expect(listCloudIds(account, 'photo.')).toHaveLength(250);
    });
  });
});

describe('while offline', () => {
  let device;
  let stopForegroundSync;

  beforeEach(async () => {
    device = await launchWithEntries(account, 1);
    device.cloudKit.isOnline = false;
    jest.spyOn(device.cloudKit, 'fetchChanges');
    stopForegroundSync = startAutoSync(device);
    await jest.advanceTimersByTimeAsync(0);
  });

  test('the retry delay doubles from 5 s up to 60 s', async () => {
    const delaysInSeconds = [];
    for (let index = 0; index < 6; index += 1) {
      const startTime = Date.now();
      await jest.advanceTimersToNextTimerAsync();
      delaysInSeconds.push((Date.now() - startTime) / 1000);
    }

    expect(delaysInSeconds).toEqual([5, 10, 20, 40, 60, 60]);
  });

  test('the backup completes within a minute of reconnecting', async () => {
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    device.cloudKit.isOnline = true;
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(device.syncStatus).toMatchObject({ problem: null, isUpToDate: true });
  });

  test('no retry runs in the background', async () => {
    stopForegroundSync();
    startBackgroundSync(device.syncEngine, device.repository);
    await jest.advanceTimersByTimeAsync(0);
    device.cloudKit.fetchChanges.mockClear();

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(device.cloudKit.fetchChanges).not.toHaveBeenCalled();
  });
});

test.each([
  [250, 700_000, 1_000_000],
  [250, 700_000, 300_000],
  // Each upload of this case exceeds PHOTO_TIMEOUT_MS.
  [12, 2_000_000, 100_000],
])(
  '%i photos of %i bytes at %i bit/s are each uploaded once',
  async (photoCount, bytesPerPhoto, bitsPerSecond) => {
    const device = await launchWithPhotos(photoCount, bytesPerPhoto);
    Object.assign(device.cloudKit, { bitsPerSecond, latencyMs: 200 });
    const savePhoto = jest.spyOn(device.cloudKit, 'savePhoto');

    startAutoSync(device);
    for (let editIndex = 0; editIndex < 20; editIndex += 1) {
      await jest.advanceTimersByTimeAsync(11_000);
      await device.addEntry(device.colonies[0].id);
    }
    await jest.advanceTimersByTimeAsync(2 * HOUR_MS);

    expect([listCloudIds(account, 'photo.').length, savePhoto.mock.calls.length]).toEqual([
      photoCount,
      photoCount,
    ]);
  },
);

test('deleting 50 MB of photos resolves a quota error', async () => {
  const device = await launchWithPhotos(60, 1_000_000);
  await device.runSync();
  account.quotaBytes = account.usedBytes;
  const oldEntries = device.entries.slice(0, 50);
  await device.addPhotoEntry(device.colonies[0].id, 'new');
  await device.runSync();

  for (const entry of oldEntries) await device.repository.deleteEntry(entry);

  expect([await device.runSync(), listCloudIds(account, 'photo.').length]).toEqual([null, 11]);
});

test.each([
  ['a new entry', (device) => device.addEntry(device.colonies[0].id)],
  ['a removed favorite', ({ repository }) => repository.toggleFavorite('lasius-niger')],
  ['a deleted colony', ({ repository, colonies }) => repository.deleteColony(colonies[0].id)],
])('a quota error for %s starts no second run', async (_, applyEdit) => {
  const device = await launchWithEntries(account, 20);
  await device.repository.toggleFavorite('lasius-niger');
  startAutoSync(device);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  account.quotaBytes = 0;
  const fetchChanges = jest.spyOn(device.cloudKit, 'fetchChanges');

  await applyEdit(device);
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(fetchChanges).toHaveBeenCalledTimes(1);
});
