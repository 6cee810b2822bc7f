import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { getAnimatedStyle } from 'react-native-reanimated';

import { getPhotoFile } from '~/services/files';

import { createColony } from '../../dev/recordFactories';
import {
  flushUpdates,
  getControl,
  getLastAnnouncement,
  listLabels,
  pressAlertButton,
  pressBeforeRender,
  pressControl,
} from '../support/appDriver';
import { createDeferred } from '../support/deferred';
import { createDatedEntry, launchColonyScreen, performGesture } from '../support/journalDriver';
import { listFileUris } from '../support/mockDevice';

/** The mock window is wider than the app's column. */
const VIEWPORT = { width: 480, height: 600 };

const colony = createColony({ name: 'Q1' });
const entries = [
  createDatedEntry(colony, 0, { type: 'photo', caption: 'First worker' }),
  createDatedEntry(colony, 5, { type: 'photo', caption: 'First eggs' }),
  createDatedEntry(colony, 30, { type: 'photo' }),
];

function getEntryFile({ photoPath }) {
  return getPhotoFile(photoPath);
}

async function openGrid() {
  const services = await launchColonyScreen(colony, entries, { cloudStore: null });
  await pressControl('Photo', 'radio');
  return services;
}

async function openSecondPhoto() {
  const services = await openGrid();
  await pressControl('View photo, First eggs, Jul 10');
  fireEvent(screen.getByTestId('photo-viewport'), 'layout', { nativeEvent: { layout: VIEWPORT } });
  return services;
}

function swipeToPage(pageIndex) {
  fireEvent.scroll(screen.getByTestId('photo-pager'), {
    nativeEvent: {
      contentOffset: { x: pageIndex * VIEWPORT.width, y: 0 },
      contentSize: { ...VIEWPORT, width: entries.length * VIEWPORT.width },
      layoutMeasurement: VIEWPORT,
    },
  });
}

async function deleteShownEntry() {
  await pressControl('Edit entry');
  await pressControl('Delete entry');
  await pressAlertButton('Delete');
}

beforeEach(() => {
  for (const file of entries.map(getEntryFile)) {
    file.create({ intermediates: true });
    file.write(JSON.stringify({ width: 2048, height: 1536, format: 'jpeg' }));
  }
});

describe('grid', () => {
  test('has a tile for each photo, newest first', async () => {
    await openGrid();

    expect(listLabels(/^(View photo|Photo), /)).toEqual([
      'View photo, First worker, Today',
      'View photo, First eggs, Jul 10',
      'View photo, Jun 15',
    ]);
  });

  test('shows a placeholder for an absent file', async () => {
    getEntryFile(entries[0]).delete();

    await openGrid();

    expect(screen.getByText('This photo is not on this phone')).toBeVisible();
  });
});

describe('viewer', () => {
  test('opens from a timeline row', async () => {
    await launchColonyScreen(colony, [entries[1]]);

    await pressControl('View photo');

    expect(screen.getByLabelText('First eggs').props.source[0].uri).toBe(
      getEntryFile(entries[1]).uri,
    );
  });

  test.each(['Jul 10, 2026', '2 of 3', 'First eggs'])(
    'shows "%s" for the second photo',
    async (text) => {
      await openSecondPhoto();

      expect(screen.getByText(text)).toBeVisible();
    },
  );

  test.each([
    [0, 'Jul 15, 2026'],
    [2, 'Jun 15, 2026'],
  ])('a swipe to page %i shows the date %s', async (pageIndex, expectedDate) => {
    await openSecondPhoto();

    swipeToPage(pageIndex);

    expect(screen.getByRole('heading', { name: expectedDate })).toBeVisible();
  });

  test('a page whose file is absent has no Share button', async () => {
    getEntryFile(entries[0]).delete();
    await openSecondPhoto();

    swipeToPage(0);

    expect(screen.queryByLabelText('Share')).toBeNull();
  });

  test('closes when its entry is deleted', async () => {
    await openSecondPhoto();

    await deleteShownEntry();

    expect(listLabels(/^View photo, /)).toEqual([
      'View photo, First worker, Today',
      'View photo, Jun 15',
    ]);
  });

  test("a form's unsaved photo has no Share button", async () => {
    await openGrid();
    await pressControl('Add entry');
    await pressControl('Take photo');

    await pressControl('View photo');

    expect(screen.getByTestId('photo-pager')).toBeVisible();
    expect(screen.queryByLabelText('Share')).toBeNull();
  });
});

describe('zoom', () => {
  beforeEach(async () => {
    await openSecondPhoto();
  });

  test('a double tap beside a panorama keeps it vertically centered', async () => {
    const source = { width: 2048, height: 256 };
    fireEvent(screen.getByLabelText('First eggs'), 'load', { nativeEvent: { source } });
    // GestureDetector applies new callbacks asynchronously.
    await flushUpdates();

    await performGesture('zoom-double-tap', [{ x: 100, y: 20 }]);

    expect(getAnimatedStyle(screen.getByTestId('zoomed-content')).transform).toEqual([
      { translateX: -150 },
      { translateY: -450 },
      { scale: 2.5 },
    ]);
  });

  test('paging is disabled while the photo is zoomed', async () => {
    await performGesture('zoom-double-tap', [{ x: 100, y: 300 }]);

    expect(screen.getByTestId('photo-pager')).toHaveProp('scrollEnabled', false);
  });
});

describe('Share', () => {
  test('shares the file of the current page', async () => {
    await openSecondPhoto();
    swipeToPage(2);

    await pressControl('Share');

    expect(shareAsync.mock.lastCall[0]).toBe(getEntryFile(entries[2]).uri);
  });

  test('two presses before a render open one share sheet', async () => {
    await openSecondPhoto();
    shareAsync.mockReturnValue(createDeferred().promise);

    await pressBeforeRender('Share', 'Share');

    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  describe('a failure', () => {
    let logger;

    beforeEach(async () => {
      ({ logger } = await openSecondPhoto());
      shareAsync.mockRejectedValue(new Error('no activity'));
      await pressControl('Share');
    });

    test('shows an error', () => {
      expect(getLastAnnouncement()).toBe('Could not share the photo');
    });

    test('is logged', () => {
      expect(logger.errors).toMatchObject([{ operation: 'sharePhoto' }]);
    });
  });
});

describe('Use as cover', () => {
  beforeEach(async () => {
    await openSecondPhoto();
  });

  test('confirms the change', async () => {
    await pressControl('Use as cover');

    expect(getLastAnnouncement()).toBe('Cover photo changed');
  });

  test("the cover remains after the photo's entry is deleted", async () => {
    await pressControl('Use as cover');

    await deleteShownEntry();

    expect(getControl('View cover photo')).toBeVisible();
  });

  test('the cover opens in a viewer that shares the copy', async () => {
    const entryUris = listFileUris(Paths.document);
    await pressControl('Use as cover');
    await pressControl('Back');

    await pressControl('View cover photo');
    await pressControl('Share');

    const newUris = listFileUris(Paths.document).filter((uri) => !entryUris.includes(uri));
    expect(newUris).toEqual([shareAsync.mock.lastCall[0]]);
  });

  test('a failed write shows an error', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

    await pressControl('Use as cover');

    expect(getLastAnnouncement()).toMatch(/^Could not save/);
  });
});
