import { startForegroundSync } from './autoSync';
import { FakeCloudAccount } from '../../dev/fakes/FakeCloudAccount';
import { launchForRestore, launchWithEntries } from '../../test/support/simulatedDevice';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

let account;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  account = new FakeCloudAccount();
});

describe('the checkpoint of a listing', () => {
  function recordCheckpointTimes(device) {
    const times = [];
    device.beforeWrite = (_, key) => key === 'cloudIndex' && times.push(Date.now());
    return times;
  }

  test('lets the next launch resume after a kill', async () => {
    const device = await launchForRestore(account);
    void device.runSync();
    await jest.advanceTimersByTimeAsync(22_500);
    jest.clearAllTimers();
    await device.restartApp();
    const fetchChanges = jest.spyOn(device.cloudKit, 'fetchChanges');

    void device.runSync();
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

    // The checkpoint at 20 s holds 20 of the 26 pages.
    expect([fetchChanges.mock.calls.length, device.entries.length]).toEqual([6, 5000]);
  });

  test('is saved at most every 10 s', async () => {
    const device = await launchForRestore(account);
    const times = recordCheckpointTimes(device);

    void device.runSync();
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

    expect(Math.min(...times.slice(1).map((time, index) => time - times[index]))).toBe(10_000);
  });

  test('is not saved by the sync after one edit', async () => {
    const device = await launchWithEntries(account, 500);
    await device.runSync();
    await device.runSync();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    const times = recordCheckpointTimes(device);

    await device.addEntry(device.colonies[0].id);
    await device.runSync();
    await device.runSync();

    expect(times).toEqual([]);
  });

  test('is ignored when it is corrupt', async () => {
    const device = await launchWithEntries(account, 1);
    device.storedValues.set('cloudIndex', '{"accountId":');

    expect(await device.runSync()).toBeNull();
  });
});

test('the first sync of an account creates its zone', async () => {
  account.zoneError = 'zoneNotFound';

  expect(await (await launchWithEntries(account, 1)).runSync()).toBeNull();
});

test('a device that has never synced pauses on userDeletedZone', async () => {
  account.deleteZone();

  expect(await (await launchWithEntries(account, 1)).runSync()).toEqual({
    reason: 'backupDeleted',
  });
});

describe.each(['userDeletedZone', 'zoneNotFound'])('after a backup, the error %s', (zoneError) => {
  let device;

  beforeEach(async () => {
    device = await launchWithEntries(account, 300);
    await device.runSync();
    await device.runSync();
    account.deleteZone();
    account.zoneError = zoneError;
  });

  test('pauses the backup across edits and restarts', async () => {
    await device.runSync();
    await device.restartApp();

    startForegroundSync(device.syncEngine, device.repository);
    await device.addColony();
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect([device.syncStatus.problem, account.items.size]).toEqual([
      { reason: 'backupDeleted' },
      0,
    ]);
  });

  test('ends with recreateBackup, which uploads every record', async () => {
    await device.runSync();

    await device.syncEngine.recreateBackup();

    expect(account.items.size).toBe(310);
  });
});
