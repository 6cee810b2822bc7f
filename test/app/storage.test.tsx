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
const colonies = [createColony({ name: 'Q1' }), createColony({ name: 'Q2' })];

describe('with a journal that is not valid JSON', () => {
  beforeEach(async () => {
    await AsyncStorage.setItem(`journalEntries:${colonies[0].id}`, '{"formatVersion":1,"data":[{');
    await launchApp({ colonies });
  });

  test('the user is told, and the card does not claim an empty journal', () => {
    expect(screen.getByText(LOAD_FAILURE_TITLE)).toBeVisible();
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

test('an unreadable colony list is not shown as an empty one', async () => {
  await AsyncStorage.setItem('colonies', 'corrupt');

  await launchApp();

  expect(screen.queryByText('No colonies yet')).toBeNull();
  expect(getControl('Add colony')).toBeDisabled();
});
