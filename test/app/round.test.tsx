import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createColony, createEntry } from '../../dev/recordFactories';
import {
  getControl,
  getLastAlert,
  launchApp,
  pressAlertButton,
  pressBeforeRender,
  pressControl,
  selectDate,
  typeText,
} from '../support/appDriver';
import { readStoredEntries } from '../support/storedRecords';

const amber = createColony({ name: 'Amber' });
const granary = createColony({ name: 'Granary' });
const newcomer = createColony({ name: 'Newcomer' });
const queen = createColony({ name: 'Queen', stage: 'Founding' });
const venator = createColony({ name: 'Venator' });
const colonies = [amber, granary, newcomer, queen, venator];
const entries = [
  createEntry(amber.id, { type: 'feeding', food: 'Honey' }),
  createEntry(granary.id, { type: 'feeding', food: 'Seeds' }),
  createEntry(venator.id, {
    type: 'feeding',
    food: 'Cricket',
    at: new Date(2026, 6, 15, 8).toISOString(),
  }),
];

let shouldFailWrite;
const keyValueStore = {
  ...AsyncStorage,
  async setItem(key, value) {
    if (shouldFailWrite(key, value)) throw new Error('disk full');
    await AsyncStorage.setItem(key, value);
  },
};

beforeEach(() => {
  shouldFailWrite = () => false;
});

async function openRound(careName) {
  await launchApp({ colonies, entries, services: { keyValueStore } });
  await pressControl('Log a round');
  await pressControl(careName, 'radio');
}

/** By colony name, the food or else the type of each entry that the test added, oldest first. */
async function readAddedEntries() {
  const addedEntries = {};
  for (const colony of colonies) {
    for (const { id, food, type } of await readStoredEntries(colony)) {
      if (entries.every((entry) => entry.id !== id))
        (addedEntries[colony.name] ??= []).unshift(food ?? type);
    }
  }
  return addedEntries;
}

const FULL_ROUND = {
  Amber: ['Honey', 'watering'],
  Granary: ['Seeds', 'watering'],
  Newcomer: ['watering'],
  Queen: ['watering'],
  Venator: ['watering'],
};

test('"Log a round" is hidden with one active colony', async () => {
  await launchApp({ colonies: [amber, { ...granary, stage: 'Archived' }] });

  expect(screen.queryByLabelText('Log a round')).toBeNull();
});

test('a repeat round of 25 colonies takes two presses, also after a restart', async () => {
  const activeColonies = Array.from({ length: 26 }, (_, index) =>
    createColony({ name: `Q${index}` }),
  );
  const feedings = activeColonies.map(({ id }) => createEntry(id, { type: 'feeding' }));
  await launchApp({ colonies: activeColonies, entries: feedings });
  await pressControl('Log a round');
  await pressControl('Both', 'radio');
  await pressControl(/^Q0,/, 'checkbox');
  await pressControl('Save for 25 colonies');
  jest.setSystemTime(new Date(2026, 6, 18, 12));
  await launchApp();

  await pressControl('Log a round');
  await pressControl('Save for 25 colonies');

  const journals = await Promise.all(activeColonies.map(readStoredEntries));
  expect(journals.map(({ length }) => length)).toEqual([1, ...Array(25).fill(5)]);
});

test('"Both" waters every colony, and feeds those that have no skip reason', async () => {
  await openRound('Both');

  await pressControl('Save for 5 colonies');

  expect(await readAddedEntries()).toEqual(FULL_ROUND);
});

test('each row shows its food or its skip reason', async () => {
  await openRound('Feeding');

  expect(screen.getAllByRole('checkbox').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Amber, Honey',
    'Granary, Seeds',
    'Newcomer, No last food',
    'Queen, No food needed yet',
    'Venator, Fed today',
  ]);
});

test('food chips combine into the food of every fed colony', async () => {
  await openRound('Feeding');

  await pressControl('Honey');
  await pressControl('Cricket');
  await pressControl('Save for 3 colonies');

  const foods = ['Honey, Cricket'];
  expect(await readAddedEntries()).toEqual({ Amber: foods, Granary: foods, Newcomer: foods });
});

test('the selected time dates the entries', async () => {
  const date = new Date(2026, 6, 14, 20);
  await openRound('Watering');

  await selectDate('Date and time', date);
  await pressControl('Save for 5 colonies');

  expect(await readStoredEntries(queen)).toMatchObject([{ at: date.toISOString() }]);
});

test.each([
  ['Feeding', false],
  ['Watering', true],
  ['Both', true],
])(
  'a colony deselected in Feeding has, in the next %s round, checked %s',
  async (careName, checked) => {
    await openRound('Feeding');
    await pressControl(/^Amber/, 'checkbox');
    await launchApp();

    await pressControl('Log a round');
    await pressControl(careName, 'radio');

    expect(screen.getByRole('checkbox', { name: /^Amber/, checked })).toBeVisible();
  },
);

test('a watering row shows the last watering and the diapause season', async () => {
  jest.setSystemTime(new Date(2026, 11, 15, 12));
  const at = new Date(2026, 11, 9).toISOString();
  await launchApp({ colonies, entries: [createEntry(amber.id, { type: 'watering', at })] });

  await pressControl('Log a round');
  await pressControl('Watering', 'radio');

  expect(getControl(/^Amber/, 'checkbox')).toHaveTextContent(
    /Watered 6 days ago.*Usual diapause season/,
  );
});

