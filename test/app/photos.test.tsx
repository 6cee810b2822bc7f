import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

import { devicePhotoService } from '~/services/devicePhotoService';

import { createColony } from '../../dev/recordFactories';
import {
  addPhotoEntry,
  flushUpdates,
  getControl,
  launchApp,
  listLabels,
  openColony,
  openNewEntry,
  pressAlertButton,
  pressControl,
  typeText,
} from '../support/appDriver';
import { createDeferred } from '../support/deferred';
import { createPickerResult, listFileUris } from '../support/mockDevice';

const colony = createColony({ name: 'Q1' });

async function openPhotoForm(services) {
  await launchApp({ colonies: [colony], services });
  await openColony('Q1');
  await openNewEntry('Photo');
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

  test('shows the message with a button that opens the system settings', async () => {
    await pressControl('Open Settings');

    expect(screen.getByText('Photo access is off. Enable it in Settings')).toBeVisible();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('saves nothing', async () => {
    await pressControl('Save');

    expect(await AsyncStorage.getItem(`journalEntries:${colony.id}`)).toBeNull();
  });
});

test('two presses of Save during a slow copy give one entry with its photo', async () => {
  const copy = createDeferred();
  const importPhoto = (...args) => copy.promise.then(() => devicePhotoService.importPhoto(...args));
  await openPhotoForm({ photoService: { ...devicePhotoService, importPhoto } });
  await pressControl('Take photo');

  fireEvent.press(getControl('Save'));
  await pressControl('Save');
  copy.resolve();
  await flushUpdates();

  expect(listLabels(/^Photo, /)).toEqual(['Photo, Today']);
  expect(listFileUris(Paths.document)).toHaveLength(1);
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
  await launchApp({ colonies: [colony] });
  await openColony('Q1');
  await addPhotoEntry();

  await pressControl('Photo, Today');
  await pressControl('Delete entry');
  await pressAlertButton('Delete');

  expect(listFileUris(Paths.document)).toEqual([]);
});

test('replacing a cover photo removes the old file', async () => {
  await launchApp({ colonies: [colony] });
  await openColony('Q1');
  await setCoverPhoto();
  const [oldUri] = listFileUris(Paths.document);

  await setCoverPhoto();

  expect(listFileUris(Paths.document)).toEqual([expect.not.stringContaining(oldUri)]);
});

test('a form that the system ended behind the camera reopens with its input and photo', async () => {
  await openPhotoForm();
  await typeText('Caption', 'First eggs');
  ImagePicker.launchCameraAsync.mockReturnValueOnce(createDeferred().promise);
  await pressControl('Take photo');

  ImagePicker.getPendingResultAsync.mockImplementationOnce(createPickerResult);
  await launchApp();
  await pressControl('Save');

  await openColony('Q1');
  expect(getControl('Photo, First eggs, Today')).toBeVisible();
});
