import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { SPECIES_LIST } from '~/generated/speciesList';

import { launchApp, openSpeciesSheet, openTab, pressControl, typeText } from '../support/appDriver';

/** The list is virtualized, so its data has the rows that are not yet rendered. */
function getListedSpecies() {
  return screen.getByTestId('catalog-list').props.data.map(({ species }) => species);
}

test('check 5: Europe and Beginner list exactly the European species of difficulty 1', async () => {
  await launchApp();
  await openTab('Catalog');

  await pressControl('Europe');
  await pressControl('Beginner');

  const expectedSpecies = SPECIES_LIST.filter(
    ({ regions, difficulty }) => regions.includes('Europe') && difficulty === 1,
  );
  expect(expectedSpecies).not.toHaveLength(0);
  expect(getListedSpecies()).toEqual(expectedSpecies);
});

test('check 6: "zzzz" matches no species, and Clear filters restores the full list', async () => {
  await launchApp();
  await openTab('Catalog');
  await pressControl('Asia');

  await typeText('Search species', 'zzzz');
  expect(screen.getByText('No species match')).toBeVisible();

  await pressControl('Clear filters');
  expect(getListedSpecies()).toHaveLength(100);
});

test("check 7: Share, then PDF, opens the share sheet with the sheet's sections", async () => {
  await launchApp();
  await openSpeciesSheet('Lasius niger');

  await pressControl('Share');
  await pressControl('PDF', 'radio');
  await pressControl('Share PDF');

  const [[uri, options]] = shareAsync.mock.calls;
  const headings = [...new File(uri).textSync().matchAll(/<h[12].*?>(.*?)</g)].map(
    (match) => match[1],
  );
  expect(options.mimeType).toBe('application/pdf');
  expect(headings).toEqual([
    'Lasius niger',
    'Nest temperature',
    'Nest humidity',
    'Colony size',
    'Queen lifespan',
    'Founding',
    'Daily activity',
    'Year · Northern hemisphere',
    'Feeding',
    'Behavior',
    'Defenses',
    'Foraging',
    'Founding steps',
    'Life size, printed at 100%',
    'Lifespan by caste',
    'Terms',
    'Notes',
  ]);
});
