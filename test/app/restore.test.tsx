import { screen } from '@testing-library/react-native';

import { createCloudKitStore } from '~/services/cloud/cloudKitStore';

import { FakeCloudKit } from '../../dev/fakes/FakeCloudKit';
import { createColony } from '../../dev/recordFactories';
import { advanceTime, getControl, launchApp, openColony, pressControl } from '../support/appDriver';
import { SimulatedDevice } from '../support/simulatedDevice';

const LATENCY_MS = 10_000;
let cloudKit;

// The restore sends one request for the listing, two for the records, then the photos.
beforeEach(async () => {
  cloudKit = new FakeCloudKit();
  const oldDevice = await SimulatedDevice.launch(cloudKit.account);
  const colonyId = await oldDevice.addColony({ name: 'Q1' });
  for (let index = 0; index < 145; index += 1) await oldDevice.addEntry(colonyId);
  for (const uri of ['a', 'b', 'c', 'd']) await oldDevice.addPhotoEntry(colonyId, uri);
  await oldDevice.runSync();
  cloudKit.latencyMs = LATENCY_MS;
  await restartApp();
});

function restartApp(colonies) {
  return launchApp({ colonies, services: { cloudStore: createCloudKitStore(cloudKit) } });
}

function completeRequests(requestCount) {
  return advanceTime(requestCount * LATENCY_MS);
}

test('the restore replaces "No colonies yet" once the cloud lists a record', async () => {
  await completeRequests(1);

  expect(screen.getByText('Restoring from iCloud')).toBeVisible();
  expect(screen.queryByText('No colonies yet')).toBeNull();
});

test.each([
  [2, '100 of 150 colonies and entries'],
  [4, '3 of 4 photos'],
])('after %i requests the progress is "%s"', async (requestCount, expectedText) => {
  await completeRequests(requestCount);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('a colony with an empty journal has the status "Restoring…"', async () => {
  await completeRequests(1);

  await restartApp([createColony({ name: 'Q2' })]);

  expect(getControl(/^Q2,/)).toHaveTextContent(/Restoring…$/);
});

test('a stopped restore shows its reason after a restart', async () => {
  await completeRequests(1);
  cloudKit.isOnline = false;
  await completeRequests(1);

  await restartApp();

  expect(screen.getByText(/There is no internet connection/)).toBeVisible();
});

test('"Try again" finishes a stopped restore', async () => {
  await completeRequests(1);
  cloudKit.accountStatus = 'noAccount';
  await completeRequests(1);
  Object.assign(cloudKit, { accountStatus: 'available', latencyMs: 0 });

  await pressControl('Try again');

  expect(screen.queryByText(/^Restor/)).toBeNull();
});

test('each photo shows once it is downloaded, before the restore ends', async () => {
  await completeRequests(3);
  await openColony('Q1');

  await completeRequests(1);

  expect(screen.getAllByTestId('photo')).toHaveLength(3);
});
