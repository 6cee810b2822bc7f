import { fireEvent, screen } from '@testing-library/react-native';

import { getGlossaryTerm, GLOSSARY } from '~/lib/guides/glossary';

import {
  advanceTime,
  getControl,
  getLastAnnouncement,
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

test('a double tap on a term leaves its definition open', async () => {
  await openGuide('Founding');

  fireEvent.press(getControl('nuptial flight', 'link'));
  await advanceTime(250);
  fireEvent.press(getControl('Close'));

  expect(screen.getByText(getGlossaryTerm('nuptial-flight').definition)).toBeVisible();
});

test('the glossary search lists the exact term before the terms that contain it', async () => {
  await openGuide('Glossary');

  await typeText('Search terms', ' SPECIES ');

  const terms = screen.getAllByText(/^(invasive )?species$/i).map(({ props }) => props.children);
  expect(terms).toEqual(['Species', 'Invasive species']);
});

test('the glossary search announces its result count', async () => {
  await openGuide('Glossary');

  await typeText('Search terms', 'alates');
  await advanceTime(1000);

  expect(getLastAnnouncement()).toBe(`2 of ${GLOSSARY.length} terms`);
});

test('opening a guide tracks guide_opened', async () => {
  const { analytics } = await openGuide('Ecology');

  expect(analytics.events).toEqual(['guide_opened']);
});
