import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { devicePhotoService } from './devicePhotoService';
import { readImage, resetDevice, writeCacheFile } from '../../test/support/mockDevice';

const PHOTO_PATH = 'photos/colony/photo.jpg';
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1, exif: false };

beforeEach(resetDevice);

test('the camera opens for still images', async () => {
  await devicePhotoService.requestPhoto('camera');

  expect(ImagePicker.launchCameraAsync.mock.calls).toEqual([[PICKER_OPTIONS]]);
});

test('the library opens without a permission request', async () => {
  await devicePhotoService.requestPhoto('library');

  expect(ImagePicker.launchImageLibraryAsync.mock.calls).toEqual([[PICKER_OPTIONS]]);
  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('a refused storage permission, as on Android 9, counts as denied', async () => {
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await devicePhotoService.requestPhoto('camera')).toEqual({ status: 'denied' });
});

test.each([
  [4032, 3024, 2048, 1536],
  [3024, 4032, 1536, 2048],
  [800, 600, 800, 600],
])(
  'a photo of %i × %i is stored as a JPEG of %i × %i without EXIF',
  async (width, height, expectedWidth, expectedHeight) => {
    const uri = writeCacheFile({ width, height, format: 'heic', exif: { GPSLatitude: 48.1 } });

    await devicePhotoService.importPhoto(uri, PHOTO_PATH);

    expect(readImage(devicePhotoService.findPhotoUri(PHOTO_PATH))).toEqual({
      width: expectedWidth,
      height: expectedHeight,
      format: 'jpeg',
    });
  },
);

test('a photo resolves against the current document directory', () => {
  const getDocumentDirectory = jest
    .spyOn(Paths, 'document', 'get')
    .mockReturnValue(new Directory('file:///updated/'));
  new File(Paths.document, PHOTO_PATH).create({ intermediates: true });

  expect(devicePhotoService.findPhotoUri(PHOTO_PATH)).toBe(`file:///updated/${PHOTO_PATH}`);
  getDocumentDirectory.mockRestore();
});

test('discardPickedPhoto leaves a file outside the cache', async () => {
  const file = new File(Paths.document, 'original.jpg');
  file.write('image');

  await devicePhotoService.discardPickedPhoto(file.uri);

  expect(file.exists).toBe(true);
});
