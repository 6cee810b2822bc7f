import { screen, within } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';

import * as sheetBuilder from '~/lib/sheet/buildSheetModel';

import { pressControl, typeText } from '../support/appDriver';
import {
  getOffscreenSheet,
  INCLUDE_HIDDEN,
  openShareScreen,
  queryPreview,
} from '../support/shareDriver';

const TYPED_NOTE = 'Ant Corner\nStall 14';
const EXPECTED_NOTE = 'Ant Corner Stall 14';

test.each(['Whole sheet', 'Summary', 'PDF'])(
  'the %s preview shows the note',
  async (choiceName) => {
    await openShareScreen(choiceName);

    await typeText('Your note', TYPED_NOTE);

    expect(queryPreview().getByText(EXPECTED_NOTE)).toBeOnTheScreen();
  },
);

test.each(['Whole sheet', 'Summary'])('the captured %s view has the note', async (layoutName) => {
  await openShareScreen(layoutName);
  await typeText('Your note', TYPED_NOTE);

  await pressControl('Share image');

  expect(within(getOffscreenSheet()).getByText(EXPECTED_NOTE, INCLUDE_HIDDEN)).toBeOnTheScreen();
});

test('the printed HTML has the note', async () => {
  await openShareScreen('PDF');
  await typeText('Your note', TYPED_NOTE);

  await pressControl('Share PDF');

  expect(printToFileAsync.mock.lastCall[0].html).toContain(`>${EXPECTED_NOTE}<`);
});

test('typing a note does not rebuild the sheet model', async () => {
  await openShareScreen();
  const buildSpy = jest.spyOn(sheetBuilder, 'buildSheetModel');

  await typeText('Your note', TYPED_NOTE);

  expect(buildSpy).not.toHaveBeenCalled();
});

test('the note persists across a restart', async () => {
  await openShareScreen();
  await typeText('Your note', TYPED_NOTE);

  await openShareScreen();

  expect(screen.getByLabelText('Your note')).toHaveDisplayValue(EXPECTED_NOTE);
});

test('"Clear note" removes the note card from the sheet', async () => {
  await openShareScreen();
  await typeText('Your note', TYPED_NOTE);

  await pressControl('Clear note');

  expect(queryPreview().queryByText('Note')).toBeNull();
});

test('"Clear note" removes the stored note', async () => {
  await openShareScreen();
  await typeText('Your note', TYPED_NOTE);
  await pressControl('Clear note');

  await openShareScreen();

  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('');
});

describe('a note of 201 characters', () => {
  beforeEach(async () => {
    await openShareScreen('PDF');
    await typeText('Your note', 'a'.repeat(201));
  });

  test('shows the limit without a submit', () => {
    expect(screen.getByText('Use at most 200 characters')).toBeOnTheScreen();
  });

  test('blocks the export', async () => {
    await pressControl('Share PDF');

    expect(printToFileAsync).not.toHaveBeenCalled();
  });

  test('is not stored', async () => {
    await openShareScreen();

    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('');
  });
});
