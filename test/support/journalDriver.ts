import { act } from '@testing-library/react-native';
import { endOfDay } from 'date-fns/endOfDay';
import { subDays } from 'date-fns/subDays';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, launchApp, NOW, openColony } from './appDriver';
import { createEntry } from '../../dev/recordFactories';

const ANIMATION_DURATION_MS = 500;

export function createDatedEntry(colony, daysAgo, fields) {
  return createEntry(colony.id, { at: subDays(NOW, daysAgo).toISOString(), ...fields });
}

/** Launches the app with one colony, opens its screen, and returns the services. */
export async function launchColonyScreen(colony, entries = [], serviceOverrides = {}) {
  const services = await launchApp({ colonies: [colony], entries, services: serviceOverrides });
  await openColony(colony.name);
  return services;
}

export async function advancePastMidnight() {
  jest.setSystemTime(endOfDay(Date.now()));
  await advanceTime(60_000);
}

export async function performGesture(testId, events) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(ANIMATION_DURATION_MS);
}
