import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { createColony } from '../../dev/recordFactories';
import {
  getControl,
  getLastAlert,
  launchApp,
  pressAlertButton,
  pressControl,
  restartFromBackground,
  setAppState,
  typeText,
} from '../support/appDriver';
import { createDeferred } from '../support/deferred';
import { createPickerResult, listFileUris } from '../support/mockDevice';
import { readStoredColonies, readStoredEntries } from '../support/storedRecords';

const colony = createColony({ name: 'Q1' });

async function openEntryForm(typeName) {
  await launchApp({ colonies: [colony] });
  await pressControl('Feed Q1');
  await pressControl(typeName, 'radio');
}

describe('after the process is killed in the background', () => {
  beforeEach(async () => {
    await openEntryForm('Note');
    await typeText('Note text', 'Half a no');
    await restartFromBackground();
  });

  test('the form reopens with its text', () => {
    expect(screen.getByLabelText('Note text')).toHaveDisplayValue('Half a no');
  });

  test('the text persists across a second kill', async () => {
    await restartFromBackground();

    expect(screen.getByLabelText('Note text')).toHaveDisplayValue('Half a no');
  });

  test('leaving requests a confirmation', async () => {
    await pressControl('Back');

    expect(getLastAlert().title).toBe('Discard changes?');
  });

  test('the colony screen is under the form', async () => {
    await pressControl('Back');
    await pressAlertButton('Discard');

    expect(getControl('Edit colony')).toBeVisible();
  });

  test('a saved form does not reopen', async () => {
    await pressControl('Save');

    await restartFromBackground();

    expect(getControl('Add colony')).toBeVisible();
  });
});

test('an unchanged form does not reopen', async () => {
  await openEntryForm('Note');

  await restartFromBackground();

  expect(getControl('Add colony')).toBeVisible();
});

test('a form whose save completes in the background does not reopen', async () => {
  await openEntryForm('Note');
  await typeText('Note text', 'Eggs');
  await setAppState('background');
  await pressControl('Save');

  await restartFromBackground();

  expect(getControl('Add colony')).toBeVisible();
});

test.each([
  ['Add colony', 'Name'],
  ['Log a round', 'Food'],
])('the form of "%s" reopens with its %s', async (controlName, label) => {
  await launchApp({ colonies: [colony, createColony({ name: 'Q2' })] });
  await pressControl(controlName);
  await typeText(label, 'Honey');

  await restartFromBackground();

  expect(screen.getByLabelText(label)).toHaveDisplayValue('Honey');
});

describe('after Android destroys the activity while the camera is open', () => {
  beforeEach(async () => {
    await openEntryForm('Photo');
    await typeText('Caption', 'First eggs');
    await pressControl('Choose photo');
    ImagePicker.launchCameraAsync.mockReturnValueOnce(createDeferred().promise);
    await pressControl('Take photo');
  });

  test('the restored form saves the photo that was picked before', async () => {
    await launchApp();

    await pressControl('Save');

    expect(await readStoredEntries(colony)).toMatchObject([
      { type: 'photo', caption: 'First eggs' },
    ]);
  });

  test("the camera's pending photo replaces the earlier one and its file", async () => {
    const pendingResult = createPickerResult();
    const [{ uri }] = pendingResult.assets;
    ImagePicker.getPendingResultAsync.mockResolvedValueOnce(pendingResult);

    await launchApp();

    expect(screen.getByTestId('photo').props.source).toMatchObject([{ uri }]);
    expect(listFileUris(Paths.cache)).toEqual([uri]);
  });
});

describe('a format 1 draft', () => {
  async function saveFormat1Draft(data) {
    await AsyncStorage.setItem('formDraft', JSON.stringify({ formatVersion: 1, data }));
    await launchApp({ colonies: [colony] });
    await pressControl('Save');
  }

  test('of a colony opens and saves', async () => {
    const fields = { name: 'Q2', speciesId: null, foundedOn: '2026-07-01', stage: 'Mature' };

    await saveFormat1Draft({
      name: 'ColonyForm',
      params: { draftValues: { ...fields, photo: null } },
    });

    expect(await readStoredColonies()).toContainEqual(
      expect.objectContaining({ ...fields, speciesName: null }),
    );
  });

  test('of an entry opens and saves', async () => {
    const emptyFields = [
      'food',
      'amount',
      'workers',
      'eggs',
      'larvae',
      'pupae',
      'fromNest',
      'toNest',
      'text',
    ].map((name) => [name, '']);
    const fields = { type: 'photo', at: '2026-07-01T09:00:00.000Z', caption: 'First eggs' };
    const photo = { kind: 'picked', uri: createPickerResult().assets[0].uri };
    const draftValues = { ...Object.fromEntries(emptyFields), ...fields, photo };

    await saveFormat1Draft({ name: 'EntryForm', params: { colonyId: colony.id, draftValues } });

    expect(await readStoredEntries(colony)).toMatchObject([fields]);
  });
});

describe("a file in the picker's cache", () => {
  let file;

  beforeEach(async () => {
    await openEntryForm('Note');
    file = new File(Paths.cache, 'ImagePicker', 'original.jpg');
    file.create({ intermediates: true });
  });

  test('is removed by a launch without a draft', async () => {
    await launchApp();

    expect(file.exists).toBe(false);
  });

  test('is kept by a launch with a draft', async () => {
    await typeText('Note text', 'Eggs');

    await restartFromBackground();

    expect(file.exists).toBe(true);
  });
});
