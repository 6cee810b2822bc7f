import { screen } from '@testing-library/react-native';

import { createCloudKitStore } from '~/services/cloud/cloudKitStore';

import { FakeCloudAccount } from '../../dev/fakes/FakeCloudAccount';
import { FakeCloudKit } from '../../dev/fakes/FakeCloudKit';
import { createColony } from '../../dev/recordFactories';
import {
  advanceTime,
  getLastAlert,
  launchApp,
  openTab,
  pressAlertButton,
  pressControl,
  setAppState,
  typeText,
} from '../support/appDriver';
import { listCloudIds, SimulatedDevice } from '../support/simulatedDevice';

const OVER_TIMEOUT_LATENCY_MS = 3_600_000;
const colony = createColony({ name: 'Q1' });
let cloudKit;

beforeEach(() => {
  cloudKit = new FakeCloudKit();
});

async function openSettings() {
  await launchApp({ colonies: [colony], services: { cloudStore: createCloudKitStore(cloudKit) } });
  await openTab('Settings');
}

async function saveFeeding() {
  await openTab('Colonies');
  await pressControl(/^Feed Q1/);
  await typeText('Food', 'Honey');
  await pressControl('Save');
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

test('an edit is uploaded within three seconds', async () => {
  await openSettings();

  await saveFeeding();
  await advanceTime(3000);

  expect(listCloudIds(cloudKit.account, 'entry.')).toHaveLength(1);
});

test('an edit is uploaded without the debounce when the app enters the background', async () => {
  await openSettings();
  await saveFeeding();
  const saveRecords = jest.spyOn(cloudKit, 'saveRecords');

  await setAppState('background');

  expect(saveRecords).toHaveBeenCalledTimes(1);
});

test.each([
  [/not signed in to iCloud/, () => (cloudKit.accountStatus = 'noAccount')],
  [/iCloud is blocked/, () => (cloudKit.accountStatus = 'restricted')],
  [/not answering/, () => (cloudKit.accountStatus = 'unknown')],
  [/storage is full/, () => (cloudKit.account.quotaBytes = 0)],
  [/no internet connection/, () => (cloudKit.isOnline = false)],
  [/took too long/, () => (cloudKit.latencyMs = OVER_TIMEOUT_LATENCY_MS)],
])('"Cloud unavailable" shows with the reason %s', async (expectedText, injectFault) => {
  injectFault();

  await openSettings();
  await advanceTime(15_000);

  expect(screen.getByText('Cloud unavailable')).toBeVisible();
  expect(screen.getByText(expectedText)).toBeVisible();
});

describe('"Backed up to iCloud"', () => {
  test('shows once an edit is uploaded', async () => {
    await openSettings();
    await saveFeeding();

    await advanceTime(3000);
    await openTab('Settings');

    expect(screen.getByText('Backed up to iCloud')).toBeVisible();
  });

  test('never shows while requests time out and an edit follows every 11 s', async () => {
    await openSettings();
    cloudKit.latencyMs = OVER_TIMEOUT_LATENCY_MS;

    for (let editIndex = 0; editIndex < 3; editIndex += 1) {
      await saveFeeding();
      await openTab('Settings');
      expect(screen.queryByText('Backed up to iCloud')).toBeNull();
      await advanceTime(11_000);
    }
  });

  test('does not show after a restart with an edit that was not uploaded', async () => {
    await openSettings();
    cloudKit.latencyMs = OVER_TIMEOUT_LATENCY_MS;
    await saveFeeding();

    await openSettings();

    expect(screen.queryByText('Backed up to iCloud')).toBeNull();
  });
});

describe('after an account change', () => {
  beforeEach(async () => {
    await openSettings();
    cloudKit.account = new FakeCloudAccount('other-account');
    const otherDevice = await SimulatedDevice.launch(cloudKit.account);
    await otherDevice.addColony({ name: 'Other' });
    await otherDevice.runSync();
    await openSettings();
    await pressControl('Use this account');
  });

  test('nothing is uploaded before the confirmation', () => {
    expect(cloudKit.account.items.size).toBe(1);
  });

  test('the confirmation states that it merges both', () => {
    expect(getLastAlert().message).toMatch(/^This merges both/);
  });

  test('the confirmation uploads the local colony', async () => {
    await pressAlertButton('Use this account');

    expect(cloudKit.account.items.has(`colony.${colony.id}`)).toBe(true);
  });

  test("the confirmation downloads the account's colony", async () => {
    await pressAlertButton('Use this account');
    await openTab('Colonies');

    expect(screen.getByText('Other')).toBeVisible();
  });
});

describe('after the backup is deleted in iCloud settings', () => {
  beforeEach(async () => {
    await openSettings();
    cloudKit.account.deleteZone();
    await openSettings();
  });

  test('Settings shows "Backup paused"', () => {
    expect(screen.getByText('Backup paused')).toBeVisible();
  });

  test('a confirmed "Back up again" uploads the colony', async () => {
    await pressControl('Back up again');
    await pressAlertButton('Back up again');

    expect(cloudKit.account.items.size).toBe(1);
  });
});

test.each([/small copies of your newest photos/, /does not move between Android and iPhone/])(
  'without a cloud store, Settings shows %s',
  async (expectedText) => {
    await launchApp({ services: { cloudStore: null } });

    await openTab('Settings');

    expect(screen.getByText(expectedText)).toBeVisible();
  },
);
