import * as fc from 'fast-check';

import { getPhotoPath, listPhotoPaths } from '~/lib/journal/photoPaths';
import { serializeVersion } from '~/lib/records/versions';

import { FakeCloudAccount } from '../../dev/fakes/FakeCloudAccount';
import { applyEdit, editArbitrary } from '../support/randomEdits';
import { listCloudIds, SimulatedDevice, syncInOrder } from '../support/simulatedDevice';

const RUN_COUNT = 150;
// Two clocks agree, which produces equal timestamps, and one is an hour behind.
const CLOCK_OFFSETS_MS = [0, 0, -3_600_000];
const START_TIME = Date.UTC(2026, 6, 1);
/** Longer than the timeout, so that a write takes effect during a later step. */
const SLOW_LATENCY_MS = 60_000;
const COLONY_FIELDS = ['name', 'speciesName', 'stage', 'coverPhotoPath'];

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  elapsedMs: fc.constantFrom(0, 0, 1, 60_000),
  edit: editArbitrary,
  isFollowedBySync: fc.boolean(),
  fault: fc.constantFrom('none', 'none', 'kill', 'kill', 'offline', 'quota', 'slow'),
  writeCountBeforeFault: fc.nat(6),
});

function injectFault(device, { fault, writeCountBeforeFault }) {
  if (fault === 'kill') return device.killAfterWrites(writeCountBeforeFault);
  let writeCount = 0;
  device.beforeWrite = () => {
    writeCount += 1;
    if (writeCount <= writeCountBeforeFault) return;
    if (fault === 'offline') device.cloudKit.isOnline = false;
    if (fault === 'quota') device.cloudKit.account.quotaBytes = 0;
    if (fault === 'slow') device.cloudKit.latencyMs = SLOW_LATENCY_MS;
  };
}

async function clearFault(device) {
  Object.assign(device.cloudKit, { isOnline: true, latencyMs: 0 });
  device.cloudKit.account.quotaBytes = Infinity;
  if (device.isKilled) await device.restartApp();
  device.beforeWrite = () => {};
}

async function syncWithFakeTimers(device) {
  void device.runSync();
  await jest.advanceTimersByTimeAsync(0);
  while (device.syncStatus.isSyncing) await jest.advanceTimersByTimeAsync(SLOW_LATENCY_MS / 4);
}

/** The users' writes: one for each colony field, entry and tombstone that an edit changed. */
function listWrites(previousRecords, device) {
  return Object.entries(device.records).flatMap(([cloudId, record]) => {
    const previousRecord = previousRecords[cloudId];
    if (record === previousRecord || cloudId.startsWith('favorite.')) return [];
    const write = {
      cloudId,
      record,
      colonyId: record.colonyId ?? record.id,
      version: serializeVersion(record),
    };
    const path = getPhotoPath(record);
    const isNewPhoto = path !== null && path !== (previousRecord && getPhotoPath(previousRecord));
    const photo = isNewPhoto ? { path, content: device.photos[path] } : null;
    if (record.deleted || record.colonyId) return [{ ...write, field: null, photo }];
    return COLONY_FIELDS.filter((field) => record[field] !== previousRecord?.[field]).map(
      (field) => ({
        ...write,
        field,
        photo: field === 'coverPhotoPath' ? photo : null,
      }),
    );
  });
}

async function runSteps(steps) {
  const account = new FakeCloudAccount();
  account.pageSize = 5;
  const devices = await Promise.all(CLOCK_OFFSETS_MS.map(() => SimulatedDevice.launch(account)));
  const writes = [];
  let time = START_TIME;

  for (const step of steps) {
    const device = devices[step.deviceIndex];
    time += step.elapsedMs;
    jest.setSystemTime(time + CLOCK_OFFSETS_MS[step.deviceIndex]);
    const previousRecords = device.records;
    injectFault(device, step);
    await applyEdit(device, step.edit).catch((error) => {
      if (!device.isKilled) throw error;
    });
    writes.push(...listWrites(previousRecords, device));
    if (step.isFollowedBySync && !device.isKilled) await syncWithFakeTimers(device);
    await clearFault(device);
  }

  await jest.advanceTimersByTimeAsync(SLOW_LATENCY_MS);
  await syncInOrder(...devices, ...devices, ...devices);
  const newDevice = await SimulatedDevice.launch(account);
  await newDevice.runSync();
  return { devices: [...devices, newDevice], writes, account };
}

