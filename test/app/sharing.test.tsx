import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, within } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import Toast from 'react-native-toast-message';
import { captureRef } from 'react-native-view-shot';

import { EXPORT_TIMEOUT_MS } from '~/hooks/useSheetSharing';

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
import { INCLUDE_HIDDEN, openShareScreen, queryPreview, shareImage } from '../support/shareDriver';

/** Returns the function that completes the print. */
function delayPrinting() {
  const { promise, resolve } = createDeferred();
  printToFileAsync.mockReturnValueOnce(promise);
  return async () => {
    resolve(printMockPdf({ html: '<p>', base64: true }));
    await flushUpdates();
  };
}

test('the first commit of the sheet screen has the tiles and no later card', async () => {
  let firstCommitTitles;
  // sheet_opened is tracked in an effect of the first commit.
  const track = () => {
    firstCommitTitles = screen
      .queryAllByText(/^(Nest humidity|Daily activity)$/)
      .map(({ props }) => props.children);
  };
  await launchApp({ services: { analytics: { track } } });

  await openSpeciesSheet('Lasius niger');

  expect(firstCommitTitles).toEqual(['Nest humidity']);
});

describe('image', () => {
  test.each([
    ['Whole sheet', 2260],
    ['Summary', 780],
  ])('%s is shared as a PNG %d px wide', async (layoutName, width) => {
    await openShareScreen(layoutName);

    await shareImage();

    expect(readImage(shareAsync.mock.lastCall[0])).toEqual({ width, height: 2400, format: 'png' });
  });

  test('has the scientific name in its file name', async () => {
    await openShareScreen();

    await shareImage();

    expect(shareAsync.mock.lastCall[0]).toMatch(/\/Lasius-niger-care-sheet\.png$/);
  });

  test('ignores the system text size', async () => {
    await openShareScreen();

    const texts = queryPreview().getAllByText(/./, INCLUDE_HIDDEN);

    expect(texts.filter(({ props }) => props.allowFontScaling !== false)).toHaveLength(0);
  });

  test('has no control', async () => {
    await openShareScreen();

    expect(queryPreview().queryAllByRole(/button|link/)).toHaveLength(0);
  });

  test('ends with the calendar and Feeding in the Summary layout', async () => {
    await openShareScreen('Summary');

    const titles = queryPreview()
      .getAllByRole('heading')
      .map(({ props }) => props.children);

    expect(titles.slice(-2)).toEqual(['Year · Northern hemisphere', 'Feeding']);
  });
});

test.each([0, 1])(
  'PDF miniature %d has the headings of its printed page, in order',
  async (pageIndex) => {
    await openShareScreen('PDF');
    await pressControl('Share PDF');
    const pageHtml = printToFileAsync.mock.lastCall[0].html.split('<footer>')[pageIndex];
    const expectedHeadings = pageHtml.match(/(?<=<h2>)[^<]+/g);

    const miniature = within(screen.getAllByTestId('pdf-miniature')[pageIndex]);

    const texts = miniature.getAllByText(/./).map(({ props }) => props.children);
    expect(texts.filter((text) => expectedHeadings.includes(text))).toEqual(expectedHeadings);
  },
);

describe('choices', () => {
  test('the format persists across a restart', async () => {
    await openShareScreen('PDF');

    await openShareScreen();

    expect(getControl('PDF', 'radio')).toBeChecked();
  });

  describe('a failed write', () => {
    beforeEach(async () => {
      await openShareScreen();
      AsyncStorage.setItem.mockRejectedValueOnce(new Error('write failed'));
      await pressControl('PDF', 'radio');
    });

    test('is announced', () => {
      expect(getLastAnnouncement()).toMatch(/^Could not save/);
    });

    test('does not revert the choice', () => {
      expect(getControl('PDF', 'radio')).toBeChecked();
    });
  });

  test('the layout persists across a restart', async () => {
    await openShareScreen('Summary');

    await openShareScreen();

    expect(getControl('Summary', 'radio')).toBeChecked();
  });
});

describe('while the file is created', () => {
  let finishPrinting;

  beforeEach(async () => {
    await openShareScreen('PDF');
    finishPrinting = delayPrinting();
    await pressControl('Share PDF');
  });

  test('the button is busy', () => {
    expect(getControl('Creating PDF…')).toBeBusy();
  });

  test('the progress is announced', () => {
    expect(getLastAnnouncement()).toBe('Creating PDF…');
  });

  test('leaving the screen cancels the share', async () => {
    await pressControl('Back');
    await finishPrinting();

    expect(shareAsync).not.toHaveBeenCalled();
  });
});

test('a press while shareAsync is pending starts no second share', async () => {
  await openShareScreen('PDF');
  shareAsync.mockReturnValueOnce(createDeferred().promise);
  await pressControl('Share PDF');

  await pressControl('Share PDF');

  expect(shareAsync).toHaveBeenCalledTimes(1);
});

describe('failures', () => {
  const cause = new Error('native call failed');
  const rejectCall = () => Promise.reject(cause);

  test.each([
    ['a rejected print', 'Could not create file', printToFileAsync, rejectCall],
    ['an empty PDF', 'Could not create file', printToFileAsync, async () => ({ base64: '' })],
    ['a print timeout', 'Could not create file', printToFileAsync, () => createDeferred().promise],
    ['a rejected share', 'Could not open sharing. Try again.', shareAsync, rejectCall],
    [
      'unavailable sharing',
      'Sharing is not available on this device',
      isAvailableAsync,
      async () => false,
    ],
  ])('%s shows "%s"', async (_, expectedMessage, nativeCall, implementation) => {
    await openShareScreen('PDF');
    nativeCall.mockImplementationOnce(implementation);

    await pressControl('Share PDF');
    await advanceTime(EXPORT_TIMEOUT_MS);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  describe('a rejected capture', () => {
    const showToastSpy = jest.spyOn(Toast, 'show');
    let logger;

    beforeEach(async () => {
      ({ logger } = await openShareScreen());
      captureRef.mockImplementationOnce(rejectCall);
      await shareImage();
    });

    test('is announced', () => {
      expect(getLastAnnouncement()).toBe('Could not create file');
    });

    test('is logged with its operation and cause', () => {
      expect(logger.errors).toEqual([{ operation: 'createSheetFile', cause }]);
    });

    test('shows no toast, which could cover a control', () => {
      expect(showToastSpy).not.toHaveBeenCalled();
    });

    test('does not block a retry', async () => {
      await shareImage();

      expect(shareAsync).toHaveBeenCalledTimes(1);
    });

    test('has its message removed when a retry starts', async () => {
      await pressControl('Share image');

      expect(screen.queryByText('Could not create file')).toBeNull();
    });
  });
});

describe('after the system share sheet closes', () => {
  beforeEach(async () => {
    await openShareScreen('PDF');
    await pressControl('Share PDF');
  });

  test('no result is announced', () => {
    expect(getLastAnnouncement()).toBe('Creating PDF…');
  });

  test('the shared file still exists', () => {
    expect(listFileUris(Paths.cache)).toContain(shareAsync.mock.lastCall[0]);
  });

  test('the next launch empties the cache directory', async () => {
    await launchApp();

    expect(listFileUris(Paths.cache)).toEqual([]);
  });
});

test('analytics gets one event for the sheet and one for each export', async () => {
  const { analytics } = await openShareScreen();

  await shareImage();
  await pressControl('PDF', 'radio');
  await pressControl('Share PDF');

  expect(analytics.events).toEqual(['sheet_opened', 'sheet_exported_image', 'sheet_exported_pdf']);
});
