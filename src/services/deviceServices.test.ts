import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createDeviceServices } from './deviceServices';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireNativeModule: jest.fn() }));

test('only iOS requires the Swift modules', () => {
  const expectedNames = { ios: ['CloudStore', 'TipStore'], android: [] };

  createDeviceServices();

  expect(requireNativeModule.mock.calls.flat()).toEqual(expectedNames[Platform.OS]);
});

test('the services of the other platform are null', () => {
  const expectedNames = { ios: ['previewStore'], android: ['cloudStore', 'tipStore'] };

  const services = createDeviceServices();

  expect(Object.keys(services).filter((name) => services[name] === null)).toEqual(
    expectedNames[Platform.OS],
  );
});
