import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

// A mock image file contains its metadata as JSON.
const CAMERA_PHOTO = { width: 4032, height: 3024, format: 'heic', exif: { GPSLatitude: 48.1 } };

export function writeCacheFile(content) {
  const file = new File(Paths.cache, randomUUID());
  file.write(typeof content === 'string' ? content : JSON.stringify(content));
  return file.uri;
}

export function readImage(uri) {
  return JSON.parse(new File(uri).textSync());
}

export function listFileUris(directory) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFileUris(entry) : [entry.uri]));
}

export function createPickerResult(exif = null) {
  return { canceled: false, assets: [{ uri: writeCacheFile(CAMERA_PHOTO), exif }] };
}

function createManipulatorContext(source) {
  let { width, height } = typeof source === 'string' ? readImage(source) : source;
  return {
    resize: jest.fn((size) => ({ width, height } = size)),
    renderAsync: jest.fn(async () => ({
      width,
      height,
      saveAsync: async ({ format }) => ({ uri: writeCacheFile({ width, height, format }) }),
      release: jest.fn(),
    })),
    release: jest.fn(),
  };
}

/** A mock PDF contains the HTML that it was printed from. */
export async function printMockPdf({ html, base64 }) {
  const file = new File(Paths.cache, 'Print', `${randomUUID()}.pdf`);
  file.create({ intermediates: true });
  file.write(html);
  return { uri: file.uri, base64: base64 ? file.base64Sync() : undefined };
}

/** Empties storage and the file system, and makes each mocked native library succeed. */
export async function resetDevice() {
  await AsyncStorage.clear();
  [Paths.document, Paths.cache]
    .flatMap((directory) => directory.list())
    .forEach((entry) => entry.delete());

  captureRef.mockImplementation(async () => writeCacheFile({ width: 1170, height: 9000 }));
  ImageManipulator.manipulate.mockImplementation(createManipulatorContext);
  printToFileAsync.mockImplementation(printMockPdf);
  isAvailableAsync.mockResolvedValue(true);
  shareAsync.mockResolvedValue(undefined);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockImplementation(async () => createPickerResult());
  ImagePicker.launchImageLibraryAsync.mockImplementation(async () => createPickerResult());
  ImagePicker.getPendingResultAsync.mockResolvedValue(null);
}
