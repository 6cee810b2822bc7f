import Ionicons from '@expo/vector-icons/Ionicons';
import { screen, within } from '@testing-library/react-native';

import { createColony, createEntry } from '../../dev/recordFactories';
import {
  addCountEntry,
  getControl,
  launchApp,
  listLabels,
  NOW,
  openColony,
  openTab,
  pressControl,
  typeText,
} from '../support/appDriver';
import { advancePastMidnight, createDatedEntry } from '../support/journalDriver';

const colony = createColony({ name: 'Q1', speciesId: 'lasius-niger', stage: 'Growing' });

describe('list', () => {
  test('a selected chamber has the selected state', async () => {
    await launchApp({ colonies: [colony] });

    await pressControl('Growing, 1 colony');

    expect(getControl('Growing, 1 colony')).toBeSelected();
  });

  test('a chamber without colonies has its own empty state', async () => {
    await launchApp({ colonies: [colony] });

    await pressControl('Mature, 0 colonies');

    expect(screen.getByText('No mature colonies')).toBeVisible();
  });

  test('the chip removes the filter', async () => {
    await launchApp({ colonies: [colony] });
    await pressControl('Mature, 0 colonies');

    await pressControl('Clear Mature filter');

    expect(getControl(/^Q1,/)).toBeVisible();
  });
});

describe('card', () => {
  function getFeedIconName() {
    return within(getControl('Feed Q1')).UNSAFE_getByType(Ionicons).props.name;
  }

  test('shows the days since the last watering', async () => {
    const watering = createDatedEntry(colony, 6, { type: 'watering' });

    await launchApp({ colonies: [colony], entries: [watering] });

    expect(screen.getByText('Watered 6 days ago')).toBeVisible();
  });

  test('shows a typed species name', async () => {
    await launchApp({ colonies: [{ ...colony, speciesId: null, speciesName: 'Formica sp.' }] });

    expect(screen.getByText('Formica sp.')).toBeVisible();
  });

  test.each([
    ['today', 0, 'checkmark'],
    ['yesterday', 1, 'restaurant-outline'],
    ['next year', -365, 'restaurant-outline'],
  ])('the feed button reflects a feeding dated %s', async (_, daysAgo, expectedIconName) => {
    const feeding = createDatedEntry(colony, daysAgo, { type: 'feeding' });

    await launchApp({ colonies: [colony], entries: [feeding] });

    expect(getFeedIconName()).toBe(expectedIconName);
  });

  test('the feed button resets its icon at midnight', async () => {
    await launchApp({
      colonies: [colony],
      entries: [createDatedEntry(colony, 0, { type: 'feeding' })],
    });

    await advancePastMidnight();

    expect(getFeedIconName()).toBe('restaurant-outline');
  });

  test('an archived card has no feeding line or button', async () => {
    await launchApp({ colonies: [{ ...colony, stage: 'Archived' }] });

    expect(listLabels(/Q1/)).toEqual(['Q1, Lasius niger, Archived']);
  });

  test('shows the usual diapause season of the hemisphere', async () => {
    await launchApp({ colonies: [colony] });

    await openTab('Settings');
    await pressControl('South', 'radio');
    await openTab('Colonies');

    expect(screen.getByText('Usual diapause season')).toBeVisible();
  });

  test('a repeat feeding takes two presses', async () => {
    const feeding = createEntry(colony.id, { type: 'feeding', food: 'Honey', amount: 'One drop' });
    await launchApp({ colonies: [colony], entries: [feeding] });

    await pressControl('Feed Q1');
    await pressControl('Save');

    await openColony('Q1');
    expect(getControl('Feeding, Honey, One drop, Today')).toBeVisible();
  });
});

test('analytics gets an event for a new colony and for a new entry', async () => {
  const { analytics } = await launchApp();

  await pressControl('Add colony');
  await typeText('Name', 'Q1');
  await pressControl('Save');
  await addCountEntry('5', NOW);

  expect(analytics.events).toEqual(['colony_created', 'entry_created']);
});
