import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';

import { createColony } from '../../dev/recordFactories';
import {
  addCountEntry,
  addPhotoEntry,
  advanceTime,
  getControl,
  launchApp,
  listLabels,
  openColony,
  openTab,
  pressAlertButton,
  pressControl,
  typeText,
} from '../support/appDriver';
import { listFileUris, resetDevice } from '../support/mockDevice';

test('check 1: a fresh install shows the empty state and five chamber counts of 0', async () => {
  await launchApp();

  expect(screen.getByText('No colonies yet')).toBeVisible();
  expect(listLabels(/ colonies$/)).toEqual([
    'Founding, 0 colonies',
    'Incipient, 0 colonies',
    'Growing, 0 colonies',
    'Mature, 0 colonies',
    'Archived, 0 colonies',
  ]);
});

test('check 2: a new colony appears in its chamber and in the list', async () => {
  await launchApp();

  await pressControl('Add your first colony');
  await typeText('Name', 'Q1');
  await pressControl('Founding', 'radio');
  await pressControl('Save');
  await pressControl('Back');

  expect(getControl('Founding, 1 colony')).toBeVisible();
  expect(getControl(/^Q1, Unknown species, Founding/)).toBeVisible();
});

test('check 3: a chamber filters the list, and a second press removes the filter', async () => {
  await launchApp({
    colonies: [
      createColony({ name: 'Q1', stage: 'Founding' }),
      createColony({ name: 'Q2', stage: 'Growing' }),
    ],
  });

  await pressControl('Growing, 1 colony');
  expect(listLabels(/^Feed /)).toEqual(['Feed Q2']);

  await pressControl('Growing, 1 colony');
  expect(listLabels(/^Feed /)).toEqual(['Feed Q1', 'Feed Q2']);
});

test('check 4: counts of 5 and then 12 give two ascending chart points', async () => {
  await launchApp({ colonies: [createColony({ name: 'Q1' })] });
  await openColony('Q1');

  await addCountEntry('5', new Date(2026, 6, 1, 9));
  await addCountEntry('12', new Date(2026, 6, 10, 9));

  const [first, second, ...others] = screen
    .getAllByTestId('growth-point')
    .map(({ props }) => props);
  expect(others).toEqual([]);
  expect(second.cx).toBeGreaterThan(first.cx);
  expect(second.cy).toBeLessThan(first.cy);
});

test('check 10: the nest panel shows winter in July when hemisphere is south', async () => {
  await launchApp();

  await openTab('Settings');
  await pressControl('South', 'radio');
  await openTab('Colonies');

  expect(screen.getByText('Winter day')).toBeVisible();
});

test('check 11: deleting a colony removes it, its entries and its photo file', async () => {
  await launchApp({ colonies: [createColony({ name: 'Q1', stage: 'Growing' })] });
  await openColony('Q1');
  await addPhotoEntry();
  expect(listFileUris(Paths.document)).toHaveLength(1);

  await pressControl('Delete colony');
  await pressAlertButton('Delete');

  const storedValues = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(storedValues.join()).not.toContain('"deleted":false');
  expect(listFileUris(Paths.document)).toEqual([]);
  expect(screen.getByText('No colonies yet')).toBeVisible();
  expect(getControl('Growing, 0 colonies')).toBeVisible();
});

test('check 12: a second device restores colonies, entries and photos from the cloud', async () => {
  const { cloudStore } = await launchApp({ colonies: [createColony({ name: 'Q1' })] });
  await openColony('Q1');
  await addCountEntry('12', new Date(2026, 6, 10, 9));
  await addPhotoEntry();
  await advanceTime(5000);

  await resetDevice();
  await launchApp({ services: { cloudStore } });
  await openColony('Q1');

  expect(getControl('Count, 12 workers, Jul 10')).toBeVisible();
  expect(listFileUris(Paths.document)).toEqual([screen.getByTestId('photo').props.source[0].uri]);
});
