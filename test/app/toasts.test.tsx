import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';

import {
  getControl,
  launchApp,
  openSpeciesSheet,
  pressControl,
  typeText,
} from '../support/appDriver';

async function openColonyForm() {
  await pressControl('Add colony');
  await typeText('Name', 'Q1');
}

test.each([
  ['Save', openColonyForm, AsyncStorage.setItem],
  ['Choose photo', openColonyForm, ImagePicker.launchImageLibraryAsync],
  ['Favorite Lasius niger', () => openSpeciesSheet('Lasius niger'), AsyncStorage.setItem],
])('a retry of "%s" hides the error toast', async (controlName, openScreen, failingCall) => {
  await launchApp();
  await openScreen();
  failingCall.mockRejectedValueOnce(new Error('I/O error'));
  await pressControl(controlName);
  const errorText = screen.getByText(/^Could not/);

  await pressControl(controlName);

  expect(errorText).not.toBeOnTheScreen();
});

test('toasts stay above a bottom bar that large text has made 180 pt tall', async () => {
  await launchApp();
  await openColonyForm();

  fireEvent(getControl('Save'), 'layout', { nativeEvent: { layout: { width: 320, height: 180 } } });

  expect(screen.getByTestId('toast-viewport')).toHaveStyle({ bottom: 180 });
});
