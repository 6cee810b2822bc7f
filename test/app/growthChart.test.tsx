import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createColony } from '../../dev/recordFactories';
import { advanceTime } from '../support/appDriver';
import { createDatedEntry, launchColonyScreen, performGesture } from '../support/journalDriver';

const colony = createColony({ name: 'Q1' });

function createCount(daysAgo, fields) {
  return createDatedEntry(colony, daysAgo, { type: 'count', ...fields });
}

test.each([
  ['no count', []],
  ['a count of brood alone', [createCount(0, { eggs: 12 })]],
])('shows the empty text with %s', async (_, entries) => {
  await launchColonyScreen(colony, entries);

  expect(screen.getByText('Add a worker count to see growth')).toBeVisible();
});

test.each([
  ['one count', []],
  ['one count and a later count of brood alone', [createCount(0, { eggs: 12 })]],
  ['one count and a count dated next year', [createCount(-365, { workers: 500 })]],
])('plots a single point for %s', async (_, otherEntries) => {
  await launchColonyScreen(colony, [createCount(3, { workers: 5 }), ...otherEntries]);

  expect(screen.getAllByTestId('growth-point')).toHaveLength(1);
});

describe('with two counts', () => {
  const DEFAULT_HEADING = /^12 workers.?\+7 since Jul 1$/;
  const FIRST_COUNT_HEADING = /^5 workers.?Jul 1, 2026, 12:00$/;

  /** fireGestureHandler always activates and ends a gesture, so this sends the native events. */
  function emitGestureStates(testId, states) {
    const { handlerTag } = getByGestureTestId(testId);
    states.forEach((state, index) => {
      const oldState = states[index - 1] ?? State.UNDETERMINED;
      const event = { handlerTag, state, x: 50, ...(state !== oldState && { oldState }) };
      act(() => DeviceEventEmitter.emit('onGestureHandlerStateChange', event));
    });
  }

  beforeEach(async () => {
    await launchColonyScreen(colony, [
      createCount(14, { workers: 5 }),
      createCount(0, { workers: 12 }),
    ]);
  });

  test('has a summary for screen readers only', () => {
    const name = '2 counts, from 5 workers on Jul 1 to 12 workers on Jul 15';

    expect(screen.getByRole('img', { name })).toBeVisible();
    expect(screen.queryByText(name)).toBeNull();
  });

  describe.each(['chart-tap', 'chart-drag'])('%s', (testId) => {
    test('selects the nearest count', async () => {
      await performGesture(testId, [{ x: 50 }]);

      expect(screen.getByTestId('shown-count')).toHaveTextContent(FIRST_COUNT_HEADING);
    });

    test('the selection ends 3 s after the touch', async () => {
      await performGesture(testId, [{ x: 50 }]);

      await advanceTime(3000);

      expect(screen.getByTestId('shown-count')).toHaveTextContent(DEFAULT_HEADING);
    });

    test('a touch that becomes a scroll selects nothing', () => {
      emitGestureStates(testId, [State.BEGAN, State.FAILED]);

      expect(screen.getByTestId('shown-count')).toHaveTextContent(DEFAULT_HEADING);
    });
  });

  test('the selection stays while a drag is held', async () => {
    emitGestureStates('chart-drag', [State.BEGAN, State.ACTIVE, State.ACTIVE]);

    await advanceTime(10_000);

    expect(screen.getByTestId('shown-count')).toHaveTextContent(FIRST_COUNT_HEADING);
  });
});
