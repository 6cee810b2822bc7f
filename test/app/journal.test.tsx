import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Alert } from 'react-native';

import { createColony, createEntry } from '../../dev/recordFactories';
import {
  addCountEntry,
  getControl,
  getLastAlert,
  launchApp,
  listLabels,
  NOW,
  openColony,
  openNewEntry,
  pressAlertButton,
  pressControl,
  typeText,
} from '../support/appDriver';

const colony = createColony({ name: 'Q1' });

async function openJournal(...entries) {
  await launchApp({ colonies: [colony], entries });
  await openColony('Q1');
}

describe('form', () => {
  test('a move starts from the last nest', async () => {
    await openJournal(createEntry(colony.id, { type: 'move', toNest: 'Plaster nest' }));

    await openNewEntry('Move');

    expect(screen.getByLabelText('From nest')).toHaveDisplayValue('Plaster nest');
  });

  test('an invalid count gets a message at the field', async () => {
    await openJournal();

    await addCountEntry('12.5', NOW);

    expect(screen.getByText('Enter a whole number, 0 or more')).toBeVisible();
  });

  test("a recent food brings its own amount, not the last feeding's", async () => {
    await openJournal(
      createEntry(colony.id, { type: 'feeding', food: 'Cricket', amount: 'Half' }),
      createEntry(colony.id, {
        type: 'feeding',
        food: 'Honey',
        amount: 'A drop',
        at: NOW.toISOString(),
      }),
    );
    await pressControl('Add entry');

    await pressControl('Cricket');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('Half');
  });

  test("saving asks before it drops another type's text", async () => {
    await openJournal();
    await openNewEntry('Note');
    await typeText('Note text', 'First eggs');
    await pressControl('Count', 'radio');
    await typeText('Workers', '5');

    await pressControl('Save');

    expect(getLastAlert().title).toBe('Save only the count?');
  });

  test('text survives a change of type', async () => {
    await openJournal();
    await openNewEntry('Note');
    await typeText('Note text', 'First eggs');

    await pressControl('Count', 'radio');
    await pressControl('Note', 'radio');

    expect(screen.getByLabelText('Note text')).toHaveDisplayValue('First eggs');
  });

  test('leaving without changes asks nothing', async () => {
    await openJournal();
    await openNewEntry('Note');

    await pressControl('Back');

    expect(Alert.alert).not.toHaveBeenCalled();
    expect(getControl('Add entry')).toBeVisible();
  });

  test('"Keep editing" keeps the input', async () => {
    await openJournal();
    await openNewEntry('Note');
    await typeText('Note text', 'First eggs');

    await pressControl('Back');
    await pressAlertButton('Keep editing');

    expect(screen.getByLabelText('Note text')).toHaveDisplayValue('First eggs');
  });

  test('a failed write shows a message, and a second Save stores the same input', async () => {
    await openJournal();
    await openNewEntry('Note');
    await typeText('Note text', 'First eggs');
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

    await pressControl('Save');
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();

    await pressControl('Save');
    expect(listLabels(/^Note, /)).toEqual(['Note, First eggs, Today']);
  });

  test('deleting the only feeding makes the card read "Not fed yet"', async () => {
    await openJournal(createEntry(colony.id, { type: 'feeding', food: 'Honey' }));

    await pressControl(/^Feeding, Honey/);
    await pressControl('Delete entry');
    await pressAlertButton('Delete');

    await pressControl('Back');
    expect(screen.getByText('Not fed yet')).toBeVisible();
  });
});
