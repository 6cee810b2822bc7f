import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Alert, AppState, Platform } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import { App } from '~/App';
import { TAP_GUARD_DURATION_MS } from '~/components/ui/TapGuard';

import { resetDevice } from './mockDevice';
import { createDevServices } from '../../dev/devServices';
import { FakeLogger } from '../../dev/fakes/FakeLogger';
import { buildStoredValues } from '../../dev/recordFactories';

export const NOW = new Date(2026, 6, 15, 12, 0);
const LAUNCH_DURATION_MS = 1500;

const appStateListeners = new Set();
let mountedApp;

setUpTests();

function closeApp() {
  mountedApp?.unmount();
  mountedApp = undefined;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  await resetDevice();
});

afterEach(() => {
  // Real timers with a mounted app make Jest spin forever.
  closeApp();
  jest.useRealTimers();
});

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function waitForTapGuard() {
  if (screen.queryAllByTestId('blocking-tap-guard', { includeHiddenElements: true }).length > 0) {
    await advanceTime(TAP_GUARD_DURATION_MS);
  }
}

/** Two passes: the effects of the first pass start timers of their own. */
export async function flushUpdates() {
  await advanceTime(50);
  await advanceTime(50);
  await waitForTapGuard();
}

/** Renders the app with the dev entry's services, and returns them. */
export function mountApp(serviceOverrides) {
  const services = { ...createDevServices(), logger: new FakeLogger(), ...serviceOverrides };
  mountedApp = render(<App services={services} />);
  return services;
}

/** Stores the records, mounts the app and waits for its launch. A second call is a restart. */
export async function launchApp({ colonies, entries = [], services: serviceOverrides } = {}) {
  closeApp();
  if (colonies) await AsyncStorage.multiSet(buildStoredValues(colonies, entries));
  const services = mountApp(serviceOverrides);
  await advanceTime(LAUNCH_DURATION_MS);
  await flushUpdates();
  return services;
}

export function getControl(name, role = 'button') {
  // The `name` option of getByRole also matches the text of descendants.
  const controls = screen.getAllByLabelText(name).filter(({ props }) => props.role === role);
  if (controls.length !== 1) {
    throw new Error(`found ${controls.length} controls for name (${name}) and role (${role})`);
  }
  return controls[0];
}

/** The labels that match `pattern`, in screen order. */
export function listLabels(pattern) {
  return screen.queryAllByLabelText(pattern).map((element) => element.props.accessibilityLabel);
}

export async function pressControl(name, role = 'button') {
  await waitForTapGuard();
  fireEvent.press(getControl(name, role));
  await flushUpdates();
}

/** Presses the buttons in one batch, so that no render can disable one in between. */
export async function pressBeforeRender(...names) {
  act(() => names.forEach((name) => fireEvent.press(getControl(name))));
  await flushUpdates();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Uses the platform's own picker. */
export async function selectDate(label, date) {
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByLabelText(label), 'valueChange', {}, date);
  } else {
    await pressControl(new RegExp(`^${label}, date`));
    await act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
  }
  await flushUpdates();
}

/** Every toast is announced. */
export function getLastAnnouncement() {
  return AccessibilityInfo.announceForAccessibility.mock.lastCall?.[0];
}

export function getLastAlert() {
  const [title, message, buttons] = Alert.alert.mock.lastCall;
  return { title, message, buttons };
}

export async function pressAlertButton(text) {
  getLastAlert()
    .buttons.find((button) => button.text === text)
    .onPress();
  await flushUpdates();
}

export async function setAppState(state) {
  AppState.currentState = state;
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await flushUpdates();
}

/** Simulates the system killing the process in the background, and the next launch. */
export async function restartFromBackground() {
  await setAppState('background');
  closeApp();
  AppState.currentState = 'active';
  await launchApp();
}

export async function openTab(name) {
  await pressControl(name, Platform.OS === 'ios' ? 'button' : 'tab');
}

export async function openSpeciesSheet(scientificName) {
  await openTab('Catalog');
  await typeText('Search species', scientificName);
  await pressControl(new RegExp(`^${scientificName},`));
}

export async function openColony(name) {
  await pressControl(new RegExp(`^${name},`));
}

/** Starts on a colony's detail screen. */
export async function openNewEntry(typeName) {
  await pressControl('Add entry');
  await pressControl(typeName, 'radio');
}

/** Starts on a colony's detail screen. */
export async function addPhotoEntry() {
  await openNewEntry('Photo');
  await pressControl('Take photo');
  await pressControl('Save');
}

/** Starts on a colony's detail screen. */
export async function addCountEntry(workers, date) {
  await openNewEntry('Count');
  await typeText('Workers', workers);
  await selectDate('Date and time', date);
  await pressControl('Save');
}
