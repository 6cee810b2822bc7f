import { screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { createColony } from '../../dev/recordFactories';
import {
  getControl,
  launchApp,
  openColony,
  openSpeciesSheet,
  pressAlertButton,
  pressControl,
  selectDate,
  typeText,
} from '../support/appDriver';
import { readStoredColonies } from '../support/storedRecords';

const colony = createColony({ name: 'Q1', speciesId: 'lasius-niger', stage: 'Growing' });

async function openNewColonyForm() {
  await launchApp();
  await pressControl('Add colony');
}

async function openEditForm(editedColony = colony) {
  await launchApp({ colonies: [editedColony] });
  await openColony('Q1');
  await pressControl('Edit colony');
}

async function searchSpecies(query) {
  await pressControl(/^Species, /);
  await typeText('Search species', query);
}

describe('name', () => {
  beforeEach(openNewColonyForm);

  test('of only spaces is rejected at the field', async () => {
    await typeText('Name', '   ');
    await pressControl('Save');

    expect(screen.getByText('Give the colony a name')).toBeVisible();
  });

  test('of 41 characters is rejected as it is typed', async () => {
    await typeText('Name', 'a'.repeat(41));

    expect(screen.getByText('Use at most 40 characters')).toBeVisible();
  });
});

test('Save scrolls to the invalid field', async () => {
  await openEditForm();
  await selectDate('Founding date', new Date(2027, 0, 1));
  View.prototype.measureLayout.mockImplementationOnce((_parent, onSuccess) => onSuccess(16, 420));

  await pressControl('Save');

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 420, animated: true });
});

describe('species picker', () => {
  test('finds a misspelled name', async () => {
    await openNewColonyForm();

    await searchSpecies('mesor barbarus');
    await pressControl(/^Messor barbarus,/);

    expect(getControl('Species, Messor barbarus')).toBeVisible();
  });

  test('stores text as speciesName, without surplus whitespace', async () => {
    await openEditForm();

    await searchSpecies(' Formica   sp. ');
    await pressControl('Use “Formica sp.”');
    await pressControl('Save');

    expect(await readStoredColonies()).toMatchObject([
      { speciesId: null, speciesName: 'Formica sp.' },
    ]);
  });

  test.each([
    ['Lasius niger', /^Lasius niger,/, 'lasius-niger'],
    ['zzzz', 'Use Unknown', null],
  ])(
    'clears speciesName after the query "%s" and a press of %s',
    async (query, controlName, speciesId) => {
      await openEditForm({ ...colony, speciesId: null, speciesName: 'Formica sp.' });

      await searchSpecies(query);
      await pressControl(controlName);
      await pressControl('Save');

      expect(await readStoredColonies()).toMatchObject([{ speciesId, speciesName: null }]);
    },
  );

  test('opens with speciesName as its query', async () => {
    await openEditForm({ ...colony, speciesId: null, speciesName: 'Formica sp.' });

    await pressControl('Species, Formica sp.');

    expect(screen.getByLabelText('Search species')).toHaveDisplayValue('Formica sp.');
  });

  test('does not offer the whole name of a catalog species as text', async () => {
    await openNewColonyForm();

    await searchSpecies('lasius niger');

    expect(screen.queryByText(/^Use “/)).toBeNull();
  });

  test('accepts text of 60 characters', async () => {
    await openNewColonyForm();

    await searchSpecies('a'.repeat(60));

    expect(getControl(/^Use “/)).toBeEnabled();
  });

  test('rejects text of 61 characters', async () => {
    await openNewColonyForm();

    await searchSpecies('a'.repeat(61));

    expect(getControl(/^Use “/)).toBeDisabled();
    expect(screen.getByText('Use at most 60 characters')).toBeVisible();
  });
});

describe('stage', () => {
  async function selectFissionSpecies() {
    await searchSpecies('Diacamma rugosum');
    await pressControl(/^Diacamma rugosum,/);
  }

  test('defaults to Incipient for a species that founds by fission', async () => {
    await openNewColonyForm();
    await typeText('Name', 'Q1');

    await selectFissionSpecies();
    await pressControl('Save');

    expect(await readStoredColonies()).toMatchObject([{ stage: 'Incipient' }]);
  });

  test('is Incipient when the form opens from the sheet of such a species', async () => {
    await launchApp();
    await openSpeciesSheet('Diacamma rugosum');

    await pressControl('Start colony');

    expect(getControl('Incipient', 'radio')).toBeChecked();
  });

  test('that the user selected persists across a change of species', async () => {
    await openNewColonyForm();
    await pressControl('Founding', 'radio');

    await selectFissionSpecies();

    expect(getControl('Founding', 'radio')).toBeChecked();
  });
});

describe('founding date', () => {
  test('stores the selected date', async () => {
    await openEditForm();

    await selectDate('Founding date', new Date(2026, 6, 12));
    await pressControl('Save');

    expect(await readStoredColonies()).toMatchObject([{ foundedOn: '2026-07-12' }]);
  });

  test('defaults to the date of the save', async () => {
    await openNewColonyForm();
    await typeText('Name', 'Q1');

    jest.setSystemTime(new Date(2026, 6, 16, 8));
    await pressControl('Save');

    expect(await readStoredColonies()).toMatchObject([{ foundedOn: '2026-07-16' }]);
  });
});

describe('with a chamber selected', () => {
  beforeEach(async () => {
    await launchApp({ colonies: [colony] });
    await pressControl('Growing, 1 colony');
  });

  async function startColonyFromSheet() {
    await openSpeciesSheet('Messor barbarus');
    await pressControl('Start colony');
    await typeText('Name', 'Q2');
    await pressControl('Save');
  }

  test('starting a colony from a sheet closes the sheet', async () => {
    await startColonyFromSheet();

    expect(screen.queryByLabelText('Start colony', { includeHiddenElements: true })).toBeNull();
  });

  test('a colony started from a sheet opens above the unfiltered colony list', async () => {
    await startColonyFromSheet();

    await pressControl('Back');

    expect(getControl(/^Q2, /)).toBeVisible();
  });

  test('deleting the last colony clears the filter', async () => {
    await openColony('Q1');

    await pressControl('Delete colony');
    await pressAlertButton('Delete');

    expect(screen.getByText('No colonies yet')).toBeVisible();
  });
});
