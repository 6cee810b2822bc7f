import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Alert } from 'react-native';

import { createColony, createEntry } from '../../dev/recordFactories';
import {
  getControl,
  getLastAlert,
  launchApp,
  NOW,
  openNewEntry,
  pressAlertButton,
  pressBeforeRender,
  pressControl,
  selectDate,
  typeText,
} from '../support/appDriver';
import { launchColonyScreen } from '../support/journalDriver';
import { readStoredEntries } from '../support/storedRecords';

const colony = createColony({ name: 'Q1' });

function createFeeding(food, amount, day) {
  const at = new Date(2026, 6, day).toISOString();
  return createEntry(colony.id, { type: 'feeding', food, amount, at });
}

function openJournal(...entries) {
  return launchColonyScreen(colony, entries);
}

async function typeNewNote() {
  await openJournal();
  await openNewEntry('Note');
  await typeText('Note text', 'First eggs');
}

async function saveCount(workers) {
  await openNewEntry('Count');
  await typeText('Workers', workers);
  await pressControl('Save');
}

describe('feeding', () => {
  beforeEach(() =>
    openJournal(createFeeding('Mealworm', '1', 10), createFeeding('Fruit flies', '3', 5)),
  );

  test.each([
    [['Fruit flies'], 'Fruit flies'],
    [['Mealworm'], 'Mealworm'],
    [['Fruit flies', 'Mealworm'], 'Fruit flies, Mealworm'],
    [['Fruit flies', 'Mealworm', 'Fruit flies'], 'Mealworm'],
  ])('the chips %j turn the prefilled Mealworm into "%s"', async (chips, expectedFood) => {
    await pressControl('Add entry');

    for (const chip of chips) await pressControl(chip);

    expect(screen.getByLabelText('Food')).toHaveDisplayValue(expectedFood);
  });

  test('a chip appends to a typed food', async () => {
    await pressControl('Add entry');
    await typeText('Food', 'Honey');

    await pressControl('Fruit flies');

    expect(screen.getByLabelText('Food')).toHaveDisplayValue('Honey, Fruit flies');
  });

  test("a chip replaces the prefilled amount with its food's last amount", async () => {
    await pressControl('Add entry');

    await pressControl('Fruit flies');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('3');
  });

  test('typing a new food clears the prefilled amount', async () => {
    await pressControl('Add entry');

    await typeText('Food', 'Honey');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });

  test('a chip keeps a typed amount that equals a past one', async () => {
    await pressControl('Add entry');
    await typeText('Amount', '1');

    await pressControl('Fruit flies');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1');
  });

  test('a chip keeps the amount of an edited entry', async () => {
    await pressControl(/^Feeding, Mealworm/);

    await pressControl('Mealworm');
    await pressControl('Fruit flies');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1');
  });
});

test("pressing Feed on two cards before a render opens a form with the second colony's food", async () => {
  const otherColony = createColony({ name: 'Q2' });
  const otherFeeding = createEntry(otherColony.id, { type: 'feeding', food: 'Seeds' });
  await launchApp({
    colonies: [colony, otherColony],
    entries: [createFeeding('Honey', null, 1), otherFeeding],
  });

  await pressBeforeRender('Feed Q1', 'Feed Q2');
  await pressControl('Save');

  expect(await readStoredEntries(otherColony)).toMatchObject([
    { food: 'Seeds' },
    { food: 'Seeds' },
  ]);
});

test('a watering needs no input', async () => {
  await openJournal();
  await openNewEntry('Watering');

  await pressControl('Save');

  expect(await readStoredEntries(colony)).toMatchObject([{ type: 'watering' }]);
});

test('a move starts from the last nest', async () => {
  await openJournal(createEntry(colony.id, { type: 'move', toNest: 'Plaster nest' }));

  await openNewEntry('Move');

  expect(screen.getByLabelText('From nest')).toHaveDisplayValue('Plaster nest');
});

