import { screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { advanceTime, flushUpdates, launchApp, mountApp, pressControl } from '../support/appDriver';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

beforeEach(() => {
  useReducedMotion.mockReturnValue(false);
});

test('the intro covers the loaded app until its animation ends', async () => {
  mountApp();

  await advanceTime(1000);
  expect(screen.getByLabelText('Nanitic')).toBeOnTheScreen();

  await advanceTime(500);
  expect(screen.queryByLabelText('Nanitic')).toBeNull();
});

test('under reduced motion, the first frame is the finished nest', async () => {
  useReducedMotion.mockReturnValue(true);

  mountApp();

  expect(screen.getByTestId('launch-nest')).toHaveAnimatedStyle({ width: 360, height: 360 });
  await flushUpdates();
});

test('a screen that throws shows a way back to the colonies', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  function DatePicker() {
    throw new Error('render failed');
  }
  await launchApp({ services: { DatePicker } });
  await pressControl('Add colony');
  logError.mockRestore();

  await pressControl('Back to Colonies');

  expect(screen.getByText('No colonies yet')).toBeVisible();
});
