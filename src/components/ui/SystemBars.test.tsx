import { render } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';
import { Platform } from 'react-native';

import { SystemBars } from './SystemBars';

jest.mock('expo-navigation-bar', () => ({
  NavigationBar: Object.assign(() => null, { setStyle: jest.fn() }),
}));

test.each([
  ['android', [['light']]],
  ['ios', []],
])('mounting on %s calls NavigationBar.setStyle with %j', (platform, expectedCalls) => {
  jest.replaceProperty(Platform, 'OS', platform);

  render(<SystemBars scheme="light" />);

  expect(NavigationBar.setStyle.mock.calls).toEqual(expectedCalls);
});
