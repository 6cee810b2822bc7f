import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { Alert, ScrollView } from 'react-native';

import { createCloudKitStore } from '~/services/cloud/cloudKitStore';

import { FakeCloudKit } from '../../dev/fakes/FakeCloudKit';
import { createColony } from '../../dev/recordFactories';
import {
  advanceTime,
  getControl,
  getLastAlert,
  getLastAnnouncement,
  launchApp,
  listLabels,
  openColony,
  openTab,
  pressAlertButton,
  pressControl,
} from '../support/appDriver';
import { createDatedEntry, launchColonyScreen } from '../support/journalDriver';
import { SimulatedDevice } from '../support/simulatedDevice';

const colony = createColony({ name: 'Q1', speciesId: 'lasius-niger', stage: 'Growing' });
const NO_BACKUP = { cloudStore: null };

describe('header', () => {
  test('links to the species sheet', async () => {
    await launchColonyScreen(colony);

    await pressControl('Lasius niger care sheet', 'link');

    expect(screen.getByRole('heading', { name: 'Lasius niger' })).toBeVisible();
  });

  test.each([
    [null, 'Unknown species'],
    ['Formica sp.', 'Formica sp.'],
  ])('shows speciesName %s as plain text', async (speciesName, expectedText) => {
    await launchColonyScreen({ ...colony, speciesId: null, speciesName });

    expect(screen.getByText(expectedText)).toBeVisible();
    expect(screen.queryByRole('link')).toBeNull();
  });

  test.each([
    ['Celsius', /^20–25 °C.+50–70% humidity$/],
    ['Fahrenheit', /^68–77 °F.+50–70% humidity$/],
  ])('shows the climate in the unit %s', async (unitLabel, expectedText) => {
    await launchApp({ colonies: [colony] });
    await openTab('Settings');
    await pressControl(unitLabel, 'radio');

    await openTab('Colonies');
    await openColony('Q1');

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('ignores a feeding dated next year', async () => {
    const feedings = [-365, 9].map((daysAgo) =>
      createDatedEntry(colony, daysAgo, { type: 'feeding' }),
    );

    await launchColonyScreen(colony, feedings);

    expect(screen.getByText('Fed 9 days ago')).toBeVisible();
  });
});

describe('stage chip', () => {
  beforeEach(async () => {
    await launchColonyScreen(colony, [], NO_BACKUP);
    await pressControl('Stage, Growing');
  });

  test('opens the five stages with their explanations', () => {
    expect(listLabels(/\.$/)).toEqual([
      'Founding, A queen and her first brood, with no workers yet.',
      'Incipient, The first few workers have arrived.',
      'Growing, Worker numbers are climbing steadily.',
      'Mature, Near full size, and able to raise winged ants.',
      'Archived, The colony has ended. Its journal is kept.',
    ]);
  });

  test('marks the current stage', () => {
    expect(getControl(/^Growing, /, 'radio')).toBeChecked();
  });

  test('a selected stage persists', async () => {
    await pressControl(/^Mature, /, 'radio');

    await launchApp({ services: NO_BACKUP });

    expect(getControl('Mature, 1 colony')).toBeVisible();
  });

  test('selecting the current stage writes nothing', async () => {
    AsyncStorage.setItem.mockClear();

    await pressControl(/^Growing, /, 'radio');

    expect(AsyncStorage.setItem).not.toHaveBeenCalled();
  });

  describe('a failed write', () => {
    beforeEach(async () => {
      AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
      await pressControl(/^Mature, /, 'radio');
    });

    test('keeps the stage', () => {
      expect(getControl('Stage, Growing')).toBeVisible();
    });

    test('shows an error', () => {
      expect(getLastAnnouncement()).toMatch(/^Could not save/);
    });
  });
});

describe('hint', () => {
  const foundingColony = { ...colony, stage: 'Founding' };
  const workerCount = createDatedEntry(colony, 1, { type: 'count', workers: 3 });

  test.each([
    ['Usual diapause season', 'Winter rest', '2026-12-15', colony, []],
    [
      'The first workers are here',
      'The first workers',
      '2026-07-20',
      foundingColony,
      [workerCount],
    ],
    [
      'Identify your queen',
      'Identify your queen',
      '2026-07-20',
      { ...foundingColony, speciesId: null },
      [],
    ],
    ['Diapause usually starts next month', 'Winter rest', '2026-09-15', colony, []],
  ])('"%s" opens the section "%s"', async (title, heading, date, hintedColony, entries) => {
    jest.setSystemTime(new Date(date));
    await launchColonyScreen(hintedColony, entries);

    await pressControl(new RegExp(`^${title}, `), 'link');

    expect(screen.getByTestId('linked-section')).toHaveTextContent(new RegExp(`^${heading}`));
  });

  test('the guide scrolls to the section', async () => {
    await launchColonyScreen(foundingColony, [workerCount]);
    await pressControl(/^The first workers/, 'link');

    fireEvent(screen.getByTestId('linked-section'), 'layout', {
      nativeEvent: { layout: { y: 2400 } },
    });

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 2400, animated: false });
  });

  test("the diapause hint has the sheet's diapause temperature", async () => {
    jest.setSystemTime(new Date('2026-12-15'));

    await launchColonyScreen(colony, [], {
      locale: { regionCode: 'DE', temperatureUnit: 'celsius' },
    });

    expect(screen.getByText('How to rest them at 5–\u20608\u00a0°C')).toBeVisible();
  });

  test.each([
    ['Founding', null],
    ['Growing', 9],
  ])('the diapause hint advises a delay at stage %s with pupae %j', async (stage, pupae) => {
    jest.setSystemTime(new Date('2026-12-15'));
    const count = createDatedEntry(colony, 0, { type: 'count', eggs: 12, pupae });

    await launchColonyScreen({ ...colony, stage }, [count]);

    expect(screen.getByText(/^Wait until no pupae are left/)).toBeVisible();
  });
});