describe('count', () => {
  beforeEach(() => openJournal());

  test.each([
    ['12.5', 'Enter a whole number, 0 or more'],
    ['', 'Count workers or brood'],
  ])('"%s" workers shows the error "%s"', async (workers, expectedError) => {
    await saveCount(workers);

    expect(screen.getByText(expectedError)).toBeVisible();
  });

  test('typing brood clears the error of an empty count', async () => {
    await saveCount('');

    await typeText('Eggs', '12');

    expect(screen.queryByText('Count workers or brood')).toBeNull();
  });

  test('brood alone is saved', async () => {
    await openNewEntry('Count');
    await typeText('Eggs', '12');

    await pressControl('Save');

    expect(await readStoredEntries(colony)).toMatchObject([{ workers: null, eggs: 12 }]);
  });

  test('editing the first of two counts in one minute keeps the second on the card', async () => {
    await saveCount('5');
    await saveCount('12');

    await pressControl(/^Count, 5 workers/);
    await typeText('Eggs', '3');
    await pressControl('Save');
    await pressControl('Back');

    expect(getControl(/^Q1, .*12 workers/)).toBeVisible();
  });
});

describe('time', () => {
  test('defaults to the time of the save', async () => {
    jest.setSystemTime(new Date(2026, 6, 15, 23, 59));
    await typeNewNote();

    jest.setSystemTime(new Date(2026, 6, 16, 8));
    await pressControl('Save');

    expect(await readStoredEntries(colony)).toMatchObject([
      { at: new Date(2026, 6, 16, 8).toISOString() },
    ]);
  });

  test('keeps its seconds when the picker confirms the same minute', async () => {
    const at = new Date(NOW.getTime() + 500).toISOString();
    await openJournal(createEntry(colony.id, { at }));
    await pressControl(/^Note, /);

    await selectDate('Date and time', NOW);
    await pressControl('Save');

    expect(await readStoredEntries(colony)).toMatchObject([{ at }]);
  });
});

test('a save shows a confirmation', async () => {
  await typeNewNote();

  await pressControl('Save');

  expect(screen.getByText('Note saved')).toBeOnTheScreen();
});

test("saving requests a confirmation before it drops another type's text", async () => {
  await typeNewNote();
  await pressControl('Watering', 'radio');

  await pressControl('Save');

  expect(getLastAlert().title).toBe('Save only the watering?');
});

test('text persists across a change of type', async () => {
  await typeNewNote();

  await pressControl('Count', 'radio');
  await pressControl('Note', 'radio');

  expect(screen.getByLabelText('Note text')).toHaveDisplayValue('First eggs');
});

test('leaving without changes shows no confirmation', async () => {
  await openJournal();
  await openNewEntry('Note');

  await pressControl('Back');

  expect(Alert.alert).not.toHaveBeenCalled();
  expect(getControl('Add entry')).toBeVisible();
});

test('"Keep editing" keeps the input', async () => {
  await typeNewNote();

  await pressControl('Back');
  await pressAlertButton('Keep editing');

  expect(screen.getByLabelText('Note text')).toHaveDisplayValue('First eggs');
});

test('a retry after a failed write stores the input once', async () => {
  await typeNewNote();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
  await pressControl('Save');

  await pressControl('Save');

  expect(await readStoredEntries(colony)).toMatchObject([{ text: 'First eggs' }]);
});

describe('deletion', () => {
  beforeEach(async () => {
    await openJournal(createEntry(colony.id));
    await pressControl(/^Note, /);
    await pressControl('Delete entry');
  });

  test('removes the entry', async () => {
    await pressAlertButton('Delete');

    expect(await readStoredEntries(colony)).toEqual([]);
  });

  test('has its own error message', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

    await pressAlertButton('Delete');

    expect(screen.getByText(/^Could not delete/)).toBeOnTheScreen();
  });
});