test('a date before the founding disables the row, and shows the reason', async () => {
  await openRound('Watering');

  await selectDate('Date and time', new Date(2026, 4, 31));

  expect(getControl('Amber, Founded after this date', 'checkbox')).toBeDisabled();
});

describe('an added feeding', () => {
  test('is saved for a colony that was fed today', async () => {
    await openRound('Both');

    await pressControl('Feed Venator in this round', 'checkbox');
    await pressControl('Save for 5 colonies');

    expect((await readAddedEntries()).Venator).toEqual(['Cricket', 'watering']);
  });

  test('does not persist to the next round', async () => {
    await openRound('Feeding');
    await pressControl(/^Venator,/, 'checkbox');
    await pressControl('Save for 3 colonies');

    await pressControl('Log a round');

    expect(getControl(/^Venator,/, 'checkbox')).not.toBeChecked();
  });

  test('without a last food takes the food typed in its row', async () => {
    await openRound('Feeding');

    await pressControl(/^Newcomer,/, 'checkbox');
    await typeText('Food for Newcomer', ' Fruit fly ');
    await pressControl('Save for 3 colonies');

    expect(await readAddedEntries()).toEqual({
      Amber: ['Honey'],
      Granary: ['Seeds'],
      Newcomer: ['Fruit fly'],
    });
  });

  test('without any food is rejected at its row', async () => {
    await openRound('Feeding');

    await pressControl(/^Queen,/, 'checkbox');
    await pressControl('Save for 3 colonies');

    expect(screen.getByText('Enter what you fed them')).toBeVisible();
  });

  test('with an invalid food does not block the save once it is removed', async () => {
    await openRound('Feeding');
    await pressControl(/^Newcomer,/, 'checkbox');
    await typeText('Food for Newcomer', 'a'.repeat(201));

    await pressControl(/^Newcomer,/, 'checkbox');
    await pressControl('Save for 2 colonies');

    expect(await readAddedEntries()).toEqual({ Amber: ['Honey'], Granary: ['Seeds'] });
  });
});

test('"Select none" disables Save', async () => {
  await openRound('Both');

  await pressControl('Select none');

  expect(getControl('No colony selected')).toBeDisabled();
});

test('"Select all" adds no skipped feeding', async () => {
  await openRound('Feeding');
  await pressControl('Select none');

  await pressControl('Select all');

  expect(getControl('Save for 2 colonies')).toBeEnabled();
});

test('two presses of Save before a render save one round', async () => {
  await openRound('Both');

  await pressBeforeRender('Save for 5 colonies', 'Save for 5 colonies');

  expect(await readAddedEntries()).toEqual(FULL_ROUND);
});

test('leaving with a typed food requests a confirmation', async () => {
  await openRound('Feeding');
  await typeText('Food', 'Syrup');

  await pressControl('Back');

  expect(getLastAlert().title).toBe('Discard changes?');
});

describe('Undo', () => {
  beforeEach(async () => {
    await openRound('Both');
    await pressControl('Save for 5 colonies');
  });

  test("deletes the round's entries and no others", async () => {
    await pressControl('Undo');

    expect((await Promise.all(colonies.map(readStoredEntries))).flat()).toEqual(entries);
  });

  test('is hidden when a form opens', async () => {
    await pressControl('Add colony');

    expect(screen.queryByLabelText('Undo')).toBeNull();
  });

  test("does not yield its touch to the toast's pan responder", () => {
    expect(getControl('Undo').props.onResponderTerminationRequest()).toBe(false);
  });

  test('can be retried after a failed write', async () => {
    shouldFailWrite = (key) => key.endsWith(granary.id);
    await pressControl('Undo');
    shouldFailWrite = () => false;

    await pressControl('Try again');

    expect(await readAddedEntries()).toEqual({});
  });
});

describe('after failed writes', () => {
  beforeEach(async () => {
    await openRound('Both');
    // Granary's feeding is written, and only its watering fails.
    shouldFailWrite = (key, value) =>
      key.endsWith(amber.id) || (key.endsWith(granary.id) && value.includes('watering'));
    await pressControl('Save for 5 colonies');
    shouldFailWrite = () => false;
  });

  test('a notice lists the colonies that were not saved', () => {
    expect(screen.getByText(/^Not saved for Amber, Granary\./)).toBeVisible();
  });

  test('the prompt for leaving says that part of the round is saved', async () => {
    await pressControl('Back');

    expect(getLastAlert().message).toMatch(/^Part of it is saved/);
  });

  test('Undo after leaving deletes the saved entries', async () => {
    await pressControl('Back');
    await pressAlertButton('Leave');

    await pressControl('Undo');

    expect(await readAddedEntries()).toEqual({});
  });

  test('a retry duplicates no entry', async () => {
    await pressControl('Try again');

    expect(await readAddedEntries()).toEqual(FULL_ROUND);
  });

  test('Undo deletes the entries of both attempts', async () => {
    await pressControl('Try again');

    await pressControl('Undo');

    expect(await readAddedEntries()).toEqual({});
  });
});

test('the notice lists no names when every write fails', async () => {
  await openRound('Both');
  shouldFailWrite = () => true;

  await pressControl('Save for 5 colonies');

  expect(screen.getByText('Nothing was saved')).toBeVisible();
  expect(screen.queryByText(/Not saved for/)).toBeNull();
});
