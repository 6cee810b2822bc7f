import * as ImagePicker from 'expo-image-picker';

import { requestPhoto } from './photoPicker';
import { createPickerResult, resetDevice } from '../../test/support/mockDevice';

const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1, exif: false };

beforeEach(resetDevice);

test('the camera opens for still images', async () => {
  await requestPhoto('camera');

  expect(ImagePicker.launchCameraAsync.mock.calls).toEqual([[PICKER_OPTIONS]]);
});

test('the library opens for still images with their EXIF data', async () => {
  await requestPhoto('library');

  expect(ImagePicker.launchImageLibraryAsync.mock.calls).toEqual([
    [{ ...PICKER_OPTIONS, exif: true }],
  ]);
});

test('the library opens without a permission request', async () => {
  await requestPhoto('library');

  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('a rejected storage permission, as on Android 9, gives the status denied', async () => {
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await requestPhoto('camera')).toEqual({ status: 'denied' });
});

async function requestTakenAt(DateTimeOriginal) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(createPickerResult({ DateTimeOriginal }));
  return (await requestPhoto('library')).takenAt;
}

test('DateTimeOriginal is parsed as local time', async () => {
  expect(await requestTakenAt('2024:07:04 18:30:05')).toBe(
    new Date(2024, 6, 4, 18, 30, 5).toISOString(),
  );
});

test.each([
  undefined,
  '',
  '0000:00:00 00:00:00',
  '    :  :     :  :  ',
  '2024:02:31 10:00:00',
  '2999:01:01 00:00:00',
])('DateTimeOriginal %j is ignored', async (exifTime) => {
  expect(await requestTakenAt(exifTime)).toBeUndefined();
});
