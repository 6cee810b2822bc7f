import { screen } from '@testing-library/react-native';

import { advanceTime, launchApp, openTab, setAppState } from '../support/appDriver';

const MINUTE_MS = 60_000;

test('the time advances on the minute', async () => {
  await launchApp();

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('12:01')).toBeVisible();
});

test('the sky updates on return to the foreground', async () => {
  await launchApp();
  await setAppState('background');
  jest.setSystemTime(new Date(2026, 6, 15, 22, 15));

  await setAppState('active');

  expect(screen.getByText('Summer night')).toBeVisible();
});

test.each([
  ['no timer runs in the background', () => setAppState('background'), 0],
  ['only the date timer runs on another tab', () => openTab('Guides'), 1],
])('%s', async (_, hidePanel, expectedTimerCount) => {
  await launchApp();

  await hidePanel();
  await advanceTime(MINUTE_MS);

  expect(jest.getTimerCount()).toBe(expectedTimerCount);
});
