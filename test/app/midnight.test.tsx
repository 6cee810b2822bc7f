import { screen } from '@testing-library/react-native';

import { createColony } from '../../dev/recordFactories';
import { getControl, launchApp, openTab } from '../support/appDriver';
import {
  advancePastMidnight,
  createDatedEntry,
  launchColonyScreen,
} from '../support/journalDriver';

const colony = createColony({ name: 'Q1', foundedOn: '2026-07-14' });

describe('on an open colony screen', () => {
  beforeEach(async () => {
    const entries = ['feeding', 'watering'].map((type) => createDatedEntry(colony, 0, { type }));
    await launchColonyScreen(colony, entries);
  });

  test.each([
    ['Fed today', 'Fed yesterday'],
    ['Watered today', 'Watered yesterday'],
    ['Founded yesterday', 'Founded 2 days ago'],
  ])('"%s" becomes "%s" at midnight', async (text, expectedText) => {
    const element = screen.getByText(text);

    await advancePastMidnight();

    expect(element).toHaveTextContent(expectedText);
  });

  test('the day label "Today" becomes the weekday at midnight', async () => {
    const dayLabel = screen.getByText('Today', { includeHiddenElements: true });

    await advancePastMidnight();

    expect(dayLabel).toHaveTextContent('Wed');
  });

  test("a row's label changes at midnight", async () => {
    await advancePastMidnight();

    expect(getControl('Feeding, Honey, Yesterday')).toBeVisible();
  });
});

test('the last sync date in open Settings changes at midnight', async () => {
  await launchApp({ colonies: [colony] });
  await openTab('Settings');
  const element = screen.getByText(/Today at 12:00/);

  await advancePastMidnight();

  expect(element).toHaveTextContent(/Yesterday at 12:00/);
});