function isColonyDeletedLater({ colonyId, version }, writes) {
  return writes.some(
    (other) =>
      other.cloudId === `colony.${colonyId}` && other.record.deleted && other.version > version,
  );
}

function listLaterWrites({ cloudId, field, version }, writes) {
  return writes.filter(
    (other) => other.cloudId === cloudId && other.field === field && other.version > version,
  );
}

/** The writes that no user replaced or deleted, also not with their colony. */
function listFinalWrites(writes) {
  return writes.filter(
    (write) =>
      !write.record.deleted &&
      listLaterWrites(write, writes).length === 0 &&
      !isColonyDeletedLater(write, writes),
  );
}

let results;

beforeAll(async () => {
  jest.useFakeTimers();
  const randomValues = fc.sample(fc.noBias(fc.nat()), { seed: 1, numRuns: 200 * RUN_COUNT });
  jest.spyOn(Math, 'random').mockImplementation(() => randomValues.pop() / 2 ** 31);
  const scenarios = fc.sample(
    fc.noBias(fc.array(stepArbitrary, { minLength: 20, maxLength: 50 })),
    { seed: 1, numRuns: RUN_COUNT },
  );
  results = [];
  for (const steps of scenarios) results.push(await runSteps(steps));
});

test('all devices, and one that restores afterwards, have equal records', () => {
  for (const { devices } of results) {
    for (const device of devices) expect(device.records).toEqual(devices[0].records);
  }
});

test('no live entry lacks its colony', () => {
  for (const { colonies, entries } of results.flatMap(({ devices }) => devices)) {
    expect(entries.filter(({ colonyId }) => colonies.every(({ id }) => id !== colonyId))).toEqual(
      [],
    );
  }
});

test('an entry persists unless a user replaced or deleted it or its colony', () => {
  for (const {
    devices: [{ records }],
    writes,
  } of results) {
    for (const { cloudId, record } of listFinalWrites(writes).filter(({ field }) => !field)) {
      expect(records[cloudId]).toEqual(record);
    }
  }
});

test('a field value persists unless a user replaced it or deleted its colony', () => {
  for (const {
    devices: [{ records }],
    writes,
  } of results) {
    for (const { cloudId, record, field } of listFinalWrites(writes).filter(({ field }) => field)) {
      expect(records[cloudId][field]).toBe(record[field]);
    }
  }
});

test('a photo is on every device unless a user replaced or deleted it or its colony', () => {
  for (const { devices, writes } of results) {
    for (const write of writes.filter(({ photo }) => photo)) {
      const { path, content } = write.photo;
      const isDropped = listLaterWrites(write, writes).some(
        ({ record }) => getPhotoPath(record) !== path,
      );
      if (isDropped || isColonyDeletedLater(write, writes)) continue;
      expect(devices.map(({ photos }) => photos[path])).toEqual(devices.map(() => content));
    }
  }
});

test('a deletion that is newer than every edit of its colony persists', () => {
  const deletedRecords = results.flatMap(({ devices: [{ records }], writes }) =>
    writes
      .filter(({ record }) => record.deleted)
      .filter(({ colonyId, version }) =>
        writes.every((other) => other.colonyId !== colonyId || other.version <= version),
      )
      .map(({ cloudId }) => records[cloudId]),
  );

  expect(new Set(deletedRecords.map(({ deleted }) => deleted))).toEqual(new Set([true]));
});

test('the cloud has no unreferenced photo', () => {
  for (const {
    devices: [{ colonies, entries }],
    account,
  } of results) {
    const paths = listPhotoPaths([...colonies, ...entries]).join();
    for (const cloudId of listCloudIds(account, 'photo.')) {
      expect(paths).toContain(`${cloudId.split('.').at(-1)}.jpg`);
    }
  }
});

test('another sync after a restart writes nothing but lastBackupAt and the checkpoint', async () => {
  for (const device of results.flatMap(({ devices }) => devices)) {
    await device.restartApp();
    device.beforeWrite = jest.fn();

    await device.runSync();

    const writes = device.beforeWrite.mock.calls;
    expect(writes.filter(([, key]) => key !== 'settings' && key !== 'cloudIndex')).toEqual([]);
  }
});
