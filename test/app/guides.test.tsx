import { screen } from '@testing-library/react-native';

import { getGlossaryTerm } from '~/lib/guides/glossary';

import {
  getControl,
  launchApp,
  listLabels,
  openTab,
  pressControl,
  typeText,
} from '../support/appDriver';

async function openGuide(title) {
  const services = await launchApp();
  await openTab('Guides');
  await pressControl(new RegExp(`^${title},`));
  return services;
}

test('the list has Anatomy first and the glossary last', async () => {
  await launchApp();

  await openTab('Guides');

  expect(listLabels(/(parts|min read|terms)$/).map((label) => label.split(',')[0])).toEqual([
    'Anatomy',
    'Founding',
    'Feeding',
    'Diseases and parasites',
    'Materials',
    'Ecology',
    'Taxonomy',
    'Glossary',
  ]);
});

test('a species name in an article opens its sheet', async () => {
  await openGuide('Founding');

  await pressControl('Camponotus pennsylvanicus', 'link');

  expect(getControl('Favorite Camponotus pennsylvanicus')).toBeVisible();
});

test('a term in an article opens its definition', async () => {
  await openGuide('Founding');

  await pressControl('nuptial flight', 'link');

  expect(screen.getByText(getGlossaryTerm('nuptial-flight').definition)).toBeVisible();
});

test('the glossary search lists matching terms under their letters', async () => {
  await openGuide('Glossary');

  await typeText('Search terms', ' CLAUSTRAL ');

  const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
  expect(headings).toEqual(['Glossary', 'C', 'S']);
  expect(screen.getByText('Semi-claustral')).toBeVisible();
});

test('analytics gets an event for an opened guide', async () => {
  const { analytics } = await openGuide('Ecology');

  expect(analytics.events).toEqual(['guide_opened']);
});
