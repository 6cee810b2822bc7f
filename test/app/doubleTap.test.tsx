import { fireEvent, screen } from '@testing-library/react-native';

import { createColony, createEntry } from '../../dev/recordFactories';
import {
  advanceTime,
  flushUpdates,
  getControl,
  launchApp,
  openColony,
  pressControl,
} from '../support/appDriver';

const DOUBLE_TAP_INTERVAL_MS = 250;

const colony = createColony({ name: 'Q1' });
const records = { colonies: [colony], entries: [createEntry(colony.id, { type: 'feeding' })] };

/** Simulates a double tap that hits the control `firstName`, then `secondName`. */
async function pressTwice(firstName, secondName) {
  fireEvent.press(getControl(firstName));
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  fireEvent.press(getControl(secondName));
  await flushUpdates();
}

test('the second tap does not reach the screen that the first one opened', async () => {
  await launchApp(records);
  await openColony('Q1');

  await pressTwice('Add entry', 'Save');

  expect(screen.getByRole('heading', { name: 'New entry' })).toBeVisible();
});

test('the second tap does not reach the screen under the one that the first one closed', async () => {
  await launchApp(records);
  await openColony('Q1');
  await pressControl('Add entry');

  await pressTwice('Save', 'Add entry');

  expect(screen.queryByRole('heading', { name: 'New entry' })).toBeNull();
});

test('the second tap does not reach the modal that the first one opened', async () => {
  await launchApp();
  await pressControl('Add colony');

  await pressTwice('Species, Unknown', 'Unknown');

  expect(screen.getByLabelText('Search species')).toBeVisible();
});

test('the second tap does not reach the screen under the modal that the first one closed', async () => {
  await launchApp();
  await pressControl('Add colony');
  await pressControl('Species, Unknown');

  await pressTwice('Unknown', 'Species, Unknown');

  expect(screen.queryByLabelText('Search species')).toBeNull();
});
