import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { advanceTime, getControl, launchApp, openTab, pressControl } from '../support/appDriver';
import { performGesture } from '../support/journalDriver';

const ANIMATION_MS = 500;

function getPlateTransform() {
  return Object.assign({}, ...getAnimatedStyle(screen.getByTestId('zoomed-content')).transform);
}

beforeEach(async () => {
  await launchApp();
  await openTab('Guides');
  await pressControl(/^Anatomy,/);
});

describe('part panel', () => {
  test('"Next part" selects the following number', async () => {
    await pressControl('Part 7, mandible');

    await pressControl('Next part');

    expect(getControl(/^Part 8,/)).toBeSelected();
  });

  test('"Previous part" wraps from the first part to the last', async () => {
    await pressControl(/^Part 1,/);

    await pressControl('Previous part');

    expect(getControl(/^Part 12,/)).toBeSelected();
  });

  test('opens from the text list', async () => {
    await pressControl('7. Mandible');

    expect(getControl('Part 7, mandible')).toBeSelected();
  });

  test('ignores the second tap of the double tap that opened it', async () => {
    fireEvent.press(getControl('7. Mandible'));
    await advanceTime(250);

    fireEvent.press(getControl('Next part'));

    expect(getControl('Part 7, mandible')).toBeSelected();
  });

  test('receives screen reader focus', async () => {
    await pressControl('Part 7, mandible');
    await advanceTime(ANIMATION_MS);

    expect(AccessibilityInfo.sendAccessibilityEvent.mock.lastCall[1]).toBe('focus');
  });

  test("closes with Android's back button", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressControl('Part 7, mandible');

    await act(async () => addListener.mock.lastCall[1]());

    expect(getControl('Part 7, mandible')).not.toBeSelected();
  });
});

describe('zoom', () => {
  test('two presses of "Zoom in" reach the maximum scale', async () => {
    await pressControl('Zoom in');
    await advanceTime(ANIMATION_MS);
    await pressControl('Zoom in');
    await advanceTime(ANIMATION_MS);

    expect(getPlateTransform().scale).toBe(3);
  });

  test('a pinch zooms around its focal point', async () => {
    const focus = { focalX: 100, focalY: 50 };

    await performGesture('zoom-pinch', [
      { scale: 1, ...focus },
      { scale: 1, ...focus },
      { scale: 2, ...focus },
    ]);

    expect(getPlateTransform()).toEqual({ scale: 2, translateX: -100, translateY: -50 });
  });

  test('a double tap zooms to a scale of 2.5', async () => {
    await performGesture('zoom-double-tap', [{ x: 100, y: 100 }]);

    expect(getPlateTransform().scale).toBe(2.5);
  });

  test('a second double tap resets the transform', async () => {
    await performGesture('zoom-double-tap', [{ x: 100, y: 100 }]);

    await performGesture('zoom-double-tap', [{ x: 20, y: 20 }]);
    expect(getPlateTransform()).toEqual({ scale: 1, translateX: 0, translateY: 0 });
  });
});
