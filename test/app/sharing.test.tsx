import { fireEvent, screen, within } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { EXPORT_TIMEOUT_MS } from '~/services/shareSheetFile';

import {
  advanceTime,
  flushUpdates,
  getControl,
  getLastAnnouncement,
  launchApp,
  openSpeciesSheet,
  pressControl,
} from '../support/appDriver';
import { createDeferred } from '../support/deferred';
import { listFileUris, printMockPdf, readImage } from '../support/mockDevice';

const HIDDEN = { includeHiddenElements: true };

async function openShareScreen(formatName) {
  const services = await launchApp();
  await openSpeciesSheet('Lasius niger');
  await pressControl('Share');
  if (formatName) await pressControl(formatName, 'radio');
  return services;
}

async function shareImage() {
  await pressControl('Share image');
  fireEvent(screen.getByTestId('offscreen-sheet', HIDDEN), 'layout', {
    nativeEvent: { layout: { width: 390, height: 3000 } },
  });
  await flushUpdates();
}

/** Returns the function that completes the print. */
function delayPrinting() {
  const { promise, resolve } = createDeferred();
  printToFileAsync.mockReturnValueOnce(promise);
  return async () => {
    resolve(printMockPdf({ html: '<p>', base64: true }));
    await flushUpdates();
  };
}

describe('image', () => {
  test('is shared as a 780 px PNG that is named for the species', async () => {
    await openShareScreen();

    await shareImage();

    const [uri] = shareAsync.mock.lastCall;
    expect(uri).toMatch(/\/Lasius-niger-care-sheet\.png$/);
    expect(readImage(uri)).toEqual({ width: 780, height: 6000, format: 'png' });
  });

  test('ignores the system text size', async () => {
    await openShareScreen();

    const texts = within(screen.getByTestId('exported-sheet')).getAllByText(/./, HIDDEN);

    expect(texts.filter(({ props }) => props.allowFontScaling !== false)).toHaveLength(0);
  });

  test('has no control', async () => {
    await openShareScreen();

    expect(within(screen.getByTestId('exported-sheet')).queryAllByRole(/button|link/)).toHaveLength(
      0,
    );
  });

  test('ends after the calendar in the Summary layout, and keeps the footer', async () => {
    await openShareScreen();

    await pressControl('Summary', 'radio');

    const sheet = within(screen.getByTestId('exported-sheet'));
    expect(sheet.getAllByRole('heading').at(-1)).toHaveTextContent('Year · Northern hemisphere');
    expect(sheet.getByText(/never release ants/)).toBeVisible();
  });
});

describe('choices', () => {
  test('the format survives a restart', async () => {
    await openShareScreen('PDF');

    await openShareScreen();

    expect(getControl('PDF', 'radio')).toBeChecked();
  });

  test('the layout survives a restart', async () => {
    await openShareScreen();
    await pressControl('Summary', 'radio');

    await openShareScreen();

    expect(getControl('Summary', 'radio')).toBeChecked();
  });
});

describe('while the file is created', () => {
  test('the button shows progress, and screen readers hear it', async () => {
    await openShareScreen('PDF');
    delayPrinting();

    await pressControl('Share PDF');

    expect(getControl('Creating PDF…')).toBeBusy();
    expect(getLastAnnouncement()).toBe('Creating PDF…');
  });

  test('a second press does nothing', async () => {
    await openShareScreen('PDF');
    const finishPrinting = delayPrinting();

    await pressControl('Share PDF');
    await pressControl('Creating PDF…');
    await finishPrinting();

    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  test('leaving the screen opens no share sheet', async () => {
    await openShareScreen('PDF');
    const finishPrinting = delayPrinting();
    await pressControl('Share PDF');

    await pressControl('Back');
    await finishPrinting();

    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe('failures', () => {
  test.each([
    ['rejects', () => Promise.reject(new Error('print failed'))],
    ['gives an empty file', () => printMockPdf({ html: '', base64: true })],
    ['exceeds the timeout', () => createDeferred().promise],
  ])('a print that %s shows "Could not create file", and a retry works', async (_, print) => {
    await openShareScreen('PDF');
    printToFileAsync.mockImplementationOnce(print);

    await pressControl('Share PDF');
    await advanceTime(EXPORT_TIMEOUT_MS);
    expect(getLastAnnouncement()).toBe('Could not create file');

    await pressControl('Share PDF');
    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  test('a failed capture shows "Could not create file", and a retry works', async () => {
    await openShareScreen();
    captureRef.mockRejectedValueOnce(new Error('capture failed'));

    await shareImage();
    expect(screen.getByText('Could not create file')).toBeOnTheScreen();

    await shareImage();
    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  test('a device that cannot share gets its own message', async () => {
    await openShareScreen('PDF');
    isAvailableAsync.mockResolvedValue(false);

    await pressControl('Share PDF');

    expect(screen.getByText('Sharing is not available on this device')).toBeOnTheScreen();
  });
});

test('closing the system share sheet shows no message', async () => {
  await openShareScreen('PDF');

  await pressControl('Share PDF');

  expect(getLastAnnouncement()).toBe('Creating PDF…');
});

test('a shared file stays until the next launch', async () => {
  await openShareScreen('PDF');
  await pressControl('Share PDF');
  expect(listFileUris(Paths.cache)).toContain(shareAsync.mock.lastCall[0]);

  await launchApp();

  expect(listFileUris(Paths.cache)).toEqual([]);
});

test('analytics gets one event for the sheet and one for each export', async () => {
  const { analytics } = await openShareScreen();

  await shareImage();
  await pressControl('PDF', 'radio');
  await pressControl('Share PDF');

  expect(analytics.events).toEqual(['sheet_opened', 'sheet_exported_image', 'sheet_exported_pdf']);
});
