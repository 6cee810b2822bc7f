import { Directory, File, Paths } from 'expo-file-system';

import { devicePhotoService } from './devicePhotoService';
import { readImage, resetDevice, writeCacheFile } from '../../test/support/mockDevice';

const PHOTO_PATH = 'photos/colony/photo.jpg';

beforeEach(resetDevice);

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
