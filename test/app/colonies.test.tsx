import { screen } from '@testing-library/react-native';

import { createColony, createEntry } from '../../dev/recordFactories';
import {
  addCountEntry,
  addPhotoEntry,
  getControl,
  getLastAlert,
  launchApp,
  listLabels,
  NOW,
  openColony,
  openTab,
  pressAlertButton,
  pressControl,
  selectDate,
  typeText,
} from '../support/appDriver';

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

  test('an archived card has no feeding line or button', async () => {
    await launchApp({ colonies: [{ ...colony, stage: 'Archived' }] });

    expect(listLabels(/Q1/)).toEqual(['Q1, Lasius niger, Archived']);
  });

  test('a card names the usual diapause season of the hemisphere', async () => {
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

describe('form', () => {
  test('refuses a name of spaces at the field', async () => {
    await launchApp();
    await pressControl('Add colony');

    await typeText('Name', '   ');
    await pressControl('Save');

    expect(screen.getByText('Give the colony a name')).toBeVisible();
  });

  test('refuses a 41st character as it is typed', async () => {
    await launchApp();
    await pressControl('Add colony');

    await typeText('Name', 'a'.repeat(41));

    expect(screen.getByText('Use at most 40 characters')).toBeVisible();
  });

  test('the species picker finds a misspelled name', async () => {
    await launchApp();
    await pressControl('Add colony');
    await pressControl('Species, Unknown');

    await typeText('Search species', 'mesor barbarus');
    await pressControl(/^Messor barbarus,/);

    expect(getControl('Species, Messor barbarus')).toBeVisible();
  });

  test('the species picker offers Unknown when its search finds nothing', async () => {
    await launchApp({ colonies: [colony] });
    await openColony('Q1');
    await pressControl('Edit colony');
    await pressControl('Species, Lasius niger');

    await typeText('Search species', 'zzzz');
    await pressControl('Use Unknown');

    expect(getControl('Species, Unknown')).toBeVisible();
  });

  test('an edit shows on the detail screen', async () => {
    await launchApp({ colonies: [colony] });
    await openColony('Q1');
    await pressControl('Edit colony');

    await selectDate('Founding date', new Date(2026, 6, 12));
    await pressControl('Save');

    expect(screen.getByText('Founded 3 days ago')).toBeVisible();
  });
});

describe('detail', () => {
  test('links to the species sheet', async () => {
    await launchApp({ colonies: [colony] });
    await openColony('Q1');

    await pressControl('Lasius niger care sheet', 'link');

    expect(screen.getByRole('heading', { name: 'Lasius niger' })).toBeVisible();
  });

  test('has no link for an unknown species', async () => {
    await launchApp({ colonies: [{ ...colony, speciesId: null }] });

    await openColony('Q1');

    expect(screen.queryByRole('link')).toBeNull();
  });

  test('explains the selected stage', async () => {
    await launchApp({ colonies: [colony] });
    await openColony('Q1');

    await pressControl('Archived', 'radio');

    expect(screen.getByText('The colony has ended. Its journal is kept.')).toBeVisible();
  });

  test('the delete confirmation counts entries and photos, and suggests Archived', async () => {
    await launchApp({ colonies: [colony], entries: [createEntry(colony.id, { text: 'Eggs' })] });
    await openColony('Q1');
    await addPhotoEntry();

    await pressControl('Delete colony');

    expect(getLastAlert().message).toBe(
      'Its 2 entries and 1 photo will be deleted with it. To keep them, set the stage to Archived instead.',
    );
  });

  test('cancelling the confirmation keeps the colony', async () => {
    await launchApp({ colonies: [colony] });
    await openColony('Q1');

    await pressControl('Delete colony');
    await pressAlertButton('Cancel');

    expect(screen.getByRole('heading', { name: 'Q1' })).toBeVisible();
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
