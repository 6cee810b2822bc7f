import { screen, within } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

import { devicePhotoService } from '~/services/devicePhotoService';

import { createColony } from '../../dev/recordFactories';
import {
  addPhotoEntry,
  flushUpdates,
  NOW,
  openNewEntry,
  pressAlertButton,
  pressBeforeRender,
  pressControl,
  selectDate,
} from '../support/appDriver';
import { createDeferred } from '../support/deferred';
import { launchColonyScreen } from '../support/journalDriver';
import { createPickerResult, listFileUris } from '../support/mockDevice';
import { readStoredColonies, readStoredEntries } from '../support/storedRecords';

const colony = createColony({ name: 'Q1' });

async function openPhotoForm(services) {
  await launchColonyScreen(colony, [], services);
  await openNewEntry('Photo');
}

async function openColonyForm() {
  await launchColonyScreen(colony);
  await pressControl('Edit colony');
}

async function setCoverPhoto() {
  await pressControl('Edit colony');
  await pressControl('Choose photo');
  await pressControl('Save');
}

describe('denied permission', () => {
  beforeEach(async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await openPhotoForm();
    await pressControl('Take photo');
  });

  test('shows a notice', () => {
    expect(screen.getByText('Photo access is off. Enable it in Settings')).toBeVisible();
  });

  test('has a button that opens the system settings', async () => {
    await pressControl('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('saves nothing', async () => {
    await pressControl('Save');

    expect(await readStoredEntries(colony)).toEqual([]);
  });
});

test('two presses of Save during a slow import run one import', async () => {
  const pendingImport = createDeferred();
  const importPhoto = jest.fn((...args) =>
    pendingImport.promise.then(() => devicePhotoService.importPhoto(...args)),
  );
  await openPhotoForm({ photoService: { ...devicePhotoService, importPhoto } });
  await pressControl('Take photo');

  await pressBeforeRender('Save', 'Save');
  pendingImport.resolve();
  await flushUpdates();

  expect(importPhoto).toHaveBeenCalledTimes(1);
});

describe('pending pick', () => {
  async function startSlowPick() {
    const pick = createDeferred();
    ImagePicker.launchImageLibraryAsync.mockReturnValueOnce(pick.promise);
    await pressControl('Choose photo');
    return async (result = createPickerResult()) => {
      pick.resolve(result);
      await flushUpdates();
    };
  }

  test('shows progress', async () => {
    await openPhotoForm();

    await startSlowPick();

    expect(screen.getByText('Getting the photo…')).toBeVisible();
  });

  test('Save in the entry form waits for the photo', async () => {
    await openPhotoForm();
    const finishPick = await startSlowPick();

    await pressControl('Save');
    await finishPick();

    expect(await readStoredEntries(colony)).toMatchObject([{ type: 'photo' }]);
  });

  test('Save in the colony form waits for the photo', async () => {
    await openColonyForm();
    const finishPick = await startSlowPick();

    await pressControl('Save');
    await finishPick();

    expect(await readStoredColonies()).toMatchObject([{ coverPhotoPath: expect.any(String) }]);
  });

  test('a pending Save keeps the form open when the pick fails', async () => {
    await openColonyForm();
    const finishPick = await startSlowPick();

    await pressControl('Save');
    await finishPick(Promise.reject(new Error('download failed')));

    expect(screen.getByRole('heading', { name: 'Edit colony' })).toBeVisible();
  });

  test('a pick that resolves after the form is discarded leaves no file', async () => {
    await openPhotoForm();
    const finishPick = await startSlowPick();
    await pressControl('Back');
    await pressAlertButton('Discard');

    await finishPick();

    expect(listFileUris(Paths.cache)).toEqual([]);
  });
});

describe('EXIF time', () => {
  beforeEach(async () => {
    const result = createPickerResult({ DateTimeOriginal: '2026:07:04 18:30:05' });
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(result);
    await openPhotoForm();
  });

  async function saveAndReadDate() {
    await pressControl('Save');
    const [entry] = await readStoredEntries(colony);
    return new Date(entry.at);
  }

  test('is shown in the date field', async () => {
    await pressControl('Choose photo');

    expect(screen.getByLabelText('Date and time').props.value).toEqual(
      new Date(2026, 6, 4, 18, 30, 5),
    );
  });

  test('dates the entry', async () => {
    await pressControl('Choose photo');

    expect(await saveAndReadDate()).toEqual(new Date(2026, 6, 4, 18, 30, 5));
  });

  test('does not replace a date that the user set', async () => {
    await selectDate('Date and time', new Date(2026, 6, 10, 9));
    await pressControl('Choose photo');

    expect(await saveAndReadDate()).toEqual(new Date(2026, 6, 10, 9));
  });

  test('is dropped when a camera photo replaces the library photo', async () => {
    await pressControl('Choose photo');
    await pressControl('Take photo');

    expect((await saveAndReadDate()).toDateString()).toBe(NOW.toDateString());
  });
});

test('a cancelled form leaves no file', async () => {
  await openPhotoForm();
  await pressControl('Take photo');
  await pressControl('Choose photo');

  await pressControl('Back');
  await pressAlertButton('Discard');

  expect([Paths.document, Paths.cache].flatMap(listFileUris)).toEqual([]);
});

test("a saved form leaves no copy of the picker's original, which has the location", async () => {
  await openPhotoForm();
  await pressControl('Take photo');

  await pressControl('Save');

  expect(listFileUris(Paths.cache)).toEqual([]);
});

test('deleting a photo entry removes its file', async () => {
  await launchColonyScreen(colony);
  await addPhotoEntry();

  await pressControl('Photo, Today');
  await pressControl('Delete entry');
  await pressAlertButton('Delete');

  expect(listFileUris(Paths.document)).toEqual([]);
});

test('replacing a cover photo removes the old file', async () => {
  await launchColonyScreen(colony);
  await setCoverPhoto();
  const [oldUri] = listFileUris(Paths.document);

  await setCoverPhoto();

  expect(listFileUris(Paths.document)).toEqual([expect.not.stringContaining(oldUri)]);
});

test('the viewer downscales a picked original', async () => {
  await launchColonyScreen(colony, []);
  await openNewEntry('Photo');
  await pressControl('Take photo');

  await pressControl(/^View photo/);

  const image = within(screen.getByTestId('photo-pager')).UNSAFE_getByType(Image);
  expect(image.props.allowDownscaling).toBe(true);
});
