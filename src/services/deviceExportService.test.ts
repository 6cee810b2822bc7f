import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { deviceExportService } from './deviceExportService';
import { readImage, resetDevice, writeCacheFile } from '../../test/support/mockDevice';

const TARGET = { view: { name: 'sheet view' }, width: 1130, height: 1200.4 };

beforeEach(resetDevice);

test('createImage captures with useRenderInContext and without a size', async () => {
  await deviceExportService.createImage(TARGET, 'sheet');

  expect(captureRef.mock.calls).toEqual([
    [TARGET.view, { format: 'png', useRenderInContext: true }],
  ]);
});

test('createImage resizes a 3× capture to a PNG of exactly 2×', async () => {
  captureRef.mockResolvedValue(writeCacheFile({ width: 3390, height: 3601 }));

  const { uri } = await deviceExportService.createImage(TARGET, 'sheet');

  expect(readImage(uri)).toEqual({ width: 2260, height: 2401, format: 'png' });
});

test('createImage releases the capture, the context and the bitmap', async () => {
  await deviceExportService.createImage(TARGET, 'sheet');

  const context = ImageManipulator.manipulate.mock.results[0].value;
  const bitmap = await context.renderAsync.mock.results[0].value;
  expect(releaseCapture.mock.calls).toEqual([[await captureRef.mock.results[0].value]]);
  expect(context.release).toHaveBeenCalledTimes(1);
  expect(bitmap.release).toHaveBeenCalledTimes(1);
});

test('createPdf prints A4 without the system font scale', async () => {
  await deviceExportService.createPdf('<p>', 'sheet');

  expect(printToFileAsync.mock.calls).toEqual([
    [{ html: '<p>', width: 595, height: 842, textZoom: 100, base64: true }],
  ]);
});

test('createPdf writes the PDF when the printed file is inaccessible, as in Expo Go', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///host/Print/1.pdf', base64: btoa('%PDF') });

  const { uri } = await deviceExportService.createPdf('<p>', 'sheet');

  expect(new File(uri).textSync()).toBe('%PDF');
});

test('createPdf replaces an earlier file of the same name', async () => {
  await deviceExportService.createPdf('<p>first and longer', 'sheet');

  const { uri } = await deviceExportService.createPdf('<p>second', 'sheet');

  expect(new File(uri).textSync()).toBe('<p>second');
});

test.each([
  ['sheet.png', 'image/png', 'public.png', () => deviceExportService.createImage(TARGET, 'sheet')],
  [
    'sheet.pdf',
    'application/pdf',
    'com.adobe.pdf',
    () => deviceExportService.createPdf('<p>', 'sheet'),
  ],
])('shareFile shares %s from the cache as %s', async (name, mimeType, UTI, createFile) => {
  await deviceExportService.shareFile(await createFile());

  expect(shareAsync.mock.calls).toEqual([
    [`${Paths.cache.uri}exports/${name}`, { mimeType, UTI, dialogTitle: name }],
  ]);
});