describe('deletion', () => {
  test.each([
    [
      'without a cloud backup',
      NO_BACKUP,
      'Its only entry will be deleted with it. To keep it, set its stage to Archived instead.',
    ],
    [
      'with a cloud backup',
      {},
      'Its only entry will be deleted with it. The colony will also be removed from your backup and your other phones. To keep it, set its stage to Archived instead.',
    ],
  ])('the confirmation %s', async (_, services, expectedMessage) => {
    await launchColonyScreen(colony, [createDatedEntry(colony, 1)], services);

    await pressControl('Delete colony');

    expect(getLastAlert().message).toBe(expectedMessage);
  });

  test('cancelling the confirmation keeps the colony', async () => {
    await launchColonyScreen(colony);

    await pressControl('Delete colony');
    await pressAlertButton('Cancel');

    expect(screen.getByRole('heading', { name: 'Q1' })).toBeVisible();
  });

  test('a failed write shows an error about deleting', async () => {
    await launchColonyScreen(colony, [], NO_BACKUP);
    await pressControl('Delete colony');
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

    await pressAlertButton('Delete');

    expect(getLastAnnouncement()).toMatch(/^Could not delete/);
  });

  test('is blocked during a restore', async () => {
    const cloudKit = new FakeCloudKit();
    const oldDevice = await SimulatedDevice.launch(cloudKit.account);
    const colonyId = await oldDevice.addColony({ name: 'Q1' });
    await oldDevice.addPhotoEntry(colonyId, 'photo');
    await oldDevice.runSync();
    cloudKit.latencyMs = 10_000;
    await launchApp({ services: { cloudStore: createCloudKitStore(cloudKit) } });
    // The listing and the records are downloaded; the photo request is pending.
    await advanceTime(2 * cloudKit.latencyMs);
    await openColony('Q1');

    await pressControl('Delete colony');

    expect(Alert.alert).not.toHaveBeenCalled();
    expect(getLastAnnouncement()).toBe(
      'A colony cannot be deleted until your backup has been restored.',
    );
  });
});
