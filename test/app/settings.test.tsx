import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';

import { createStoreKitTipStore } from '~/services/storeKitTipStore';
import { PALETTES } from '~/theme/colors';

import { FakeLogger } from '../../dev/fakes/FakeLogger';
import { FakeTipStore } from '../../dev/fakes/FakeTipStore';
import {
  advanceTime,
  getControl,
  launchApp,
  listLabels,
  openSpeciesSheet,
  openTab,
  pressControl,
} from '../support/appDriver';

async function openSettings(services) {
  const launchedServices = await launchApp({ services });
  await openTab('Settings');
  return launchedServices;
}

describe('display', () => {
  describe('Dark', () => {
    beforeEach(async () => {
      await openSettings();
      await pressControl('Dark', 'radio');
    });

    test('applies without a restart', () => {
      expect(screen.getByText('Appearance')).toHaveStyle({ color: PALETTES.dark.text });
    });

    test('sets light status bar icons', () => {
      expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
    });

    test('persists across a restart', async () => {
      await launchApp();

      expect(screen.getByText('No colonies yet')).toHaveStyle({ color: PALETTES.dark.text });
    });
  });

  test.each([
    [{ regionCode: 'US', temperatureUnit: 'fahrenheit' }, 'Fahrenheit'],
    [{ regionCode: 'AU', temperatureUnit: 'celsius' }, 'South'],
  ])('the locale %j defaults to %s', async (locale, expectedOption) => {
    await openSettings({ locale });

    expect(getControl(expectedOption, 'radio')).toBeChecked();
  });

  test('a sheet uses the selected temperature unit', async () => {
    await openSettings();
    await pressControl('Celsius', 'radio');

    await openSpeciesSheet('Lasius niger');

    expect(screen.getByText('20–25 °C')).toBeVisible();
  });
});

describe('tip jar', () => {
  test("lists three tiers with the store's prices", async () => {
    await openSettings();

    expect(listLabels(/ tip, /)).toEqual([
      'Small tip, $0.99',
      'Medium tip, $2.99',
      'Large tip, $9.99',
    ]);
  });

  describe.each([
    ['ok', 'Thank you for supporting Nanitic!', ['tip_purchased']],
    ['cancelled', 'Tip canceled', []],
    ['failed', 'The tip did not go through', []],
    ['pending', 'Your tip is awaiting approval', []],
  ])('the result "%s"', (result, expectedMessage, expectedEvents) => {
    let services;

    beforeEach(async () => {
      services = await openSettings();
      services.tipStore.purchaseResult = result;
      await pressControl('Small tip, $0.99');
    });

    test(`shows "${expectedMessage}"`, () => {
      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });

    test(`tracks ${JSON.stringify(expectedEvents)}`, () => {
      expect(services.analytics.events).toEqual(expectedEvents);
    });
  });

  test('a failure to load the prices offers a retry', async () => {
    const tipStore = new FakeTipStore();
    jest.spyOn(tipStore, 'getTiers').mockRejectedValueOnce(new Error('store is unreachable'));
    await openSettings({ tipStore });

    await pressControl('Could not reach the store. Try again');

    expect(listLabels(/ tip, /)).toHaveLength(3);
  });

  test('a price request without a response offers a retry after 15 s', async () => {
    const nativeStore = { getProducts: () => new Promise(() => {}) };
    await openSettings({ tipStore: createStoreKitTipStore(nativeStore, new FakeLogger()) });

    await advanceTime(15_000);

    expect(screen.getByLabelText('Could not reach the store. Try again')).toBeVisible();
  });

  test('shows a notice when the device has no tip store', async () => {
    await openSettings({ tipStore: null });

    expect(screen.getByText('Tips are not available on this device')).toBeVisible();
  });
});

test('About labels the content as model-written', async () => {
  await openSettings();

  await pressControl('About Nanitic');

  expect(screen.getByText(/model-written/)).toBeVisible();
});
