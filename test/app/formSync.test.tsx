import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';

import * as repositoryModule from '~/stores/repository';

import { createColony, createEntry } from '../../dev/recordFactories';
import {
  launchApp,
  openColony,
  pressControl,
  restartFromBackground,
  typeText,
} from '../support/appDriver';
import { readStoredColonies, readStoredEntries } from '../support/storedRecords';

const colony = createColony({ name: 'Q1', speciesId: 'lasius-niger', stage: 'Growing' });
const feeding = createEntry(colony.id, { type: 'feeding', food: 'Honey', amount: 'A drop' });
const createRepository = jest.spyOn(repositoryModule, 'createRepository');

/** Writes to the running app's repository, as a sync does. */
function applyRemoteChange(write) {
  return act(() => write(createRepository.mock.results.at(-1).value));
}

beforeEach(async () => {
  await launchApp({ colonies: [colony], entries: [feeding], services: { cloudStore: null } });
  await openColony('Q1');
});

describe.each([
  ['an open form', async () => {}],
  ['a restored draft', restartFromBackground],
])('saving %s', (_, interruptForm) => {
  test('with a new name keeps a synced stage', async () => {
    await pressControl('Edit colony');
    await typeText('Name', 'Amber');
    await applyRemoteChange(({ updateColony }) => updateColony(colony.id, { stage: 'Mature' }));
    await interruptForm();

    await pressControl('Save');

    expect(await readStoredColonies()).toMatchObject([{ name: 'Amber', stage: 'Mature' }]);
  });

  test('with a new food keeps a synced amount', async () => {
    await pressControl(/^Feeding, /);
    await typeText('Food', 'Syrup');
    await applyRemoteChange(({ updateEntry }) => updateEntry(feeding, { amount: 'Two drops' }));
    await interruptForm();

    await pressControl('Save');

    expect(await readStoredEntries(colony)).toMatchObject([{ food: 'Syrup', amount: 'Two drops' }]);
  });
});

test('selecting a catalog species replaces a synced speciesName', async () => {
  await pressControl('Edit colony');
  await applyRemoteChange(({ updateColony }) =>
    updateColony(colony.id, { speciesId: null, speciesName: 'Messor sp.' }),
  );

  await pressControl(/^Species, /);
  await typeText('Search species', 'Messor barbarus');
  await pressControl(/^Messor barbarus,/);
  await pressControl('Save');

  expect(await readStoredColonies()).toMatchObject([
    { speciesId: 'messor-barbarus', speciesName: null },
  ]);
});

test.each(['Edit colony', /^Feeding, /])(
  'an unchanged save of the form opened by %s writes nothing',
  async (controlName) => {
    await pressControl(controlName);
    await applyRemoteChange(({ updateColony }) => updateColony(colony.id, { stage: 'Mature' }));
    await applyRemoteChange(({ updateEntry }) => updateEntry(feeding, { amount: 'Two drops' }));
    AsyncStorage.setItem.mockClear();

    await pressControl('Save');

    expect(AsyncStorage.setItem).not.toHaveBeenCalled();
  },
);
