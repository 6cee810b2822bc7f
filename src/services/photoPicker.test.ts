import * as ImagePicker from 'expo-image-picker';

import { requestPhoto } from './photoPicker';
import { resetDevice } from '../../test/support/mockDevice';

const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1, exif: false };

beforeEach(resetDevice);

test('the camera opens for still images', async () => {
  await requestPhoto('camera');

  expect(ImagePicker.launchCameraAsync.mock.calls).toEqual([[PICKER_OPTIONS]]);
});

test('the library opens without a permission request', async () => {
  await requestPhoto('library');

  expect(ImagePicker.launchImageLibraryAsync.mock.calls).toEqual([[PICKER_OPTIONS]]);
  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('a refused storage permission, as on Android 9, counts as denied', async () => {
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await requestPhoto('camera')).toEqual({ status: 'denied' });
});
