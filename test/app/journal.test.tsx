import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { Alert } from 'react-native';

import { createColony, createEntry } from '../../dev/recordFactories';
import {
  addCountEntry,
  getControl,
  getLastAlert,
  launchApp,
  listLabels,
  NOW,
  openColony,
  openNewEntry,
  pressAlertButton,
  pressControl,
  selectDate,
  typeText,
} from '../support/appDriver';

const colony = createColony({ name: 'Q1' });

function createCount(workers, date) {
  return createEntry(colony.id, { type: 'count', workers, at: date.toISOString() });
}

async function openJournal(...entries) {
  await launchApp({ colonies: [colony], entries });
  await openColony('Q1');
}

describe('order', () => {
  test('a count with an earlier date sorts by that date and leaves the last count', async () => {
    await openJournal(createCount(40, NOW));

    await addCountEntry('10', new Date(2026, 5, 15, 12));

    expect(listLabels(/^Count, /)).toEqual([
      'Count, 40 workers, Today',
      'Count, 10 workers, Jun 15',
    ]);
    await pressControl('Back');
    expect(screen.getByText(/^40 workers/)).toBeVisible();
  });

  test('moving the newest entry to last year reorders the journal and updates the card', async () => {
    await openJournal(createCount(40, NOW), createCount(10, new Date(2026, 5, 15, 12)));

    await pressControl('Count, 40 workers, Today');
    await selectDate('Date and time', new Date(2025, 6, 15, 12));
    await pressControl('Save');

    expect(listLabels(/^Count, /)).toEqual([
      'Count, 10 workers, Jun 15',
      'Count, 40 workers, Jul 15, 2025',
    ]);
    await pressControl('Back');
    expect(screen.getByText(/^10 workers/)).toBeVisible();
  });

  test('a type filter lists only that type', async () => {
    await openJournal(
      createCount(40, NOW),
      createEntry(colony.id, { text: 'Eggs', at: NOW.toISOString() }),
    );

    await pressControl('Note', 'radio');

    expect(listLabels(/, Today$/)).toEqual(['Note, Eggs, Today']);
  });
});

describe('form', () => {
  test('a move starts from the last nest', async () => {
    await openJournal(createEntry(colony.id, { type: 'move', toNest: 'Plaster nest' }));

    await openNewEntry('Move');

    expect(screen.getByLabelText('From nest')).toHaveDisplayValue('Plaster nest');
  });

  test('an invalid count gets a message at the field', async () => {
    await openJournal();

    await addCountEntry('12.5', NOW);

    expect(screen.getByText('Enter a whole number, 0 or more')).toBeVisible();
  });

  test("a recent food brings its own amount, not the last feeding's", async () => {
    await openJournal(
      createEntry(colony.id, { type: 'feeding', food: 'Cricket', amount: 'Half' }),
      createEntry(colony.id, {
        type: 'feeding',
        food: 'Honey',
        amount: 'A drop',
        at: NOW.toISOString(),
      }),
    );
    await pressControl('Add entry');

    await pressControl('Cricket');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('Half');
  });

  test("saving asks before it drops another type's text", async () => {
    await openJournal();
    await openNewEntry('Note');
    await typeText('Note text', 'First eggs');
    await pressControl('Count', 'radio');
    await typeText('Workers', '5');

    await pressControl('Save');

    expect(getLastAlert().title).toBe('Save only the count?');
  });

  test('a type filter does not hide a new entry of another type', async () => {
    await openJournal();
    await pressControl('Move', 'radio');

    await addCountEntry('5', NOW);

    expect(getControl('Count, 5 workers, Today')).toBeVisible();
  });

  test('text survives a change of type', async () => {
    await openJournal();
    await openNewEntry('Note');
    await typeText('Note text', 'First eggs');

    await pressControl('Count', 'radio');
    await pressControl('Note', 'radio');

    expect(screen.getByLabelText('Note text')).toHaveDisplayValue('First eggs');
  });

  test('leaving without changes asks nothing', async () => {
    await openJournal();
    await openNewEntry('Note');

    await pressControl('Back');

    expect(Alert.alert).not.toHaveBeenCalled();
    expect(getControl('Add entry')).toBeVisible();
  });

  test('"Keep editing" keeps the input', async () => {
    await openJournal();
    await openNewEntry('Note');
    await typeText('Note text', 'First eggs');

    await pressControl('Back');
    await pressAlertButton('Keep editing');

    expect(screen.getByLabelText('Note text')).toHaveDisplayValue('First eggs');
  });

  test('a failed write shows a message, and a second Save stores the same input', async () => {
    await openJournal();
    await openNewEntry('Note');
    await typeText('Note text', 'First eggs');
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

    await pressControl('Save');
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();

    await pressControl('Save');
    expect(listLabels(/^Note, /)).toEqual(['Note, First eggs, Today']);
  });

  test('deleting the only feeding makes the card read "Not fed yet"', async () => {
    await openJournal(createEntry(colony.id, { type: 'feeding', food: 'Honey' }));

    await pressControl(/^Feeding, Honey/);
    await pressControl('Delete entry');
    await pressAlertButton('Delete');

    await pressControl('Back');
    expect(screen.getByText('Not fed yet')).toBeVisible();
  });
});

describe('growth chart', () => {
  test('asks for a count when there is none', async () => {
    await openJournal();

    expect(screen.getByText('Add a worker count to see growth')).toBeVisible();
  });

  test('shows a single dot for one count', async () => {
    await openJournal(createCount(5, NOW));

    expect(screen.getAllByTestId('growth-point')).toHaveLength(1);
  });

  test('has a summary for screen readers', async () => {
    await openJournal(createCount(5, new Date(2026, 5, 1, 9)), createCount(12, NOW));

    expect(
      screen.getByRole('img', {
        name: '2 counts, from 5 workers on Jun 1 to 12 workers on Jul 15',
      }),
    ).toBeVisible();
  });

  test("a touch shows the nearest point's count and date", async () => {
    await openJournal(createCount(5, new Date(2026, 5, 1, 9)), createCount(12, NOW));

    fireEvent(screen.getByTestId('growth-chart'), 'responderGrant', {
      nativeEvent: { locationX: 50 },
    });

    expect(screen.getByTestId('shown-count')).toHaveTextContent(/^5 workers.?Jun 1, 2026, 9:00$/);
  });
});
