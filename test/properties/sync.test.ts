import * as fc from 'fast-check';

import { listPhotoPaths } from '~/lib/journal/photoPaths';
import { isNewerVersion } from '~/lib/records/versions';

import { FakeCloudStore, SLOW_CALL_MS } from '../../dev/fakes/FakeCloudStore';
import { applyEdit, editArbitrary } from '../support/randomEdits';
import { SimulatedDevice } from '../support/simulatedDevice';

// Two clocks agree, which produces equal timestamps, and one is an hour behind.
const CLOCK_OFFSETS_MS = [0, 0, -3_600_000];
const START_TIME = Date.UTC(2026, 6, 1);

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  elapsedMs: fc.constantFrom(0, 0, 1, 60_000),
  edit: editArbitrary,
  syncs: fc.boolean(),
  fault: fc.constantFrom(null, null, 'unavailable', 'quota', 'slow'),
  /** The fault starts with this call of the run. */
  faultCallIndex: fc.nat(10),
});

function injectFault(cloudStore, { fault, faultCallIndex }) {
  let callCount = 0;
  return new Proxy(cloudStore, {
    get:
      (_, method) =>
      (...args) => {
        cloudStore.fault = callCount >= faultCallIndex ? fault : null;
        callCount += 1;
        return cloudStore[method](...args);
      },
  });
}

/** Advances time only until the run ends, so that its slow writes land during later steps. */
async function syncWithFault(device, cloudStore, step) {
  let isFinished = false;
  device.services.cloudStore = injectFault(cloudStore, step);
  await device.restart();
  void device.sync().then(() => (isFinished = true));
  while (!isFinished) await jest.advanceTimersByTimeAsync(SLOW_CALL_MS / 4);
  device.services.cloudStore = cloudStore;
  await device.restart();
  cloudStore.fault = null;
}

async function runSteps(steps) {
  const cloudStore = new FakeCloudStore();
  const devices = CLOCK_OFFSETS_MS.map(() => new SimulatedDevice(cloudStore));
  const newestRecords = {};
  let time = START_TIME;

  function trackNewestRecords(device) {
    for (const [id, record] of Object.entries(device.records)) {
      if (isNewerVersion(record, newestRecords[id])) newestRecords[id] = record;
    }
  }

  for (const step of steps) {
    const device = devices[step.deviceIndex];
    time += step.elapsedMs;
    jest.setSystemTime(time + CLOCK_OFFSETS_MS[step.deviceIndex]);
    await applyEdit(device, step.edit);
    trackNewestRecords(device);
    if (step.syncs) await syncWithFault(device, cloudStore, step);
    trackNewestRecords(device);
  }

  await jest.advanceTimersByTimeAsync(SLOW_CALL_MS);
  for (const device of [...devices, ...devices, ...devices]) {
    await device.sync();
    trackNewestRecords(device);
  }
  return { devices, newestRecords };
}

test('three devices converge on the newest version of every record, with its photo', async () => {
  jest.useFakeTimers();
  const randomValues = fc.sample(fc.noBias(fc.nat()), { seed: 1, numRuns: 50_000 });
  jest.spyOn(Math, 'random').mockImplementation(() => randomValues.pop() / 2 ** 31);

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 20, maxLength: 50 }), async (steps) => {
      const { devices, newestRecords } = await runSteps(steps);
      for (const { records, colonies, entries, photos } of devices) {
        expect(records).toEqual(newestRecords);
        expect(Object.keys(photos).sort()).toEqual(
          listPhotoPaths([...colonies, ...entries]).sort(),
        );
      }
    }),
    { seed: 1, numRuns: 60, endOnFailure: true },
  );
});
