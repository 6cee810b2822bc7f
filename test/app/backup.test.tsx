import { screen } from '@testing-library/react-native';

import { SYNC_TIMEOUT_MS } from '~/sync/timeoutCloudStore';

import { FakeCloudStore } from '../../dev/fakes/FakeCloudStore';
import { createColony } from '../../dev/recordFactories';
import {
  advanceTime,
  getControl,
  launchApp,
  openColony,
  openTab,
  pressAlertButton,
  pressControl,
  setAppState,
} from '../support/appDriver';

const colony = createColony({ name: 'Q1' });
let cloudStore;

beforeEach(() => {
  cloudStore = new FakeCloudStore();
});

async function openSettings() {
  await launchApp({ colonies: [colony], services: { cloudStore } });
  await openTab('Settings');
}

async function changeStage() {
  await openTab('Colonies');
  await openColony('Q1');
  await pressControl('Mature', 'radio');
}

test('Settings shows the time of the sync at launch', async () => {
  await openSettings();

  expect(screen.getByText('Last sync: Today at 12:00')).toBeVisible();
});

test('"Back up now" starts a sync', async () => {
  await openSettings();
  await advanceTime(120_000);

  await pressControl('Back up now');

  expect(screen.getByText('Last sync: Today at 12:02')).toBeVisible();
});

test('a return to the foreground starts a sync', async () => {
  await openSettings();
  await setAppState('background');
  await advanceTime(120_000);

  await setAppState('active');

  expect(screen.getByText('Last sync: Today at 12:02')).toBeVisible();
});

test('an edit reaches the cloud within three seconds', async () => {
  await openSettings();

  await changeStage();
  await advanceTime(3000);

  expect(cloudStore.items.get(`colony.${colony.id}`).content).toContain('"stage":"Mature"');
});

test('an edit that a full cloud refuses starts one run, not a loop', async () => {
  await openSettings();
  cloudStore.fault = 'quota';
  const list = jest.spyOn(cloudStore, 'list');

  await changeStage();
  await advanceTime(120_000);

  expect(list).toHaveBeenCalledTimes(1);
});

test.each([
  ['signedOut', /not signed in to iCloud/],
  ['restricted', /iCloud is blocked/],
  ['quota', /storage is full/],
  ['offline', /no internet connection/],
  ['unknown', /not answering/],
])('the reason "%s" is shown in plain words', async (reason, expectedText) => {
  jest.spyOn(cloudStore, 'isAvailable').mockResolvedValue({ available: false, reason });

  await openSettings();

  expect(screen.getByText('Cloud unavailable')).toBeVisible();
  expect(screen.getByText(expectedText)).toBeVisible();
});

test('a slow cloud is reported after the timeout', async () => {
  cloudStore.fault = 'slow';
  await openSettings();
  expect(getControl('Backing up…')).toBeBusy();

  await advanceTime(SYNC_TIMEOUT_MS);

  expect(screen.getByText('iCloud took too long to answer.')).toBeVisible();
});

test('another account gets no data until the user confirms', async () => {
  await openSettings();
  cloudStore = Object.assign(new FakeCloudStore(), { accountId: 'other-account' });
  await openSettings();
  await pressControl('Use this account');
  expect(cloudStore.items.size).toBe(0);

  await pressAlertButton('Use this account');

  expect(cloudStore.items.size).toBe(1);
});

test("without a cloud store, Settings explains Android's backup and shows no sync time", async () => {
  cloudStore = null;

  await openSettings();

  expect(screen.getByText('Photos are not in that backup')).toBeVisible();
  expect(screen.queryByText(/Last sync/)).toBeNull();
});
