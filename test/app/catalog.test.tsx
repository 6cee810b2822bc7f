import { screen } from '@testing-library/react-native';

import { getGlossaryTerm } from '~/lib/guides/glossary';

import {
  getControl,
  launchApp,
  listLabels,
  openSpeciesSheet,
  openTab,
  pressControl,
  typeText,
} from '../support/appDriver';

test('a search by an outdated name shows the matched name', async () => {
  await launchApp();
  await openTab('Catalog');

  await typeText('Search species', 'pheidologeton');

  expect(getControl(/^Carebara diversa, Also called Pheidologeton diversus/)).toBeVisible();
});

test('a row shows the sting and the legal restriction', async () => {
  await launchApp();
  await openTab('Catalog');

  await typeText('Search species', 'invicta');

  expect(screen.getByText('Dangerous sting')).toBeVisible();
  expect(screen.getByText('Restricted')).toBeVisible();
});

test('the favorites filter lists a starred species after a restart', async () => {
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

test('Start colony opens the form with the species filled in', async () => {
  await launchApp();
  await openSpeciesSheet('Lasius niger');

  await pressControl('Start colony');

  expect(getControl('Species, Lasius niger')).toBeVisible();
});
