import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, FlatList } from 'react-native';

import { getGlossaryTerm } from '~/lib/guides/glossary';

import {
  advanceTime,
  getControl,
  launchApp,
  listLabels,
  openSpeciesSheet,
  openTab,
  pressControl,
  typeText,
} from '../support/appDriver';

test('a search by a synonym shows the matched synonym', async () => {
  await launchApp();
  await openTab('Catalog');

  await typeText('Search species', 'pheidologeton');

  expect(getControl(/^Carebara diversa, Also called Pheidologeton diversus/)).toBeVisible();
});

test.each(['Dangerous sting', 'Restricted'])('a row shows the warning "%s"', async (label) => {
  await launchApp();
  await openTab('Catalog');

  await typeText('Search species', 'invicta');

  expect(screen.getByText(label)).toBeVisible();
});

test('a row shows the nest temperature in the selected unit', async () => {
  await launchApp();
  await openTab('Settings');
  await pressControl('Fahrenheit', 'radio');
  await openTab('Catalog');

  await typeText('Search species', 'Lasius niger');

  expect(screen.getByText(/^\d+–\d+\s°F · Diapause$/)).toBeVisible();
});

test('a region filter lists a species that is introduced there, with that region', async () => {
  await launchApp();
  await openTab('Catalog');

  await pressControl('North America');
  await pressControl('Beginner');
  await typeText('Search species', 'pavement');

  expect(getControl(/^Tetramorium immigrans,.* Introduced in North America$/)).toBeVisible();
});

test('the No diapause needed filter excludes the species that have a diapause', async () => {
  await launchApp();
  await openTab('Catalog');
  await typeText('Search species', 'Solenopsis');

  await pressControl('No diapause needed');

  expect(listLabels(/^Favorite /)).toEqual([
    'Favorite Solenopsis geminata',
    'Favorite Solenopsis invicta',
  ]);
});

test.each([
  ['invicta', '1 of 100 species'],
  ['invikta', 'No exact match. Showing the closest names. 1 of 100 species'],
  ['zzzz', '0 of 100 species'],
])('typing "%s" announces "%s" once', async (query, expectedMessage) => {
  await launchApp();
  await openTab('Catalog');
  await advanceTime(1000);

  await typeText('Search species', query.slice(0, 2));
  await typeText('Search species', query);
  await advanceTime(1000);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([[expectedMessage]]);
});

test('the result count is not announced on another screen', async () => {
  await launchApp();

  await openSpeciesSheet('Lasius niger');
  await advanceTime(1000);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('a press on the selected Catalog tab scrolls the list to its filters', async () => {
  await launchApp();
  await openTab('Catalog');
  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');

  await openTab('Catalog');

  expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: true });
});

test('the favorites filter lists a favorite after a restart', async () => {
  await launchApp();
  await openSpeciesSheet('Lasius niger');
  await pressControl('Favorite Lasius niger');

  await launchApp();
  await openTab('Catalog');
  await pressControl('Favorites');

  expect(listLabels(/^Favorite /)).toEqual(['Favorite Lasius niger']);
});

test('a term on a sheet opens its glossary definition', async () => {
  await launchApp();
  await openSpeciesSheet('Lasius niger');

  await pressControl('diapause', 'link');

  expect(screen.getByText(getGlossaryTerm('diapause').definition)).toBeVisible();
});

test('Start colony opens the form with the species prefilled', async () => {
  await launchApp();
  await openSpeciesSheet('Lasius niger');

  await pressControl('Start colony');

  expect(getControl('Species, Lasius niger')).toBeVisible();
});
