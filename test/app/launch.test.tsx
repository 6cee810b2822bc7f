import { screen } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';
import { processColor } from 'react-native';
import { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { PALETTES } from '~/theme/colors';

import {
  advanceTime,
  flushUpdates,
  launchApp,
  mountApp,
  openTab,
  pressControl,
} from '../support/appDriver';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

beforeEach(() => {
  useReducedMotion.mockReturnValue(false);
});

test('the launch overlay stays mounted until its animation ends', async () => {
  mountApp();

  await advanceTime(1000);
  expect(screen.getByLabelText('Nanitic')).toBeOnTheScreen();

  await advanceTime(500);
  expect(screen.queryByLabelText('Nanitic')).toBeNull();
});

test('under reduced motion, the first frame shows the whole nest image', async () => {
  useReducedMotion.mockReturnValue(true);

  mountApp();

  expect(screen.getByTestId('launch-nest')).toHaveAnimatedStyle({ width: 360, height: 360 });
  await flushUpdates();
});

describe('with the appearance Dark and a light system scheme', () => {
  beforeEach(async () => {
    await launchApp();
    await openTab('Settings');
    await pressControl('Dark', 'radio');
  });

  test('the launch overlay has the dark background', async () => {
    screen.unmount();

    mountApp();
    await flushUpdates();
    await advanceTime(300);

    const { backgroundColor } = getAnimatedStyle(screen.getByLabelText('Nanitic'));
    expect(processColor(backgroundColor)).toBe(processColor(PALETTES.dark.background));
  });

  test("Android's navigation bar has light buttons", () => {
    expect(screen.UNSAFE_getByType(NavigationBar).props.style).toBe('light');
  });
});

test('after a render error, Back to Colonies resets the navigation', async () => {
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
