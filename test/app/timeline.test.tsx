import { screen } from '@testing-library/react-native';

import { EVENT_STYLES } from '~/components/journal/eventStyles';
import { TouchTarget } from '~/components/ui/TouchTarget';

import { createColony, createEntry } from '../../dev/recordFactories';
import {
  addCountEntry,
  advanceTime,
  getControl,
  listLabels,
  NOW,
  pressControl,
} from '../support/appDriver';
import { createDatedEntry, launchColonyScreen } from '../support/journalDriver';

const colony = createColony({ name: 'Q1', foundedOn: '2026-06-01' });
const ROW_LABEL_PATTERN = /, (Today|Yesterday|Ju[ln] \d+)$/;

describe('rows', () => {
  test.each([
    [{ type: 'feeding', food: 'Honey', amount: 'One drop' }, 'Feeding, Honey, One drop, Jul 10'],
    [{ type: 'watering' }, 'Watering, Watered, Jul 10'],
    [{ type: 'count', workers: 12, pupae: 1 }, 'Count, 12 workers, 1 pupa, Jul 10'],
    [{ type: 'count', eggs: 12, larvae: 3 }, 'Count, 12 eggs · 3 larvae, Jul 10'],
    [{ type: 'photo', caption: 'First eggs' }, 'Photo, First eggs, Jul 10'],
    [{ type: 'move', fromNest: 'Tube', toNest: 'Ytong' }, 'Move, Moved nest, Tube → Ytong, Jul 10'],
    [{ type: 'note', text: 'She laid eggs' }, 'Note, She laid eggs, Jul 10'],
  ])('the entry %j has the label "%s"', async (fields, expectedLabel) => {
    await launchColonyScreen(colony, [createDatedEntry(colony, 5, fields)]);

    expect(getControl(expectedLabel)).toBeVisible();
  });

  test("a note's row has only the note's text", async () => {
    await launchColonyScreen(colony, [createDatedEntry(colony, 0, { text: 'She laid eggs' })]);

    expect(getControl(/^Note, /)).toHaveTextContent(/^\W*She laid eggs$/);
  });

  test('each event type has its own tone', () => {
    const tones = Object.values(EVENT_STYLES).map(({ tone }) => tone);

    expect([...new Set(tones)]).toEqual(tones);
  });

  test('the rows are newest first and end with the founding', async () => {
    await launchColonyScreen(
      colony,
      [20, 0, 1].map((daysAgo) => createDatedEntry(colony, daysAgo)),
    );

    expect(listLabels(ROW_LABEL_PATTERN)).toEqual([
      'Note, Eggs, Today',
      'Note, Eggs, Yesterday',
      'Note, Eggs, Jun 25',
      'Colony founded, Jun 1',
    ]);
  });

  test('each month has a heading', async () => {
    await launchColonyScreen(colony, [createDatedEntry(colony, 0)]);

    const headings = screen.getAllByRole('heading', { name: /2026/ });

    expect(headings.map(({ props }) => props.children)).toEqual(['July 2026', 'June 2026']);
  });

  test('the founding opens the colony form', async () => {
    await launchColonyScreen(colony);

    await pressControl('Colony founded, Jun 1');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Q1');
  });

  test.each([
    ['4,500 entries over three years', 4500, 6 * 3_600_000],
    ['500 entries on one day', 500, 1000],
  ])('%s mount at most 20 rows', async (_, entryCount, intervalMs) => {
    const entries = Array.from({ length: entryCount }, (_, index) =>
      createEntry(colony.id, { at: new Date(NOW - index * intervalMs).toISOString() }),
    );
    await launchColonyScreen(colony, entries, { cloudStore: null });

    await advanceTime(1000);

    expect(screen.getAllByLabelText(/^Note, /).length).toBeLessThanOrEqual(20);
  });
});

describe('filter', () => {
  beforeEach(async () => {
    await launchColonyScreen(colony, [
      createDatedEntry(colony, 1, { type: 'count', workers: 40 }),
      createDatedEntry(colony, 2, { type: 'note' }),
    ]);
  });

  test('lists only the selected type', async () => {
    await pressControl('Note', 'radio');

    expect(listLabels(ROW_LABEL_PATTERN)).toEqual(['Note, Eggs, Jul 13']);
  });

  test('a sticky chip retains a press at any scroll distance from its layout position', async () => {
    await launchColonyScreen(colony, []);

    const chip = screen.UNSAFE_getAllByType(TouchTarget).find(({ props }) => props.label === 'All');

    expect(chip.children[0].props.pressRetentionOffset.bottom).toBeGreaterThan(1_000_000);
  });

  test('a type without entries has its own empty state', async () => {
    await pressControl('Watering', 'radio');

    expect(screen.getByText('No waterings yet')).toBeVisible();
  });

  test('clears when it would hide a saved entry', async () => {
    await pressControl('Move', 'radio');

    await addCountEntry('5', NOW);

    expect(getControl('Count, 5 workers, Today')).toBeVisible();
  });

  test('persists when it matches the saved entry', async () => {
    await pressControl('Count', 'radio');

    await addCountEntry('5', NOW);

    expect(listLabels(ROW_LABEL_PATTERN)).toEqual([
      'Count, 5 workers, Today',
      'Count, 40 workers, Yesterday',
    ]);
  });
});
