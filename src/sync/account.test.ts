import { FakeCloudAccount } from '../../dev/fakes/FakeCloudAccount';
import { SimulatedDevice } from '../../test/support/simulatedDevice';

let device;
let colonyId;
let otherAccount;

beforeEach(async () => {
  jest.useFakeTimers();
  otherAccount = new FakeCloudAccount('other-account');
  device = await SimulatedDevice.launch();
  colonyId = await device.addColony();
  await device.runSync();
});

test.each([
  ['a second batch of records', () => Array.from({ length: 101 }, () => device.addEntry(colonyId))],
  ['a photo', () => [device.addPhotoEntry(colonyId, 'brood')]],
])('%s is not uploaded after an account change during the run', async (_, startEdits) => {
  await Promise.all(startEdits());
  jest.spyOn(device.cloudKit, 'saveRecords').mockImplementationOnce(async (records) => {
    const results = await device.cloudKit.saveRecords(records);
    device.cloudKit.account = otherAccount;
    return results;
  });

  await device.runSync();

  expect(otherAccount.items.size).toBe(0);
});

test('a throttled upload is not sent after an account change during the wait', async () => {
  await device.addEntry(colonyId);
  jest.spyOn(device.cloudKit, 'saveRecords').mockRejectedValueOnce({ code: 'zoneBusy' });
  void device.runSync();
  await jest.advanceTimersByTimeAsync(1000);

  device.cloudKit.account = otherAccount;
  await jest.advanceTimersByTimeAsync(60_000);

  expect(otherAccount.items.size).toBe(0);
});
