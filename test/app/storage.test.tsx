import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createColony } from '../../dev/recordFactories';
import {
  addCountEntry,
  getControl,
  getLastAnnouncement,
  launchApp,
  NOW,
  openColony,
  pressControl,
} from '../support/appDriver';

const LOAD_FAILURE_TITLE = 'Some saved data could not be read';
const NEWER_FORMAT_VALUE = '{"formatVersion":99,"data":[]}';
const colonies = [createColony({ name: 'Q1' }), createColony({ name: 'Q2' })];

describe('with a journal in a newer format', () => {
  beforeEach(async () => {
    await AsyncStorage.setItem(`journalEntries:${colonies[0].id}`, NEWER_FORMAT_VALUE);
    await launchApp({ colonies });
  });

  test('the Colonies tab shows a notice', () => {
    expect(screen.getByText(LOAD_FAILURE_TITLE)).toBeVisible();
  });

  test('its card does not show an empty journal', () => {
    expect(getControl(/^Q1,.*Journal could not be read/)).toBeVisible();
  });

  test('another colony stays usable', async () => {
    await openColony('Q2');

    await addCountEntry('5', NOW);

    expect(getControl('Count, 5 workers, Today')).toBeVisible();
  });

  test('its colony cannot be deleted', async () => {
    await openColony('Q1');

    await pressControl('Delete colony');

    expect(getLastAnnouncement()).toMatch(/^A colony cannot be deleted/);
  });
});

test('"Try again" loads the values whose read failed', async () => {
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('database is locked'));
  await launchApp({ colonies });

  await pressControl('Try again');

  expect(screen.queryByText(LOAD_FAILURE_TITLE)).toBeNull();
});

describe('with a colony list in a newer format', () => {
  beforeEach(async () => {
    await AsyncStorage.setItem('colonies', NEWER_FORMAT_VALUE);
    await launchApp();
  });

  test('the empty state is hidden', () => {
    expect(screen.queryByText('No colonies yet')).toBeNull();
  });

  test('"Add colony" is disabled', () => {
    expect(getControl('Add colony')).toBeDisabled();
  });
});

describe('with a truncated colony list', () => {
  beforeEach(async () => {
    await AsyncStorage.setItem('colonies', '{"formatVersion":2,"data":[{');
    await launchApp();
  });

  test('the Colonies tab shows a notice', () => {
    expect(screen.getByText('Some saved data was damaged')).toBeVisible();
  });

  test('"Add colony" is enabled', () => {
    expect(getControl('Add colony')).toBeEnabled();
  });
});
